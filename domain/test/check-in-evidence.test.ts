import { describe, expect, test } from 'vitest';
import { describeTestimony, doubtsOf, flagsOf, testimonyOf } from '../src/check-in-evidence.ts';
import { say } from '../src/wording/say.ts';
import { away, fixAt, HOME, NOON } from './support/places.ts';

const honest = {
  at: NOON,
  fix: fixAt(0),
  mocked: false,
  skewMs: 0,
  lastGoodFix: fixAt(-15, 80),
  pin: HOME,
  missedPins: [],
  pinTravelM: 0,
};

test.each([
  ['an honest attempt', {}, []],
  ['a first fix', { lastGoodFix: null }, []],
  ['a mock location', { mocked: true }, ['mocked']],
  ['a fix of 2 minutes', { fix: fixAt(-120) }, []],
  ['an older fix', { fix: fixAt(-121) }, ['old_fix']],
  ['5 km in 15 s', { lastGoodFix: fixAt(-15, 5000) }, ['jump']],
  ['a clock 2 minutes off', { skewMs: 120_000 }, []],
  ['a clock further behind', { skewMs: -120_001 }, ['clock_skewed']],
  ['a miss that the travel of the pin explains', { pin: away(HOME, 450), pinTravelM: 450 }, ['pin_moved']],
  ['a miss far wider than the travel of the pin', { pin: away(HOME, 5000), pinTravelM: 5 }, []],
  ['a refusal at the same pin', { missedPins: [HOME] }, []],
  ['a refusal at another pin', { missedPins: [HOME, away(HOME, 450)] }, ['pin_moved']],
])('the flags of %s', (_, changes, flags) => {
  expect(flagsOf({ ...honest, ...changes })).toEqual(flags);
});

describe('the second witness', () => {
  const hear = (...fixes) => testimonyOf({ ...HOME, at: NOON }, fixes);

  test.each([
    [200, 'confirmed'],
    [201, 'unknown'],
    [400, 'unknown'],
    [401, 'apart'],
  ])('at %i m is %s', (metres, witness) => {
    expect(hear(fixAt(5, metres))).toEqual({ witness, witnessDistanceM: metres });
  });

  test('is the fix nearest in time, within a minute either way', () => {
    expect(hear(fixAt(-40, 10), fixAt(20, 900), fixAt(50, 10)).witness).toBe('apart');
    expect(hear(fixAt(-60, 10)).witness).toBe('confirmed');
    expect(hear(fixAt(-61, 10), fixAt(61, 10))).toEqual({ witness: 'unknown', witnessDistanceM: null });
  });

  test('is named in words, and is a doubt only when apart', () => {
    const doubts = (testimony) =>
      doubtsOf({ ...testimony, role: 'helper', flags: [] }).map((doubt) => say('en', doubt));
    expect(say('en', describeTestimony('driver', hear(fixAt(0, 12))))).toBe("Confirmed by helper's phone, 12 m away");
    expect(doubts(hear(fixAt(0, 900)))).toEqual(["Far from driver's phone, which was 900 m away"]);
    expect(doubts(hear())).toEqual([]);
  });
});
