import Sqlite from 'better-sqlite3';
import { closeSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';

/** A consistent copy of a database in use. It takes its name only once it is whole and on disk. */
export function backUp(source: string, target: string): void {
  const partial = `${target}.${process.pid}.partial`;
  const live = new Sqlite(source, { fileMustExist: true });
  try {
    live.prepare('vacuum into ?').run(partial);
    const file = openSync(partial, 'r+');
    fsyncSync(file);
    closeSync(file);
    renameSync(partial, target);
  } finally {
    live.close();
    rmSync(partial, { force: true });
  }
}
