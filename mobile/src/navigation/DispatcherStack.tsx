import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NoticeWatch } from '../features/notices';
import type { DispatcherRoutes } from '../features/routes';
import { DeliveryRecordScreen } from '../screens/dispatcher/DeliveryRecordScreen';
import { DispatcherHomeScreen } from '../screens/dispatcher/DispatcherHomeScreen';
import { ExceptionsScreen } from '../screens/dispatcher/ExceptionsScreen';
import { FleetStaffScreen } from '../screens/dispatcher/FleetStaffScreen';
import { PerformanceScreen } from '../screens/dispatcher/PerformanceScreen';
import { PersonFormScreen } from '../screens/dispatcher/PersonFormScreen';
import { VehicleFormScreen } from '../screens/dispatcher/VehicleFormScreen';
import { LiveMapScreen } from '../screens/dispatcher/LiveMapScreen';
import { TripTrackScreen } from '../screens/dispatcher/TripTrackScreen';
import { DeliveryFormScreen } from '../screens/dispatcher/DeliveryFormScreen';
import { DeliveryListScreen } from '../screens/dispatcher/DeliveryListScreen';
import { TripListScreen } from '../screens/dispatcher/TripListScreen';
import { TripPlannerScreen } from '../screens/dispatcher/TripPlannerScreen';
import { TripRecordScreen } from '../screens/dispatcher/TripRecordScreen';
import { useIsLaptop } from '../theme';
import { dispatcherAddresses } from './addresses';
import { ScreenStack, type Screens } from './ScreenStack';
import { settingsScreens } from './settings-screens';
import { Sidebar, SIDEBAR_SCREENS } from './Sidebar';

const dispatcherScreens: Screens<DispatcherRoutes> = {
  Deliveries: DeliveryListScreen,
  DeliveryForm: DeliveryFormScreen,
  Delivery: DeliveryRecordScreen,
  Trips: TripListScreen,
  TripPlanner: TripPlannerScreen,
  Trip: TripRecordScreen,
  ...settingsScreens,
  LiveMap: LiveMapScreen,
  TripTrack: TripTrackScreen,
  Home: DispatcherHomeScreen,
  Exceptions: ExceptionsScreen,
  Fleet: FleetStaffScreen,
  VehicleForm: VehicleFormScreen,
  PersonForm: PersonFormScreen,
  Reports: PerformanceScreen,
};

export default function DispatcherStack(): ReactElement {
  const laptop = useIsLaptop();
  return (
    <ScreenStack
      addresses={dispatcherAddresses}
      screens={dispatcherScreens}
      sidebarScreens={laptop ? SIDEBAR_SCREENS : undefined}
      layout={({ children, state, navigation }) => (
        <View style={{ flex: 1, flexDirection: 'row' }}>
          {laptop && (
            <Sidebar
              frontScreen={state.routes[state.index]?.name ?? ''}
              onOpen={(name) => navigation.navigate(name, undefined, { pop: true })}
            />
          )}
          <View style={{ flex: 1 }}>{children}</View>
        </View>
      )}
    >
      <NoticeWatch />
    </ScreenStack>
  );
}
