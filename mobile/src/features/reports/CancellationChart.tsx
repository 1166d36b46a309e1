import { CANCEL_REASONS } from '@fleet/domain/cancellation';
import type { Report } from '@fleet/domain/wire/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LevelBar } from '../../components/chart/LevelBar';
import { useSay } from '../../locales';
import { ReportCard } from './ReportCard';

export function CancellationChart({ report: { cancellationsByReason: counts } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const say = useSay();
  const all = Object.values(counts);
  const total = all.reduce((sum, count) => sum + count, 0);
  return (
    <ReportCard
      title={t('reports.cancellations')}
      hint={t('reports.cancellationsHint')}
      figure={String(total)}
      empty={total === 0 && t('reports.noCancellations')}
    >
      {CANCEL_REASONS.map((reason) => (
        <LevelBar
          key={reason}
          label={say({ key: `reason.${reason}` })}
          labelWidth={120}
          valueWidth={40}
          max={Math.max(...all)}
          bar={{ value: counts[reason], shown: String(counts[reason]), tone: 'red' }}
        />
      ))}
    </ReportCard>
  );
}
