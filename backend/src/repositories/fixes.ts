import type { Reading } from '@fleet/domain/fixes';
import type { Instant } from '@fleet/domain/time';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../database/engine.ts';
import type { Bit, Tables } from '../database/tables.ts';

// A trail's id is only ever found within a company, which is what scopes these.

const READING = ['lat', 'lon', 'accuracyM', 'recordedAt'] as const;

export function allFixes(db: Db, trailId: number): Promise<(Reading & { suspect: Bit })[]> {
  return db
    .selectFrom('fixes')
    .select([...READING, 'suspect'])
    .where('trailId', '=', trailId)
    .orderBy('recordedAt')
    .execute();
}

function goodFixesUpTo(db: Db, trailId: number, upTo: Instant): SelectQueryBuilder<Tables, 'fixes', Reading> {
  return db
    .selectFrom('fixes')
    .select(READING)
    .where('trailId', '=', trailId)
    .where('recordedAt', '<=', upTo)
    .where('suspect', '=', 0);
}

export function goodFixesBetween(db: Db, trailId: number, from: Instant, to: Instant): Promise<Reading[]> {
  return goodFixesUpTo(db, trailId, to).where('recordedAt', '>=', from).orderBy('recordedAt').execute();
}

/** Newest first. */
export function lastGoodFixes(db: Db, trailId: number, upTo: Instant, count: number): Promise<Reading[]> {
  return goodFixesUpTo(db, trailId, upTo).orderBy('recordedAt', 'desc').limit(count).execute();
}

export async function believeFixes(db: Db, trailId: number, from: Instant, to: Instant): Promise<void> {
  await db
    .updateTable('fixes')
    .set({ suspect: 0 })
    .where('trailId', '=', trailId)
    .where('recordedAt', '>=', from)
    .where('recordedAt', '<=', to)
    .execute();
}

export async function deleteFixesAfter(db: Db, trailId: number, after: Instant): Promise<void> {
  await db.deleteFrom('fixes').where('trailId', '=', trailId).where('recordedAt', '>', after).execute();
}
