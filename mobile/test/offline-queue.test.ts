import { travel } from '@fleet/domain/geo';
import { fromIso, HOUR, MINUTE, SECOND, toIso } from '@fleet/domain/time';
import { signaturePng } from '../../testing/signature-png.ts';
import { openDepot } from './support/depot';
import { noticesOf } from './support/notices';
import { refOf } from './support/phone';

const depot = openDepot();
const ABSENT = { reasonCode: 'customer_absent', note: 'Shutters down, no answer' } as const;
const near = (time: string, at: number) => Math.abs(fromIso(time) - at) < 30 * SECOND;

test('a whole day with no signal shows as done, then uploads in order with the right times', async () => {
  const { trip, stops, driver } = await depot.company.planTrip({ stops: 40 });
  const phone = await depot.phoneOf(driver, { clockAheadMs: 3 * HOUR });
  phone.online = false;
  await phone.coldStart();
  await phone.engine.startTrip(trip.id);
  const signedAt: number[] = [];
  for (const [index, stop] of stops.entries()) {
    await depot.server.advanceClock(10 * MINUTE);
    if (index === 20) await phone.coldStart();
    expect(phone.statuses[index]).toBe('en_route');
    signedAt.push(depot.server.now());
    await phone.deliver(stop);
  }
  await phone.engine.stopTrip(trip.id);
  expect(phone.shown).toMatchObject({ waitingCount: 82, trips: [{ status: 'stopped', closedStopCount: 40 }] });

  await depot.server.advanceClock(HOUR);
  await phone.reconnect();
  const uploaded = await depot.read(`/trips/${trip.id}`);
  expect(uploaded.status).toBe('stopped');
  expect(uploaded.stops.map(({ deliveredAt }, index) => near(deliveredAt, signedAt[index]))).not.toContain(false);
  expect(phone.shown).toMatchObject({ waitingCount: 0, waitingPositions: 0, items: [] });
  expect(phone.files.size).toBe(0);
  expect([...phone.storage.keys()].filter((key) => key.includes('/queue/'))).toEqual([]);
});

test('a proof whose answer is lost is sent again, and counts once', async () => {
  const { stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  phone.mishap = ({ path }) => (path.endsWith('/proof') ? 'lost_answer' : null);
  await phone.deliver(stops[0]);
  await phone.settle();
  expect(phone.shown).toMatchObject({ waitingCount: 1, upload: 'failing' });

  phone.mishap = () => null;
  await phone.settle();
  expect(await depot.delivery(stops[0])).toMatchObject({ status: 'delivered', heldProofs: [] });
  const notices = await noticesOf(depot.company.dispatcher, stops[0], 'delivered');
  expect(notices.filter((kind) => kind === 'delivered')).toHaveLength(1);
  expect(phone.shown).toMatchObject({ waitingCount: 0, items: [] });
});

test.each(['portal', 'server_error', 'lost_request'] as const)('%s settles nothing', async (mishap) => {
  const { stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  phone.mishap = () => mishap;
  await phone.engine.cancelDelivery(refOf(stops[0]), ABSENT);
  await phone.settle();
  expect(phone.shown.items).toMatchObject([{ progress: 'waiting' }]);
  expect(phone.statuses).toEqual(['cancelled', 'en_route']);

  phone.mishap = () => null;
  await depot.server.advanceClock(MINUTE);
  await phone.engine.uploader.whenDue();
  expect((await depot.delivery(stops[0])).status).toBe('cancelled');
});

test('a rejected item keeps its reason until dismissed, no longer shows as done, and blocks nothing', async () => {
  const { trip, stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  phone.online = false;
  await phone.engine.cancelDelivery(refOf(stops[0]), { ...ABSENT, note: 'no' });
  await phone.stand(15 * SECOND);
  await phone.deliver(stops[1]);
  await phone.reconnect();
  await phone.coldStart();

  expect(phone.statuses).toEqual(['en_route', 'delivered']);
  expect(await depot.trailOf(trip, driver)).toHaveLength(2);
  expect(phone.shown.items).toMatchObject([
    { progress: 'rejected', subject: stops[0].customerName, refusal: { message: 'Use at least 10 characters' } },
  ]);
  await phone.engine.dismiss(phone.shown.items[0].clientId);
  expect(phone.shown.items).toEqual([]);
});

test('two stops signed offline keep their own name and picture, also when an update moves the folder', async () => {
  const { stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  const proofs = ['Ana Núñez', '李小龙'].map((receiverName, i) => ({
    receiverName,
    png: signaturePng({ waves: 2 + i }),
  }));
  phone.online = false;
  await phone.deliver(stops[0], proofs[0]);
  await phone.deliver(stops[1], proofs[1]);
  phone.documents = phone.documents.replace('first', 'second');
  phone.files = new Map([...phone.files].map(([uri, bytes]) => [uri.replace('first', 'second'), bytes]));
  phone.online = true;
  await phone.coldStart();

  for (const [index, { receiverName, png }] of proofs.entries()) {
    const { proof } = await depot.delivery(stops[index]);
    expect(proof.receiverName).toBe(receiverName);
    expect((await driver.call('GET', `/files/${proof.signatureFileId}`)).bytes.equals(png)).toBe(true);
  }
});

test('signed inside the window, killed, and uploaded after it: delivered on time', async () => {
  const windowEnd = depot.server.now() + 2 * MINUTE;
  const delivery = await depot.company.addDelivery({ windowEnd: toIso(windowEnd) });
  const { stops, driver } = await depot.company.activeTrip({ stops: [delivery] });
  const phone = await depot.phoneOf(driver);
  phone.online = false;
  await phone.deliver(stops[0]);
  phone.switchOff();
  await depot.server.advanceClock(22 * MINUTE);
  phone.online = true;
  await phone.coldStart();
  expect(fromIso((await depot.delivery(delivery)).deliveredAt)).toBeLessThan(windowEnd);
});

test('a proof for a stop that the dispatcher cancelled is sent for review, and is no failure', async () => {
  const { stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  await phone.checkIn(stops[0]);
  await phone.settle();
  phone.online = false;
  await phone.sign(stops[0]);
  await depot.company.dispatcher.cancel(stops[0]);
  await phone.reconnect();

  expect(phone.statuses).toEqual(['cancelled', 'en_route']);
  expect(phone.shown).toMatchObject({ waitingCount: 0, items: [{ kind: 'proof', progress: 'held' }] });
  expect(await depot.delivery(stops[0])).toMatchObject({ status: 'cancelled', heldProofs: [{ state: 'held' }] });
});

test('a refused check-in uploads outside the banner, and a signature then goes for review', async () => {
  const { stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  phone.online = false;
  expect(await phone.checkIn(stops[0], travel(stops[0], 0, 499.5))).toMatchObject({
    result: 'too_far',
    distanceM: 500,
  });
  expect(phone.shown.waitingCount).toBe(0);
  await phone.sign(stops[0]);
  const offline = phone.shown.trips![0].stops.map(({ status, proofHeld, checkInRefused }) => ({
    status,
    proofHeld,
    checkInRefused,
  }));
  expect(offline).toMatchObject([{ proofHeld: true, checkInRefused: true }, { status: 'en_route' }]);

  await phone.reconnect();
  expect((await depot.delivery(stops[0])).checkIns).toMatchObject([{ result: 'too_far' }]);
  expect(phone.shown.trips![0].stops).toMatchObject(offline);
});

test('the crew hears that a signature was rejected, and no more of it once another is accepted', async () => {
  const { stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  async function signAndHaveReviewed(verdict) {
    await phone.sign(stops[0]);
    await phone.settle();
    const { id, heldProofs } = await depot.delivery(stops[0]);
    const held = heldProofs.find(({ state }) => state === 'held');
    await depot.company.dispatcher.post(`/deliveries/${id}/held-proofs/${held.id}/${verdict}`, { note: 'Rang them' });
    await phone.engine.refresh();
    return phone.shown.items.map(({ progress }) => progress);
  }
  expect(await signAndHaveReviewed('dismiss')).toEqual(['declined']);
  expect(await signAndHaveReviewed('accept')).toEqual([]);
});

test('what still waits after Stop uploads when the system next wakes the app', async () => {
  const { trip, stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  phone.online = false;
  await phone.deliver(stops[0]);
  await phone.engine.stopTrip(trip.id);
  await phone.settle();
  phone.pocket();
  phone.online = true;
  await phone.wakeUp();
  expect((await depot.read(`/trips/${trip.id}`)).status).toBe('stopped');
  expect(phone.laterTasks.size).toBe(0);
});
