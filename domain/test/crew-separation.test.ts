import fc from 'fast-check';
import { expect, test } from 'vitest';
import { areApart, crewDistanceM } from '../src/crew-separation.ts';
import { fixAt, within } from './support/places.ts';

/** A fix every 15 s. `metresAt` places the person by the second. */
const trail = (metresAt, { from = 0, until = 300, accuracyM = 10 } = {}) =>
  Array.from({ length: Math.floor((until - from) / 15) + 1 }, (_, index) => from + 15 * index).map((second) =>
    fixAt(second, metresAt(second), accuracyM),
  );
const parked = trail(() => 0);

test('two phones in one van are together at any speed, however their fixes interleave or lag', () => {
  fc.assert(
    fc.property(within(0, 45), fc.nat(14), fc.nat(110), (speedMps, phase, lag) => {
      const drive = (second) => second * speedMps;
      const [driver, helper] = [trail(drive), trail(drive, { from: phase, until: 300 - lag })];
      expect(areApart(driver, helper)).toBe(false);
      expect(crewDistanceM(driver, helper)).toBeLessThan(1);
    }),
  );
});

test('apart means over 400 m beyond both accuracies, whoever is named first', () => {
  fc.assert(
    fc.property(fc.nat(1000), fc.nat(150), (metres, accuracyM) => {
      const helper = trail(() => metres, { accuracyM });
      const apart = metres - accuracyM - 10 > 400;
      expect([areApart(parked, helper), areApart(helper, parked)]).toEqual([apart, apart]);
    }),
  );
});

test('it must have lasted 2 minutes, and ends as soon as they meet', () => {
  const awayDuring = (from, to) => trail((second) => (second >= from && second <= to ? 600 : 0));
  expect(areApart(parked, awayDuring(180, 300))).toBe(true);
  expect(areApart(parked, awayDuring(195, 300))).toBe(false);
  expect(areApart(parked, awayDuring(0, 285))).toBe(false);
});

test('no trail, a short one or a gap proves nothing', () => {
  expect([areApart(parked, []), crewDistanceM(parked, [])]).toEqual([false, null]);
  expect(areApart(parked, [fixAt(285, 900), fixAt(300, 900)])).toBe(false);
  expect(areApart(parked, [fixAt(0, 900), fixAt(300, 900)])).toBe(false);
});
