import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components';
import { Loaded } from '../../features/data';
import type { DispatcherProps } from '../../features/routes';
import { TripReplay } from '../../features/trails/TripReplay';
import { useTripWithTrack } from '../../features/trails/use-trip-track';

export function TripTrackScreen({ route, navigation }: DispatcherProps<'TripTrack'>): ReactElement {
  const { t } = useTranslation();
  const query = useTripWithTrack(route.params.id);
  return (
    <Page title={t('map.history.title')} width="wide" onRefresh={query.refetch}>
      <Loaded query={query}>
        {(loaded) => <TripReplay {...loaded} onOpenStop={(id) => navigation.navigate('Delivery', { id })} />}
      </Loaded>
    </Page>
  );
}
