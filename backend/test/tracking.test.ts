import { travel } from '@fleet/domain/geo';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@fleet/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { DEPOT } from '../../testing/company.ts';
import { exceptionKinds, sharedFleet } from './support/fleet.ts';

const fleet = sharedFleet();
let run, now;
beforeEach(async () => {
  run = await fleet.company.activeTrip({ at: fleet.server.now() - 3 * HOUR });
  now = fleet.server.now();
});

const east = (metres, agoMs, more = {}) => ({ ...travel(DEPOT, 90, metres), at: now - agoMs, ...more });
const send = async (who, ...fixes) => (await who.sendFixes(run.trip, fixes)).body;
const live = async () => (await fleet.company.dispatcher.get('/map/live')).trips.find(({ id }) => id === run.trip.id);
const helperMarker = async () => (await live()).crew[1];
const helperTrail = async () => (await fleet.company.dispatcher.get(`/trips/${run.trip.id}/track`)).crew[1];

test('fixes a, b, c, then b, c, d store four', async () => {
  const [a, b, c, d] = [4, 3, 2, 1].map((step) => east(0, step * 15 * SECOND, { clientId: `overlap-${step}` }));
  expect([await send(run.helper, a, b, c), await send(run.helper, b, c, d, d)]).toMatchObject([
    { accepted: 3 },
    { accepted: 1, duplicates: 3 },
  ]);
  expect((await helperTrail()).fixes).toHaveLength(4);
});

test('a fix recorded 25 minutes ago reads offline, and does not move a newer marker', async () => {
  await send(run.helper, east(1000, 25 * MINUTE, { batteryPct: 3 }));
  expect(await helperMarker()).toMatchObject({
    state: 'offline',
    description: expect.stringMatching(/^No signal from helper phone for 25 min; (last seen at stop 1, )?battery 3%$/),
  });
  expect(await exceptionKinds(fleet.company, run.helper.id)).toEqual(['tracking_lost']);
  await send(run.helper, east(300, 0));
  await send(run.helper, east(900, 20 * MINUTE));
  expect(await helperMarker()).toMatchObject({ state: 'online', fix: { recordedAt: toIso(now) } });
});

test('a silent phone is placed at the stop where it was last seen, in the language asked for', async () => {
  await send(run.helper, { ...run.stops[1], at: now - 4 * MINUTE });
  const { body } = await run.driver.call('GET', '/map/live', undefined, {
    'accept-language': 'de, es-MX;q=0.9, en;q=0.5',
  });
  expect(body.trips).toHaveLength(1);
  expect(body.trips[0].crew[1]).toMatchObject({
    state: 'stale',
    description: expect.stringMatching(/ayudante hace 4 min; .* parada 2$/),
  });
});

test('a fix dated next year is dropped, and the marker follows the next', async () => {
  expect(await send(run.helper, east(500, -365 * DAY), east(0, 0))).toMatchObject({
    accepted: 1,
    dropped: [{ reason: 'future' }],
  });
  expect((await helperMarker()).fix.recordedAt).toBe(toIso(now));
});

test('0,0 is dropped after two silent hours, and a fix 80 km away is kept', async () => {
  await send(run.helper, east(0, 2 * HOUR));
  expect(await send(run.helper, { lat: 0, lon: 0, at: now - SECOND }, east(80_000, 0))).toMatchObject({
    accepted: 1,
    dropped: [{ reason: 'invalid' }],
  });
  expect((await helperTrail()).fixes.map(({ suspect }) => suspect)).toEqual([false, false]);
});

test('a fix 4 km off is suspect, and the one back on the road is the marker', async () => {
  for (const fix of [east(0, 40 * SECOND), east(4000, 10 * SECOND), east(100, 0)]) await send(run.helper, fix);
  expect((await helperTrail()).fixes.map(({ suspect }) => suspect)).toEqual([false, true, false]);
  expect((await helperMarker()).fix.recordedAt).toBe(toIso(now));
});

test('suspect fixes that agree for 30 s lose the mark, across uploads', async () => {
  await send(run.helper, east(50_000, 45 * SECOND), east(0, 30 * SECOND));
  await send(run.helper, east(10, 15 * SECOND), east(20, 0));
  expect((await helperTrail()).fixes.map(({ suspect }) => suspect)).toEqual([false, false, false, false]);
});

test('a crew is apart after two minutes, and not while they share a fast van', async () => {
  const drive = (offsetSec, speed) =>
    Array.from({ length: 20 }, (_, step) =>
      east((300 - step * 15 - offsetSec) * speed, (step * 15 + offsetSec) * SECOND),
    );
  await send(run.driver, ...drive(0, 30));
  await send(run.helper, ...drive(22, 30));
  expect(await live()).toMatchObject({ crewApart: false, crewDistanceM: 0 });
  run = await fleet.company.activeTrip({ at: now - HOUR });
  await send(run.driver, ...drive(0, 10));
  await send(run.helper, ...drive(0, 0));
  expect(await live()).toMatchObject({ crewApart: true, crewDistanceM: 3000 });
  expect(await exceptionKinds(fleet.company, run.helper.id)).toEqual(['crew_apart']);
});

test('a report stands until a newer fix, and is an event of the trip', async () => {
  await run.helper.reportStatus(run.trip, { state: 'permission_denied', cause: 'approximate_only', at: now - MINUTE });
  await send(run.helper, east(0, 90 * SECOND));
  expect((await helperMarker()).description).toBe('Only approximate location allowed on helper phone');
  await send(run.helper, east(0, 0));
  expect((await helperMarker()).state).toBe('online');
  expect((await run.driver.get(`/trips/${run.trip.id}/track`)).events.map(({ kind }) => kind)).toEqual([
    'trip_started',
    'tracking',
  ]);
});

test('a Stop that uploads late deletes the fixes after it, and ends the coverage', async () => {
  await send(run.helper, ...Array.from({ length: 120 }, (_, step) => east(0, step * MINUTE + SECOND)));
  await run.driver.stopTrip(run.trip, { at: now - HOUR });
  const { fixes, gaps, coveragePct } = await helperTrail();
  expect([fixes.length, gaps.length, Math.round(coveragePct)]).toEqual([60, 1, 49]);
  expect((await send(run.helper)).activeTripId).toBeNull();
});

test('a phone whose clock is 20 s fast is still heard when it reports GPS off', async () => {
  await send(run.helper, east(0, -15 * SECOND));
  await run.helper.reportStatus(run.trip, { state: 'gps_off', at: now + 20 * SECOND });
  expect(await helperMarker()).toMatchObject({ state: 'gps_off' });
  await send(run.helper, east(0, -25 * SECOND));
  expect(await helperMarker()).toMatchObject({ state: 'online' });
});
