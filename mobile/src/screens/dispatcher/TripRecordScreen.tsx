import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Column, Page, Section, Words } from '../../components';
import { usePullToRefresh } from '../../components/use-pull-to-refresh';
import { Loaded } from '../../features/data';
import { DeliveryTile } from '../../features/deliveries/DeliveryTile';
import type { DispatcherProps } from '../../features/routes';
import { hasTripActions, TripActions } from '../../features/trips/TripActions';
import { TripOverview } from '../../features/trips/TripOverview';
import { useWatchedTrip } from '../../features/trips/use-trips';

export function TripRecordScreen({ route }: DispatcherProps<'Trip'>): ReactElement {
  const { t } = useTranslation();
  const query = useWatchedTrip(route.params.id);
  const shown = useDeferredValue(query.data);
  const refreshControl = usePullToRefresh(query.refetch);
  const head = (
    <Column>
      <Loaded query={query}>
        {(trip) => (
          <>
            <TripOverview trip={trip} />
            <Section title={t('trips.record.stops')}>
              {trip.stops.length === 0 && <Words tone="soft">{t('trips.record.noStops')}</Words>}
            </Section>
          </>
        )}
      </Loaded>
    </Column>
  );
  return (
    <Page
      fill
      width="wide"
      title={t('trips.record.title')}
      footer={shown && hasTripActions(shown) && <TripActions trip={shown} />}
    >
      <CardList
        width="wide"
        data={shown?.stops}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DeliveryTile numbered delivery={item} />}
        ListHeaderComponent={head}
        refreshControl={refreshControl}
      />
    </Page>
  );
}
