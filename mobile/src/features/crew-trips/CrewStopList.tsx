import { isStillToVisit } from '@fleet/domain/stop-order';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Column, Section, Words } from '../../components';
import { usePullToRefresh } from '../../components/use-pull-to-refresh';
import { CrewStopRow } from './CrewStopRow';
import { useScheduleRefresh } from './use-schedule';

/** The stops still to visit come first, so that late in the day they are not under a pile of finished ones. */
export function CrewStopList({ trip, children }: { trip: Trip; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const toVisit = trip.stops.filter(isStillToVisit);
  const done = trip.stops.filter((stop) => !isStillToVisit(stop));
  return (
    <CardList
      data={[...toVisit, ...done]}
      keyExtractor={(stop) => stop.id}
      renderItem={({ item: stop }) => (
        <Column>
          {stop === toVisit[0] && <Section title={t('crew.trip.stops')} />}
          {stop === done[0] && <Section title={t('crew.trip.done')} />}
          <CrewStopRow trip={trip} stop={stop} next={trip.status === 'active' && stop === toVisit[0]} />
        </Column>
      )}
      ListHeaderComponent={<Column>{children}</Column>}
      ListEmptyComponent={<Words tone="soft">{t('crew.trip.noStops')}</Words>}
      refreshControl={usePullToRefresh(useScheduleRefresh())}
    />
  );
}
