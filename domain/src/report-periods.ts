import { shiftDate } from './time.ts';
import type { Report, ReportQuery } from './wire/reports.ts';

export const RANGE_PRESETS = ['today', 'week', 'month', 'lastMonth', 'quarter', 'year'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const PRESET_DAYS = { today: 1, week: 7, month: 30, quarter: 90, year: 365 };

export function presetRange(preset: RangePreset, today: string): ReportQuery {
  if (preset !== 'lastMonth') return { from: shiftDate(today, 1 - PRESET_DAYS[preset]), to: today };
  const to = shiftDate(`${today.slice(0, 7)}-01`, -1);
  return { from: `${to.slice(0, 7)}-01`, to };
}

type Day = Report['byDay'][number];

type PeriodUnit = 'day' | 'week' | 'month';

export interface PeriodFigures extends Omit<Day, 'date'> {
  from: string;
  to: string;
}

/** The finest unit that keeps a chart to about a dozen bars. */
export const periodUnitFor = (days: number): PeriodUnit => (days <= 14 ? 'day' : days <= 92 ? 'week' : 'month');

type Count = 'delivered' | 'dwellCount';

const totalOf = (days: readonly Day[], count: Count): number => days.reduce((sum, day) => sum + day[count], 0);

/** A day weighs as much as the deliveries that its figure is of. */
function weightedMean(days: readonly Day[], figure: 'onTimeRate' | 'avgDwellSec', count: Count): number | null {
  const weight = totalOf(days, count);
  return weight === 0 ? null : days.reduce((sum, day) => sum + (day[figure] ?? 0) * day[count], 0) / weight;
}

/** Weeks are counted back from the range's last day, so that the newest one is whole. */
export function groupIntoPeriods(days: readonly Day[], unit: PeriodUnit): PeriodFigures[] {
  const groups = new Map<string | number, Day[]>();
  days.forEach((day, index) => {
    const key = { day: day.date, week: Math.floor((days.length - 1 - index) / 7), month: day.date.slice(0, 7) }[unit];
    groups.set(key, [...(groups.get(key) ?? []), day]);
  });
  return [...groups.values()].map((group) => ({
    from: group[0]?.date ?? '',
    to: group[group.length - 1]?.date ?? '',
    delivered: totalOf(group, 'delivered'),
    dwellCount: totalOf(group, 'dwellCount'),
    onTimeRate: weightedMean(group, 'onTimeRate', 'delivered'),
    avgDwellSec: weightedMean(group, 'avgDwellSec', 'dwellCount'),
  }));
}
