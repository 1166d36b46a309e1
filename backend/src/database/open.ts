import { chmodSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { connect, type DatabaseAddress } from './connect.ts';
import type { Db } from './engine.ts';
import { migrate } from './migrate.ts';

/** Connects and migrates. The embedded database's folder is kept private to its owner. */
export async function openDatabase(address: DatabaseAddress): Promise<Db> {
  if (address.kind === 'file') {
    mkdirSync(dirname(address.path), { recursive: true });
    chmodSync(dirname(address.path), 0o700);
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
