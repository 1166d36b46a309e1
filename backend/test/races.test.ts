import { afterAll, beforeAll, expect, test } from 'vitest';
import { Caller } from '../../testing/caller.ts';
import { DEPOT, foundCompany } from '../../testing/company.ts';
import { Person } from '../../testing/person.ts';
import { scratchPostgres } from '../../testing/scratch-postgres.ts';
import { startServer } from '../../testing/server.ts';
import { noticeKinds, onPostgres, SOON, verdictOf } from './support/fleet.ts';

// On PostgreSQL two processes start together on one empty database, and every race runs across them.
let servers, company, postgres;
beforeAll(async () => {
  postgres = onPostgres ? await scratchPostgres() : undefined;
  servers = await Promise.all(
    Array.from({ length: onPostgres ? 2 : 1 }, () => startServer({ databaseUrl: postgres?.url })),
  );
  company = await foundCompany(servers[0]);
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await postgres?.drop();
});
const via = (turn, person) => new Person(servers[turn % servers.length], person.session);
const atOnce = (count, act) => Promise.all(Array.from({ length: count }, (_, turn) => act(turn)));

test('copies of one proof make one proof and one notice', async () => {
  const { stops, driver } = await company.activeTrip();
  await driver.checkIn(stops[0]);
  const answers = await atOnce(6, (turn) => via(turn, driver).sendProof(stops[0], { clientId: 'one-and-only' }));
  expect(new Set(answers.map(({ body }) => body.proof.id)).size).toBe(1);
  await expect
    .poll(async () => (await noticeKinds(company, stops[0])).sort(), SOON)
    .toEqual(['arrived', 'assigned', 'delivered', 'en_route']);
});

test('of two signatures and a cancellation one wins, and both signatures are kept', async () => {
  const { stops, driver, helper } = await company.activeTrip({ stops: 5 });
  for (const stop of stops) {
    await driver.checkIn(stop);
    const answers = await Promise.all([
      via(0, driver).sendProof(stop),
      via(1, helper).sendProof(stop),
      via(1, company.dispatcher).cancel(stop),
    ]);
    expect(answers.map(verdictOf).sort()).toEqual(['200', '409 already_final', '409 already_final']);
    const { proof, heldProofs } = await driver.get(`/deliveries/${stop.id}`);
    expect([proof, ...heldProofs].filter(Boolean)).toHaveLength(2);
  }
});

test('one helper starts one trip, and one delivery joins one trip', async () => {
  const first = await company.planTrip();
  const runs = [first, await company.planTrip({ helper: first.helper })];
  const { id } = await company.addDelivery();
  const edits = await atOnce(2, (turn) =>
    via(turn, company.dispatcher).call('PATCH', `/trips/${runs[turn].trip.id}`, {
      deliveryIds: [runs[turn].stops[0].id, id],
    }),
  );
  expect(edits.map(verdictOf).sort()).toEqual(['200', '409 delivery_unavailable']);
  const starts = await atOnce(2, (turn) => via(turn, runs[turn].driver).startTrip(runs[turn].trip));
  expect(starts.map(verdictOf).sort()).toEqual(['200', '409 crew_busy']);
});

test('overlapping batches of fixes from both phones, amid check-ins, store each fix once', async () => {
  const began = Date.now() - 600_000;
  const { trip, stops, driver, helper } = await company.activeTrip({ at: began });
  const batch = (from) =>
    Array.from({ length: 10 }, (_, step) => ({
      ...DEPOT,
      clientId: `raced-fix-${from + step}`,
      at: began + (from + step) * 1000,
    }));
  const [answers] = await Promise.all([
    atOnce(40, (turn) => via(turn >> 1, turn % 2 ? driver : helper).sendFixes(trip, batch(turn >> 1))),
    atOnce(4, (turn) => via(turn, driver).checkIn(stops[0], { at: began + 5000 })),
  ]);
  expect(answers.reduce((sum, { body }) => sum + body.accepted, 0)).toBe(58);
  expect((await driver.get(`/trips/${trip.id}/track`)).crew.map(({ fixes }) => fixes.length)).toEqual([29, 29]);
});

test('an e-mail goes to its founder or to an invitation, and never leaves a company without a dispatcher', async () => {
  for (const round of [1, 2, 3]) {
    const person = { name: 'Undecided', email: `undecided-${round}@example.com` };
    const { token } = await new Caller(servers[0]).post('/auth/sign-up', { ...person, password: 'long enough' });
    const answers = await Promise.all([
      new Caller(servers[0], token).call('POST', '/companies', { name: 'Own Firm', timeZone: 'UTC' }),
      via(1, company.dispatcher).call('POST', '/users', { ...person, role: 'driver' }),
    ]);
    expect(['201, 409 email_taken', '401 no_session, 201']).toContain(answers.map(verdictOf).join(', '));
  }
});

test('sign-in limits and sign-outs hold on every server', async () => {
  const driver = await company.addPerson('driver');
  const guesses = await atOnce(12, (turn) =>
    new Caller(servers[turn % servers.length]).call('POST', '/auth/sign-in', {
      email: driver.email,
      password: 'a wrong guess',
    }),
  );
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);
  await via(1, driver).get('/me');
  await via(0, driver).post('/auth/sign-out');
  expect((await via(1, driver).call('GET', '/me')).status).toBe(401);
});
