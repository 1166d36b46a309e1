import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import type { CrewRoutes, CustomerRoutes, DispatcherRoutes, SetupRoutes, SignedOutRoutes } from '../features/routes';

/** Each screen's web address under /app/. The first one is the foot of its stack. */
export type Addresses<Routes> = Record<keyof Routes, string>;

const settingsAddresses = { Settings: 'settings', Password: 'settings/password' };

export const signedOutAddresses: Addresses<SignedOutRoutes> = {
  SignIn: '',
  SignUp: 'sign-up',
  Invitation: 'invitation',
};

export const setupAddresses: Addresses<SetupRoutes> = { CompanySetup: '' };

export const dispatcherAddresses: Addresses<DispatcherRoutes> = {
  Home: '',
  Exceptions: 'exceptions',
  LiveMap: 'map',
  Deliveries: 'deliveries',
  DeliveryForm: 'deliveries/form',
  Delivery: 'deliveries/:id',
  Trips: 'trips',
  TripPlanner: 'trips/plan',
  Trip: 'trips/:id',
  TripTrack: 'trips/:id/track',
  Fleet: 'fleet',
  VehicleForm: 'fleet/vehicle',
  PersonForm: 'fleet/person',
  Reports: 'reports',
  ...settingsAddresses,
};

export const crewAddresses: Addresses<CrewRoutes> = {
  Home: '',
  Trip: 'trips/:tripId',
  Stop: 'trips/:tripId/stops/:deliveryId',
  Signature: 'trips/:tripId/stops/:deliveryId/signature',
  Cancel: 'trips/:tripId/stops/:deliveryId/cancel',
  Queue: 'queue',
  ...settingsAddresses,
};

export const customerAddresses: Addresses<CustomerRoutes> = {
  Home: '',
  Delivery: 'deliveries/:id',
  Notices: 'notices',
  ...settingsAddresses,
};

/** Without its last slash, Home lies outside the service worker's scope and would not open offline. */
const inScope = (path: string): string => path.replace(/^\/app(?=$|\?)/, '/app/');

export function linksFor(addresses: [name: string, path: string][]): LinkingOptions<ParamListBase> {
  // Sign-in answers to any address and keeps it, so that a link still opens after signing in.
  const screens = Object.fromEntries(
    addresses.map(([name, path]) => [name, { path, alias: name === 'SignIn' ? ['*'] : [] }]),
  );
  return {
    prefixes: ['fleettracking://'],
    config: { path: 'app', initialRouteName: addresses[0]?.[0], screens },
    getPathFromState: (state, config) => inScope(getPathFromState(state, config)),
    getStateFromPath: (path, config) => {
      const state = getStateFromPath(path, config);
      const route = state && findFocusedRoute(state);
      // The screen that opens first keeps the path that it was found by, and shows that one.
      if (route?.path !== undefined) Object.assign(route, { path: inScope(route.path) });
      return state;
    },
  };
}
