import type { Language } from '@fleet/domain/statuses';
import { shiftDate, toIso, type Instant } from '@fleet/domain/time';
import { formatCalendarDate } from '@fleet/domain/wording/calendar';
import { fromWallClock, toWallClock, type WallClock, type ZoneOffset } from '@fleet/domain/zone';
import { translator } from '../../locales';

type Moment = Instant | string;

/** Every date and time on screen is on the company's clock, wherever the device is. */
export interface CompanyTime {
  /** By the server's clock, however wrong the device's is. */
  now: () => Instant;
  /** `YYYY-MM-DD` */
  today: () => string;
  wall: (at: Moment) => WallClock;
  /** ISO text, or null for a time that the clocks skip. */
  fromWall: (wall: WallClock) => string | null;
  /** "14:05" */
  time: (at: Moment) => string;
  /** "Today", "Tomorrow", "Yesterday" or "Jan 6, 2027", of a `YYYY-MM-DD` date. */
  day: (date: string) => string;
  /** "Jan 6, 2027", of a `YYYY-MM-DD` date. */
  date: (date: string) => string;
  /** "Today, 14:05" */
  dayAndTime: (at: Moment) => string;
  /** "Jan 6, 2027, 14:05", for a record that is read on another day. */
  stamp: (at: Moment) => string;
  /** "Today, 09:00–12:00" */
  window: (start: Moment, end: Moment) => string;
}

export function companyTime(offsets: readonly ZoneOffset[], language: Language, skewMs: number): CompanyTime {
  const t = translator.getFixedT(language);
  const wall = (at: Moment): WallClock => toWallClock(offsets, typeof at === 'string' ? Date.parse(at) : at);
  const now = (): Instant => Date.now() - skewMs;
  const today = (): string => wall(now()).date;
  const time = (at: Moment): string => wall(at).time;
  const date = (calendarDate: string): string => formatCalendarDate(calendarDate, 'PP', language);
  const day = (calendarDate: string): string => {
    const present = today();
    if (calendarDate === present) return t('common.today');
    if (calendarDate === shiftDate(present, 1)) return t('common.tomorrow');
    return calendarDate === shiftDate(present, -1) ? t('common.yesterday') : date(calendarDate);
  };
  const dayAndTime = (at: Moment): string => `${day(wall(at).date)}, ${time(at)}`;
  return {
    now,
    today,
    wall,
    time,
    day,
    date,
    dayAndTime,
    fromWall: (clock) => toIso(fromWallClock(offsets, clock)),
    stamp: (at) => `${date(wall(at).date)}, ${time(at)}`,
    window: (start, end) =>
      wall(start).date === wall(end).date
        ? `${dayAndTime(start)}–${time(end)}`
        : `${dayAndTime(start)} – ${dayAndTime(end)}`,
  };
}
