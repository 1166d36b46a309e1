import type { ReactElement } from 'react';
import type { CrewRoutes } from '../features/routes';
import { crewAddresses } from './addresses';
import { ScreenStack, type Screens } from './ScreenStack';
import { settingsScreens } from './settings-screens';

const crewScreens: Screens<CrewRoutes> = {
  ...settingsScreens,
};

export default function CrewStack(): ReactElement {
  return <ScreenStack addresses={crewAddresses} screens={crewScreens} />;
}
