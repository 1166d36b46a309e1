import { groupIntoPeriods, periodUnitFor, type PeriodFigures } from '@fleet/domain/report-periods';
import type { Report } from '@fleet/domain/wire/reports';
import { formatCalendarDate } from '@fleet/domain/wording/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SeriesBars } from '../../components/chart/SeriesBars';
import { useSpokenLanguage } from '../../locales';
import { ReportCard, useChartWidth } from './ReportCard';
import { useFigures } from './use-figures';

function usePeriods({ byDay }: Report): { per: string; periods: (PeriodFigures & { label: string })[] } {
  const { t } = useTranslation();
  const language = useSpokenLanguage();
  const unit = periodUnitFor(byDay.length);
  const pattern = t(unit === 'month' ? 'reports.monthPattern' : 'reports.dayPattern');
  return {
    per: t(`reports.per.${unit}`),
    periods: groupIntoPeriods(byDay, unit).map((period) => ({
      ...period,
      label: formatCalendarDate(period.from, pattern, language),
    })),
  };
}

export function OnTimeChart({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { percent } = useFigures();
  const { per, periods } = usePeriods(report);
  const width = useChartWidth();
  return (
    <ReportCard
      title={t('reports.onTime')}
      hint={t('reports.onTimeHint', { per })}
      figure={percent(report.onTimeRate)}
      empty={report.onTimeRate === null && t('reports.noDeliveries')}
    >
      <SeriesBars
        width={width}
        max={1}
        bars={periods.map(({ label, onTimeRate: value }) => ({ label, value, shown: percent(value), tone: 'green' }))}
      />
    </ReportCard>
  );
}

export function DwellChart({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { rounded, exact } = useFigures();
  const { per, periods } = usePeriods(report);
  const width = useChartWidth();
  return (
    <ReportCard
      title={t('reports.dwell')}
      hint={t('reports.dwellHint', { per })}
      figure={exact(report.avgDwellSec)}
      empty={report.avgDwellSec === null && t('reports.noDwell')}
    >
      <SeriesBars
        width={width}
        bars={periods.map(({ label, avgDwellSec: value }) => ({ label, value, shown: rounded(value), tone: 'violet' }))}
      />
    </ReportCard>
  );
}
