import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { exclusively } from './lock.mjs';
import { announce, ROOT, run } from './run.mjs';

const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path), 'utf8'));
const exists = (path) => existsSync(join(ROOT, path));

/** npm writes this file last, so an install that was cut short lacks it. */
const wasInstalled = () => exists('node_modules/.package-lock.json');

function matchesLockfile() {
  return Object.entries(readJson('package-lock.json').packages).every(([path, { version, optional }]) => {
    if (!exists(`${path || '.'}/package.json`)) return Boolean(optional);
    return !version || !path.includes('node_modules') || readJson(`${path}/package.json`).version === version;
  });
}

/** In a process of its own, since an addon built for another Node can crash the one that loads it. */
const sqliteLoads = () =>
  spawnSync(process.execPath, ['-e', 'require("better-sqlite3")(":memory:")'], { cwd: ROOT }).status === 0;

const hasPackages = () => wasInstalled() && matchesLockfile();

const npm = (...args) => run(process.execPath, [process.env.npm_execpath, ...args], { stdout: process.stderr });

/** Judges node_modules by what it holds, so that one which works is kept however it was made. */
export async function installWhatIsMissing() {
  if (hasPackages() && sqliteLoads()) return;
  await exclusively('install', async () => {
    if (!hasPackages()) {
      announce('Installing the libraries');
      const command = wasInstalled() ? ['install', '--no-save'] : ['ci'];
      await npm(...command, '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund');
    }
    if (!sqliteLoads()) {
      announce('Preparing SQLite. With no ready-made binary at hand it is compiled, once, which takes a minute or two');
      process.env.JOBS ??= 'max';
      await npm('rebuild', 'better-sqlite3', '--ignore-scripts=false');
    }
  });
}
