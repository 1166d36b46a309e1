import { sql } from 'kysely';
import { engineOf, type Db } from './engine.ts';
import { up as firstRelease } from './migrations/0001-first-release.ts';

/** In order. A released migration never changes: add the next number. */
const MIGRATIONS = [firstRelease];
const MIGRATION_LOCK = 4_000_001;

/** One transaction on both engines, so that a kill leaves no half-made schema and only one server migrates. */
export async function migrate(db: Db): Promise<void> {
  await db.transaction().execute(async (tx) => {
    if (engineOf(tx) === 'postgres') await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
    await sql`create table if not exists migrations (version integer primary key)`.execute(tx);
    const { rows: applied } = await sql`select version from migrations`.execute(tx);
    if (applied.length > MIGRATIONS.length) {
      throw new Error('it was written by a newer fleet-tracking. Upgrade, or restore an older backup.');
    }
    for (const [index, up] of MIGRATIONS.entries()) {
      if (index < applied.length) continue;
      await up(tx, engineOf(tx));
      await sql`insert into migrations values (${index + 1})`.execute(tx);
    }
  });
}
