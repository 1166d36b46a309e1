import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bearingDeg, between, distanceM, travel } from '../src/geo.ts';
import { anyHeading, anywhere, away, HOME, within } from './support/places.ts';

test('a degree of the equator is 111,195 m, and the far side of the globe 20,015 km', () => {
  expect(distanceM({ lat: 0, lon: 10 }, { lat: 0, lon: 11 })).toBeCloseTo(111_195.08, 1);
  expect(distanceM({ lat: 40, lon: -3 }, { lat: -40, lon: 177 })).toBeCloseTo(20_015_114, -1);
});

test('distance is right to the millimetre, in both directions, anywhere', () => {
  fc.assert(
    fc.property(anywhere, within(0, 1e7), anyHeading, (from, metres, heading) => {
      const to = away(from, metres, heading);
      expect(distanceM(from, to)).toBeCloseTo(metres, 3);
      expect(distanceM(to, from)).toBe(distanceM(from, to));
    }),
  );
});

test('travelling ends that far away, at a valid longitude', () => {
  fc.assert(
    fc.property(anywhere, within(0, 1e5), anyHeading, (from, metres, heading) => {
      const to = travel(from, heading, metres);
      expect(distanceM(from, to)).toBeCloseTo(metres, 0);
      expect(Math.abs(to.lon)).toBeLessThanOrEqual(180);
    }),
  );
});

test.each([0, 45, 90, 179, -90])('a bearing of %i° is read back', (heading) => {
  expect(bearingDeg(HOME, away(HOME, 300, heading))).toBeCloseTo(heading, 5);
});

test('the way between two points crosses the date line the short way', () => {
  expect(between({ lat: 10, lon: 179 }, { lat: 14, lon: -179 }, 0.75)).toEqual({ lat: 13, lon: -179.5 });
});
