import { describe, expect, test } from 'vitest';
import { sampleCheckIn, stopInReach } from '../src/check-in-sampling.ts';
import { travel } from '../src/geo.ts';

const pin = { lat: 48.2, lon: 16.37 };
const tappedAt = 1_800_000_000_000;
const reading = (second, metres, accuracyM = 10) => ({
  ...travel(pin, 40, metres),
  accuracyM,
  recordedAt: tappedAt + second * 1000,
});
const stepAt = (second, ...readings) => sampleCheckIn({ pin, tappedAt, readings }, tappedAt + second * 1000);
const judged = (fix, remembered = false) => ({ step: 'judge', fix, remembered });
const waiting = { step: 'wait' };

describe('at the tap', () => {
  test('a good reading under 30 s old is used at once, and one of 30 s is not', () => {
    expect(stepAt(0, reading(-29.9, 50))).toEqual(judged(reading(-29.9, 50)));
    expect(stepAt(0, reading(-30, 50))).toEqual(waiting);
  });

  test('a reading that is clearly too far is used at once, and a borderline one waits', () => {
    expect(stepAt(0, reading(-1, 500))).toEqual(judged(reading(-1, 500)));
    expect(stepAt(0, reading(-1, 230, 60))).toEqual(waiting);
  });

  test('a weak reading indoors does not undo the good one at the door', () => {
    expect(stepAt(0, reading(-20, 30), reading(-1, 30, 400))).toEqual(judged(reading(-20, 30)));
  });

  test('the newer reading counts for a van that has arrived, or driven on', () => {
    expect(stepAt(0, reading(-20, 500), reading(-1, 20))).toEqual(judged(reading(-1, 20)));
    expect(stepAt(0, reading(-20, 20), reading(-1, 500))).toEqual(judged(reading(-1, 500)));
  });

  test('a van that has come close is not refused on where it was', () => {
    expect(stepAt(0, reading(-20, 500), reading(-1, 215, 40))).toEqual(waiting);
    expect(stepAt(0, reading(-20, 500), reading(-1, 20, 140))).toEqual(waiting);
  });

  test('a receiver with no position is ignored', () => {
    expect(stepAt(0, { lat: 0, lon: 0, accuracyM: 5, recordedAt: tappedAt }, reading(0, 5, -1))).toEqual(waiting);
  });
});

describe('while sampling', () => {
  test('it ends at the first reading that passes', () => {
    expect(stepAt(7, reading(2, 10, 140))).toEqual(waiting);
    expect(stepAt(8, reading(2, 10, 140), reading(8, 10, 100))).toEqual(judged(reading(8, 10, 100)));
  });

  test('after 20 s it settles for a new reading, a good one before a weak one', () => {
    expect(stepAt(19.9, reading(5, 10, 140))).toEqual(waiting);
    expect(stepAt(20, reading(-60, 10), reading(5, 10, 140))).toEqual(judged(reading(5, 10, 140)));
    expect(stepAt(20, reading(3, 230, 60), reading(9, 10, 140))).toEqual(judged(reading(3, 230, 60)));
  });
});

describe('in a basement', () => {
  test('the last good fix serves for 2 minutes', () => {
    expect(stepAt(19, reading(-100, 40))).toEqual(waiting);
    expect(stepAt(20, reading(-100, 40), reading(-50, 40, 300))).toEqual(judged(reading(-100, 40), true));
    expect(stepAt(20, reading(-100.1, 40))).toEqual({ step: 'no_position' });
  });

  test('a phone that never had a position has nothing to judge', () => {
    expect(stepAt(20)).toEqual({ step: 'no_position' });
  });
});

test('of several stops in reach, the first in order is offered', () => {
  const stops = [900, 150, 20].map((metres) => travel(pin, 0, metres));
  expect(stopInReach(stops, reading(0, 0))).toBe(stops[1]);
  expect(stopInReach(stops, reading(0, 0, 140))).toBeUndefined();
  expect(stopInReach(stops, null)).toBeUndefined();
});
