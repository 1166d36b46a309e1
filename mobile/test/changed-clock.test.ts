import { DAY, fromIso, HOUR, MINUTE, SECOND } from '@fleet/domain/time';
import { openDepot } from './support/depot';
import type { Phone } from './support/phone';

const depot = openDepot();

type Happening = (phone: Phone) => unknown;
const setClock =
  (aheadMs: number): Happening =>
  (phone) =>
    (phone.clockAheadMs = aheadMs);
const sleep =
  (ms: number): Happening =>
  (phone) =>
    phone.sleep(ms);
const drive: Happening = () => depot.server.advanceClock(10 * MINUTE);
const driveWatched: Happening = (phone) => phone.stand(MINUTE);
const restart: Happening = (phone) => phone.coldStart();
const SIGN = 'sign';

const expectNear = (time: string, at: number) => expect(Math.abs(fromIso(time) - at)).toBeLessThan(MINUTE);

// The clock's error at the last contact with the server, then what happens with no signal.
const DAYS: [story: string, aheadMs: number, happenings: (Happening | typeof SIGN)[], checks: string[]][] = [
  ['slow, and mended between two signatures', -HOUR, [SIGN, drive, setClock(0), SIGN], ['skewed', 'ok']],
  ['fast, and mended between two signatures', HOUR, [SIGN, drive, setClock(0), SIGN], ['skewed', 'ok']],
  ['slow, and mended with the app closed', -HOUR, [SIGN, setClock(0), restart, SIGN], ['skewed', 'ok']],
  [
    'slow, and mended between long sleeps',
    -HOUR,
    [sleep(3 * HOUR), SIGN, setClock(0), SIGN, sleep(2 * HOUR)],
    ['skewed', 'ok'],
  ],
  ['set back for one signature', 0, [drive, setClock(-HOUR), SIGN, setClock(0), SIGN], ['skewed', 'ok']],
  [
    'set back for each of two signatures',
    0,
    [setClock(-HOUR), SIGN, setClock(0), driveWatched, setClock(-2 * HOUR), SIGN, setClock(0)],
    ['skewed', 'skewed'],
  ],
  ['set back with the app closed', 0, [setClock(-HOUR), restart, SIGN, setClock(0), restart], ['skewed']],
  ['set forward just before the upload', 0, [drive, SIGN, drive, setClock(HOUR)], ['ok']],
  ['reset by a flat battery', 0, [SIGN, setClock(-900 * DAY), sleep(HOUR), restart, SIGN], ['ok', 'skewed']],
  ['right, through sleeps and restarts', 0, [sleep(HOUR), SIGN, sleep(DAY), restart, SIGN, sleep(HOUR)], ['ok', 'ok']],
  ['wrong, through sleeps', -HOUR, [sleep(HOUR), SIGN, sleep(HOUR), SIGN, sleep(HOUR)], ['skewed', 'skewed']],
  ['slow by as much as its last sleep', -HOUR, [sleep(5 * MINUTE), SIGN, sleep(HOUR), SIGN], ['skewed', 'skewed']],
  ['slow by as much as its first sleep', -HOUR, [sleep(HOUR), SIGN, sleep(5 * MINUTE), SIGN], ['skewed', 'skewed']],
];

test.each(DAYS)('signatures keep their true time under a clock that is %s', async (_, aheadMs, happenings, checks) => {
  const { stops, driver } = await depot.company.activeTrip({ helper: null });
  const phone = await depot.phoneOf(driver, { clockAheadMs: aheadMs });
  phone.online = false;
  const signedAt: number[] = [];
  for (const happening of happenings) {
    if (happening !== SIGN) await happening(phone);
    else await phone.deliver(stops[signedAt.push(depot.server.now()) - 1]);
  }
  await drive(phone);
  await phone.reconnect();

  for (const [index, clockCheck] of checks.entries()) {
    const { checkInAt, deliveredAt, proof } = await depot.delivery(stops[index]);
    expectNear(checkInAt, signedAt[index]);
    expectNear(deliveredAt, signedAt[index]);
    expect(proof.clockCheck).toBe(clockCheck);
  }
});

test.each([
  ['mends itself', -HOUR, 0],
  ['is put forward', 0, HOUR],
])('positions keep their true times when the clock %s in a pocket', async (_, before, after) => {
  const { trip, helper } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(helper, { clockAheadMs: before });
  const from = depot.server.now();
  phone.pocket();
  phone.online = false;
  await phone.stand(MINUTE);
  phone.clockAheadMs = after;
  await phone.stand(MINUTE);
  await phone.reconnect();

  const times = (await depot.trailOf(trip, helper)).map(({ recordedAt }) => fromIso(recordedAt));
  expect(times.length).toBeGreaterThanOrEqual(8);
  expect(Math.min(...times)).toBeGreaterThan(from - 30 * SECOND);
  expect(Math.max(...times)).toBeLessThan(depot.server.now() + 30 * SECOND);
});

test("nothing is sent after a leap until the server's time has been read", async () => {
  const { stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver, { clockAheadMs: -HOUR });
  phone.online = false;
  await phone.deliver(stops[0]);
  await phone.settle();
  const signedAt = depot.server.now();
  phone.clockAheadMs = 0;
  phone.mishap = ({ method }) => (method === 'GET' ? 'lost_answer' : null);
  await phone.reconnect();
  expect(phone.shown).toMatchObject({ waitingCount: 2, upload: 'failing' });

  phone.mishap = () => null;
  await phone.engine.uploader.now();
  expectNear((await depot.delivery(stops[0])).deliveredAt, signedAt);
});

// The token is read after the queue has looked at the clock, and before the request is stamped.
test.each([1, 2, 3, 4])('a clock that mends itself as request %i is being prepared misdates nothing', async (nth) => {
  const { trip, stops, driver } = await depot.company.activeTrip({ helper: null });
  await depot.server.advanceClock(2 * HOUR);
  const phone = await depot.phoneOf(driver, { clockAheadMs: -HOUR });
  phone.online = false;
  const signedAt = depot.server.now();
  await phone.stand(30 * SECOND);
  await phone.deliver(stops[0]);
  await phone.settle();
  const fixesBefore = (await depot.trailOf(trip, driver)).length;

  let reads = 0;
  jest.spyOn(phone.secrets, 'get').mockImplementation((key) => {
    if (++reads === nth) phone.clockAheadMs = 0;
    return Map.prototype.get.call(phone.secrets, key);
  });
  phone.online = true;
  await phone.engine.uploader.now();
  expect(phone.clockAheadMs).toBe(0);
  await phone.settle();

  const { checkInAt, deliveredAt } = await depot.delivery(stops[0]);
  const trail = await depot.trailOf(trip, driver);
  expect(trail.length).toBeGreaterThan(fixesBefore);
  for (const time of [checkInAt, deliveredAt, ...trail.map(({ recordedAt }) => recordedAt)]) expectNear(time, signedAt);
});

test("a clock that mends itself just after the server's time was read misdates nothing", async () => {
  const { stops, driver } = await depot.company.activeTrip({ helper: null });
  await depot.server.advanceClock(2 * HOUR);
  const phone = await depot.phoneOf(driver, { clockAheadMs: -HOUR });
  phone.online = false;
  await phone.deliver(stops[0]);
  await phone.settle();
  const signedAt = depot.server.now();

  phone.beforeAnswer = async () => {
    jest.spyOn(phone.storage, 'get').mockImplementationOnce((key) => {
      phone.clockAheadMs = 0;
      return phone.storage.get(key);
    });
  };
  phone.online = true;
  await phone.engine.refresh();
  expect(phone.clockAheadMs).toBe(0);
  await phone.engine.uploader.now();

  const { checkInAt, deliveredAt } = await depot.delivery(stops[0]);
  for (const time of [checkInAt, deliveredAt]) expectNear(time, signedAt);
});

test('the Date header, which a proxy writes by its own clock, makes no phone seem wrong', async () => {
  // Node goes on dating its answers by the real clock.
  await depot.server.advanceClock(HOUR);
  const { stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  expect(phone.shown.skewMs).toBe(0);
  await phone.deliver(stops[0]);
  await phone.settle();
  expect((await depot.delivery(stops[0])).status).toBe('delivered');
});

test('a phone that has slept uploads behind a load balancer that answers /health itself', async () => {
  const { stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  phone.online = false;
  await phone.checkIn(stops[0]);
  await phone.sleep(HOUR);
  await phone.settle();
  phone.mishap = ({ path }) => (path === '/health' ? 'portal' : null);
  phone.online = true;
  await phone.engine.uploader.now();
  expect((await depot.delivery(stops[0])).status).toBe('arrived');
});

test('a phone too full to note its clock still uploads after a sleep', async () => {
  const { stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  phone.online = false;
  await phone.checkIn(stops[0]);
  await phone.settle();
  const write = phone.storage.set.bind(phone.storage);
  phone.storage.set = (key, value) => {
    if (key.endsWith('/clock')) throw new Error('No space left on device');
    return write(key, value);
  };
  await phone.sleep(HOUR);
  await phone.reconnect();
  expect((await depot.delivery(stops[0])).status).toBe('arrived');
});
