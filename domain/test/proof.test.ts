import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  countPoints,
  deliveryTime,
  hasEnoughPoints,
  holdReason,
  releasesProof,
  strokePath,
  thinned,
} from '../src/proof.ts';
import { receiverName } from '../src/wire/crew-actions.ts';
import { NOON } from './support/places.ts';

test('a signature needs 10 points, over all its strokes', () => {
  const signs = (...lengths) =>
    hasEnoughPoints(countPoints({ lines: lengths.map((length) => Array(length).fill([1, 1])) }));
  expect([signs(), signs(9), signs(4, 6)]).toEqual([false, false, true]);
});

test('a stroke runs from its first point to its last, and a dot is drawn too', () => {
  expect(
    strokePath([
      [0, 0],
      [10, 20],
    ]),
  ).toBe('M0 0Q0 0 5 10Q10 20 10 20');
  expect(strokePath([[3, 4]])).toBe('M3 4Q3 4 3 4');
});

test('thinning leaves strokes within the limit alone, and of others between half of it and all', () => {
  const anyLines = fc.array(fc.array(fc.tuple(fc.nat(300), fc.nat(120))));
  fc.assert(
    fc.property(anyLines, fc.integer({ min: 1, max: 40 }), (lines, most) => {
      const kept = thinned(lines, most);
      expect(countPoints({ lines: kept })).toBeLessThanOrEqual(most);
      if (countPoints({ lines }) <= most) expect(kept).toEqual(lines);
      else expect(countPoints({ lines: kept })).toBeGreaterThan(most / 2);
    }),
  );
});

test("a receiver's name has 2 to 60 code points once trimmed", () => {
  const passes = (name) => receiverName.safeParse(name).success;
  expect([' Al ', '李明', '𠮷'.repeat(60)].map(passes)).toEqual([true, true, true]);
  expect([' A ', '𠮷', 'a'.repeat(61), 'A\u0000l'].map(passes)).toEqual([false, false, false, false]);
});

test.each([
  [{}, NOON, null],
  [{}, null, 'not_checked_in'],
  [{ tripActive: false }, null, 'trip_not_active'],
  [{ tripActive: false, onTrip: false }, null, 'not_on_trip'],
  [{ onTrip: false, status: 'cancelled' }, NOON, 'already_final'],
])('a proof with %j and a check-in at %s is held as %s', (changes, checkInAt, reason) => {
  expect(holdReason({ status: 'arrived', onTrip: true, tripActive: true, ...changes }, checkInAt)).toBe(reason);
});

test('a late upload releases a held proof only if the check-in came first, and dwell is never negative', () => {
  expect([releasesProof(NOON + 30_000, NOON), releasesProof(NOON + 30_001, NOON)]).toEqual([true, false]);
  expect([deliveryTime(NOON, NOON + 5), deliveryTime(NOON, NOON - 5)]).toEqual([NOON + 5, NOON]);
});
