import type { PlanPreview } from '@fleet/domain/wire/trips';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { Button, Inline, Notice, Words } from '../../components';
import { arrivesLate } from '../deliveries/DeliveryMarks';
import { useFormats } from '../format';
import type { PlannedStops } from './use-planned-stops';

export function PlanSummary({
  plan,
  preview,
}: {
  plan: PlannedStops;
  preview: UseQueryResult<PlanPreview>;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { stops, closedCount } = plan;
  const etas = new Map(preview.data?.legs.map(({ deliveryId, etaAt }) => [deliveryId, etaAt]));
  const lateCount = stops.filter((stop) => arrivesLate(stop, etas.get(stop.id) ?? stop.windowEnd)).length;
  const totals = [
    t('planning.trips.stops', { count: stops.length }),
    preview.data && t('planning.trips.planned', { duration: formats.duration(preview.data.plannedDurationSec) }),
  ];
  return (
    <>
      <Inline spread wrap>
        <Words kind="label" tone="soft">
          {stops.length === 0 ? t('planning.planner.noStops') : totals.filter(Boolean).join(' · ')}
        </Words>
        {stops.length > 1 && (
          <Button
            kind="link"
            icon="swap-vertical"
            label={t('planning.planner.sortByWindow')}
            onPress={plan.sortByWindow}
          />
        )}
      </Inline>
      {closedCount > 0 && (
        <Words kind="note" tone="soft">
          {t('planning.planner.closed', { count: closedCount })}
        </Words>
      )}
      {lateCount > 0 && <Notice tone="amber" message={t('planning.planner.late', { count: lateCount })} />}
      <Notice
        tone="amber"
        message={preview.error && t('planning.planner.noEtas', { reason: explainFailure(preview.error) })}
        action={{ label: t('common.retry'), onPress: () => void preview.refetch(), busy: preview.isFetching }}
      />
    </>
  );
}
