import { expect, test } from 'vitest';
import { MINUTE } from '../src/time.ts';
import { refuseStart, refuseStop, timeAboard, wasAboardAt, wasActiveAt } from '../src/trip.ts';

const trip = { startedAt: 10 * MINUTE, stoppedAt: 60 * MINUTE };
const always = { from: null, to: null };

test('only a planned trip with an open stop starts, and only an active one stops', () => {
  const [open, closed] = [{ status: 'assigned' }, { status: 'cancelled' }];
  expect(refuseStart('planned', [closed, open])).toBeNull();
  expect([refuseStart('planned', []), refuseStart('planned', [closed])]).toEqual(['no_stops', 'no_stops']);
  expect([refuseStart('active', [open]), refuseStart('stopped', [])]).toEqual(['not_planned', 'not_planned']);
  expect(['planned', 'active', 'stopped'].map(refuseStop)).toEqual(['trip_not_active', null, 'trip_not_active']);
});

test('a trip was active from its start to its stop, give or take 30 s', () => {
  expect([9.49, 9.5, 60.5, 60.51].map((minute) => wasActiveAt(trip, minute * MINUTE))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(wasActiveAt({ startedAt: null, stoppedAt: null }, 0)).toBe(false);
});

test('a helper who was swapped out and back was aboard only in their own spells', () => {
  const spells = [
    { from: null, to: 20 * MINUTE },
    { from: 40 * MINUTE, to: null },
  ];
  expect([5, 15, 30, 45, 65].filter((minute) => wasAboardAt(trip, spells, minute * MINUTE))).toEqual([15, 45]);
  expect(timeAboard(trip, spells, 90 * MINUTE)).toEqual([
    { from: 10 * MINUTE, to: 20 * MINUTE },
    { from: 40 * MINUTE, to: 60 * MINUTE },
  ]);
});

test('time aboard runs up to now, and none is spent before the start', () => {
  expect(timeAboard({ ...trip, stoppedAt: null }, [always], 25 * MINUTE)).toEqual([
    { from: 10 * MINUTE, to: 25 * MINUTE },
  ]);
  expect(timeAboard(trip, [{ from: null, to: 5 * MINUTE }], 25 * MINUTE)).toEqual([]);
  expect(timeAboard({ startedAt: null, stoppedAt: null }, [always], 25 * MINUTE)).toEqual([]);
});
