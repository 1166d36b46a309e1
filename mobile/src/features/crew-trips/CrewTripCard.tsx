import { isStillToVisit, nextStopOf } from '@fleet/domain/stop-order';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Fact, IconSquare, Inline, ProgressBar, TaggedTitle, Words } from '../../components';
import { useFormats } from '../format';
import { TripPill } from '../status';
import { useCrewmate } from './use-schedule';

interface CrewTripCardProps {
  trip: Trip;
  /** Makes it a card of Home's, which also names the crew mate and the next stop. */
  onPress?: () => void;
  /** Stands beside the progress. */
  children?: ReactNode;
}

export function CrewTripCard({ trip, onPress, children }: CrewTripCardProps): ReactElement {
  const { t } = useTranslation();
  const { day } = useFormats();
  const mate = useCrewmate(trip);
  const count = trip.stops.length;
  const done = count - trip.stops.filter(isStillToVisit).length;
  const next = trip.status === 'stopped' ? undefined : nextStopOf(trip.stops);
  const progress = t('crew.trip.progress', { done, count });
  const company = mate ? t('crew.trip.with', { name: mate.name }) : t('crew.trip.alone');
  return (
    <Card onPress={onPress}>
      <Inline gap="snug" align="flex-start">
        <IconSquare name="bus-outline" size={44} />
        <Column grow gap="hair">
          <TaggedTitle kind="headline" tag={<TripPill status={trip.status} />}>
            {trip.vehicle.label}
          </TaggedTitle>
          <Words kind="note" tone="soft">
            {[day(trip.date), trip.vehicle.plate, ...(onPress ? [company] : [])].join(' · ')}
          </Words>
        </Column>
      </Inline>
      <Inline gap="gutter">
        <Column grow gap="hair">
          <Words kind="label">{progress}</Words>
          <ProgressBar label={progress} share={done / Math.max(count, 1)} />
        </Column>
        {children}
      </Inline>
      {onPress && next && (
        <Fact icon="location-outline" label={t('crew.stop.next', { name: next.customerName })} value={next.address} />
      )}
    </Card>
  );
}
