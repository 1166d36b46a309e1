import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, CountTile, Inline, Page } from '../../components';
import { Loaded } from '../../features/data';
import { CancellationChart } from '../../features/reports/CancellationChart';
import { RangePicker } from '../../features/reports/RangePicker';
import { SlowestDrivers, SlowestStops } from '../../features/reports/SlowestLists';
import { DwellChart, OnTimeChart } from '../../features/reports/TrendCharts';
import { TripDurationChart } from '../../features/reports/TripDurationChart';
import { useRangedReport } from '../../features/reports/use-report';
import type { DispatcherProps } from '../../features/routes';
import { useIsLaptop } from '../../theme';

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
              <SideBySide left={<OnTimeChart report={report} />} right={<DwellChart report={report} />} />
              <SideBySide left={<CancellationChart report={report} />} right={<SlowestDrivers report={report} />} />
              <SideBySide left={<TripDurationChart report={report} />} right={<SlowestStops report={report} />} />
            </>
          )}
        </Loaded>
      )}
    </Page>
  );
}

/** On a phone, one above the other. */
function SideBySide({ left, right }: { left: ReactElement; right: ReactElement }): ReactElement {
  const laptop = useIsLaptop();
  return (
    <Column style={laptop && { flexDirection: 'row' }}>
      <Column grow={laptop}>{left}</Column>
      <Column grow={laptop}>{right}</Column>
    </Column>
  );
}
