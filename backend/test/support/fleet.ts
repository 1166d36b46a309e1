import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { CHECKOUT, ensureBuilt } from '../../../testing/checkout.ts';
import { foundCompany, type TestCompany } from '../../../testing/company.ts';
import { startServer, type ServerOptions, type TestServer } from '../../../testing/server.ts';

/** One server and one company for a whole file. */
export function sharedFleet(timeZone = 'UTC') {
  const fleet = {} as { server: TestServer; company: TestCompany };
  beforeAll(async () => {
    fleet.server = await startServer();
    // Tomorrow's noon in UTC, so that no test straddles a midnight.
    await fleet.server.advanceClock(new Date().setUTCHours(36, 0, 0, 0) - Date.now());
    fleet.company = await foundCompany(fleet.server, { timeZone });
  });
  afterAll(() => fleet.server.stop());
  return fleet;
}

export async function ownServer(options?: ServerOptions) {
  const server = await startServer(options);
  onTestFinished(() => server.stop());
  return server;
}

export const verdictOf = ({ status, body }) => `${status} ${body?.code ?? ''}`.trim();

export async function exceptionKinds(company: TestCompany, id: string) {
  const { items } = await company.dispatcher.get('/exceptions?limit=500');
  return items.filter((item) => [item.deliveryId, item.userId].includes(id)).map(({ kind }) => kind);
}

export async function noticeKinds(company: TestCompany, stop) {
  const { items } = await company.dispatcher.get(`/notifications?deliveryId=${stop.id}`);
  return items.map(({ kind }) => kind).reverse();
}

export function runCommand(
  args: string[],
  env: Record<string, string> = {},
): Promise<{ code: unknown; output: string }> {
  ensureBuilt('server');
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [join(CHECKOUT, 'dist/server/main.js'), ...args],
      { env: { ...process.env, DATABASE_URL: '', ...env } },
      (error, out, err) => resolve({ code: error?.code ?? 0, output: out + err }),
    );
  });
}

export const onPostgres = process.env.TEST_DATABASE === 'postgres';
export const SOON = { timeout: 20_000 };
