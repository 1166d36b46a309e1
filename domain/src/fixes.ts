import { distanceM, type Point } from './geo.ts';
import { MINUTE, SECOND, type Instant } from './time.ts';

export const FIX_EVERY_MS = 15 * SECOND;
const FIX_EVERY_M = 50;
const FIX_WORST_ACCURACY_M = 150;
export const MAX_FIXES_A_BATCH = 500;
const FUTURE_TOLERANCE_MS = MINUTE;

/** A position from a phone's GPS. */
export interface Reading extends Point {
  accuracyM: number;
  recordedAt: Instant;
}

export const DROP_REASONS = ['invalid', 'inaccurate', 'future', 'off_trip'] as const;
type DropReason = (typeof DROP_REASONS)[number];

/** 0,0 is what a receiver with no position reports. */
export function isPlausible({ lat, lon, accuracyM }: Omit<Reading, 'recordedAt'>): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0) && accuracyM >= 0;
}

/** The tests that a fix passes, in order. `aboard` says whether its owner was on the active trip at its time. */
export function dropReason(fix: Reading, now: Instant, aboard: boolean): DropReason | null {
  if (!isPlausible(fix)) return 'invalid';
  if (fix.accuracyM > FIX_WORST_ACCURACY_M) return 'inaccurate';
  if (fix.recordedAt > now + FUTURE_TOLERANCE_MS) return 'future';
  return aboard ? null : 'off_trip';
}

/** "Every 15 s or 50 m", by the fixes' own times. A clock that went back starts the count again. */
export function isFixDue(last: Reading | null, next: Reading): boolean {
  if (last === null) return true;
  return Math.abs(next.recordedAt - last.recordedAt) >= FIX_EVERY_MS || distanceM(last, next) >= FIX_EVERY_M;
}
