import type { Instant } from '@fleet/domain/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../database/tables.ts';
import { belongsTo, isAmong, type Scope } from './scope.ts';
import { parseTrail, type Trail } from './trails.ts';

// Everyone on an active trip now, drivers first: in the whole company, or on some of its trips.

const PULSE = ['trails.id', 'tripId', 'trails.role', 'head', 'report'] as const;

/** All that a person's tracking state is worked out from. */
export type Pulse = Pick<Trail, 'id' | 'tripId' | 'role' | 'head' | 'report'>;

function aboard(scope: Scope, tripIds?: readonly string[]): SelectQueryBuilder<Tables, 'trails', object> {
  const query = scope.db.selectFrom('trails').where('live', '=', sql.lit(1)).orderBy('trails.role');
  return tripIds
    ? query.where(isAmong(scope.db, 'tripId', tripIds)).where(belongsTo(scope, 'trails'))
    : query.where('trails.companyId', '=', scope.companyId);
}

export async function livePulses(scope: Scope, tripIds?: readonly string[]): Promise<Pulse[]> {
  return (await aboard(scope, tripIds).select(PULSE).execute()).map(parseTrail);
}

export interface LiveTrail extends Pulse, Pick<Trail, 'userId' | 'spells'> {
  name: string;
  phone: string | null;
  startedAt: Instant | null;
  vehicleId: string;
  plate: string;
  label: string;
}

export async function liveTrails(scope: Scope, tripIds?: readonly string[]): Promise<LiveTrail[]> {
  const rows = await aboard(scope, tripIds)
    .innerJoin('users', 'users.id', 'trails.userId')
    .innerJoin('trips', 'trips.id', 'trails.tripId')
    .innerJoin('vehicles', 'vehicles.id', 'trips.vehicleId')
    .select([...PULSE, 'userId', 'spells', 'name', 'phone', 'startedAt', 'vehicleId', 'plate', 'label'])
    .orderBy('trails.id')
    .execute();
  return rows.map(parseTrail);
}
