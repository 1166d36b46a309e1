import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { backUp } from '../database/backup.ts';
import type { DatabaseAddress } from '../database/connect.ts';
import type { Db } from '../database/engine.ts';
import { moveToPostgres } from '../database/move.ts';
import { openDatabase } from '../database/open.ts';
import { resetAccess } from '../services/accounts/signing-in.ts';
import { POSTGRES_URL } from './settings.ts';

interface Command {
  argument: string;
  summary: string;
  run(address: DatabaseAddress, argument: string): Promise<void> | void;
}

function embeddedFile(address: DatabaseAddress): string {
  if (address.kind === 'memory') throw new Error('No command can reach a database in memory. Unset DATABASE_URL.');
  if (address.kind === 'postgres')
    throw new Error('This command is for the embedded database, and DATABASE_URL is set. For PostgreSQL, use pg_dump.');
  if (!existsSync(address.path)) throw new Error(`There is no database at ${address.path}. Check DATA_DIR.`);
  return address.path;
}

async function withDatabase<Result>(address: DatabaseAddress, work: (db: Db) => Promise<Result>): Promise<Result> {
  const db = await openDatabase(address);
  return work(db).finally(() => db.destroy());
}

export const COMMANDS: Record<string, Command> = {
  backup: {
    argument: 'FILE',
    summary: 'copy the embedded database, also while the server runs',
    run(address, file) {
      if (existsSync(file)) throw new Error(`${file} exists already. Name a new file.`);
      if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}. Create it first.`);
      backUp(embeddedFile(address), file);
      console.log(`Backed up to ${file}`);
    },
  },
  'reset-access': {
    argument: 'EMAIL',
    summary: 'print a one-use code for a locked-out dispatcher',
    async run(address, email) {
      if (address.kind !== 'postgres') embeddedFile(address);
      const code = await withDatabase(address, (db) => resetAccess(db, email));
      if (code === null) throw new Error(`No active dispatcher has the e-mail ${email}.`);
      console.log(`Enter this as an invitation code within 7 days, and choose a new password: ${code}`);
    },
  },
  'move-to': {
    argument: 'URL',
    summary: 'copy the embedded database into an empty PostgreSQL database',
    async run(address, url) {
      if (!POSTGRES_URL.test(url)) throw new Error('move-to needs an address that starts with postgres://.');
      const file = embeddedFile(address);
      await withDatabase(address, () => Promise.resolve());
      await withDatabase({ kind: 'postgres', url }, (target) => moveToPostgres(file, target, console.log));
      console.log('Moved. Set DATABASE_URL to that address and start the server. The embedded database is unchanged.');
    },
  },
};
