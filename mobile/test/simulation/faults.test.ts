import { isFinal } from '@fleet/domain/statuses';
import { SECOND } from '@fleet/domain/time';
import { foundCompany, type CrewedTrip, type TestCompany } from '../../../testing/company.ts';
import { startServer, type TestServer } from '../../../testing/server.ts';
import { noticesOf } from '../support/notices';
import { diceFor, Shift, type Dice } from './shift';

// SIMULATION_SEEDS=1000 npm test -w mobile -- simulation
const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 20);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const STEPS = 22;

let server: TestServer;
let company: TestCompany;
let crew: Pick<CrewedTrip, 'driver' | 'helper' | 'vehicle'>;
const totals: Record<string, number> = {};
const tally = (name: string, count = 1) => (totals[name] = (totals[name] ?? 0) + count);

beforeAll(async () => {
  server = await startServer({ databaseUrl: 'memory:' });
  company = await foundCompany(server);
  const [driver, helper] = await Promise.all([company.addPerson('driver'), company.addPerson('helper')]);
  crew = { driver, helper, vehicle: await company.addVehicle() };
});

afterAll(async () => {
  await server.stop();
  process.stdout.write(`${SEED_COUNT} seeds met ${JSON.stringify(totals)}\n`);
});

async function meddle({ trip, stops }: CrewedTrip, dice: Dice) {
  const { dispatcher } = company;
  const stop = dice.pick(stops);
  const change = dice.pick(['cancel', 'cancel', 'remove', 'reorder', 'review', 'review', 'stop']);
  if (change === 'cancel') return dispatcher.cancel(stop);
  if (change === 'stop') return dispatcher.stopTrip(trip, { note: 'Van recalled' });
  if (change === 'review') {
    const [held] = (await dispatcher.get(`/deliveries/${stop.id}`)).heldProofs;
    return held && dispatcher.call('POST', `/deliveries/${stop.id}/held-proofs/${held.id}/accept`, { note: 'Seen it' });
  }
  const listed = change === 'remove' ? stops.filter(({ id }) => id !== stop.id) : stops.toReversed();
  return dispatcher.call('PATCH', `/trips/${trip.id}`, { deliveryIds: listed.map(({ id }) => id) });
}

async function play(plan: CrewedTrip, shifts: Shift[], dice: Dice) {
  const finals = new Map<string, string>();
  for (let step = 0; step < STEPS; step++) {
    await server.advanceClock((5 + dice.below(90)) * SECOND);
    await dice.pick(shifts).step();
    if (dice.chance(0.12)) await meddle(plan, dice);
    const { stops } = await company.dispatcher.get(`/trips/${plan.trip.id}`);
    for (const { id, status } of stops) {
      expect(status).toBe(finals.get(id) ?? status);
      if (isFinal(status)) finals.set(id, status);
    }
  }
  for (const shift of dice.chance(0.5) ? shifts : shifts.toReversed()) await shift.finish();
  return finals;
}

async function expectNothingLostOrDoubled(id: string, shifts: Shift[], finals: Map<string, string>) {
  const { status, proof, heldProofs, timeline } = await company.dispatcher.get(`/deliveries/${id}`);
  expect(status).toBe(finals.get(id) ?? status);
  expect(proof !== null).toBe(status === 'delivered');

  const stored: string[] = [proof ?? [], heldProofs].flat().map(({ receiverName }) => receiverName);
  const signed = shifts.flatMap((shift) => shift.signed).filter(({ deliveryId }) => deliveryId === id);
  const due = signed.filter(({ saved, receiverName }) => saved || stored.includes(receiverName));
  expect(stored.sort()).toEqual(due.map(({ receiverName }) => receiverName).sort());
  tally('signatures', stored.length);
  heldProofs.forEach(({ holdReason }) => tally(`held: ${holdReason}`));

  // A stop that is taken off its trip and put back is assigned anew, and may be arrived at anew.
  const notices = await noticesOf(company.dispatcher, { id }, isFinal(status) ? status : null);
  const spells = timeline.filter(({ kind }) => kind === 'assigned').length;
  const noticed = (kind: string) => notices.filter((sent) => sent === kind).length;
  expect(noticed('en_route')).toBeLessThanOrEqual(1);
  expect(noticed('arrived')).toBeLessThanOrEqual(spells);
  expect([noticed('delivered'), noticed('cancelled')]).toEqual([+(status === 'delivered'), +(status === 'cancelled')]);
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index))(
  'seed %i: each signature arrives once, no final status changes, and no notice doubles',
  async (seed) => {
    const dice = diceFor(seed);
    const stops = [];
    while (stops.length < 4) stops.push(await company.addDelivery({ lat: 53.4, lon: -2.9 + stops.length / 100 }));
    const plan = await company.planTrip({ ...crew, stops });
    const shifts: Shift[] = [];
    try {
      for (const person of [plan.driver, plan.helper]) {
        shifts.push(new Shift(server, person, plan, dice));
        await shifts.at(-1)!.begin();
      }
      const finals = await play(plan, shifts, dice);
      for (const { id } of plan.stops) await expectNothingLostOrDoubled(id, shifts, finals);
      for (const { phone, met } of shifts) {
        expect(phone.shown).toMatchObject({ waitingCount: 0, waitingPositions: 0 });
        expect(phone.files.size).toBeLessThanOrEqual(phone.shown.items.filter(({ kind }) => kind === 'proof').length);
        Object.entries(met).forEach(([name, count]) => tally(name, count));
      }
    } finally {
      shifts.forEach(({ phone }) => phone.switchOff());
      await company.dispatcher.stopTrip(plan.trip, { note: 'End of the day' });
    }
  },
);
