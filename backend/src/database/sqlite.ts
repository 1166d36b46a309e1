import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

/** Takes the write lock at once, unless it only reads: a transaction that upgrades later can fail halfway. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

const TUNING = {
  requests: ['cache_size = -16000'],
  // A statement that writes many rows keeps its undo log in a temporary file otherwise.
  fixes: ['cache_size = -16000', 'temp_store = MEMORY'],
  // A report reads each page once, and SQLite sorts in as much memory again as its cache has. A small one is no slower.
  reports: ['cache_size = -2000'],
};
export type Workload = keyof typeof TUNING;

export function sqliteDialect(file: string, workload: Workload = 'requests'): Dialect {
  const connection = new Sqlite(file, { fileMustExist: workload !== 'requests' });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  for (const setting of TUNING[workload]) connection.pragma(setting);
  // Each phone rewrites the same page, so that a longer log has far fewer pages to copy back.
  connection.pragma('wal_autocheckpoint = 4000');
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => connection.prepare(text),
  });
  const database: SqliteDatabase = { prepare: (text) => statements.memo(text), close: () => connection.close() };
  return Object.assign(new SqliteDialect({ database }), { createDriver: () => new ImmediateDriver({ database }) });
}
