import { isStillToVisit, nextStopOf } from '@fleet/domain/stop-order';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { CheckInAction } from '../check-in/CheckInAction';
import { CheckedIn } from '../check-in/CheckedIn';
import { useCheckIn } from '../check-in/use-check-in';
import { usePinMovedAway } from '../check-in/use-pin-moved-away';
import { useStack, type CrewRoutes } from '../routes';
import { shortName } from './short-name';
import { refOf } from './use-schedule';

interface StopNextActionProps {
  trip: Trip;
  stop: Delivery;
}

/** Stop Detail's one big button: Check In, then Deliver, then the next stop. */
export function StopNextAction({ trip, stop }: StopNextActionProps): ReactElement {
  const { t } = useTranslation();
  const stack = useStack<CrewRoutes>();
  const ref = refOf(trip, stop);
  const attempt = useCheckIn(ref);
  const pinMoved = usePinMovedAway(stop);
  const sign = (): void => stack.navigate('Signature', ref);

  if (trip.status === 'active' && isStillToVisit(stop)) {
    if (stop.checkInAt === null)
      return <CheckInAction stop={stop} attempt={attempt} pinMoved={pinMoved} onSignForReview={sign} />;
    return (
      <>
        <CheckedIn trip={trip} role={stop.checkInRole} at={stop.checkInAt} remembered={attempt.remembered} />
        <Button icon="create-outline" label={t('crew.stop.deliver')} onPress={sign} />
      </>
    );
  }

  const next = trip.status === 'active' ? nextStopOf(trip.stops) : undefined;
  if (!next)
    return <Button label={t('crew.stop.backToTrip')} onPress={() => stack.popTo('Trip', { tripId: trip.id })} />;
  const label = t('crew.stop.next', { name: shortName(next.customerName) });
  return <Button icon="arrow-forward" label={label} onPress={() => stack.replace('Stop', refOf(trip, next))} />;
}
