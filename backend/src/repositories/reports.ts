import type { CancelReason } from '@fleet/domain/cancellation';
import type { Report, ReportQuery } from '@fleet/domain/wire/reports';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { OutcomeRow, Tables } from '../database/tables.ts';
import type { Scope } from './scope.ts';

export async function insertOutcome({ db, companyId }: Scope, outcome: Omit<OutcomeRow, 'companyId'>): Promise<void> {
  await db
    .insertInto('outcomes')
    .values({ ...outcome, companyId })
    .execute();
}

function outcomesIn(
  { db, companyId }: Scope,
  { from, to }: ReportQuery,
): SelectQueryBuilder<Tables, 'outcomes', object> {
  return db.selectFrom('outcomes').where('companyId', '=', companyId).where('day', '>=', from).where('day', '<=', to);
}

const COUNT = sql<number>`count(*)`.as('count');

export interface DayTotals {
  day: string;
  count: number;
  onTime: number;
  dwellCount: number;
  dwellSec: number;
}

export function deliveredByDay(scope: Scope, range: ReportQuery): Promise<DayTotals[]> {
  return outcomesIn(scope, range)
    .select([
      'day',
      COUNT,
      sql<number>`sum("onTime")`.as('onTime'),
      sql<number>`count("dwellSec")`.as('dwellCount'),
      sql<number>`coalesce(sum("dwellSec"), 0)`.as('dwellSec'),
    ])
    .where('reasonCode', 'is', null)
    .groupBy('day')
    .execute();
}

export function cancelledByReason(
  scope: Scope,
  range: ReportQuery,
): Promise<{ reasonCode: CancelReason | null; count: number }[]> {
  return outcomesIn(scope, range)
    .select(['reasonCode', COUNT])
    .where('reasonCode', 'is not', null)
    .groupBy('reasonCode')
    .execute();
}

/** How often each dwell occurs, shortest first. */
export function dwellTally(scope: Scope, range: ReportQuery): Promise<{ value: number; count: number }[]> {
  return outcomesIn(scope, range)
    .select([sql<number>`"dwellSec"`.as('value'), COUNT])
    .where('dwellSec', 'is not', null)
    .groupBy('dwellSec')
    .orderBy('dwellSec')
    .execute();
}

export function slowestStops(
  scope: Scope,
  range: ReportQuery,
  most: number,
): Promise<Omit<Report['slowestStops'][number], 'bottleneck'>[]> {
  const slowest = outcomesIn(scope, range)
    .select(['deliveryId', sql<number>`"dwellSec"`.as('dwellSec')])
    .where('dwellSec', 'is not', null)
    .orderBy('dwellSec', 'desc')
    .orderBy('deliveryId')
    .limit(most);
  return scope.db
    .selectFrom(slowest.as('slowest'))
    .innerJoin('deliveries', 'deliveries.id', 'slowest.deliveryId')
    .select(['deliveryId', 'customerName', 'address', 'dwellSec'])
    .orderBy('dwellSec', 'desc')
    .orderBy('deliveryId')
    .execute();
}

export function dwellByDriver(scope: Scope, range: ReportQuery): Promise<Report['drivers']> {
  const dwells = outcomesIn(scope, range)
    .select(['driverId', sql<number>`round(avg("dwellSec"))`.as('avgDwellSec')])
    .where('dwellSec', 'is not', null)
    .groupBy('driverId');
  return scope.db
    .selectFrom(dwells.as('dwells'))
    .innerJoin('users', 'users.id', 'dwells.driverId')
    .select(['users.id as userId', 'name', 'avgDwellSec'])
    .orderBy('avgDwellSec', 'desc')
    .orderBy('users.id')
    .execute();
}

export function tripsFurthestOverPlan(
  { db, companyId }: Scope,
  { from, to }: ReportQuery,
  most: number,
): Promise<Report['trips']> {
  const actualSec = sql<number>`("stoppedAt" - "startedAt" + 500) / 1000`;
  const furthest = db
    .selectFrom('trips')
    .select(['id as tripId', 'vehicleId', 'date', 'plannedDurationSec', actualSec.as('actualDurationSec')])
    .where('companyId', '=', companyId)
    .where('status', '=', 'stopped')
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy(sql`${actualSec} - "plannedDurationSec"`, 'desc')
    .orderBy('id')
    .limit(most);
  return db
    .selectFrom(furthest.as('furthest'))
    .innerJoin('vehicles', 'vehicles.id', 'furthest.vehicleId')
    .select(['tripId', 'date', 'label as vehicleLabel', 'plannedDurationSec', 'actualDurationSec'])
    .orderBy(sql`"actualDurationSec" - "plannedDurationSec"`, 'desc')
    .orderBy('tripId')
    .execute();
}
