import { EMPTY_TRAIL, type TrailHead } from '@fleet/domain/jumps';
import type { CrewRole } from '@fleet/domain/statuses';
import type { DeviceReport } from '@fleet/domain/tracking-status';
import type { Span } from '@fleet/domain/trip';
import { sql } from 'kysely';
import { engineOf, type Db } from '../database/engine.ts';
import type { Bit, TrailRow } from '../database/tables.ts';
import { belongsTo, isAmong, type Scope } from './scope.ts';

export type LiveHead = TrailHead & { batteryPct?: number | null };

/** One person's part in one trip. */
export interface Trail extends Omit<TrailRow, Parsed> {
  spells: Span[];
  head: LiveHead;
  report: DeviceReport | null;
}

type Parsed = 'spells' | 'head' | 'report';

/** Reads whichever of its JSON columns a row has. In place, since copying a thousand rows costs more than parsing them. */
export function parseTrail<Row extends Partial<Pick<TrailRow, Parsed>>>(
  row: Row,
): Omit<Row, Parsed> & Pick<Trail, Parsed & keyof Row> {
  for (const column of ['spells', 'head', 'report'] as const)
    if (row[column]) row[column] = JSON.parse(row[column]) as never;
  return row as never;
}

/** Holds these trips' fixes back until the transaction ends. All lock in the order of ids, so that none deadlock. */
export async function lockTrails(db: Db, tripIds: readonly string[]): Promise<void> {
  if (engineOf(db) === 'sqlite') return;
  await db
    .selectFrom('trails')
    .select('id')
    .where(isAmong(db, 'tripId', tripIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export type NamedTrail = Trail & { name: string };

/** The driver's first. */
export async function trailsOf(scope: Scope, tripIds: readonly string[]): Promise<NamedTrail[]> {
  const rows = await scope.db
    .selectFrom('trails')
    .innerJoin('users', 'users.id', 'trails.userId')
    .selectAll('trails')
    .select('name')
    .where(isAmong(scope.db, 'tripId', tripIds))
    .where(belongsTo(scope, 'trails'))
    .orderBy('trails.role')
    .orderBy('trails.id')
    .execute();
  return rows.map(parseTrail);
}

export async function activeTripIdOf({ db }: Scope, userId: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('trails')
    .select('tripId')
    .where('userId', '=', userId)
    .where('live', '=', sql.lit(1))
    .executeTakeFirst();
  return row?.tripId;
}

export async function putOnTrip(
  { db, companyId }: Scope,
  member: { tripId: string; userId: string; role: CrewRole; spells: Span[]; live: Bit },
): Promise<void> {
  const part = { role: member.role, spells: JSON.stringify(member.spells), live: member.live };
  await db
    .insertInto('trails')
    .values({ ...member, ...part, companyId, head: JSON.stringify(EMPTY_TRAIL), report: null, witnessUntil: 0 })
    .onConflict((conflict) => conflict.columns(['tripId', 'userId']).doUpdateSet(part))
    .execute();
}

export async function updateTrail(
  { db, companyId }: Scope,
  id: number,
  changes: Partial<Pick<Trail, 'spells' | 'head' | 'report' | 'live' | 'witnessUntil'>>,
): Promise<void> {
  const { spells, head, report, ...plain } = changes;
  const json = (value: object | null | undefined): string | undefined => (value ? JSON.stringify(value) : undefined);
  await db
    .updateTable('trails')
    .set({ ...plain, spells: json(spells), head: json(head), report: json(report) })
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .execute();
}
