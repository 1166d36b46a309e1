import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_TRAIL, extendTrail, isJump } from '../src/jumps.ts';
import { anyHeading, anywhere, away, fixAt, NOON, within } from './support/places.ts';

function follow(fixes) {
  let head = EMPTY_TRAIL;
  return fixes.map((fix) => {
    const step = extendTrail(head, fix);
    head = step.head;
    return step;
  });
}
const suspects = (steps) => steps.map(({ suspect }) => suspect);

test('a jump is over 1 km and over 180 km/h', () => {
  expect(isJump(fixAt(0), fixAt(0, 1000))).toBe(false);
  expect(isJump(fixAt(0), fixAt(0, 1001))).toBe(true);
  expect(isJump(fixAt(0), fixAt(60, 3000))).toBe(false);
  expect(isJump(fixAt(0), fixAt(60, 3001))).toBe(true);
});

test('no drive under 180 km/h is ever suspect, however long its silences', () => {
  const legs = fc.array(fc.tuple(fc.integer({ min: 1, max: 3600 }), within(0, 49.9), anyHeading), { maxLength: 30 });
  fc.assert(
    fc.property(anywhere, legs, (start, drive) => {
      const fixes = [{ ...start, accuracyM: 10, recordedAt: NOON }];
      for (const [seconds, speedMps, heading] of drive) {
        const last = fixes.at(-1);
        fixes.push({
          ...last,
          ...away(last, seconds * speedMps, heading),
          recordedAt: last.recordedAt + seconds * 1000,
        });
      }
      expect(suspects(follow(fixes))).not.toContain(true);
    }),
  );
});

test('one wild fix moves nothing', () => {
  const steps = follow([fixAt(0), fixAt(15, 50_000), fixAt(30, 100)]);
  expect(suspects(steps)).toEqual([false, true, false]);
  expect(steps[1].head.marker).toEqual(fixAt(0));
  expect(steps[2].head).toEqual({ marker: fixAt(30, 100), previous: fixAt(0), doubt: null });
});

test('a bad first fix gives way to 30 s of fixes that agree', () => {
  const steps = follow([fixAt(0, 50_000), fixAt(15), fixAt(44, 100), fixAt(45, 110)]);
  expect(suspects(steps)).toEqual([false, true, true, false]);
  expect(steps[3]).toMatchObject({ head: { marker: fixAt(45, 110) }, believedSince: NOON + 15_000 });
});

test('wild fixes that disagree with each other are never believed', () => {
  const steps = follow([fixAt(0), ...[1, 2, 3, 4, 5].map((turn) => fixAt(15 * turn, 50_000 * turn))]);
  expect(steps.at(-1).head.marker).toEqual(fixAt(0));
});
