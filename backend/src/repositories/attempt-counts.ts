import type { Instant } from '@fleet/domain/time';
import { sql } from 'kysely';
import type { Db } from '../database/engine.ts';

export async function countAttempt(
  db: Db,
  name: string,
  now: Instant,
  windowMs: number,
): Promise<{ attempts: number; resetsAt: Instant }> {
  await db.deleteFrom('attemptCounts').where('resetsAt', '<=', now).execute();
  return db
    .insertInto('attemptCounts')
    .values({ name, attempts: 1, resetsAt: now + windowMs })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ attempts: sql`"attemptCounts".attempts + 1` }))
    .returning(['attempts', 'resetsAt'])
    .executeTakeFirstOrThrow();
}

export async function findExhausted(db: Db, name: string, most: number, now: Instant): Promise<Instant | undefined> {
  const row = await db
    .selectFrom('attemptCounts')
    .select('resetsAt')
    .where('name', '=', name)
    .where('attempts', '>=', most)
    .where('resetsAt', '>', now)
    .executeTakeFirst();
  return row?.resetsAt;
}

export async function forgiveAttempt(db: Db, name: string): Promise<void> {
  await db
    .updateTable('attemptCounts')
    .set({ attempts: sql`attempts - 1` })
    .where('name', '=', name)
    .execute();
}
