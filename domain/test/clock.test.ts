import fc from 'fast-check';
import { expect, test } from 'vitest';
import { actionTime, arrivalOf, isClockWrong } from '../src/clock.ts';
import { DAY } from '../src/time.ts';
import { NOON } from './support/places.ts';

const anySkew = fc.oneof(
  fc.integer({ min: -150_000, max: 150_000 }),
  fc.integer({ min: -20_000 * DAY, max: 20_000 * DAY }),
);

test('whatever the skew, a queued action gets its true time: exactly, or within 30 s where the skew counts as none', () => {
  fc.assert(
    fc.property(anySkew, fc.nat(7 * DAY), (skewMs, queuedMs) => {
      const happenedAt = NOON - queuedMs;
      const errorMs = Math.abs(actionTime(happenedAt + skewMs, arrivalOf(NOON + skewMs, NOON)) - happenedAt);
      expect(errorMs).toBeLessThanOrEqual(Math.abs(skewMs) < 30_000 ? Math.abs(skewMs) : 0);
    }),
  );
});

test('no action is dated after it arrived, even if the clock was changed while it waited', () => {
  fc.assert(
    fc.property(anySkew, anySkew, (skewThen, skewNow) => {
      expect(actionTime(NOON + skewThen, arrivalOf(NOON + skewNow, NOON))).toBeLessThanOrEqual(NOON);
    }),
  );
});

test.each([
  [29_999, 0, false],
  [-30_000, -30_000, false],
  [120_000, 120_000, false],
  [120_001, 120_001, true],
])('a clock %i ms ahead is corrected by %i, flagged: %s', (aheadMs, correctedMs, flagged) => {
  const { skewMs } = arrivalOf(NOON + aheadMs, NOON);
  expect([skewMs, isClockWrong(skewMs)]).toEqual([correctedMs, flagged]);
});

test("without the phone's clock there is no skew, and without a time an action happens as it arrives", () => {
  expect(actionTime(NOON - DAY, arrivalOf(null, NOON))).toBe(NOON - DAY);
  expect(actionTime(null, arrivalOf(NOON + DAY, NOON))).toBe(NOON);
});
