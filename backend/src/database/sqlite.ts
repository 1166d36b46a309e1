import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';

/** Takes the write lock at once: a transaction that upgrades later can fail halfway. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

export function sqliteDialect(file: string, cacheKb = 16_000): Dialect {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma(`cache_size = -${cacheKb}`);
  // Each phone rewrites the same page, so that a longer log has far fewer pages to copy back.
  connection.pragma('wal_autocheckpoint = 4000');
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => connection.prepare(text),
  });
  const database: SqliteDatabase = {
    // A pragma acts as it is prepared, so that a cached one would do nothing.
    prepare: (text) => (text.startsWith('pragma') ? connection.prepare(text) : statements.memo(text)),
    close: () => connection.close(),
  };
  return Object.assign(new SqliteDialect({ database }), { createDriver: () => new ImmediateDriver({ database }) });
}
