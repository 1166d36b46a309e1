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
