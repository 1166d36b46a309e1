import { MINUTE } from '@fleet/domain/time';
import { gate, openDepot } from './support/depot';
import { scribble } from './support/phone';

const depot = openDepot();

test('a delivered stop never flickers back, even when an older refresh answers after the upload', async () => {
  const { stops, driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  const [asked, released, uploaded] = [gate(), gate(), gate()];
  phone.beforeAnswer = ({ path }) => path === '/me/trips' && (asked.open(), released.opened);
  const staleRefresh = phone.engine.refresh();
  await asked.opened;

  phone.online = false;
  await phone.deliver(stops[0]);
  const seen = new Set<string>();
  phone.app.useCrew.subscribe(({ waitingCount }) => {
    seen.add(phone.statuses.join());
    if (waitingCount === 0) uploaded.open();
  });
  const reconnected = phone.reconnect();
  await uploaded.opened;
  released.open();
  await Promise.all([staleRefresh, reconnected]);
  expect([...seen]).toEqual(['delivered,en_route']);
});

test('the crew see a stop that the dispatcher cancels, and the next is en route', async () => {
  const { stops, helper } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(helper);
  await depot.company.dispatcher.cancel(stops[0]);
  await phone.engine.refresh();
  expect(phone.statuses).toEqual(['cancelled', 'en_route']);
});

test('the phone refuses by the shared rules, and queues nothing', async () => {
  const { trip, stops, helper } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(helper);
  phone.online = false;
  await expect(phone.engine.stopTrip(trip.id)).rejects.toThrow('wrong_role');
  await expect(phone.sign(stops[0], { strokes: scribble(9) })).rejects.toThrow('blank_signature');
  expect(phone.shown.items).toEqual([]);
});

test("the phone measures its clock against the server's, and remembers it offline", async () => {
  const { driver } = await depot.company.planTrip();
  const phone = await depot.phoneOf(driver, { clockAheadMs: -47 * MINUTE });
  phone.online = false;
  await phone.coldStart();
  expect(Math.round(phone.shown.skewMs / MINUTE)).toBe(-47);
});

describe("a Start while the helper's other trip is still active", () => {
  async function startBehindAnotherTrip({ withWork }: { withWork: boolean }) {
    const earlier = await depot.company.activeTrip();
    const later = await depot.company.planTrip({ helper: earlier.helper });
    const phone = await depot.phoneOf(later.driver);
    phone.online = false;
    await phone.engine.startTrip(later.trip.id);
    if (withWork) await phone.deliver(later.stops[0]);
    await phone.reconnect();
    return { earlier, stop: later.stops[0], phone };
  }

  test('is rejected when nothing rests on it, and tracking ends', async () => {
    const { phone } = await startBehindAnotherTrip({ withWork: false });
    expect(phone.shown).toMatchObject({ trips: [{ status: 'planned' }], items: [{ progress: 'rejected' }] });
    expect(phone.trail).toBeNull();
  });

  test('waits with its work, naming that trip, and goes through after its Stop', async () => {
    const { earlier, stop, phone } = await startBehindAnotherTrip({ withWork: true });
    expect(phone.shown.items.map(({ progress }) => progress)).toEqual(['blocked', 'waiting', 'waiting']);
    expect(phone.shown.items[0].refusal!.message).toContain(earlier.vehicle.label);
    await earlier.driver.stopTrip(earlier.trip);
    await phone.settle();
    expect((await depot.delivery(stop)).status).toBe('delivered');
    expect(phone.shown.items).toEqual([]);
  });

  test('can be given up, which sends the signatures for review', async () => {
    const { stop, phone } = await startBehindAnotherTrip({ withWork: true });
    await phone.engine.sendForReviewInstead(phone.shown.items[0].clientId);
    await phone.settle();
    expect(phone.shown.items.map(({ kind, progress }) => `${kind} ${progress}`)).toEqual([
      'start rejected',
      'proof held',
    ]);
    expect((await depot.delivery(stop)).heldProofs).toHaveLength(1);
  });
});

test('a trip started with no signal stays active when the server no longer lists it', async () => {
  const { trip, driver } = await depot.company.planTrip();
  const phone = await depot.phoneOf(driver);
  phone.online = false;
  await phone.engine.startTrip(trip.id);
  await phone.engine.uploader.now();
  await depot.company.dispatcher.patch(`/trips/${trip.id}`, { date: '2020-01-01' });
  phone.online = true;
  await phone.engine.refresh();
  expect(phone.statuses).toEqual(['en_route', 'assigned']);
});
