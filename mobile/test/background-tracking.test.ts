import { travel } from '@fleet/domain/geo';
import { fromIso, HOUR, MINUTE, SECOND } from '@fleet/domain/time';
import { Platform } from 'react-native';
import { openDepot } from './support/depot';

const depot = openDepot();

async function helperOnTheRoad(hardware = {}) {
  const { trip, driver, helper, stops } = await depot.company.activeTrip({ stops: 1 });
  const phone = await depot.phoneOf(helper, hardware);
  return {
    trip,
    driver,
    helper,
    stops,
    phone,
    trail: () => depot.trailOf(trip, helper),
    live: () => depot.liveOf(helper),
  };
}

test("a helper's open app shares by itself, at once, with the battery level", async () => {
  const { live } = await helperOnTheRoad({ batteryLevel: 0.37 });
  expect(await live()).toMatchObject({ state: 'online', batteryPct: 37 });
});

test('a parked van in a locked pocket sends a fix every 15 s, and stays online', async () => {
  const { phone, trail, live } = await helperOnTheRoad();
  phone.pocket();
  for (let minute = 0; minute < 5; minute++) {
    await phone.stand(MINUTE);
    expect((await live()).state).toBe('online');
  }
  const times = (await trail()).map(({ recordedAt }) => fromIso(recordedAt));
  expect(times.length).toBeGreaterThanOrEqual(21);
  expect(Math.min(...times.slice(1).map((at, index) => at - times[index]))).toBeGreaterThanOrEqual(15 * SECOND);
});

test('50 m makes a fix before 15 s have passed', async () => {
  const { phone, trail } = await helperOnTheRoad();
  phone.position = { ...travel(phone.position, 0, 51), accuracyM: 8 };
  await phone.stand(5 * SECOND);
  expect(await trail()).toHaveLength(2);
});

test('overlapping runs store and send a fix once', async () => {
  const { phone, trail } = await helperOnTheRoad();
  phone.pocket();
  await depot.server.advanceClock(15 * SECOND);
  await Promise.all([phone.tick(), phone.tick(), phone.tick()]);
  expect(await trail()).toHaveLength(2);
});

test('a process with no screens carries on from storage, also under a wrong clock', async () => {
  const { phone, trail, live } = await helperOnTheRoad({ clockAheadMs: 2 * HOUR });
  phone.pocket();
  for (let run = 0; run < 6; run++) {
    phone.restartProcess();
    await phone.stand(5 * SECOND);
  }
  expect(await trail()).toHaveLength(3);
  expect(Math.abs(fromIso((await live()).fix.recordedAt) - depot.server.now())).toBeLessThan(30 * SECOND);
});

test('when the token cannot be read, the fix stays queued and the person stays signed in', async () => {
  const { phone, trail, helper } = await helperOnTheRoad();
  phone.pocket();
  phone.unlocked = 'never';
  phone.restartProcess();
  await phone.stand(15 * SECOND);
  expect(await trail()).toHaveLength(1);
  expect(phone.shown.waitingPositions).toBe(1);

  phone.unlocked = 'now';
  await phone.open();
  expect(phone.account!.user.id).toBe(helper.id);
  expect(await trail()).toHaveLength(2);
});

test('GPS turned off is reported, and the trail resumes from a pocket when it is back', async () => {
  const { phone, live } = await helperOnTheRoad();
  phone.pocket();
  phone.gpsOn = false;
  await phone.stand(15 * SECOND);
  // Android tells a task nothing, so there it waits for the system's next wake-up.
  if (Platform.OS === 'android') await phone.wakeUp();
  expect(await live()).toMatchObject({ state: 'gps_off', description: 'GPS off on helper phone' });

  phone.gpsOn = true;
  await phone.stand(15 * SECOND);
  expect((await live()).state).toBe('online');
  expect(phone.laterTasks.size).toBe(1);
});

test.each([
  [{ gpsOn: false }, 'gps_off', 'GPS off on helper phone'],
  [{ permission: 'denied' }, 'denied', 'Location permission denied on helper phone'],
  [{ permission: 'approximate' }, 'approximate', 'Only approximate location allowed on helper phone'],
])('a trip that begins with %j says so once, and shares when it is mended', async (fault, problem, description) => {
  const { phone, live, trail } = await helperOnTheRoad(fault);
  await phone.stand(MINUTE);
  await phone.takeOut();
  expect(phone.shown.sharing).toMatchObject({ state: 'fault', problem });
  expect((await live()).description).toBe(description);
  expect(phone.requests.filter(({ path }) => path.endsWith('/tracking-status'))).toHaveLength(1);

  Object.assign(phone, { gpsOn: true, permission: 'precise' });
  await phone.takeOut();
  await phone.stand(15 * SECOND);
  expect((await live()).state).toBe('online');
  expect(await trail()).toHaveLength(2);
});

test('a helper who was never asked is prompted, and then shares', async () => {
  const { phone, live } = await helperOnTheRoad({ permission: 'denied' });
  phone.permission = 'unasked';
  phone.popUps.granted = false;
  await phone.coldStart();
  await phone.settle();
  expect((await live()).state).toBe('online');
  // Android hides its note that sharing is on, unless notifications are allowed.
  expect(phone.popUps.granted).toBe(Platform.OS === 'android');
});

test('rough readings are dropped and reported as weak GPS, until a good one comes', async () => {
  const { phone, live, trail } = await helperOnTheRoad();
  phone.position.accuracyM = 151;
  await phone.stand(40 * SECOND);
  expect((await live()).description).toBe('Weak GPS on helper phone');
  expect(await trail()).toHaveLength(1);
  phone.position.accuracyM = 150;
  await phone.stand(5 * SECOND);
  expect((await live()).description).toBe('Live from helper phone');
});

test('a pause stops the trail, outlasts a restart, and leaves check-in working', async () => {
  const { phone, live, stops } = await helperOnTheRoad();
  await phone.engine.pauseSharing('Lunch break');
  await phone.settle();
  await phone.coldStart();
  expect(phone.trail).toBeNull();
  expect((await phone.checkIn(stops[0])).result).toBe('accepted');
  expect((await live()).description).toContain('Lunch break');
  await phone.engine.pauseSharing(null);
  await phone.settle();
  expect((await live()).state).toBe('online');
});

test('a trip stopped elsewhere ends tracking in a pocket', async () => {
  const { phone, trip, driver } = await helperOnTheRoad();
  phone.pocket();
  phone.restartProcess();
  await driver.stopTrip(trip);
  await phone.stand(15 * SECOND);
  expect(phone.trail).toBeNull();
  expect(phone.shown).toMatchObject({ sharing: { state: 'off' }, waitingPositions: 0, lastFix: null });
  await phone.wakeUp();
  expect(phone.laterTasks.size).toBe(0);
});

test('with GPS off, the next wake-up ends the tracking of a trip stopped elsewhere', async () => {
  const { phone, trip, driver } = await helperOnTheRoad();
  phone.pocket();
  phone.gpsOn = false;
  await phone.wakeUp();
  await driver.stopTrip(trip);
  await phone.wakeUp();
  expect([phone.trail, phone.laterTasks.size]).toEqual([null, 0]);
});

test.each([
  ['is swapped out', ({ trip }) => depot.company.dispatcher.patch(`/trips/${trip.id}`, { helperId: null })],
  ['loses the session', ({ helper }) => helper.post('/auth/sign-out')],
])('a helper who %s is no longer tracked', async (_, change) => {
  const road = await helperOnTheRoad();
  road.phone.pocket();
  await change(road);
  await road.phone.stand(15 * SECOND);
  expect(road.phone.trail).toBeNull();
});

describe('Join trip', () => {
  async function joinedHelper() {
    const crewed = await depot.company.planTrip({ stops: 1 });
    const phone = await depot.phoneOf(crewed.helper);
    expect(phone.trail).toBeNull();
    await phone.engine.joinTrip(crewed.trip.id);
    await phone.settle();
    phone.pocket();
    phone.restartProcess();
    return { ...crewed, phone };
  }

  test('stores and sends no position before Start, and then starts from a pocket', async () => {
    const { phone, trip, driver, helper } = await joinedHelper();
    await phone.stand(MINUTE);
    expect(phone.shown.sharing.state).toBe('armed');
    expect(JSON.stringify([phone.requests, [...phone.storage]])).not.toContain('accuracyM');
    expect(phone.shown.waitingPositions).toBe(0);

    await driver.startTrip(trip);
    await phone.stand(15 * SECOND);
    expect((await depot.liveOf(helper)).state).toBe('online');
  });

  test('lapses after 12 hours', async () => {
    const { phone } = await joinedHelper();
    await depot.server.advanceClock(12 * HOUR);
    await phone.tick();
    expect(phone.trail).toBeNull();
  });
});
