import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { canInstallDebianPackages, installDebianPackage, isRoot } from './debian.mjs';
import { findOnPath } from './find-on-path.mjs';

const DEBIAN_HOME = '/usr/lib/postgresql';

function findInitdb() {
  const debian = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  return (
    findOnPath(['initdb']) ?? debian.map((version) => join(DEBIAN_HOME, version, 'bin/initdb')).findLast(existsSync)
  );
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throw-away PostgreSQL with stock settings on a free loopback port. It ends, and is deleted, with this process. */
export async function launchPostgres() {
  if (!findInitdb() && canInstallDebianPackages()) await installDebianPackage('postgresql');
  if (!findInitdb()) throw new Error('PostgreSQL was not found. Install it, so that initdb is on PATH');

  const [folder, port, password] = [mkdtempSync(join(tmpdir(), 'fleet-postgres-')), await freePort(), randomUUID()];
  const owner = isRoot() ? unprivilegedUser() : null;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const pg = (program, ...args) =>
    execFileSync(join(dirname(findInitdb()), program), ['-D', 'data', ...args], { cwd: folder, ...owner });
  const remove = () => {
    if (existsSync(join(folder, 'data/postmaster.pid'))) pg('pg_ctl', '--mode=immediate', 'stop');
    rmSync(folder, { recursive: true, force: true });
  };
  process.on('exit', remove);

  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  pg(
    'initdb',
    '--username=fleet',
    '--auth=scram-sha-256',
    '--pwfile=password',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  const start = () => pg('pg_ctl', '--log=log', '--wait', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`, 'start');
  const stop = (mode) => pg('pg_ctl', `--mode=${mode}`, 'stop');
  start();
  return { url: `postgres://fleet:${password}@127.0.0.1:${port}/postgres`, start, stop, remove };
}

export const startPostgres = async () => (await launchPostgres()).url;
