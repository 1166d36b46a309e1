import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arrivalTimes, missesWindow, plannedDurationSec, setOffWithoutPosition } from '../src/eta.ts';
import { HOUR, MINUTE } from '../src/time.ts';
import { NOON, within } from './support/places.ts';

test('an ETA is the drive along the route, plus 5 minutes for each earlier stop', () => {
  expect(arrivalTimes(NOON, [600, 120, 0])).toEqual([10, 17, 22].map((minutes) => NOON + minutes * MINUTE));
  expect(plannedDurationSec([600, 120, 0])).toBe(27 * 60);
  expect([arrivalTimes(NOON, []), plannedDurationSec([])]).toEqual([[], 0]);
});

test('the plan ends 5 minutes after the last ETA: rounding does not add up over 200 stops', () => {
  fc.assert(
    fc.property(fc.array(within(0, 3600), { minLength: 1, maxLength: 200, size: 'max' }), (legsSec) => {
      const endSec = (arrivalTimes(NOON, legsSec).at(-1) - NOON) / 1000 + 300;
      expect(Math.abs(endSec - plannedDurationSec(legsSec))).toBeLessThanOrEqual(1);
    }),
  );
});

test('with no position the route begins when the first window opens, but not in the past', () => {
  expect(setOffWithoutPosition(NOON, NOON + HOUR)).toBe(NOON + HOUR);
  expect(setOffWithoutPosition(NOON, NOON - HOUR)).toBe(NOON);
});

test("arriving at the window's last instant does not miss it", () => {
  expect([missesWindow(NOON, NOON), missesWindow(NOON + 1, NOON)]).toEqual([false, true]);
});
