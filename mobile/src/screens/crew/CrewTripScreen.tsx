import { nextStopOf } from '@fleet/domain/stop-order';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components';
import { CrewStopList } from '../../features/crew-trips/CrewStopList';
import { CrewTripCard } from '../../features/crew-trips/CrewTripCard';
import { OffSchedulePage } from '../../features/crew-trips/OffSchedulePage';
import { StopTripButton } from '../../features/crew-trips/StopTripButton';
import { TripNextAction } from '../../features/crew-trips/TripNextAction';
import { useCrewWork } from '../../features/crew-trips/use-crew-work';
import { useCrewTrip, useDrives } from '../../features/crew-trips/use-schedule';
import { TurnedDown } from '../../features/queue/TurnedDown';
import type { CrewProps } from '../../features/routes';
import { ClockWarning } from '../../features/sharing/ClockWarning';
import { CrewCard } from '../../features/sharing/CrewCard';
import { ReadinessCard } from '../../features/sharing/ReadinessCard';

function CrewTripPage({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const work = useCrewWork();
  const stoppableEarly = useDrives(trip) && trip.status === 'active' && nextStopOf(trip.stops) !== undefined;
  return (
    <Page fill title={t('crew.trip.title')} problem={work.problem} footer={<TripNextAction trip={trip} work={work} />}>
      <CrewStopList trip={trip}>
        <TurnedDown tripId={trip.id} />
        <CrewTripCard trip={trip}>{stoppableEarly && <StopTripButton early trip={trip} work={work} />}</CrewTripCard>
        {trip.status === 'planned' && <ReadinessCard />}
        {trip.status === 'active' && <ClockWarning />}
        <CrewCard trip={trip} work={work} />
      </CrewStopList>
    </Page>
  );
}

export function CrewTripScreen({ route }: CrewProps<'Trip'>): ReactElement {
  const trip = useCrewTrip(route.params.tripId);
  return trip ? <CrewTripPage trip={trip} /> : <OffSchedulePage what="trip" />;
}
