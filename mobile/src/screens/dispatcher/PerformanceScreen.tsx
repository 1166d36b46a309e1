import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components';
import { Loaded } from '../../features/data';
import { RangePicker } from '../../features/reports/RangePicker';
import { ReportFigures } from '../../features/reports/ReportFigures';
import { useRangedReport } from '../../features/reports/use-report';
import type { DispatcherProps } from '../../features/routes';

export function PerformanceScreen({ navigation, route }: DispatcherProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const { range, problem, report: query } = useRangedReport(route.params);
  return (
    <Page title={t('common.places.Reports')} width="wide" onRefresh={query.refetch}>
      <RangePicker range={range} problem={problem} onChange={navigation.setParams} />
      {problem === null && <Loaded query={query}>{(report) => <ReportFigures report={report} />}</Loaded>}
    </Page>
  );
}
