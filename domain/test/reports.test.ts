import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isBottleneck, isOnTime, medianOf } from '../src/reports.ts';
import { reportQuery } from '../src/wire/reports.ts';

test('both ends of a window are on time, and early is not', () => {
  expect([9, 10, 20, 21].filter((at) => isOnTime(at, { windowStart: 10, windowEnd: 20 }))).toEqual([10, 20]);
});

test('a bottleneck is strictly over twice the median', () => {
  expect([isBottleneck(600, 300), isBottleneck(601, 300)]).toEqual([false, true]);
});

test('the median of a tally is that of its values written out', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(12), { minLength: 1, maxLength: 40 }), (values) => {
      const sorted = values.toSorted((a, b) => a - b);
      const tally = [...new Set(sorted)].map((value) => ({
        value,
        count: values.filter((each) => each === value).length,
      }));
      const middle = sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1);
      expect(medianOf(tally)).toBe((middle[0] + middle.at(-1)) / 2);
    }),
  );
  expect(medianOf([])).toBeNull();
});

test('a report covers 1 to 366 days', () => {
  const passes = (to) => reportQuery.safeParse({ from: '2027-01-01', to }).success;
  expect(['2026-12-31', '2027-01-01', '2027-02-30', '2028-01-01', '2028-01-02'].filter(passes)).toEqual([
    '2027-01-01',
    '2028-01-01',
  ]);
});
