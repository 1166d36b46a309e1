import type { Report } from '@fleet/domain/wire/reports';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile, Inline, SideBySide } from '../../components';
import { CancellationChart } from './CancellationChart';
import { SlowestDrivers, SlowestStops } from './SlowestLists';
import { DwellChart, OnTimeChart } from './TrendCharts';
import { TripDurationChart } from './TripDurationChart';

export const ReportFigures = memo(function ReportFigures({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Inline gap="snug" align="stretch">
        <CountTile
          label={t('reports.delivered')}
          count={report.delivered}
          icon="checkmark-circle-outline"
          tone="green"
        />
        <CountTile
          label={t('reports.bottlenecks')}
          count={report.bottleneckCount}
          icon="hourglass-outline"
          tone="amber"
        />
      </Inline>
      <SideBySide gap="snug">
        <OnTimeChart report={report} />
        <DwellChart report={report} />
      </SideBySide>
      <SideBySide gap="snug">
        <CancellationChart report={report} />
        <SlowestDrivers report={report} />
      </SideBySide>
      <SideBySide gap="snug">
        <TripDurationChart report={report} />
        <SlowestStops report={report} />
      </SideBySide>
    </>
  );
});
