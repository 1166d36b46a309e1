import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { scratchPostgres } from '../../../testing/scratch-postgres.ts';
import { buildServer } from '../../src/api/build-server.ts';
import type { DatabaseAddress } from '../../src/database/connect.ts';
import { openDatabase } from '../../src/database/open.ts';
import { createSessions } from '../../src/services/accounts/sessions.ts';
import { fixedRouter } from '../../src/services/trips/router.ts';
import { heavyWorkOn } from '../../src/workers/heavy-work.ts';
import { onPostgres } from './fleet.ts';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'fleet-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function emptyPostgres(options?: string) {
  const { url, drop } = await scratchPostgres(options);
  onTestFinished(drop);
  return url;
}

export async function emptyDatabase(): Promise<DatabaseAddress> {
  return onPostgres
    ? { kind: 'postgres', url: await emptyPostgres() }
    : { kind: 'file', path: join(scratchFolder(), 'fleet.db') };
}

/** The API with no notice sender, for tests that bring their own parts or hold the connection. */
export async function serveInProcess(address: DatabaseAddress) {
  const db = await openDatabase(address);
  const server = await buildServer({
    db,
    sessions: await createSessions(db),
    router: fixedRouter(60),
    ...heavyWorkOn(db),
    signUp: 'open',
    version: 'test',
    rateLimitPerMinute: 1e6,
    trustProxy: 'loopback',
    mapTileUrl: null,
    mapTileCredit: null,
    appOrigin: null,
    webRoot: null,
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close().then(() => db.destroy()));
  return { db, url, now: Date.now };
}
