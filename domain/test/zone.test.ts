import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shiftDate } from '../src/time.ts';
import { fromWallClock, toWallClock } from '../src/zone.ts';

const changes = (...rows) => rows.map(([from, offsetMin]) => ({ from, offsetMin }));
const ZONES = {
  'Europe/Madrid': changes(['2027-01-01T00:00Z', 60], ['2027-03-28T01:00Z', 120], ['2027-10-31T01:00Z', 60]),
  'America/St_Johns': changes(['2027-01-01T00:00Z', -210], ['2027-03-14T05:30Z', -150], ['2027-11-07T04:30Z', -210]),
  'Australia/Lord_Howe': changes(['2027-01-01T00:00Z', 660], ['2027-04-03T15:00Z', 630], ['2027-10-02T15:30Z', 660]),
  'Pacific/Kiritimati': changes(['2027-01-01T00:00Z', 840]),
};

test.each(Object.entries(ZONES))('the wall clock in %s is what Intl shows, and reads back', (timeZone, offsets) => {
  const intl = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const minutesOff = fc.oneof(fc.integer({ min: -130, max: 130 }), fc.nat(50 * 24 * 60));
  fc.assert(
    fc.property(fc.constantFrom(...offsets), minutesOff, ({ from }, minutes) => {
      const at = Date.parse(from) + minutes * 60_000;
      const wall = toWallClock(offsets, at);
      expect(`${wall.date} ${wall.time}`).toBe(intl.format(at));
      expect(toWallClock(offsets, fromWallClock(offsets, wall))).toEqual(wall);
    }),
  );
});

test('a skipped time does not exist, and a repeated one is the earlier', () => {
  const madrid = ZONES['Europe/Madrid'];
  expect(fromWallClock(madrid, { date: '2027-03-28', time: '02:30' })).toBeNull();
  expect(fromWallClock(madrid, { date: '2027-10-31', time: '02:30' })).toBe(Date.parse('2027-10-31T00:30Z'));
});

test('dates shift across years and leap days', () => {
  expect([shiftDate('2027-01-01', -1), shiftDate('2028-02-28', 2)]).toEqual(['2026-12-31', '2028-03-01']);
});
