import fc from 'fast-check';
import { expect, test } from 'vitest';
import { coveragePct, findGaps } from '../src/coverage.ts';
import { MINUTE } from '../src/time.ts';

const minutes = (from, to) => ({ from: from * MINUTE, to: to * MINUTE });
const fixesAt = (...marks) => marks.map((mark) => mark * MINUTE);

test('a gap is over 2 minutes of silence, counting from the start and up to the end', () => {
  const gaps = findGaps([minutes(0, 20)], fixesAt(3, 5, 7, 12, 14, 16));
  expect(gaps).toEqual([minutes(0, 3), minutes(7, 12), minutes(16, 20)]);
  expect(coveragePct([minutes(0, 20)], gaps)).toBe(40);
});

test('time off the crew is neither a gap nor covered', () => {
  const aboard = [minutes(0, 4), minutes(30, 34)];
  expect(findGaps(aboard, fixesAt(2, 10, 29))).toEqual([minutes(30, 34)]);
  expect(coveragePct(aboard, [minutes(30, 34)])).toBe(50);
  expect(coveragePct([], [])).toBeNull();
});

test('coverage stays within 0 and 100, and a late fix never lowers it', () => {
  const aboard = [minutes(5, 35)];
  const coverageOf = (times) =>
    coveragePct(
      aboard,
      findGaps(
        aboard,
        times.toSorted((a, b) => a - b),
      ),
    );
  fc.assert(
    fc.property(fc.array(fc.nat(40 * MINUTE), { maxLength: 60, size: 'max' }), fc.nat(40 * MINUTE), (times, late) => {
      const figures = [0, coverageOf(times), coverageOf([...times, late]), 100];
      expect(figures).toEqual(figures.toSorted((a, b) => a - b));
    }),
  );
});
