import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Trip } from '@fleet/domain/wire/trips';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Page } from '../../components';
import { deliveryPath } from '../../features/deliveries/use-delivery-list';
import { RecordToEdit } from '../../features/fleet/RecordToEdit';
import { PLANNING_POLL_MS } from '../../features/planning/polling';
import type { DispatcherProps } from '../../features/routes';
import { PlanEditor } from '../../features/trip-planner/PlanEditor';
import { tripPath } from '../../features/trips/use-trips';

function TripToEdit({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  // One that stops while it is being edited keeps its form, and the server says why it cannot be saved.
  const [stopped] = useState(trip.status === 'stopped');
  if (!stopped) return <PlanEditor edited={trip} />;
  return (
    <Page title={t('planning.trip.edit')}>
      <Blank
        icon="flag-outline"
        title={t('planning.planner.stoppedTitle')}
        message={t('planning.planner.stoppedBody')}
      />
    </Page>
  );
}

export function TripPlannerScreen({ route }: DispatcherProps<'TripPlanner'>): ReactElement {
  const { t } = useTranslation();
  const { id, leftBy, deliveryId } = route.params ?? {};
  const title = t(id ? 'planning.trip.edit' : 'planning.trips.add');
  const tripId = id ?? leftBy;
  if (tripId)
    return (
      <RecordToEdit<Trip> key={tripId} title={title} path={tripPath(tripId)} pollMs={PLANNING_POLL_MS}>
        {(trip) =>
          id ? (
            <TripToEdit trip={trip} />
          ) : (
            <PlanEditor firstStops={trip.stops.filter((stop) => stop.needsReplanning)} />
          )
        }
      </RecordToEdit>
    );
  if (!deliveryId) return <PlanEditor />;
  return (
    <RecordToEdit<Delivery> key={deliveryId} title={title} path={deliveryPath(deliveryId)}>
      {(delivery) => <PlanEditor firstStops={[delivery]} />}
    </RecordToEdit>
  );
}
