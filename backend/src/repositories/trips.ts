import type { TripStatus } from '@fleet/domain/statuses';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables, TripRow, UserRow } from '../database/tables.ts';
import { sliced, type Slice } from './lists.ts';
import { belongsTo, isAmong, type Scope } from './scope.ts';

export interface TripRecord extends TripRow {
  plate: string;
  label: string;
  driverName: string;
  driverPhone: string | null;
  helperName: string | null;
  helperPhone: string | null;
}
type Joined = Tables & { driver: UserRow; helper: { [Key in keyof UserRow]: UserRow[Key] | null } };

function withCrew({ db }: Scope): SelectQueryBuilder<Joined, 'trips' | 'vehicles' | 'driver' | 'helper', TripRecord> {
  return db
    .selectFrom('trips')
    .innerJoin('vehicles', 'vehicles.id', 'trips.vehicleId')
    .innerJoin('users as driver', 'driver.id', 'trips.driverId')
    .leftJoin('users as helper', 'helper.id', 'trips.helperId')
    .selectAll('trips')
    .select([
      'plate',
      'label',
      'driver.name as driverName',
      'driver.phone as driverPhone',
      'helper.name as helperName',
      'helper.phone as helperPhone',
    ]);
}

export function findTrips(scope: Scope, ids: readonly string[]): Promise<TripRecord[]> {
  return withCrew(scope)
    .where(isAmong(scope.db, 'trips.id', ids))
    .where(belongsTo(scope, 'trips'))
    .orderBy('date')
    .orderBy('trips.id')
    .execute();
}

export function listTrips(
  scope: Scope,
  criteria: { date?: string; status?: TripStatus; crewUserId?: string },
  slice: Slice,
): Promise<TripRecord[]> {
  const { date, status, crewUserId } = criteria;
  let query = withCrew(scope).where('hidden', '=', 0);
  query = crewUserId
    ? query
        .where(belongsTo(scope, 'trips'))
        .where('trips.id', 'in', scope.db.selectFrom('trails').select('tripId').where('userId', '=', crewUserId))
    : query.where('trips.companyId', '=', scope.companyId);
  if (date) query = query.where('date', '=', date);
  if (status) query = query.where('status', '=', status);
  return sliced(query, slice, { by: 'date', id: 'trips.id', direction: 'desc' }).execute();
}

/** A person's active trip, and those that they are on between two dates. */
export async function scheduledTripIds(scope: Scope, userId: string, from: string, to: string): Promise<string[]> {
  const rows = await scope.db
    .selectFrom('trails')
    .innerJoin('trips', 'trips.id', 'trails.tripId')
    .select('trips.id')
    .where('userId', '=', userId)
    .where(belongsTo(scope, 'trips'))
    .where('hidden', '=', 0)
    .where((row) => row.or([row('driverId', '=', userId), row('helperId', '=', userId)]))
    .where((row) => row.or([row('status', '=', 'active'), row.between('date', from, to)]))
    .execute();
  return rows.map((row) => row.id);
}

export function unfinishedTripsOn({ db, companyId }: Scope, date: string): Promise<TripRow[]> {
  return db
    .selectFrom('trips')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('status', 'in', ['planned', 'active'])
    .where('hidden', '=', 0)
    .where('date', '=', date)
    .execute();
}

export function countStops(
  { db }: Scope,
  tripIds: readonly string[],
): Promise<{ tripId: string | null; stopCount: number; closedStopCount: number }[]> {
  const closed = sql<number>`count(case when status in ('delivered', 'cancelled') then 1 end)`;
  return db
    .selectFrom('deliveries')
    .select(['tripId', db.fn.countAll<number>().as('stopCount'), closed.as('closedStopCount')])
    .where(isAmong(db, 'tripId', tripIds))
    .groupBy('tripId')
    .execute();
}
