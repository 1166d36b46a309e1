import type { PlanPreview } from '@fleet/domain/wire/trips';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { Button, Inline, Notice, Words } from '../../components';
import { useFormats } from '../format';
import type { PlannedStops } from './use-planned-stops';

interface PlanSummaryProps {
  plan: PlannedStops;
  preview: UseQueryResult<PlanPreview>;
}

export function PlanSummary({ plan, preview }: PlanSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { stops, closedCount } = plan;
  const totals = [
    t('trips.stops', { count: stops.length }),
    preview.data && t('trips.planned', { duration: formats.duration(preview.data.plannedDurationSec) }),
  ];
  const hints = [
    closedCount > 0 && t('tripPlanner.closed', { count: closedCount }),
    stops.length > 2 && t('tripPlanner.moveHint'),
  ].filter(Boolean);
  return (
    <>
      <Inline spread>
        <Words kind="label" tone="soft" style={{ flex: 1 }}>
          {stops.length === 0 ? t('tripPlanner.noStops') : totals.filter(Boolean).join(' · ')}
        </Words>
        {stops.length > 1 && (
          <Button kind="link" icon="swap-vertical" label={t('tripPlanner.sortByWindow')} onPress={plan.sortByWindow} />
        )}
      </Inline>
      {hints.length > 0 && (
        <Words kind="note" tone="soft">
          {hints.join(' ')}
        </Words>
      )}
      <Notice
        tone="amber"
        message={
          preview.error && stops.length > 0 ? t('tripPlanner.noEtas', { reason: explainFailure(preview.error) }) : null
        }
        action={{ label: t('common.retry'), onPress: () => void preview.refetch(), busy: preview.isFetching }}
      />
    </>
  );
}
