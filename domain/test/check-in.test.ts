import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isClearlyTooFar, judgeCheckIn, judgePosition } from '../src/check-in.ts';
import { anyHeading, anywhere, away, fixAt, HOME, within } from './support/places.ts';

const forAll = (distances, accuracies, check) =>
  fc.assert(
    fc.property(anywhere, anyHeading, distances, accuracies, (pin, heading, metres, accuracyM) => {
      check(judgePosition(pin, { ...away(pin, metres, heading), accuracyM }), metres);
    }),
  );

describe('anywhere on the globe', () => {
  test('exactly 200 m with exactly 100 m of accuracy passes', () => {
    forAll(fc.constant(200), fc.constant(100), (verdict) =>
      expect(verdict).toEqual({ result: 'accepted', distanceM: 200, accuracyM: 100 }),
    );
  });

  test('anything closer and sharper passes', () => {
    forAll(within(0, 200), within(0, 100), ({ result }) => expect(result).toBe('accepted'));
  });

  test('a millimetre further is too far, and never shows a distance that would have passed', () => {
    forAll(fc.oneof(within(200.001, 201), within(201, 1e7)), within(0, 100), (verdict, metres) => {
      expect(verdict.result).toBe('too_far');
      expect(verdict.distanceM).toBeGreaterThan(200);
      expect(Math.abs(verdict.distanceM - metres)).toBeLessThanOrEqual(1.001);
    });
  });

  test('an accuracy over 100 m is weak GPS at any distance', () => {
    forAll(within(0, 1000), fc.oneof(within(100.001, 101), within(101, 5000)), ({ result, accuracyM }) => {
      expect(result).toBe('weak_gps');
      expect(accuracyM).toBeGreaterThan(100);
    });
  });
});

test.each([
  [{ status: 'delivered', onTrip: false, tripActive: false }, 140, 'already_final'],
  [{ status: 'cancelled', onTrip: true, tripActive: true }, 10, 'already_final'],
  [{ status: 'assigned', onTrip: false, tripActive: false }, 140, 'not_on_trip'],
  [{ status: 'assigned', onTrip: true, tripActive: false }, 140, 'trip_not_active'],
  [{ status: 'en_route', onTrip: true, tripActive: true }, 140, 'weak_gps'],
  [{ status: 'arrived', onTrip: true, tripActive: true }, 10, 'too_far'],
])('from 500 m, %j with an accuracy of %i m is %s', (visit, accuracyM, result) => {
  expect(judgeCheckIn(visit, HOME, fixAt(0, 500, accuracyM))).toEqual({ result, distanceM: 500, accuracyM });
});

test('a reading is clearly too far only when its whole circle of doubt is out of range', () => {
  expect(isClearlyTooFar(HOME, fixAt(0, 261, 60))).toBe(true);
  expect(isClearlyTooFar(HOME, fixAt(0, 260, 60))).toBe(false);
  expect(isClearlyTooFar(HOME, fixAt(0, 5000, 140))).toBe(false);
});
