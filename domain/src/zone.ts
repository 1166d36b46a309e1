import { MINUTE, toIso, type Instant } from './time.ts';

/** A zone's offset from an instant on. The server sends these, since a phone's `Intl` refuses some valid zones. */
export interface ZoneOffset {
  from: string;
  offsetMin: number;
}

/** What a calendar and a clock on the company's wall show: `YYYY-MM-DD` and `HH:mm`. */
export interface WallClock {
  date: string;
  time: string;
}

function offsetAt(offsets: readonly ZoneOffset[], at: Instant): number {
  const passed = offsets.filter((offset) => Date.parse(offset.from) <= at);
  return ((passed[passed.length - 1] ?? offsets[0])?.offsetMin ?? 0) * MINUTE;
}

export function toWallClock(offsets: readonly ZoneOffset[], at: Instant): WallClock {
  const shifted = toIso(at + offsetAt(offsets, at));
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** The earlier instant where the clocks go back, and null for a time that they skip. */
export function fromWallClock(offsets: readonly ZoneOffset[], { date, time }: WallClock): Instant | null {
  const asUtc = Date.parse(`${date}T${time}:00Z`);
  const matches = offsets
    .map((offset) => asUtc - offset.offsetMin * MINUTE)
    .filter((at) => at + offsetAt(offsets, at) === asUtc);
  return matches.length > 0 ? Math.min(...matches) : null;
}
