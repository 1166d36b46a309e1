/** Milliseconds since 1970. Rules take instants; the wire carries ISO 8601 text. */
export type Instant = number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toIso(at: Instant): string;
export function toIso(at: Instant | null): string | null;
export function toIso(at: Instant | null): string | null {
  return at === null ? null : new Date(at).toISOString();
}

export function fromIso(text: string): Instant;
export function fromIso(text: string | null): Instant | null;
export function fromIso(text: string | null): Instant | null {
  return text === null ? null : Date.parse(text);
}

/** Moves a `YYYY-MM-DD` date along the calendar. */
export function shiftDate(date: string, days: number): string {
  return toIso(Date.parse(date) + days * DAY).slice(0, 10);
}
