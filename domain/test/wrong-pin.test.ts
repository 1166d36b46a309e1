import { expect, test } from 'vitest';
import { travel } from '../src/geo.ts';
import { pinCandidates } from '../src/wrong-pin.ts';

const stop = { lat: 53.4, lon: -3, status: 'en_route' } as const;
const far = { ...travel(stop, 90, 500), accuracyM: 8, result: 'too_far' } as const;
const weak = { ...far, accuracyM: 140, result: 'weak_gps' } as const;
const accepted = { ...stop, accuracyM: 8, result: 'accepted' } as const;

test('the pin may move to an attempt that only distance refused', () => {
  expect(pinCandidates(stop, [weak, far])).toEqual([far]);
});

test('a later accepted check-in shows that the pin was right', () => {
  expect(pinCandidates(stop, [far, accepted])).toEqual([]);
  expect(pinCandidates(stop, [accepted, far])).toEqual([far]);
});

test('a pin that is already mended, or final, stays', () => {
  expect(pinCandidates({ ...stop, ...travel(far, 0, 50) }, [far])).toEqual([]);
  expect(pinCandidates({ ...stop, status: 'delivered' }, [far])).toEqual([]);
});
