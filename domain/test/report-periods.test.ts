import { expect, test } from 'vitest';
import { groupIntoPeriods, periodUnitFor, presetRange } from '../src/report-periods.ts';
import { shiftDate } from '../src/time.ts';

const quietDays = (from: string, count: number) =>
  Array.from({ length: count }, (_, index) => ({
    date: shiftDate(from, index),
    delivered: 0,
    dwellCount: 0,
    onTimeRate: null,
    avgDwellSec: null,
  }));

test('a preset ends today, and last month is the whole month before', () => {
  expect(presetRange('week', '2028-03-02')).toEqual({ from: '2028-02-25', to: '2028-03-02' });
  expect(presetRange('lastMonth', '2028-03-31')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(presetRange('lastMonth', '2027-01-01')).toEqual({ from: '2026-12-01', to: '2026-12-31' });
});

test('a day weighs as much as it has deliveries, or for dwell, as it has dwells', () => {
  const days = [
    { date: '2027-03-01', delivered: 9, dwellCount: 3, onTimeRate: 1, avgDwellSec: 100 },
    { date: '2027-03-02', delivered: 1, dwellCount: 1, onTimeRate: 0, avgDwellSec: 1100 },
    ...quietDays('2027-03-03', 1),
  ];
  expect(groupIntoPeriods(days, 'month')).toEqual([
    { from: '2027-03-01', to: '2027-03-03', delivered: 10, dwellCount: 4, onTimeRate: 0.9, avgDwellSec: 350 },
  ]);
});

test('the newest week is whole', () => {
  const weeks = groupIntoPeriods(quietDays('2027-03-01', 16), 'week');
  expect(weeks.map(({ from }) => from)).toEqual(['2027-03-01', '2027-03-03', '2027-03-10']);
  expect(weeks[0].onTimeRate).toBeNull();
});

test('no range makes more than 14 bars', () => {
  for (let count = 1; count <= 366; count++)
    expect(groupIntoPeriods(quietDays('2027-01-31', count), periodUnitFor(count)).length).toBeLessThanOrEqual(14);
});
