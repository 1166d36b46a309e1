import { chmodSync, mkdirSync, readdirSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { connect, type DatabaseAddress } from './connect.ts';
import type { Db } from './engine.ts';
import { migrate } from './migrate.ts';

/** Connects and migrates. The embedded database's folder is kept private to its owner. */
export async function openDatabase(address: DatabaseAddress): Promise<Db> {
  if (address.kind === 'file') {
    const folder = dirname(address.path);
    mkdirSync(folder, { recursive: true });
    // A folder shared with other things is not ours to close. The database's own files are private either way.
    if (readdirSync(folder).every((name) => name.startsWith(basename(address.path)))) chmodSync(folder, 0o700);
  }
  const db = connect(address);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
