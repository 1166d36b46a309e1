import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Trip } from '@fleet/domain/wire/trips';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Page } from '../../components';
import { Loaded } from '../../features/data';
import { PLANNING_POLL_MS } from '../../features/planning/polling';
import { useRecordToEdit } from '../../features/planning/use-saving';
import type { DispatcherProps } from '../../features/routes';
import { PlanEditor } from '../../features/trip-planner/PlanEditor';
import { tripPath } from '../../features/trips/use-trips';

function Opening({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <Page title={useTranslation().t('planning.trip.title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}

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

function FromTrip({ id, editing }: { id: string; editing: boolean }): ReactElement {
  const query = useRecordToEdit<Trip>(tripPath(id), editing ? PLANNING_POLL_MS : undefined);
  if (!query.data) return <Opening query={query} />;
  if (editing) return <TripToEdit trip={query.data} />;
  return <PlanEditor firstStops={query.data.stops.filter((stop) => stop.needsReplanning)} />;
}

function WithDelivery({ id }: { id: string }): ReactElement {
  const query = useRecordToEdit<Delivery>(`/deliveries/${encodeURIComponent(id)}`);
  return query.data ? <PlanEditor firstStops={[query.data]} /> : <Opening query={query} />;
}

export function TripPlannerScreen({ route }: DispatcherProps<'TripPlanner'>): ReactElement {
  const { id, leftBy, deliveryId } = route.params ?? {};
  const tripId = id ?? leftBy;
  if (tripId) return <FromTrip key={tripId} id={tripId} editing={id !== undefined} />;
  return deliveryId ? <WithDelivery key={deliveryId} id={deliveryId} /> : <PlanEditor />;
}
