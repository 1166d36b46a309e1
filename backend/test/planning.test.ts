import { HOUR, MINUTE, toIso } from '@fleet/domain/time';
import { expect, test } from 'vitest';
import { DEPOT, foundCompany } from '../../testing/company.ts';
import { legsThrough } from '../src/services/trips/etas.ts';
import { fixedRouter } from '../src/services/trips/router.ts';
import { exceptionKinds, noticeKinds, sharedFleet, SOON, verdictOf } from './support/fleet.ts';

const fleet = sharedFleet();
const ids = (stops) => stops.map(({ id }) => id);
const statuses = (trip) => trip.stops.map(({ status }) => status);
const edit = (trip, changes) => fleet.company.dispatcher.patch(`/trips/${trip.id}`, changes);

test('ETAs add each leg and five minutes a stop, and pass over closed and held stops', async () => {
  const stop = (id, more = {}) => ({ id, ...DEPOT, status: 'assigned', proofHeld: 0, windowStart: 0, ...more });
  const stops = [stop('done', { status: 'delivered' }), stop('a'), stop('held', { proofHeld: 1 }), stop('b')];
  const legs = await legsThrough(
    { router: fixedRouter(120), arrival: { receivedAt: 0 } } as never,
    stops as never,
    DEPOT,
  );
  expect(legs.map(({ deliveryId, etaAt }) => [deliveryId, etaAt / 1000])).toEqual([
    ['a', 120],
    ['b', 540],
  ]);
});

test('a preview matches the saved trip, and names who is booked that day', async () => {
  const { trip, stops, driver, vehicle } = await fleet.company.planTrip();
  const plan = { deliveryIds: ids(stops), driverId: driver.id, vehicleId: vehicle.id, date: trip.date };
  const preview = await fleet.company.dispatcher.post('/trips/preview', plan);
  expect([preview.plannedDurationSec, trip.plannedDurationSec]).toEqual([720, 720]);
  expect(preview.clashes.map(({ field }) => field)).toEqual(['vehicleId', 'driverId']);
  expect((await fleet.company.dispatcher.post('/trips/preview', { ...plan, tripId: trip.id })).clashes).toEqual([]);
});

test('reordering an active trip moves the en route stop, with one en route notice ever', async () => {
  const { trip, stops } = await fleet.company.activeTrip();
  expect(statuses(await edit(trip, { deliveryIds: ids(stops).reverse() }))).toEqual(['en_route', 'assigned']);
  await edit(trip, { deliveryIds: ids(stops) });
  await fleet.company.dispatcher.cancel(stops[0]);
  await expect.poll(() => noticeKinds(fleet.company, stops[0]), SOON).toEqual(['assigned', 'en_route', 'cancelled']);
  expect(statuses(await fleet.company.dispatcher.get(`/trips/${trip.id}`))).toEqual(['cancelled', 'en_route']);
});

test('unlisted, a closed stop and one the editor never saw stay, and an open one returns to pending', async () => {
  const { trip, stops, driver } = await fleet.company.activeTrip({ stops: 4 });
  await driver.deliver(stops[0]);
  const after = await edit(trip, { deliveryIds: [stops[3].id], knownDeliveryIds: [stops[1].id, stops[3].id] });
  expect(after.stops.map(({ id, stopOrder }) => [id, stopOrder])).toEqual([
    [stops[0].id, 1],
    [stops[3].id, 2],
    [stops[2].id, 3],
  ]);
  expect(await fleet.company.dispatcher.get(`/deliveries/${stops[1].id}`)).toMatchObject({
    status: 'pending',
    tripId: null,
    etaAt: null,
  });
});

test('a stale list does not put back stops that a colleague removed, wherever they have gone', async () => {
  const { trip, stops, driver } = await fleet.company.planTrip({ stops: 5 });
  await edit(trip, { deliveryIds: ids(stops.slice(0, 2)) });
  await fleet.company.dispatcher.delete(`/deliveries/${stops[3].id}`);
  await fleet.company.planTrip({ stops: [stops[4]], driver, helper: null });
  const after = await edit(trip, { deliveryIds: ids(stops).reverse(), knownDeliveryIds: ids(stops) });
  expect(ids(after.stops)).toEqual([stops[1].id, stops[0].id]);
});

test('an active trip keeps its driver, and a stopped one cannot change or restart', async () => {
  const { trip, driver } = await fleet.company.activeTrip();
  const change = (body) => fleet.company.dispatcher.call('PATCH', `/trips/${trip.id}`, body);
  expect(verdictOf(await change({ driverId: (await fleet.company.invite('driver')).id }))).toBe('409 trip_under_way');
  await driver.stopTrip(trip);
  expect([verdictOf(await change({ deliveryIds: [] })), verdictOf(await driver.startTrip(trip))]).toEqual([
    '409 trip_stopped',
    '409 not_planned',
  ]);
});

test('a refused Start names the trip in the way, and keeps its client id for later', async () => {
  const first = await fleet.company.activeTrip();
  const second = await fleet.company.planTrip({ helper: first.helper });
  const { body } = await second.driver.startTrip(second.trip, { clientId: 'second-start' });
  expect(body).toMatchObject({
    code: 'crew_busy',
    blockingTripId: first.trip.id,
    message: expect.stringContaining(first.vehicle.label),
  });
  await first.driver.stopTrip(first.trip);
  expect(verdictOf(await second.driver.startTrip(second.trip, { clientId: 'second-start' }))).toBe('200');
});

test('stops left open are offered first for planning, page by page, until they join a trip', async () => {
  const company = await foundCompany(fleet.server);
  const early = { windowStart: toIso(fleet.server.now() - 9 * HOUR) };
  const pending = [await company.addDelivery(early), await company.addDelivery(early)];
  const { trip, stops, driver } = await company.activeTrip({ stops: 3 });
  await driver.stopTrip(trip);
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await company.dispatcher.get(`/deliveries?status=plannable&limit=2${cursor && `&cursor=${cursor}`}`);
    seen.push(...ids(page.items));
    cursor = page.nextCursor;
  }
  expect([seen.slice(0, 3).sort(), seen.slice(3)]).toEqual([ids(stops).sort(), ids(pending)]);
  expect(await exceptionKinds(company, stops[0].id)).toEqual(['needs_replanning']);
  await company.planTrip({ stops: [stops[0]], driver });
  expect(await exceptionKinds(company, stops[0].id)).toEqual([]);
});

test('the next page of stops to replan loses none when the last one shown has been planned meanwhile', async () => {
  const company = await foundCompany(fleet.server);
  const { trip, driver } = await company.activeTrip({ helper: null });
  await driver.stopTrip(trip);
  const page = (more) => company.dispatcher.get(`/deliveries?status=plannable&limit=1${more}`);
  const first = await page('');
  await company.planTrip({ stops: first.items, driver, helper: null });
  expect((await page(`&cursor=${first.nextCursor}`)).items).toMatchObject([{ needsReplanning: true }]);
});

test('deleting a planned trip frees its stops, and still keeps a signature from a crew who set off with no signal', async () => {
  const { trip, stops, driver } = await fleet.company.planTrip();
  await fleet.company.dispatcher.delete(`/trips/${trip.id}`);
  expect((await fleet.company.dispatcher.get(`/deliveries/${stops[0].id}`)).status).toBe('pending');
  expect([(await driver.get('/me/trips')).trips, (await driver.get('/trips')).items]).toEqual([[], []]);
  expect(verdictOf(await driver.startTrip(trip))).toBe('404 not_found');
  expect((await driver.sendProof(stops[0])).body).toMatchObject({ code: 'not_on_trip', kept: true });
});

test('an edit is in the timeline, and the customer remembers the place', async () => {
  const { id, customerEmail } = await fleet.company.addDelivery({ address: 'Old Yard', ...DEPOT });
  const { timeline } = await fleet.company.dispatcher.patch(`/deliveries/${id}`, {
    address: 'New Yard',
    lat: DEPOT.lat + 0.001,
  });
  expect(timeline.at(-1).description).toBe('Changed the address from “Old Yard” to “New Yard”, the pin by 112 m');
  expect((await fleet.company.dispatcher.get(`/customers?q=${customerEmail}`)).items).toMatchObject([
    { address: 'New Yard', lat: DEPOT.lat + 0.001 },
  ]);
});

test('a search is a literal part of a name or address, whatever the case and accents', async () => {
  await fleet.company.addDelivery({ customerName: 'CAFÉ ÑANDÚ ΚΩΣΤΑΣ', address: '50%_off! Lane' });
  const count = async (q) =>
    (await fleet.company.dispatcher.get(`/deliveries?q=${encodeURIComponent(q)}`)).items.length;
  expect([await count('é ñan'), await count('%_OFF!'), await count('5_%')]).toEqual([1, 1, 0]);
  expect([await count('ΚΩΣ'), await count('κώστας'), await count('cafe nandu')]).toEqual([1, 1, 1]);
});

test('a trip starts without a helper who has left the company', async () => {
  const { trip, driver, helper } = await fleet.company.planTrip();
  await fleet.company.dispatcher.patch(`/users/${helper.id}`, { active: false });
  expect((await driver.startTrip(trip)).body).toMatchObject({ status: 'active', helperId: null });
  expect((await driver.get('/map/live')).trips[0].crew).toHaveLength(1);
});

test('a helper who is made the driver of their own trip is tracked and can check in', async () => {
  const { trip, stops, helper } = await fleet.company.planTrip();
  await fleet.company.dispatcher.patch(`/users/${helper.id}`, { role: 'driver' });
  const inBothSeats = await fleet.company.dispatcher.call('PATCH', `/trips/${trip.id}`, { driverId: helper.id });
  expect(inBothSeats.body.fields).toHaveProperty('helperId');

  await edit(trip, { driverId: helper.id, helperId: null });
  await helper.signInAgain();
  await helper.startTrip(trip);
  await fleet.server.advanceClock(MINUTE);
  expect((await helper.sendFixes(trip, [DEPOT])).body).toMatchObject({ accepted: 1 });
  expect(verdictOf(await helper.checkIn(stops[0]))).toBe('200');
});
