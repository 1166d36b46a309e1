import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Trip } from '@fleet/domain/wire/trips';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Page } from '../../components';
import { POLL_MS } from '../../features/data';
import { deliveryPath, tripPath } from '../../features/data/record-paths';
import { RecordToEdit } from '../../features/forms/RecordToEdit';
import type { DispatcherProps } from '../../features/routes';
import { PlanEditor } from '../../features/trip-planner/PlanEditor';

function TripToEdit({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  // One that stops while it is being edited keeps its form, and the server says why it cannot be saved.
  const [stopped] = useState(trip.status === 'stopped');
  if (!stopped) return <PlanEditor edited={trip} />;
  return (
    <Page title={t('trips.record.edit')}>
      <Blank icon="flag-outline" title={t('tripPlanner.stoppedTitle')} message={t('tripPlanner.stoppedBody')} />
    </Page>
  );
}

export function TripPlannerScreen({ route }: DispatcherProps<'TripPlanner'>): ReactElement {
  const { t } = useTranslation();
  const { id, leftBy, deliveryId } = route.params ?? {};
  const title = t(id ? 'trips.record.edit' : 'trips.add');
  const tripId = id ?? leftBy;
  if (tripId)
    return (
      <RecordToEdit<Trip> key={tripId} title={title} path={tripPath(tripId)} pollMs={POLL_MS}>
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
