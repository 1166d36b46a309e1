import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { PlanPreview } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { arrivesLate } from '../deliveries/DeliveryMarks';

interface LateStopsProps {
  stops: Delivery[];
  legs?: PlanPreview['legs'];
}

/** Stands by the Save button, where its coming and going moves no stop from under the pointer. */
export function LateStops({ stops, legs = [] }: LateStopsProps): ReactElement | null {
  const { t } = useTranslation();
  const etas = new Map(legs.map(({ deliveryId, etaAt }) => [deliveryId, etaAt]));
  const count = stops.filter((stop) => arrivesLate(stop, etas.get(stop.id) ?? stop.windowEnd)).length;
  return count > 0 ? <Notice tone="amber" message={t('tripPlanner.late', { count })} /> : null;
}
