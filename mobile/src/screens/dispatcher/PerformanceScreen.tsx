import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile, Inline, Page, SideBySide } from '../../components';
import { Loaded } from '../../features/data';
import { CancellationChart } from '../../features/reports/CancellationChart';
import { RangePicker } from '../../features/reports/RangePicker';
import { SlowestDrivers, SlowestStops } from '../../features/reports/SlowestLists';
import { DwellChart, OnTimeChart } from '../../features/reports/TrendCharts';
import { TripDurationChart } from '../../features/reports/TripDurationChart';
import { useRangedReport } from '../../features/reports/use-report';
import type { DispatcherProps } from '../../features/routes';

export function PerformanceScreen({ navigation, route }: DispatcherProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const { range, problem, report: query } = useRangedReport(route.params);
  return (
    <Page title={t('common.places.Reports')} width="wide" onRefresh={query.refetch}>
      <RangePicker range={range} problem={problem} onChange={navigation.setParams} />
      {problem === null && (
        <Loaded query={query}>
          {(report) => (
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
          )}
        </Loaded>
      )}
    </Page>
  );
}
