import { expect, test } from 'vitest';
import { dropReason, isFixDue } from '../src/fixes.ts';
import { fixAt, NOON } from './support/places.ts';

test.each([
  [{ accuracyM: 150, recordedAt: NOON + 60_000 }, true, null],
  [{ lat: 0 }, true, null],
  [{ lat: 0, lon: 0, accuracyM: 900 }, false, 'invalid'],
  [{ lat: 90.1 }, true, 'invalid'],
  [{ lon: -180.1 }, true, 'invalid'],
  [{ lat: NaN }, true, 'invalid'],
  [{ accuracyM: -1 }, true, 'invalid'],
  [{ accuracyM: 150.1, recordedAt: NOON + 61_000 }, false, 'inaccurate'],
  [{ recordedAt: NOON + 60_001 }, false, 'future'],
  [{}, false, 'off_trip'],
])('a fix with %j, aboard: %s, is dropped as %s', (changes, aboard, reason) => {
  expect(dropReason({ ...fixAt(0), ...changes }, NOON, aboard)).toBe(reason);
});

test('a fix is due at once, then every 15 s or 50 m, and after the clock went back', () => {
  expect(isFixDue(null, fixAt(0))).toBe(true);
  expect(isFixDue(fixAt(0), fixAt(14.9, 49.9))).toBe(false);
  for (const next of [fixAt(15), fixAt(1, 50), fixAt(-3600)]) expect(isFixDue(fixAt(0), next)).toBe(true);
});
