import { MINUTE } from '@fleet/domain/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { launchPostgres } from '../../scripts/lib/postgres.mjs';
import { DEPOT, foundCompany } from '../../testing/company.ts';
import { Person } from '../../testing/person.ts';
import { noticeKinds, onPostgres, ownServer, runCommand, SOON, verdictOf } from './support/fleet.ts';
import { emptyPostgres } from './support/in-process.ts';

describe.runIf(onPostgres)('PostgreSQL', () => {
  // An immediate stop is a crash: PostgreSQL comes back from its log.
  test.each(['fast', 'immediate'])(
    'after a %s stop the server answers 503, and recovers by itself with nothing lost',
    async (mode) => {
      const postgres = await launchPostgres();
      onTestFinished(postgres.remove);
      const server = await ownServer({ databaseUrl: postgres.url });
      const company = await foundCompany(server);
      const { trip, stops, driver } = await company.activeTrip();
      await driver.sendFixes(trip, [DEPOT]);
      postgres.stop(mode);
      const answers = [
        await driver.checkIn(stops[0]),
        await driver.sendFixes(trip, [DEPOT]),
        await driver.call('GET', '/health'),
      ];
      expect(answers.map(verdictOf)).toEqual(Array(3).fill('503 unavailable'));
      postgres.start();
      await driver.deliver(stops[0]);
      expect((await driver.get(`/trips/${trip.id}/track`)).crew[0].fixes).toHaveLength(1);
      // Past the lease of any notice that was in hand at the stop.
      await server.advanceClock(2 * MINUTE);
      await expect
        .poll(() => noticeKinds(company, stops[0]), SOON)
        .toEqual(['assigned', 'en_route', 'arrived', 'delivered']);
    },
  );

  test('a database that is missing, or cannot hold every name, is refused at the start', async () => {
    const url = await emptyPostgres("encoding 'LATIN1' locale 'C' template template0");
    expect([
      await runCommand([], { DATABASE_URL: url }),
      await runCommand([], { DATABASE_URL: `${url}_missing` }),
    ]).toMatchObject([
      { code: 1, output: expect.stringMatching(/Cannot use PostgreSQL: .* LATIN1.* UTF8/) },
      { code: 1, output: expect.stringMatching(/Cannot use PostgreSQL: .* does not exist/) },
    ]);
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
