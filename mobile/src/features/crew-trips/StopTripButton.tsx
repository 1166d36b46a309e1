import { isFinal } from '@fleet/domain/statuses';
import { isStillToVisit } from '@fleet/domain/stop-order';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ask, Button } from '../../components';
import type { CrewWork } from './use-crew-work';

interface StopTripButtonProps {
  trip: Trip;
  work: CrewWork;
  /** Stops are left, so this is not the next action. */
  early?: boolean;
}

export function StopTripButton({ trip, work, early }: StopTripButtonProps): ReactElement {
  const { t } = useTranslation();
  async function confirmStop(): Promise<void> {
    const open = trip.stops.filter((stop) => !isFinal(stop.status));
    const [count, signed] = [open.filter(isStillToVisit).length, open.filter((stop) => stop.proofHeld).length];
    const kept = signed > 0 ? ` ${t('crew.stopWarning.signed', { count: signed })}` : '';
    const sure = await ask({
      title: t('crew.stopWarning.title'),
      message: t('crew.stopWarning.open', { count }) + kept,
      yes: t('crew.trip.stop'),
      no: t('crew.stopWarning.keep'),
      alarm: count > 0,
    });
    if (sure) work.run((engine) => engine.stopTrip(trip.id));
  }
  return (
    <Button
      label={t('crew.trip.stop')}
      icon="flag-outline"
      kind={early ? 'caution' : 'main'}
      small={early}
      onPress={() => void confirmStop()}
    />
  );
}
