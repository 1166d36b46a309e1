import type { DeliveryStatus, Role, TripStatus } from '@fleet/domain/statuses';
import { useNavigation, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

// Params are all text, because they also travel in the web address.

export type SignedOutRoutes = { SignIn: undefined; SignUp: undefined; Invitation: undefined };

export type SetupRoutes = { CompanySetup: undefined };

export type SettingsRoutes = { Settings: undefined; Password: undefined };

export type DispatcherRoutes = SettingsRoutes & {
  Home: undefined;
  Exceptions: undefined;
  LiveMap: { tripId?: string } | undefined;
  Deliveries: { status?: DeliveryStatus | 'open' | 'needs_replanning'; date?: string; q?: string } | undefined;
  DeliveryForm: { id?: string; copyOf?: string } | undefined;
  Delivery: { id: string };
  Trips: { status?: TripStatus; date?: string } | undefined;
  TripPlanner: { id?: string; deliveryId?: string; leftBy?: string } | undefined;
  Trip: { id: string };
  TripTrack: { id: string };
  Fleet: { tab?: 'vehicles' | 'people'; role?: Role; q?: string } | undefined;
  VehicleForm: { id?: string } | undefined;
  PersonForm: { id?: string; role?: Role } | undefined;
  Reports: { from?: string; to?: string } | undefined;
};

type StopParams = { tripId: string; deliveryId: string };

export type CrewRoutes = SettingsRoutes & {
  Home: undefined;
  Trip: { tripId: string };
  Stop: StopParams;
  Signature: StopParams;
  Cancel: StopParams;
  Queue: undefined;
};

export type CustomerRoutes = SettingsRoutes & { Home: undefined; Delivery: { id: string }; Notices: undefined };

export type DispatcherProps<Name extends keyof DispatcherRoutes> = NativeStackScreenProps<DispatcherRoutes, Name>;
export type CrewProps<Name extends keyof CrewRoutes> = NativeStackScreenProps<CrewRoutes, Name>;
export type CustomerProps<Name extends keyof CustomerRoutes> = NativeStackScreenProps<CustomerRoutes, Name>;

/** The stack around a part: `useStack<CrewRoutes>().navigate('Queue')`. */
export const useStack = <Routes extends ParamListBase>(): NativeStackNavigationProp<Routes> =>
  useNavigation<NativeStackNavigationProp<Routes>>();
