import { isStillToVisit } from '@fleet/domain/stop-order';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Card, Column, Inline, Section, Words } from '../../components';
import { columnOf, SMALL_BATCHES } from '../../components/page-frame';
import { usePullToRefresh } from '../../components/use-pull-to-refresh';
import { corners, gaps, sheetByLook } from '../../theme';
import { useFormats } from '../format';
import { useStack, type CrewRoutes } from '../routes';
import { StopTag } from './StopTag';
import { refOf, useScheduleRefresh } from './use-schedule';

function CrewStopRow({ trip, stop, next }: { trip: Trip; stop: Delivery; next: boolean }): ReactElement {
  const { t } = useTranslation();
  const { time } = useFormats();
  const sheet = useSheet();
  const stack = useStack<CrewRoutes>();
  const times = [`${time(stop.windowStart)}–${time(stop.windowEnd)}`];
  if (stop.etaAt !== null && isStillToVisit(stop)) times.push(t('crew.stop.eta', { time: time(stop.etaAt) }));
  return (
    <Card selected={next} style={sheet.row} onPress={() => stack.navigate('Stop', refOf(trip, stop))}>
      <Inline gap="snug" align="flex-start">
        <View style={[sheet.number, next && sheet.nextNumber]}>
          <Words kind="strong" tone={next ? 'onFill' : 'soft'}>
            {stop.stopOrder}
          </Words>
        </View>
        <Column grow gap="hair">
          <Inline spread>
            <Words kind="heading" numberOfLines={1} style={sheet.name}>
              {stop.customerName}
            </Words>
            <StopTag stop={stop} />
          </Inline>
          <Words numberOfLines={2}>{stop.address}</Words>
          <Words kind="label" tone="soft">
            {times.join(' · ')}
          </Words>
        </Column>
      </Inline>
    </Card>
  );
}

/** The stops still to visit come first, so that late in the day they are not under a pile of finished ones. */
export function CrewStopList({ trip, children }: { trip: Trip; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const toVisit = trip.stops.filter(isStillToVisit);
  const done = trip.stops.filter((stop) => !isStillToVisit(stop));
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      data={[...toVisit, ...done]}
      keyExtractor={(stop) => stop.id}
      renderItem={({ item: stop }) => (
        <Column>
          {stop === toVisit[0] && <Section title={t('crew.trip.stops')} />}
          {stop === done[0] && <Section title={t('common.done')} />}
          <CrewStopRow trip={trip} stop={stop} next={trip.status === 'active' && stop === toVisit[0]} />
        </Column>
      )}
      ListHeaderComponent={<Column>{children}</Column>}
      ListEmptyComponent={<Words tone="soft">{t('crew.trip.noStops')}</Words>}
      refreshControl={usePullToRefresh(useScheduleRefresh())}
      {...SMALL_BATCHES}
      contentContainerStyle={columnOf('usual')}
    />
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  row: { padding: gaps.snug },
  name: { flexShrink: 1 },
  number: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.control,
    backgroundColor: paints.quiet,
  },
  nextNumber: { backgroundColor: paints.fill },
}));
