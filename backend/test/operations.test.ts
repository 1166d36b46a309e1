import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { once } from 'node:events';
import { copyFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { Caller } from '../../testing/caller.ts';
import { DEPOT, foundCompany } from '../../testing/company.ts';
import { onPostgres, ownServer, runCommand, SOON, verdictOf } from './support/fleet.ts';
import { emptyDatabase, scratchFolder, serveInProcess } from './support/in-process.ts';

describe.skipIf(onPostgres)('the command, on the embedded database', () => {
  test('a backup of a running server restores whole, sessions included', async () => {
    const server = await ownServer();
    const company = await foundCompany(server);
    const { stops, driver } = await company.activeTrip();
    const { proof } = await driver.deliver(stops[0]);
    const file = join(scratchFolder(), 'monday.db');
    expect((await runCommand(['backup', file], { DATA_DIR: server.dataDir })).code).toBe(0);
    expect((await runCommand(['backup', file], { DATA_DIR: server.dataDir })).output).toContain('exists already');
    expect([statSync(file).mode & 0o777, statSync(server.dataDir).mode & 0o777]).toEqual([0o600, 0o700]);
    await driver.cancel(stops[1]);
    await server.kill();
    for (const name of ['fleet.db-wal', 'fleet.db-shm']) rmSync(join(server.dataDir, name));
    copyFileSync(file, join(server.dataDir, 'fleet.db'));
    await server.start();
    expect((await driver.get(`/deliveries/${stops[0].id}`)).proof).toEqual(proof);
    expect((await driver.get(`/deliveries/${stops[1].id}`)).status).toBe('en_route');
  });

  test('reset-access lets a locked-out dispatcher in', async () => {
    const server = await ownServer();
    const { dispatcher } = await foundCompany(server);
    const { output } = await runCommand(['reset-access', dispatcher.email.toUpperCase()], { DATA_DIR: server.dataDir });
    const session = await new Caller(server).post('/auth/accept-invite', {
      code: output.trim().split(' ').at(-1),
      password: 'remembered now',
    });
    expect(session.user.id).toBe(dispatcher.id);
  });

  test('a database newer than the server is refused', async () => {
    const server = await ownServer();
    await server.kill('SIGTERM');
    new Sqlite(join(server.dataDir, 'fleet.db')).exec('insert into migrations values (999)').close();
    await expect(server.start()).rejects.toThrow('written by a newer');
  });

  test('a bad setting, an unknown command and a taken port each get one line', async () => {
    const { port } = new URL((await ownServer()).url);
    const failures = [
      await runCommand([], { SIGN_UP: 'maybe' }),
      await runCommand([], { TRUST_PROXY: '0.0.0.0/0' }),
      await runCommand(['restore']),
      await runCommand([], { PORT: port, DATABASE_URL: 'memory:' }),
    ];
    expect(failures).toMatchObject(
      [/SIGN_UP must be first or open/, /TRUST_PROXY must be/, /no command "restore"/, /in use/].map((pattern) => ({
        code: 1,
        output: expect.stringMatching(pattern),
      })),
    );
    expect(failures.map(({ output }) => output.trim().split('\n').length)).toEqual([1, 1, 1, 1]);
    expect((await runCommand(['--version'])).output).toMatch(/^\d+\.\d+\.\d+\n$/);
    expect((await runCommand(['--help'])).output).toContain('move-to URL');
  });

  test('a database that cannot be opened, or a backup that cannot be written, is named in one line', async () => {
    const folder = scratchFolder();
    writeFileSync(join(folder, 'fleet.db'), 'This is a shopping list, and no database');
    const failures = [
      await runCommand([], { DATA_DIR: folder }),
      await runCommand([], { DATA_DIR: join(folder, 'fleet.db') }),
      await runCommand([], { DATABASE_URL: 'postgres://fleet:top#secret@127.0.0.1/fleet' }),
      await runCommand(['backup', join(folder, 'missing/copy.db')], { DATA_DIR: folder }),
    ];
    expect(failures.map(({ output }) => output)).toEqual(
      [
        /^.*fleet.db, in DATA_DIR: file is not a database\n$/,
        /^.*in DATA_DIR: .*\n$/,
        /^(?!.*secret).*Percent-encode.*\n$/,
        /^.*no folder .*missing.*\n$/,
      ].map((pattern) => expect.stringMatching(pattern)),
    );
  });

  test('the in-memory stand-in serves reports and forgets everything', async () => {
    const server = await ownServer({ databaseUrl: 'memory:' });
    const { dispatcher } = await foundCompany(server);
    expect((await dispatcher.get('/reports?from=2026-01-01&to=2026-01-02')).delivered).toBe(0);
    await server.restart();
    expect((await dispatcher.call('GET', '/me')).status).toBe(401);
  });

  test('the tiles and their credit are told to the app', async () => {
    const env = { MAP_TILE_URL: '/tiles/{z}/{x}/{y}.png', MAP_TILE_CREDIT: ' © Town surveyors ' };
    expect(await new Caller(await ownServer({ env })).get('/server')).toMatchObject({
      mapTileUrl: env.MAP_TILE_URL,
      mapTileCredit: '© Town surveyors',
    });
  });

  test('a full disk answers 503 and stores nothing, and the same upload works once there is room', async () => {
    const server = await serveInProcess(await emptyDatabase());
    const { trip, driver } = await (await foundCompany(server)).activeTrip();
    const fixes = Array.from({ length: 400 }, (_, step) => ({ ...DEPOT, clientId: `on-a-full-disk-${step}` }));
    await sql`pragma max_page_count = 1`.execute(server.db);
    expect(verdictOf(await driver.sendFixes(trip, fixes))).toBe('503 unavailable');
    await sql`pragma max_page_count = 100000`.execute(server.db);
    expect((await driver.sendFixes(trip, fixes)).body.accepted).toBe(400);
  });

  test('fixes that wait for another program’s lock hold up no read, answer 503, and work once it is gone', async () => {
    const server = await ownServer();
    const { trip, driver } = await (await foundCompany(server)).activeTrip();
    await driver.sendFixes(trip, [DEPOT]);
    const other = new Sqlite(join(server.dataDir, 'fleet.db'));
    // Sending the Start's notices is a write on the main thread, which the lock would block.
    const dueNotices = other.prepare('select count(*) from notices where "dueAt" is not null').pluck();
    await expect.poll(() => dueNotices.get(), SOON).toBe(0);
    other.exec('begin immediate');
    const fixes = [{ ...DEPOT, clientId: 'behind-a-lock' }];
    const upload = driver.sendFixes(trip, fixes);
    const read = sleep(200).then(() => driver.get(`/trips/${trip.id}`));
    expect(await Promise.race([upload, read])).toMatchObject({ id: trip.id });
    expect(verdictOf(await upload)).toBe('503 unavailable');
    other.close();
    expect((await driver.sendFixes(trip, fixes)).body.accepted).toBe(1);
  });

  test('an upload that cannot be stored fails alone, among those that arrive with it', async () => {
    const server = await ownServer();
    const { trip, stops, driver } = await (await foundCompany(server)).activeTrip();
    const other = new Sqlite(join(server.dataDir, 'fleet.db')).exec(
      `create trigger fault before insert on fixes when new."clientId" = 'together-13' begin select raise(abort, 'broken'); end`,
    );
    const answers = await Promise.all(
      Array.from({ length: 40 }, (_, index) => driver.sendFixes(trip, [{ ...DEPOT, clientId: `together-${index}` }])),
    );
    expect(answers.map(({ body }) => body.code ?? body.accepted)).toEqual(
      answers.map((_, index) => (index === 13 ? 'server_fault' : 1)),
    );
    expect(other.prepare('select count(*) from fixes').pluck().get()).toBe(39);
    other.close();
    expect((await driver.checkIn(stops[0])).status).toBe(200);
  });
});

test('SIGTERM finishes a request that is still arriving', async () => {
  const server = await ownServer();
  const { dispatcher } = await foundCompany(server);
  const headers = {
    authorization: `Bearer ${dispatcher.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const upload = request(`${server.url}/vehicles`, { method: 'POST', headers });
  await once(upload, 'continue');
  const ended = server.kill('SIGTERM');
  await expect
    .poll(
      () =>
        fetch(`${server.url}/health`).then(
          ({ ok }) => ok,
          () => false,
        ),
      SOON,
    )
    .toBe(false);
  const [answer] = await once(upload.end('{"plate":"LATE 1","label":"Last van"}'), 'response');
  expect([answer.resume().statusCode, await ended]).toEqual([201, 0]);
});
