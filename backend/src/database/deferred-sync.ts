import { CompiledQuery, sql } from 'kysely';
import { closeSync, fdatasync, openSync } from 'node:fs';
import { promisify } from 'node:util';
import { engineOf, type Db } from './engine.ts';

/**
 * Transactions for the hot path. SQLite syncs on the thread that commits, which would keep the whole server waiting for
 * the disk. So these commit without a sync, and `onDisk` then syncs the log from the thread pool. Nothing that was
 * committed here may be acknowledged before a later `onDisk` resolves.
 */
interface DeferredSync {
  commit<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
  onDisk(): Promise<void>;
  close(): void;
}

const SYNC_LATER = CompiledQuery.raw('pragma synchronous = NORMAL');
const SYNC_AT_COMMIT = CompiledQuery.raw('pragma synchronous = FULL');
const syncData = promisify(fdatasync);

async function fileOf(db: Db): Promise<string | undefined> {
  if (engineOf(db) !== 'sqlite') return undefined;
  return (await sql<{ file: string }>`pragma database_list`.execute(db)).rows[0]?.file;
}

export async function deferredSync(db: Db): Promise<DeferredSync> {
  const file = await fileOf(db);
  if (!file)
    return {
      commit: (work) => db.transaction().execute(work),
      onDisk: () => Promise.resolve(),
      close: () => undefined,
    };
  // A statement that writes many rows keeps its undo log in a temporary file otherwise.
  await sql`pragma temp_store = MEMORY`.execute(db);
  const log = openSync(`${file}-wal`, 'r+');
  return {
    commit: (work) =>
      db.connection().execute(async (held) => {
        await held.executeQuery(SYNC_LATER);
        return held
          .transaction()
          .execute(work)
          .finally(() => held.executeQuery(SYNC_AT_COMMIT));
      }),
    onDisk: () => syncData(log),
    close: () => closeSync(log),
  };
}
