import { refuseCancel } from '@fleet/domain/cancellation';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Inline, Page } from '../../components';
import { RangeCard } from '../../features/check-in/RangeCard';
import { OffSchedulePage } from '../../features/crew-trips/OffSchedulePage';
import { StopFacts } from '../../features/crew-trips/StopFacts';
import { StopNextAction } from '../../features/crew-trips/StopNextAction';
import { StopOutcome } from '../../features/crew-trips/StopOutcome';
import { StopPlace } from '../../features/crew-trips/StopPlace';
import {
  isStillToReach,
  refOf,
  useCrewStop,
  useCrewTrip,
  useDrives,
  useScheduleRefresh,
} from '../../features/crew-trips/use-schedule';
import { TurnedDown } from '../../features/queue/TurnedDown';
import { useStack, type CrewProps, type CrewRoutes } from '../../features/routes';

function CrewStopPage({ trip, stop }: { trip: Trip; stop: Delivery }): ReactElement {
  const { t } = useTranslation();
  const stack = useStack<CrewRoutes>();
  const ref = refOf(trip, stop);
  const cancellable = refuseCancel(stop.status, useDrives(trip) && trip.status !== 'stopped') === null;
  return (
    <Page
      title={t('crew.stop.title', { number: trip.stops.indexOf(stop) + 1, count: trip.stops.length })}
      onRefresh={useScheduleRefresh()}
      footer={<StopNextAction trip={trip} stop={stop} />}
    >
      <TurnedDown {...ref} />
      <StopOutcome trip={trip} stop={stop} />
      <StopPlace stop={stop} />
      {trip.status === 'active' && isStillToReach(stop) && <RangeCard pin={stop} />}
      <StopFacts stop={stop} />
      {cancellable && (
        <Inline style={{ justifyContent: 'center' }}>
          <Button
            small
            kind="caution"
            icon="close-circle-outline"
            label={t('crew.stop.cancel')}
            onPress={() => stack.navigate('Cancel', ref)}
          />
        </Inline>
      )}
    </Page>
  );
}

export function CrewStopScreen({ route }: CrewProps<'Stop'>): ReactElement {
  const trip = useCrewTrip(route.params.tripId);
  const stop = useCrewStop(route.params);
  return trip && stop ? <CrewStopPage key={stop.id} trip={trip} stop={stop} /> : <OffSchedulePage what="stop" />;
}
