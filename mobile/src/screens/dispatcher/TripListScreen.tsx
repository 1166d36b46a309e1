import { TRIP_STATUSES } from '@fleet/domain/statuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Chips, ListPage, SideBySide } from '../../components';
import { PagedList } from '../../features/data';
import { DayFilter } from '../../features/filters/DayFilter';
import { NoMatch } from '../../features/filters/NoMatch';
import type { DispatcherProps } from '../../features/routes';
import { TripTile } from '../../features/trips/TripTile';
import { useTripList } from '../../features/trips/use-trips';
import { useSay } from '../../locales';

export function TripListScreen({ navigation, route }: DispatcherProps<'Trips'>): ReactElement {
  const { t } = useTranslation();
  const say = useSay();
  const { status, date } = route.params ?? {};
  const trips = useTripList({ status, date });
  const statuses = [
    { value: undefined, label: t('common.all') },
    ...TRIP_STATUSES.map((value) => ({ value, label: say({ key: `trip.${value}` }) })),
  ];

  return (
    <ListPage
      title={t('common.places.Trips')}
      add={{ icon: 'add', label: t('trips.add'), onPress: () => navigation.navigate('TripPlanner') }}
    >
      <PagedList
        width="wide"
        query={trips}
        keyOf={({ id }) => id}
        row={(trip) => <TripTile trip={trip} onPress={() => navigation.navigate('Trip', { id: trip.id })} />}
        header={
          <SideBySide gap="snug">
            <DayFilter date={date} onChange={(chosen) => navigation.setParams({ date: chosen })} />
            <Chips
              label={t('filters.status')}
              choices={statuses}
              value={status}
              onChange={(chosen) => navigation.setParams({ status: chosen })}
            />
          </SideBySide>
        }
        empty={
          status || date ? (
            <NoMatch onShowAll={() => navigation.setParams({ status: undefined, date: undefined })} />
          ) : (
            <Blank icon="git-branch-outline" title={t('trips.emptyTitle')} message={t('trips.emptyBody')} />
          )
        }
      />
    </ListPage>
  );
}
