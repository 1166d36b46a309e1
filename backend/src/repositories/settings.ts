import type { Db } from '../database/engine.ts';

/** Stores `value` unless the setting has one, and answers the one that stands. In a transaction, locks it too. */
export async function settleSetting(db: Db, name: string, value: string): Promise<string> {
  const row = await db
    .insertInto('settings')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return row.value;
}

export async function ping(db: Db): Promise<void> {
  await db.selectFrom('settings').select('name').limit(1).execute();
}
