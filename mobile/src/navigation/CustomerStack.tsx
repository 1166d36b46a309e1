import type { ReactElement } from 'react';
import type { CustomerRoutes } from '../features/routes';
import { customerAddresses } from './addresses';
import { ScreenStack, type Screens } from './ScreenStack';
import { settingsScreens } from './settings-screens';

const customerScreens: Screens<CustomerRoutes> = {
  ...settingsScreens,
};

export default function CustomerStack(): ReactElement {
  return <ScreenStack addresses={customerAddresses} screens={customerScreens} />;
}
