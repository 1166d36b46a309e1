import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NoticeWatch } from '../features/notices';
import type { DispatcherRoutes } from '../features/routes';
import { DeliveryFormScreen } from '../screens/dispatcher/DeliveryFormScreen';
import { DeliveryListScreen } from '../screens/dispatcher/DeliveryListScreen';
import { DeliveryRecordScreen } from '../screens/dispatcher/DeliveryRecordScreen';
import { DispatcherHomeScreen } from '../screens/dispatcher/DispatcherHomeScreen';
import { ExceptionsScreen } from '../screens/dispatcher/ExceptionsScreen';
import { FleetStaffScreen } from '../screens/dispatcher/FleetStaffScreen';
import { LiveMapScreen } from '../screens/dispatcher/LiveMapScreen';
import { PerformanceScreen } from '../screens/dispatcher/PerformanceScreen';
import { PersonFormScreen } from '../screens/dispatcher/PersonFormScreen';
import { TripListScreen } from '../screens/dispatcher/TripListScreen';
import { TripPlannerScreen } from '../screens/dispatcher/TripPlannerScreen';
import { TripRecordScreen } from '../screens/dispatcher/TripRecordScreen';
import { TripTrackScreen } from '../screens/dispatcher/TripTrackScreen';
import { VehicleFormScreen } from '../screens/dispatcher/VehicleFormScreen';
import { useIsLaptop } from '../theme';
import { dispatcherAddresses } from './addresses';
import { ScreenStack, type Screens } from './ScreenStack';
import { settingsScreens } from './settings-screens';
import { Sidebar, SIDEBAR_SCREENS } from './Sidebar';

const dispatcherScreens: Screens<DispatcherRoutes> = {
  Home: DispatcherHomeScreen,
  Exceptions: ExceptionsScreen,
  LiveMap: LiveMapScreen,
  Deliveries: DeliveryListScreen,
  DeliveryForm: DeliveryFormScreen,
  Delivery: DeliveryRecordScreen,
  Trips: TripListScreen,
  TripPlanner: TripPlannerScreen,
  Trip: TripRecordScreen,
  TripTrack: TripTrackScreen,
  Fleet: FleetStaffScreen,
  VehicleForm: VehicleFormScreen,
  PersonForm: PersonFormScreen,
  Reports: PerformanceScreen,
  ...settingsScreens,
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
