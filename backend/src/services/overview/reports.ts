import { CANCEL_REASONS } from '@fleet/domain/cancellation';
import { isBottleneck, medianOf } from '@fleet/domain/reports';
import { shiftDate } from '@fleet/domain/time';
import type { Report, ReportQuery } from '@fleet/domain/wire/reports';
import * as figures from '../../repositories/reports.ts';
import type { Db } from '../common/call.ts';

const MOST_TRIPS = 50;
const MOST_STOPS = 20;

export interface ReportOrder {
  companyId: string;
  range: ReportQuery;
}
export type Reporter = (order: ReportOrder) => Promise<Report>;

function ratesOf(days: readonly figures.DayTotals[]): Omit<Report['byDay'][number], 'date'> {
  const total = (part: Exclude<keyof figures.DayTotals, 'day'>): number =>
    days.reduce((sum, day) => sum + day[part], 0);
  const [delivered, dwellCount] = [total('count'), total('dwellCount')];
  return {
    delivered,
    dwellCount,
    onTimeRate: delivered === 0 ? null : total('onTime') / delivered,
    avgDwellSec: dwellCount === 0 ? null : Math.round(total('dwellSec') / dwellCount),
  };
}

export const reporterOn =
  (db: Db): Reporter =>
  async ({ companyId, range }) => {
    const scope = { db, companyId };
    // One after another, so that a report holds one connection and one core.
    const days = await figures.deliveredByDay(scope, range);
    const cancelled = await figures.cancelledByReason(scope, range);
    const tally = await figures.dwellTally(scope, range);
    const slowest = await figures.slowestStops(scope, range, MOST_STOPS);
    const drivers = await figures.dwellByDriver(scope, range);
    const trips = await figures.tripsFurthestOverPlan(scope, range, MOST_TRIPS);
    const medianDwellSec = medianOf(tally);
    const isSlow = (dwellSec: number): boolean => isBottleneck(dwellSec, medianDwellSec ?? Infinity);
    const byDay: Report['byDay'] = [];
    for (let date = range.from; date <= range.to; date = shiftDate(date, 1))
      byDay.push({ date, ...ratesOf(days.filter(({ day }) => day === date)) });
    const counts = CANCEL_REASONS.map((reason) => [
      reason,
      cancelled.find(({ reasonCode }) => reasonCode === reason)?.count ?? 0,
    ]);
    return {
      ...ratesOf(days),
      medianDwellSec,
      bottleneckCount: tally.filter(({ value }) => isSlow(value)).reduce((sum, { count }) => sum + count, 0),
      byDay,
      cancellationsByReason: Object.fromEntries(counts) as Report['cancellationsByReason'],
      trips,
      slowestStops: slowest.map((stop) => ({ ...stop, bottleneck: isSlow(stop.dwellSec) })),
      drivers,
    };
  };
