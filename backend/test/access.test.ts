import { beforeAll, expect, test } from 'vitest';
import { Caller } from '../../testing/caller.ts';
import { DEPOT, foundCompany } from '../../testing/company.ts';
import { sharedFleet, verdictOf } from './support/fleet.ts';

const fleet = sharedFleet();
let run, proof, reads;

beforeAll(async () => {
  run = await fleet.company.activeTrip({ stops: 3, at: fleet.server.now() - 600_000 });
  ({ proof } = await run.driver.deliver(run.stops[0]));
  reads = [
    `/trips/${run.trip.id}`,
    `/trips/${run.trip.id}/track`,
    `/deliveries/${run.stops[0].id}`,
    `/files/${proof.signatureFileId}`,
  ];
});

test('every route but the few open ones needs a session, as the OpenAPI document says', async () => {
  const stranger = new Caller(fleet.server, 'not.a.token');
  const open = [];
  for (const [path, methods] of Object.entries((await stranger.get('/openapi.json')).paths)) {
    for (const [method, { security }] of Object.entries<any>(methods)) {
      const { status } = await stranger.call(method.toUpperCase(), path.replace(/\{\w+\}/g, 'x'));
      expect(security.length > 0, path).toBe(status === 401);
      if (status !== 401) open.push(path);
    }
  }
  expect(open.sort()).toEqual([
    '/auth/accept-invite',
    '/auth/sign-in',
    '/auth/sign-up',
    '/health',
    '/server',
    '/time-zones',
  ]);
});

test('another company finds nothing, by address, in a body or in a list', async () => {
  const rival = await foundCompany(fleet.server);
  for (const path of [...reads, `/users/${run.driver.id}`, `/vehicles/${run.vehicle.id}`])
    expect(verdictOf(await rival.dispatcher.call('GET', path)), path).toBe('404 not_found');
  for (const path of [
    '/trips',
    '/deliveries',
    '/deliveries?status=plannable',
    '/customers',
    '/exceptions',
    `/notifications?deliveryId=${run.stops[0].id}`,
  ])
    expect((await rival.dispatcher.get(path)).items, path).toEqual([]);
  const own = await rival.planTrip({ helper: null });
  for (const theirs of [
    { vehicleId: run.vehicle.id },
    { helperId: run.helper.id },
    { deliveryIds: [run.stops[1].id] },
  ]) {
    expect(verdictOf(await rival.dispatcher.call('PATCH', `/trips/${own.trip.id}`, theirs))).toBe('404 not_found');
  }
  expect(verdictOf(await rival.dispatcher.call('POST', '/trips/preview', { deliveryIds: [run.stops[1].id] }))).toBe(
    '404 not_found',
  );
  expect((await own.driver.sendFixes(run.trip, [DEPOT])).body.dropped[0].reason).toBe('off_trip');
});

test('crew reach no trip but their own, and a helper does not start, stop or cancel', async () => {
  const other = await fleet.company.addPerson('driver');
  for (const path of reads) expect((await other.call('GET', path)).status, path).toBe(404);
  for (const answer of [
    other.checkIn(run.stops[1]),
    other.sendProof(run.stops[1]),
    other.cancel(run.stops[1]),
    other.stopTrip(run.trip),
  ])
    expect((await answer).status).toBe(404);
  for (const answer of [run.helper.startTrip(run.trip), run.helper.stopTrip(run.trip), run.helper.cancel(run.stops[1])])
    expect(verdictOf(await answer)).toBe('403 wrong_role');
  expect((await other.get('/map/live')).trips).toEqual([]);
});

test('a customer sees their own proof, and no evidence, note or held signature', async () => {
  const [first, second] = await Promise.all(run.stops.slice(0, 2).map((stop) => fleet.company.addCustomerOf(stop)));
  expect(Object.keys(await first.get(reads[2]))).not.toEqual(expect.arrayContaining(['checkIns']));
  expect([(await first.call('GET', reads[3])).status, (await second.call('GET', reads[3])).status]).toEqual([200, 404]);
  const held = await run.driver.sendProof(run.stops[1]);
  await run.driver.cancel(run.stops[1], { note: 'The owner owes us money' });
  expect((await second.call('GET', `/files/${held.body.proofId}`)).status).toBe(404);
  expect((await second.get(`/deliveries/${run.stops[1].id}`)).cancellation).toMatchObject({
    reasonCode: 'customer_absent',
    note: null,
  });
  expect((await second.get('/deliveries')).items.map(({ id }) => id)).toEqual([run.stops[1].id]);
});

test('a helper who is swapped out keeps only their own trail, and is tracked no longer', async () => {
  const { trip, driver, helper } = await fleet.company.activeTrip({ at: fleet.server.now() - 600_000 });
  await driver.sendFixes(trip, [DEPOT]);
  const relief = await fleet.company.addPerson('helper');
  await fleet.company.dispatcher.patch(`/trips/${trip.id}`, { helperId: relief.id });
  const now = fleet.server.now();
  const { body } = await helper.sendFixes(trip, [
    { ...DEPOT, at: now - 100_000 },
    { ...DEPOT, at: now + 45_000 },
  ]);
  expect(body).toMatchObject({ accepted: 1, dropped: [{ reason: 'off_trip' }], activeTripId: null });
  expect((await relief.sendFixes(trip, [{ ...DEPOT, at: now - 100_000 }])).body).toMatchObject({
    accepted: 0,
    activeTripId: trip.id,
  });
  expect((await helper.get(`/trips/${trip.id}/track`)).crew.map(({ userId }) => userId)).toEqual([helper.id]);
  expect((await helper.get('/map/live')).trips).toEqual([]);
});

test('a crew no longer reads a stop that has moved to another van', async () => {
  const first = await fleet.company.planTrip();
  await fleet.company.dispatcher.patch(`/trips/${first.trip.id}`, { deliveryIds: [] });
  const second = await fleet.company.activeTrip({ stops: first.stops });
  const { proof } = await second.driver.deliver(second.stops[0]);
  for (const path of [`/deliveries/${proof.deliveryId}`, `/files/${proof.id}`])
    expect((await first.driver.call('GET', path)).status).toBe(404);
});

test('a driver who becomes a customer no longer reads the signatures that they took', async () => {
  const { stops, driver } = await fleet.company.activeTrip();
  const { signatureFileId } = (await driver.deliver(stops[0])).proof;
  await driver.stopTrip({ id: stops[0].tripId! });
  await fleet.company.dispatcher.patch(`/users/${driver.id}`, { role: 'customer' });
  await driver.signInAgain();
  expect(verdictOf(await driver.call('GET', `/files/${signatureFileId}`))).toBe('404 not_found');
});
