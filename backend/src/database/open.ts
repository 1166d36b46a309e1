import { sql } from 'kysely';
import { chmodSync, mkdirSync, readdirSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { connect, type DatabaseAddress } from './connect.ts';
import type { Db } from './engine.ts';
import { migrate } from './migrate.ts';

function prepareFolderOf(file: string): void {
  const folder = dirname(file);
  mkdirSync(folder, { recursive: true });
  // A folder shared with other things is not ours to close. The database's own files are private either way.
  if (readdirSync(folder).every((name) => name.startsWith(basename(file)))) chmodSync(folder, 0o700);
}

/** In another encoding, a receiver's name could fail to store, and its proof would wait on the phone for ever. */
async function checkEncoding(db: Db): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') throw new Error(`the database's encoding is ${encoding}. Create one with UTF8.`);
}

/** Connects and migrates. A failure names the database, but never a PostgreSQL address, which may hold a password. */
export async function openDatabase(address: DatabaseAddress): Promise<Db> {
  let db: Db | undefined;
  try {
    if (address.kind === 'file') prepareFolderOf(address.path);
    db = connect(address);
    if (address.kind === 'postgres') await checkEncoding(db);
    await migrate(db);
    return db;
  } catch (cause) {
    await db?.destroy();
    const { message, code } = cause as NodeJS.ErrnoException;
    const name = address.kind === 'file' ? `${address.path}, in DATA_DIR` : 'PostgreSQL';
    const why =
      code === 'ERR_INVALID_URL'
        ? 'its address is unreadable. Percent-encode any / # or ? in the password.'
        : message || code;
    throw new Error(`Cannot use ${name}: ${why}`, { cause });
  }
}
