import { connect, createServer, type AddressInfo } from 'node:net';
import { once } from 'node:events';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DEPOT, foundCompany } from '../../testing/company.ts';
import { Person } from '../../testing/person.ts';
import { noticeKinds, onPostgres, ownServer, runCommand, SOON, verdictOf } from './support/fleet.ts';
import { emptyPostgres } from './support/in-process.ts';

/** A relay in front of PostgreSQL, whose outage cuts every connection as a restart does. */
async function relayTo(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<any>();
  const relay = createServer((client) => {
    const upstream = connect(Number(port), hostname);
    for (const socket of [client, upstream]) sockets.add(socket.on('error', () => socket.destroy()));
    client.pipe(upstream).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const ownPort = (relay.address() as AddressInfo).port;
  const cut = () => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  };
  onTestFinished(cut);
  return {
    url: databaseUrl.replace(`:${port}/`, `:${ownPort}/`),
    cut,
    mend: () => once(relay.listen(ownPort, '127.0.0.1'), 'listening'),
  };
}

describe.runIf(onPostgres)('PostgreSQL', () => {
  test('the server answers 503 while the database is away, and recovers by itself', async () => {
    const relay = await relayTo(await emptyPostgres());
    const server = await ownServer({ databaseUrl: relay.url });
    const company = await foundCompany(server);
    const { stops, driver } = await company.activeTrip();
    relay.cut();
    expect([verdictOf(await driver.checkIn(stops[0])), verdictOf(await driver.call('GET', '/health'))]).toEqual([
      '503 unavailable',
      '503 unavailable',
    ]);
    await relay.mend();
    await driver.deliver(stops[0]);
    await expect.poll(() => noticeKinds(company, stops[0]), SOON).toContain('delivered');
  });

  test('move-to copies a stopped embedded database whole, once', async () => {
    const embedded = await ownServer({ databaseUrl: '', env: { DATABASE_URL: '' } });
    const company = await foundCompany(embedded);
    const { trip, stops, driver } = await company.activeTrip();
    await driver.sendFixes(trip, [DEPOT]);
    const { proof } = await driver.deliver(stops[0]);
    const snapshot = async (who) => [
      await who.get(`/deliveries/${stops[0].id}`),
      (await who.get(`/trips/${trip.id}/track`)).crew[0].fixes,
      (await who.call('GET', `/files/${proof.id}`)).bytes,
    ];
    const before = await snapshot(driver);
    const url = await emptyPostgres();
    const move = () => runCommand(['move-to', url], { DATA_DIR: embedded.dataDir });
    expect((await move()).output).toContain('Stop the server');
    await embedded.kill('SIGTERM');
    expect(await move()).toMatchObject({
      code: 0,
      output: expect.stringContaining('signatures: 1 rows copied and verified'),
    });
    expect((await move()).output).toContain('already holds accounts');
    const moved = await ownServer({ databaseUrl: url });
    expect(await snapshot(new Person(moved, driver.session))).toEqual(before);
    expect((await (await foundCompany(moved)).activeTrip()).trip.status).toBe('active');
  });
});
