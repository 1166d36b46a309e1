import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { announce, ROOT } from './run.mjs';

export const CACHE = join(ROOT, '.cache');

function take(file) {
  try {
    writeFileSync(file, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    return false;
  }
}

function isAbandoned(file) {
  try {
    process.kill(Number(readFileSync(file, 'utf8')), 0);
    return false;
  } catch (error) {
    return error.code === 'ESRCH';
  }
}

/** One process at a time does `work`. Written by hand, because it runs before any library is installed. */
export async function exclusively(name, work) {
  const file = join(CACHE, `${name}.lock`);
  mkdirSync(CACHE, { recursive: true });
  for (let tries = 0; !take(file); tries += 1) {
    if (isAbandoned(file)) rmSync(file, { force: true });
    else if (tries === 0) announce(`Waiting for another process, which holds ${file}`);
    await sleep(100 + Math.random() * 200);
  }
  try {
    await work();
  } finally {
    rmSync(file, { force: true });
  }
}
