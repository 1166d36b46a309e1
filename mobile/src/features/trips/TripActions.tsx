import type { Trip } from '@fleet/domain/wire/trips';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { ask, Button, Inline, Notice } from '../../components';
import { useStack, type DispatcherRoutes } from '../routes';
import { StopTripDialog } from './StopTripDialog';
import { useTripRemoval } from './use-trips';

export const hasTripActions = (trip: Trip): boolean =>
  trip.status !== 'stopped' || trip.stops.some((stop) => stop.needsReplanning);

export function TripActions({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const stack = useStack<DispatcherRoutes>();
  const [stopping, setStopping] = useState(false);
  const removal = useTripRemoval(trip.id, () => stack.popTo('Trips'));

  async function confirmRemoval(): Promise<void> {
    const question = { title: t('trips.record.deleteTitle'), message: t('trips.record.deleteBody'), alarm: true };
    if (await ask({ ...question, yes: t('trips.record.delete'), no: t('trips.record.keep') })) removal.mutate();
  }

  if (trip.status === 'stopped')
    return (
      <Button label={t('trips.record.replan')} onPress={() => stack.navigate('TripPlanner', { leftBy: trip.id })} />
    );
  return (
    <>
      <Notice tone="red" message={removal.error && explainFailure(removal.error)} />
      <Inline gap="snug" align="stretch">
        {trip.status === 'planned' ? (
          <Button
            grow
            kind="caution"
            label={t('trips.record.delete')}
            busy={removal.isPending}
            onPress={() => void confirmRemoval()}
          />
        ) : (
          <Button grow kind="caution" label={t('trips.record.stop')} onPress={() => setStopping(true)} />
        )}
        <Button grow label={t('trips.record.edit')} onPress={() => stack.navigate('TripPlanner', { id: trip.id })} />
      </Inline>
      <StopTripDialog trip={trip} open={stopping} onClose={() => setStopping(false)} />
    </>
  );
}
