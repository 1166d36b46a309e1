import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DELIVERY_STATUSES, isFinal, TRIP_STATUSES } from '../src/statuses.ts';
import { nextStopOf, settleStops } from '../src/stop-order.ts';

const anyStops = fc.array(fc.record({ status: fc.constantFrom(...DELIVERY_STATUSES), proofHeld: fc.boolean() }));
const stopsOf = (list) =>
  list.split(' ').map((word) => ({ status: word.replace('*', ''), proofHeld: word.endsWith('*') }));

// A star marks a held proof.
test.each([
  ['planned', 'pending pending', 'assigned assigned'],
  ['active', 'assigned assigned', 'en_route assigned'],
  ['active', 'delivered cancelled assigned pending', 'delivered cancelled en_route assigned'],
  ['active', 'assigned en_route', 'en_route assigned'],
  ['active', 'arrived assigned', 'arrived assigned'],
  ['active', 'en_route arrived', 'en_route arrived'],
  ['active', 'en_route* assigned', 'en_route* en_route'],
  ['stopped', 'delivered arrived en_route*', 'delivered assigned assigned*'],
])('on a %s trip, "%s" settles to "%s"', (trip, before, after) => {
  expect(settleStops(trip, stopsOf(before))).toEqual(stopsOf(after));
});

test('settling leaves closed stops alone and none pending, and a second time changes nothing', () => {
  fc.assert(
    fc.property(fc.constantFrom(...TRIP_STATUSES), anyStops, (trip, stops) => {
      const settled = settleStops(trip, stops);
      const closed = (list) => list.map(({ status }) => isFinal(status) && status);
      expect(closed(settled)).toEqual(closed(stops));
      expect(settled.map(({ status }) => status)).not.toContain('pending');
      expect(settleStops(trip, settled)).toEqual(settled);
    }),
  );
});

test('an active van is on its way to its next stop alone, unless it has arrived there', () => {
  fc.assert(
    fc.property(anyStops, (stops) => {
      const settled = settleStops('active', stops);
      const next = nextStopOf(settled);
      const headedFor = settled.filter(({ status, proofHeld }) => status === 'en_route' && !proofHeld);
      expect(headedFor).toEqual(next && next.status !== 'arrived' ? [next] : []);
    }),
  );
});
