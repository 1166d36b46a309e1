import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../components';
import type { PlannedStops } from './use-planned-stops';

interface PositionSheetProps {
  stop: Delivery;
  plan: PlannedStops;
  onClose: () => void;
}

/** Moves a stop a long way in one step. */
export function PositionSheet({ stop, plan, onClose }: PositionSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PickerSheet
      title={t('tripPlanner.moveTitle', { customer: stop.customerName })}
      choices={plan.stops.map(({ customerName }, index) => ({
        value: index,
        label: t('tripPlanner.position', { order: plan.orders[index] }),
        hint: customerName,
      }))}
      value={plan.stops.findIndex(({ id }) => id === stop.id)}
      onChoose={(index) => plan.moves.move(stop.id, index)}
      onClose={onClose}
    />
  );
}
