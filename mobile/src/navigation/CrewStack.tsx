import { lazy, Suspense, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingBlocks, Page } from '../components';
import { useCrewSync } from '../features/crew-trips/use-crew-sync';
import { QueueBanner } from '../features/queue/QueueBanner';
import type { CrewProps, CrewRoutes } from '../features/routes';
import { CrewCancelScreen } from '../screens/crew/CrewCancelScreen';
import { CrewHomeScreen } from '../screens/crew/CrewHomeScreen';
import { CrewQueueScreen } from '../screens/crew/CrewQueueScreen';
import { CrewStopScreen } from '../screens/crew/CrewStopScreen';
import { CrewTripScreen } from '../screens/crew/CrewTripScreen';
import { crewAddresses } from './addresses';
import { ScreenStack, type Screens } from './ScreenStack';
import { settingsScreens } from './settings-screens';

// The pad's gesture and capture libraries are heavy, so the first screen does not wait for them.
const loadSigning = () => import('../screens/crew/CrewSigningScreen');
const LazySigningScreen = lazy(loadSigning);

function SigningOnceLoaded(props: CrewProps<'Signature'>): ReactElement {
  const { t } = useTranslation();
  const waiting = (
    <Page title={t('crew.signature.title')} width="narrow">
      <LoadingBlocks count={2} />
    </Page>
  );
  return (
    <Suspense fallback={waiting}>
      <LazySigningScreen {...props} />
    </Suspense>
  );
}

const crewScreens: Screens<CrewRoutes> = {
  Home: CrewHomeScreen,
  Trip: CrewTripScreen,
  Stop: CrewStopScreen,
  Signature: SigningOnceLoaded,
  Cancel: CrewCancelScreen,
  Queue: CrewQueueScreen,
  ...settingsScreens,
};

const queueBanner = <QueueBanner />;

export default function CrewStack(): ReactElement {
  useCrewSync();
  // Fetched now, since there may be no signal at the first door. Opening the pad tries again.
  useEffect(() => void loadSigning().catch(() => undefined), []);
  return <ScreenStack addresses={crewAddresses} screens={crewScreens} banner={queueBanner} />;
}
