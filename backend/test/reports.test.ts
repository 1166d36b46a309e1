import { DAY, MINUTE, toIso } from '@fleet/domain/time';
import { expect, test } from 'vitest';
import { sharedFleet, verdictOf } from './support/fleet.ts';

const fleet = sharedFleet('America/Sao_Paulo');
const report = (from, to = from) => fleet.company.dispatcher.get(`/reports?from=${from}&to=${to}`);

test('a delivery at 01:30 UTC on 6 January counts on 5 January in São Paulo', async () => {
  const at = Date.parse('2026-01-06T01:30:00Z');
  const stop = await fleet.company.addDelivery({ windowStart: toIso(at), windowEnd: toIso(at) });
  const { driver, stops } = await fleet.company.activeTrip({ stops: [stop], at: at - MINUTE });
  await driver.deliver(stops[0], { at });
  expect((await report('2026-01-05', '2026-01-06')).byDay).toMatchObject([
    { delivered: 1, onTimeRate: 1 },
    { delivered: 0, onTimeRate: null },
  ]);
  expect((await fleet.company.dispatcher.get('/deliveries?date=2026-01-05')).items).toHaveLength(1);
});

test('rates, dwell, bottlenecks, cancellations and trips against plan', async () => {
  const at = (minutes) => Date.parse('2026-03-02T12:00:00Z') + minutes * MINUTE;
  const window = { windowStart: toIso(at(0)), windowEnd: toIso(at(100)) };
  const planned = await Promise.all(
    Array.from({ length: 6 }, () => fleet.company.addDelivery({ ...window, lat: 1, lon: 1 })),
  );
  const { trip, stops, driver, helper } = await fleet.company.activeTrip({
    stops: planned,
    at: at(0),
    date: '2026-03-02',
  });
  for (const [index, [signed, dwell]] of [
    [10, 3],
    [30, 4],
    [60, 5],
    [130, 20],
  ].entries())
    await helper.deliver(stops[index], { at: at(signed), dwellMs: dwell * MINUTE });
  await driver.cancel(stops[4], { reasonCode: 'damaged', at: at(140) });
  const { proofId } = (await driver.sendProof(stops[5], { at: at(90) })).body as any;
  await fleet.company.dispatcher.post(`/deliveries/${stops[5].id}/held-proofs/${proofId}/accept`, {
    note: 'Confirmed',
  });
  await driver.stopTrip(trip, { at: at(150) });
  const figures = await report('2026-03-02');
  expect(figures).toMatchObject({
    delivered: 5,
    onTimeRate: 0.8,
    dwellCount: 4,
    avgDwellSec: 480,
    medianDwellSec: 270,
    bottleneckCount: 1,
    cancellationsByReason: { damaged: 1, other: 0 },
  });
  expect(figures.slowestStops.map(({ dwellSec, bottleneck }) => [dwellSec, bottleneck])).toEqual([
    [1200, true],
    [300, false],
    [240, false],
    [180, false],
  ]);
  expect([figures.drivers, figures.trips]).toMatchObject([
    [{ userId: driver.id, avgDwellSec: 480 }],
    [{ plannedDurationSec: 1800, actualDurationSec: 9000 }],
  ]);
});

test('a check-in dated a century ago still takes its proof', async () => {
  const century = 36_500 * DAY;
  const { stops, driver } = await fleet.company.activeTrip({ at: fleet.server.now() - century - DAY });
  expect((await driver.deliver(stops[0], { dwellMs: century })).delivery.status).toBe('delivered');
});

test('a range has at most 366 days', async () => {
  expect((await report('2024-01-01', '2024-12-31')).byDay).toHaveLength(366);
  expect(verdictOf(await fleet.company.dispatcher.call('GET', '/reports?from=2024-01-01&to=2025-01-01'))).toBe(
    '422 invalid',
  );
});
