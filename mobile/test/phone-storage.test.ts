import { FIX_EVERY_MS } from '@fleet/domain/fixes';
import { signaturePng } from '../../testing/signature-png.ts';
import { openDepot } from './support/depot';
import { scribble } from './support/phone';

const depot = openDepot();

async function phoneWithFixesWaiting(count: number) {
  const crewed = await depot.company.activeTrip();
  const phone = await depot.phoneOf(crewed.driver);
  phone.online = false;
  const from = Date.now();
  await depot.server.advanceClock(count * FIX_EVERY_MS);
  const times = Array.from({ length: count }, (_, index) => from + (index + 1) * FIX_EVERY_MS);
  await phone.engine.takeReadings(times.map((at) => phone.readingAt(phone.position, at)));
  return { ...crewed, phone, times };
}

const fixTimesSentBy = (phone) =>
  phone.requests.flatMap(({ body }) => body?.fixes ?? []).map(({ recordedAt }) => Date.parse(recordedAt));

test('12,000 fixes survive a restart in small values, and upload in order', async () => {
  const { phone, trip, driver, times } = await phoneWithFixesWaiting(12_000);
  await phone.coldStart();
  expect(phone.shown).toMatchObject({ waitingPositions: 12_000, waitingCount: 0 });
  expect(Math.max(...[...phone.storage.values()].map(({ length }) => length))).toBeLessThan(20_000);

  phone.requests = [];
  await phone.reconnect();
  expect(fixTimesSentBy(phone)).toEqual(times);
  expect(await depot.trailOf(trip, driver)).toHaveLength(12_001);
});

test('fixes never take more than their share of the phone, and the newest stay whole', async () => {
  const { phone, times } = await phoneWithFixesWaiting(26_000);
  expect(phone.shown.waitingPositions).toBeLessThanOrEqual(25_000);
  expect(phone.storageUsed).toBeLessThan(phone.storageLimit / 2);
  await phone.reconnect();
  expect(fixTimesSentBy(phone).slice(-10_000)).toEqual(times.slice(-10_000));
});

test('on a full phone, old fixes are thinned so that a proof fits', async () => {
  const { phone, stops, times } = await phoneWithFixesWaiting(1000);
  phone.storageLimit = phone.storageUsed;
  await phone.deliver(stops[0], { strokes: scribble(2000) });
  expect(phone.statuses[0]).toBe('delivered');
  expect(phone.shown.waitingPositions).toBeLessThan(1000);

  await phone.reconnect();
  expect((await depot.delivery(stops[0])).status).toBe('delivered');
  expect(fixTimesSentBy(phone)).toContain(times.at(-1));
});

test('with nothing left to thin, the person is told, and nothing shows as done', async () => {
  const { stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  await phone.checkIn(stops[0]);
  await phone.settle();
  phone.storageLimit = phone.storageUsed;
  await expect(phone.sign(stops[0])).rejects.toMatchObject({ name: 'NotSaved' });
  expect(phone.statuses[0]).toBe('arrived');
  expect(phone.shown).toMatchObject({ storageFailing: true, waitingCount: 0 });

  phone.storageLimit = Infinity;
  await phone.sign(stops[0]);
  expect(phone.statuses[0]).toBe('delivered');
  expect(phone.shown.storageFailing).toBe(false);
});

test('a failed read is not an empty queue, and does not end the trail', async () => {
  const { stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  phone.online = false;
  await phone.deliver(stops[0]);
  phone.storageReadable = false;
  await phone.engine.reload();
  await phone.reconnect();
  expect(phone.shown.waitingCount).toBe(2);
  expect(phone.trail).not.toBeNull();

  phone.storageReadable = true;
  await phone.settle();
  expect((await depot.delivery(stops[0])).status).toBe('delivered');
});

test('an entry that is damaged, or of a newer version, is left alone and blocks nothing', async () => {
  const { stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  phone.online = false;
  await phone.checkIn(stops[1]);
  const [key, value] = [...phone.storage].find(([name]) => name.includes('/action/'))!;
  const newerKey = key.replace('/v1/', '/v2/');
  phone.storage.set(newerKey, value).set(key, value.slice(0, 30));
  await phone.deliver(stops[0]);
  await phone.reconnect();
  expect(phone.statuses).toEqual(['delivered', 'en_route']);
  expect([key, newerKey].map((name) => phone.storage.has(name))).toEqual([true, true]);
});

test.each([
  ['was never captured', { png: null }],
  ['came back blank', { png: signaturePng({ blank: true }) }],
  ['was cut short', { png: signaturePng().subarray(0, 60) }],
  ['is too large', { png: Buffer.concat([signaturePng(), Buffer.alloc(1_100_000)]) }],
  ['did not fit on the phone', { filesWritable: false }],
  ['has gone missing', { lost: true }],
])('a signature whose picture %s is drawn from its strokes', async (_, { png, filesWritable = true, lost }: any) => {
  const { stops, driver } = await depot.company.activeTrip({ helper: null, stops: 1 });
  const phone = await depot.phoneOf(driver, { filesWritable });
  phone.online = false;
  await phone.deliver(stops[0], { png });
  if (lost) phone.files.clear();
  await phone.reconnect();
  const { proof } = await depot.delivery(stops[0]);
  const drawn = await driver.call('GET', `/files/${proof.signatureFileId}`);
  expect(drawn.headers.get('content-type')).toBe('image/png');
  expect(drawn.bytes.equals(png ?? signaturePng())).toBe(false);
});
