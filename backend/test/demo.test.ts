import { afterAll, beforeAll, expect, test } from 'vitest';
import { HOUR, MINUTE, shiftDate, toIso } from '../../domain/src/time.ts';
import { loadDemo } from '../../scripts/demo/story.ts';
import { startServer } from '../../testing/server.ts';

let server, demo, dispatcher;
beforeAll(async () => {
  server = await startServer({ databaseUrl: 'memory:' });
  demo = await loadDemo(server);
  dispatcher = demo.people.dispatcher;
}, 180_000);
afterAll(() => server.stop());

test('the demo has five vans out, and each kind of trouble that it promises', async () => {
  const { trips } = await dispatcher.get('/map/live');
  const vansWhere = (holds) => trips.filter(holds).map(({ vehicle }) => vehicle.label);
  expect(trips).toHaveLength(5);
  expect(vansWhere(({ crew }) => crew.some(({ state }) => state === 'gps_off'))).toEqual(['Van 2']);
  expect(vansWhere(({ crewApart }) => crewApart)).toEqual(['Van 3']);

  const { items } = await dispatcher.get('/exceptions');
  expect(items.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['tracking_lost', 'crew_apart', 'proof_held', 'check_in_refused']),
  );
});

test('its two weeks of history fill the reports', async () => {
  const today = toIso(server.now()).slice(0, 10);
  const report = await dispatcher.get(`/reports?from=${shiftDate(today, -14)}&to=${today}`);
  expect(report.delivered).toBeGreaterThan(150);
  expect(report.onTimeRate).toBeGreaterThan(0.7);
  expect(report.onTimeRate).toBeLessThan(1);
  expect(report.bottleneckCount).toBeGreaterThan(0);
});

test('its driver can do the planned trip, and its customer sees the proof', async () => {
  const { driver, customer } = demo.people;
  const [stop] = (await driver.startTrip(demo.plannedTrip)).body.stops;
  await driver.deliver(stop);
  expect(await customer.get(`/deliveries/${stop.id}`)).toMatchObject({
    status: 'delivered',
    proof: { clockCheck: 'ok' },
  });
  await driver.stopTrip(demo.plannedTrip);
});

test('its vans finish their rounds and set off again', async () => {
  for (const ms of [2 * HOUR, MINUTE]) {
    await server.advanceClock(ms);
    await demo.moveOn();
  }
  const { trips } = await dispatcher.get('/map/live');
  expect(trips.map(({ nextStop }) => nextStop.stopOrder)).toEqual([1, 1, 1, 1, 1]);
});
