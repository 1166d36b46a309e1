import { tzOffset } from '@date-fns/tz';
import { DAY, MINUTE, shiftDate, toIso, type Instant } from '@fleet/domain/time';
import { toWallClock, type WallClock, type ZoneOffset } from '@fleet/domain/zone';
import { LRUCache } from 'lru-cache';
import { findCompany } from '../../repositories/accounts.ts';
import type { Scope } from '../../repositories/scope.ts';

/** The first minute between two instants that passes a test which, once passed, stays so. */
function firstMinute(from: Instant, to: Instant, passes: (at: Instant) => boolean): Instant {
  while (to - from > MINUTE) {
    const middle = from + Math.floor((to - from) / MINUTE / 2) * MINUTE;
    if (passes(middle)) to = middle;
    else from = middle;
  }
  return to;
}

const offsetAt = (zone: string, at: Instant): number => tzOffset(zone, new Date(at));

/** To the minute, where the library's own scan rounds to the hour and so is wrong in Adelaide and St John's. */
function scanOffsets(zone: string): ZoneOffset[] {
  const [today, week] = [Math.floor(Date.now() / DAY) * DAY, 7 * DAY];
  const start = today - 520 * week;
  let offsetMin = offsetAt(zone, start);
  const offsets = [{ from: toIso(start), offsetMin }];
  for (let at = start + week; at < today + 156 * week; at += week) {
    const next = offsetAt(zone, at);
    if (next !== offsetMin)
      offsets.push({
        from: toIso(firstMinute(at - week, at, (each) => offsetAt(zone, each) === next)),
        offsetMin: next,
      });
    offsetMin = next;
  }
  return offsets;
}

const scans = new LRUCache<string, ZoneOffset[]>({ max: 100, ttl: DAY, memoMethod: scanOffsets });

/** Ten years back and three ahead. */
export const zoneOffsets = (zone: string): ZoneOffset[] => scans.memo(zone);

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

interface Calendar {
  clockAt(at: Instant): WallClock;
  /** From the day's first instant up to the next day's. */
  bounds(date: string): { from: Instant; to: Instant };
}

export async function calendarOf({ db, companyId }: Scope): Promise<Calendar> {
  const { timeZone } = await findCompany(db, companyId);
  const clockAt = (at: Instant): WallClock => toWallClock([{ from: toIso(at), offsetMin: offsetAt(timeZone, at) }], at);
  const startOf = (date: string): Instant =>
    firstMinute(Date.parse(date) - DAY, Date.parse(date) + DAY, (at) => clockAt(at).date >= date);
  return { clockAt, bounds: (date) => ({ from: startOf(date), to: startOf(shiftDate(date, 1)) }) };
}
