import { expect, test } from 'vitest';
import { mergeStopList } from '../src/stop-list.ts';

// A letter is a stop, and a capital one is delivered.
const stopsOf = (letters) => [...letters].map((id) => ({ id, status: id < 'a' ? 'delivered' : 'assigned' }) as const);

test.each([
  { what: 'the list is taken as it is', present: 'abc', listed: 'cxa', known: undefined, saved: 'cxa' },
  { what: 'a closed stop keeps its place', present: 'aBc', listed: 'ca', known: undefined, saved: 'cBa' },
  { what: 'a stop added meanwhile stays, at the end', present: 'xab', listed: 'ba', known: 'ab', saved: 'bax' },
  { what: 'a stop removed meanwhile stays off', present: 'ac', listed: 'cbay', known: 'abc', saved: 'cay' },
  { what: 'a stop that both added is there once', present: 'ax', listed: 'xa', known: 'a', saved: 'xa' },
])('$what', ({ present, listed, known, saved }) => {
  expect(mergeStopList(stopsOf(present), [...listed], known && [...known]).join('')).toBe(saved);
});
