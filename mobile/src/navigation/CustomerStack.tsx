import type { ReactElement } from 'react';
import { NoticeWatch } from '../features/notices';
import type { CustomerRoutes } from '../features/routes';
import { OwnDeliveriesScreen } from '../screens/customer/OwnDeliveriesScreen';
import { OwnDeliveryScreen } from '../screens/customer/OwnDeliveryScreen';
import { NoticesScreen } from '../screens/customer/NoticesScreen';
import { customerAddresses } from './addresses';
import { ScreenStack, type Screens } from './ScreenStack';
import { settingsScreens } from './settings-screens';

const customerScreens: Screens<CustomerRoutes> = {
  Home: OwnDeliveriesScreen,
  Delivery: OwnDeliveryScreen,
  Notices: NoticesScreen,
  ...settingsScreens,
};

export default function CustomerStack(): ReactElement {
  return (
    <ScreenStack addresses={customerAddresses} screens={customerScreens}>
      <NoticeWatch />
    </ScreenStack>
  );
}
