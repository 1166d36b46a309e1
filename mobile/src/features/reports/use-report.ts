import { presetRange } from '@fleet/domain/report-periods';
import { reportQuery, type Report, type ReportQuery } from '@fleet/domain/wire/reports';
import { wordProblems } from '@fleet/domain/wording/field-problems';
import type { UseQueryResult } from '@tanstack/react-query';
import { useSpokenLanguage } from '../../locales';
import { useServerQuery } from '../data';
import { useFormats } from '../format';

interface RangedReport {
  range: ReportQuery;
  /** Why the range cannot be asked for. */
  problem: string | null;
  report: UseQueryResult<Report>;
}

/** The last seven days, unless others are chosen. */
export function useRangedReport(chosen: Partial<ReportQuery> | undefined): RangedReport {
  const usual = presetRange('week', useFormats().today());
  const range = { from: chosen?.from ?? usual.from, to: chosen?.to ?? usual.to };
  const checked = reportQuery.safeParse(range, { error: wordProblems(useSpokenLanguage()) });
  const report = useServerQuery<Report>('/reports', { query: range, enabled: checked.success });
  return { range, report, problem: checked.error?.issues[0]?.message ?? null };
}
