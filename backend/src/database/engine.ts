import { SqliteAdapter, type Kysely } from 'kysely';
import type { Tables } from './tables.ts';

export type Engine = 'sqlite' | 'postgres';

/** A connection or a transaction. */
export type Db = Kysely<Tables>;

export const engineOf = (db: Db): Engine => (db.getExecutor().adapter instanceof SqliteAdapter ? 'sqlite' : 'postgres');

const AWAY_CODES =
  /^(SQLITE_(FULL|BUSY|IOERR|READONLY|CANTOPEN)|E(NOSPC|IO|CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_AGAIN)|08|53|57P|40P01)/;
const AWAY_MESSAGES = /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** The database is unreachable, busy or full, so that the same request may well work later. */
export function isStorageAway(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return AWAY_MESSAGES.test(error.message) || ('code' in error && AWAY_CODES.test(String(error.code)));
}
