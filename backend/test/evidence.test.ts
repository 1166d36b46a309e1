import { travel } from '@fleet/domain/geo';
import { HOUR, MINUTE, toIso } from '@fleet/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { signaturePng } from '../../testing/signature-png.ts';
import { exceptionKinds, noticeKinds, sharedFleet, SOON, verdictOf } from './support/fleet.ts';

const fleet = sharedFleet();
let trip, stops, stop, driver, helper, now;
beforeEach(async () => {
  ({ trip, stops, driver, helper } = await fleet.company.activeTrip({ at: fleet.server.now() - HOUR }));
  [stop, now] = [stops[0], fleet.server.now()];
});
const read = () => fleet.company.dispatcher.get(`/deliveries/${stop.id}`);
const movePin = (metres) => fleet.company.dispatcher.patch(`/deliveries/${stop.id}`, travel(stop, 0, metres));
const review = (verdict, { body }) =>
  fleet.company.dispatcher.call('POST', `/deliveries/${stop.id}/held-proofs/${body.proofId}/${verdict}`, {
    note: 'Rang the shop',
  });

test('a refusal says how far, is kept with its pin, and is an exception until one passes', async () => {
  const door = travel(stop, 45, 499.5);
  expect((await driver.checkIn(stop, { fix: door })).body).toMatchObject({
    code: 'too_far',
    distanceM: 500,
    message: 'You are 500 m away. Get within 200 m',
  });
  expect(await exceptionKinds(fleet.company, stop.id)).toEqual(['check_in_refused']);
  await fleet.company.dispatcher.patch(`/deliveries/${stop.id}`, door);
  await driver.checkIn(stop, { fix: door });
  expect((await read()).checkIns).toMatchObject([
    { result: 'too_far', pin: { lat: stop.lat } },
    { result: 'accepted', flags: ['pin_moved'] },
  ]);
  expect(await exceptionKinds(fleet.company, stop.id)).toEqual(['check_in_flagged']);
});

test('a check-in outlasts a nudge of the pin, but not a move to another place', async () => {
  await driver.checkIn(stop, { at: now - 30 * MINUTE });
  expect(await movePin(150)).toMatchObject({ status: 'arrived', checkInAt: toIso(now - 30 * MINUTE) });
  const moved = await movePin(11_000);
  expect(moved).toMatchObject({ status: 'en_route', checkInAt: null });
  expect(verdictOf(await helper.sendProof(stop, { at: now - 25 * MINUTE }))).toBe('409 not_checked_in');

  await driver.deliver(moved, { at: now, dwellMs: MINUTE });
  expect(await read()).toMatchObject({ checkInAt: toIso(now - MINUTE), proof: { lat: moved.lat } });
});

test('a check-in at a moved pin is flagged, and does not back a signature taken at the old one', async () => {
  await driver.checkIn(stop, { at: now - 30 * MINUTE });
  const moved = await movePin(11_000);
  expect((await driver.checkIn(moved, { at: now - MINUTE })).body.checkIn.flags).toEqual(['pin_moved']);
  expect(verdictOf(await helper.sendProof(stop, { at: now - 25 * MINUTE }))).toBe('409 not_checked_in');
  expect((await driver.sendProof(moved, { at: now })).body.delivery.status).toBe('delivered');
});

test('a check-in that the pin left while it waited to upload is refused, with the move as its flag', async () => {
  await movePin(450);
  expect(verdictOf(await driver.checkIn(stop, { at: now - 5 * MINUTE }))).toBe('422 too_far');
  expect((await read()).checkIns).toMatchObject([{ flags: ['pin_moved'] }]);
});

test('a pin that is mended between two trips casts no doubt on the second crew', async () => {
  await driver.checkIn(stop, { at: now - 30 * MINUTE });
  await driver.stopTrip(trip);
  const second = await fleet.company.activeTrip({ stops: [await movePin(3000)] });
  expect((await second.driver.checkIn(second.stops[0])).body.checkIn.flags).toEqual([]);
});

test('moving the pin back restores the check-in, and ends a refusal that came meanwhile', async () => {
  await driver.checkIn(stop, { at: now - 30 * MINUTE });
  await movePin(11_000);
  expect(verdictOf(await driver.checkIn(stop))).toBe('422 too_far');
  const checkInAt = toIso(now - 30 * MINUTE);
  expect(await movePin(0)).toMatchObject({ status: 'arrived', checkInAt, checkInRefused: false });
});

test('a signature from the other place stays held when the pin moves back', async () => {
  await driver.checkIn(stop, { at: now - 30 * MINUTE });
  const held = await helper.sendProof(await movePin(11_000));
  expect(await movePin(0)).toMatchObject({ proof: null, proofHeld: true });
  await review('accept', held);
  expect(await read()).toMatchObject({ status: 'delivered', proof: { locationVerified: false } });
});

test('the witness changes as nearer fixes upload', async () => {
  await driver.checkIn(stop, { at: now - 5 * MINUTE });
  await helper.sendFixes(trip, [{ ...travel(stop, 0, 600), at: now - 5 * MINUTE - 50_000 }]);
  expect(await exceptionKinds(fleet.company, stop.id)).toEqual(['check_in_flagged']);
  await helper.sendFixes(trip, [{ ...travel(stop, 0, 11.5), at: now - 5 * MINUTE + 2000 }]);
  expect((await read()).checkIns).toMatchObject([{ witness: 'confirmed', witnessDistanceM: 12 }]);
  expect(await exceptionKinds(fleet.company, stop.id)).toEqual([]);
});

test('a proof whose answer was lost is stored and announced once, also after a restart', async () => {
  await driver.checkIn(stop);
  const first = await helper.sendProof(stop, { clientId: 'answer-lost' });
  await fleet.server.restart('SIGKILL');
  expect((await helper.sendProof(stop, { clientId: 'answer-lost' })).body.proof).toEqual(first.body.proof);
  await fleet.server.advanceClock(2 * MINUTE);
  await expect
    .poll(() => noticeKinds(fleet.company, stop), SOON)
    .toEqual(['assigned', 'en_route', 'arrived', 'delivered']);
  expect((await helper.checkIn(stops[1], { clientId: 'answer-lost' })).body.fields).toHaveProperty('clientId');
});

test('signed before the window ends and uploaded after Stop, it is on time', async () => {
  await fleet.company.dispatcher.patch(`/deliveries/${stop.id}`, { windowEnd: toIso(now - 20 * MINUTE) });
  await driver.stopTrip(trip, { at: now - 10 * MINUTE });
  const { delivery } = await helper.deliver(stop, { at: now - 22 * MINUTE, dwellMs: MINUTE });
  expect(delivery).toMatchObject({
    deliveredAt: toIso(now - 22 * MINUTE),
    checkInAt: toIso(now - 23 * MINUTE),
    needsReplanning: false,
  });
  expect(await exceptionKinds(fleet.company, stop.id)).toEqual([]);
});

test('a proof that meets a cancellation is held, and can only be dismissed', async () => {
  await fleet.company.dispatcher.cancel(stop);
  const held = await driver.sendProof(stop, { at: now - MINUTE });
  expect(held.body).toMatchObject({ code: 'already_final', kept: true });
  expect(await exceptionKinds(fleet.company, stop.id)).toEqual(['proof_held', 'cancelled']);
  expect([verdictOf(await review('accept', held)), verdictOf(await review('dismiss', held))]).toEqual([
    '409 already_final',
    '200',
  ]);
  expect(await read()).toMatchObject({ status: 'cancelled', proof: null, heldProofs: [{ state: 'dismissed' }] });
});

test('the van passes over a held stop, and turns back to it when the signature is dismissed', async () => {
  const held = await driver.sendProof(stop);
  const nextStop = async () => (await driver.get('/map/live')).trips[0].nextStop.id;
  expect(await nextStop()).toBe(stops[1].id);
  await review('dismiss', held);
  expect(await nextStop()).toBe(stop.id);
});

test('a proof brings a deleted delivery back, and accepting it delivers as of the signing', async () => {
  await fleet.company.dispatcher.patch(`/trips/${trip.id}`, { deliveryIds: [stops[1].id] });
  await fleet.company.dispatcher.delete(`/deliveries/${stop.id}`);
  const held = await driver.sendProof(stop, { at: now - MINUTE });
  expect((await read()).status).toBe('pending');
  expect(verdictOf(await fleet.company.dispatcher.call('DELETE', `/deliveries/${stop.id}`))).toBe('409 proof_waiting');
  expect((await review('accept', held)).body).toMatchObject({
    delivery: { deliveredAt: toIso(now - MINUTE) },
    proof: { locationVerified: false },
  });
});

test('a signed stop is not offered for replanning until its signature is rejected', async () => {
  const isListed = async (status) =>
    (await fleet.company.dispatcher.get(`/deliveries?status=${status}`)).items.some(({ id }) => id === stop.id);
  const offers = async () => [
    (await read()).needsReplanning,
    await isListed('plannable'),
    await isListed('needs_replanning'),
    await exceptionKinds(fleet.company, stop.id),
  ];
  const held = await driver.sendProof(stop);
  await driver.stopTrip(trip);
  expect(await offers()).toEqual([false, false, false, ['proof_held']]);
  await review('dismiss', held);
  expect(await offers()).toEqual([true, true, true, ['needs_replanning']]);
});

test('a late signature keeps the next van away, and once accepted returns the stop to the trip that made it', async () => {
  const tripNow = ({ id }) => fleet.company.dispatcher.get(`/trips/${id}`);
  await driver.stopTrip(trip);
  const { trip: replanned } = await fleet.company.planTrip({ stops, driver, helper });
  const held = await helper.sendProof(stop, { at: now - 10 * MINUTE });
  const waiting = await tripNow(replanned);
  expect(waiting.stops[0]).toMatchObject({ proofHeld: true, etaAt: null });
  expect(waiting.plannedDurationSec).toBeLessThan(replanned.plannedDurationSec);

  await review('accept', held);
  expect((await tripNow(trip)).stops).toMatchObject([{ id: stop.id, status: 'delivered', stopOrder: 1 }]);
  expect((await tripNow(replanned)).stops[0]).toMatchObject({ id: stops[1].id, stopOrder: 1 });
});

test("crew see nothing of another crew's visit to a stop that returns to them", async () => {
  await driver.stopTrip(trip);
  const second = await fleet.company.activeTrip({ stops: [stop] });
  await second.driver.checkIn(second.stops[0]);
  await review('accept', await helper.sendProof(stop, { at: now - 10 * MINUTE }));
  const { checkIns, timeline } = await driver.get(`/deliveries/${stop.id}`);
  expect(checkIns).toEqual([]);
  expect(timeline.map(({ kind }) => kind)).toContain('delivered');
  expect(timeline.map(({ userId }) => userId)).not.toContain(second.driver.id);
  expect((await read()).checkIns).toHaveLength(1);
});

test("a held proof delivers when the other phone's earlier check-in uploads", async () => {
  await helper.sendProof(stop, { at: now - MINUTE });
  await driver.checkIn(stop, { at: now - 3 * MINUTE });
  expect(await read()).toMatchObject({ status: 'delivered', proof: { locationVerified: true }, heldProofs: [] });
});

test('40 points with a blank PNG are no proof, unless their strokes come too', async () => {
  await driver.checkIn(stop);
  const png = signaturePng({ blank: true });
  expect(verdictOf(await driver.sendProof(stop, { png }))).toBe('422 blank_signature');
  const strokes = {
    width: 300,
    height: 120,
    lines: [Array.from({ length: 40 }, (_, step) => [step * 7, 60 + 30 * Math.sin(step)])],
  };
  const { proof } = (await driver.sendProof(stop, { png, strokes })).body;
  const { bytes, headers } = await driver.call('GET', `/files/${proof.signatureFileId}`);
  expect([headers.get('content-type'), bytes.equals(png)]).toEqual(['image/png', false]);
});
