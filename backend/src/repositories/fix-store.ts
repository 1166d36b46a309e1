import type { Instant } from '@fleet/domain/time';
import type { Span, TripTimes } from '@fleet/domain/trip';
import { sql } from 'kysely';
import type { Db } from '../database/engine.ts';
import { given, prepared, type Columns } from '../database/prepared.ts';
import type { FixRow } from '../database/tables.ts';
import { parseTrail, type LiveHead } from './trails.ts';

// The hot path: a few statements serve a whole group of requests, whose rows travel as one JSON parameter.

/** Callers look trails up by the signed-in user, which scopes them. */
export interface IntakeTrail extends TripTimes {
  id: number;
  companyId: string;
  tripId: string;
  userId: string;
  spells: Span[];
  head: LiveHead;
  live: number;
  witnessUntil: Instant;
}
type StoredTrail = Omit<IntakeTrail, 'spells' | 'head'> & { spells: string; head: string };

const selectTrails = prepared<{ keys: string }, StoredTrail>((db, { keys }) => ({
  compile: () =>
    sql<StoredTrail>`
      select trails.id, trails."companyId", trails."tripId", trails."userId", spells, head, live, "witnessUntil", "startedAt", "stoppedAt"
      from ${given(db, keys, { tripId: 'text', userId: 'text' })}
      cross join trails cross join trips
      where trails."tripId" = given."tripId" and trails."userId" = given."userId" and trips.id = trails."tripId"`.compile(
      db,
    ),
}));

export async function intakeTrails(db: Db, keys: readonly [tripId: string, userId: string][]): Promise<IntakeTrail[]> {
  return (await selectTrails(db, { keys: JSON.stringify(keys) })).map(parseTrail);
}

type FixKey = Pick<FixRow, 'clientId' | 'trailId'>;

const selectKnown = prepared<{ keys: string }, FixKey>((db, { keys }) => ({
  compile: () =>
    sql<FixKey>`
      select fixes."clientId", fixes."trailId" from ${given(db, keys, { clientId: 'text', trailId: 'bigint' })} cross join fixes
      where fixes."clientId" = given."clientId" and fixes."trailId" = given."trailId"`.compile(db),
}));

export function knownFixes(db: Db, keys: readonly [clientId: string, trailId: number][]): Promise<FixKey[]> {
  return selectKnown(db, { keys: JSON.stringify(keys) });
}

const FIX_COLUMNS: Record<keyof FixRow, Columns[string]> = {
  trailId: 'bigint',
  recordedAt: 'bigint',
  clientId: 'text',
  lat: 'double precision',
  lon: 'double precision',
  accuracyM: 'double precision',
  speedMps: 'double precision',
  suspect: 'bigint',
  uploadedAt: 'bigint',
};
const FIX_NAMES = Object.keys(FIX_COLUMNS) as (keyof FixRow)[];

const insertRows = prepared<{ rows: string }, unknown>((db, { rows }) =>
  db
    .insertInto('fixes')
    .columns(FIX_NAMES)
    .expression(sql`select * from ${given(db, rows, FIX_COLUMNS)}`),
);

export async function insertFixes(db: Db, fixes: readonly FixRow[]): Promise<void> {
  if (fixes.length > 0)
    await insertRows(db, { rows: JSON.stringify(fixes.map((fix) => FIX_NAMES.map((name) => fix[name]))) });
}

const updateHeads = prepared<{ rows: string }, unknown>((db, { rows }) => ({
  compile: () =>
    sql`update trails set head = given.head from ${given(db, rows, { id: 'bigint', head: 'text' })} where trails.id = given.id`.compile(
      db,
    ),
}));

export async function saveHeads(db: Db, trails: readonly IntakeTrail[]): Promise<void> {
  if (trails.length > 0)
    await updateHeads(db, { rows: JSON.stringify(trails.map(({ id, head }) => [id, JSON.stringify(head)])) });
}
