import { OLD_FIX_MS } from './check-in-evidence.ts';
import { isClearlyTooFar, judgePosition } from './check-in.ts';
import { isPlausible, type Reading } from './fixes.ts';
import type { Point } from './geo.ts';
import { SECOND, type Instant } from './time.ts';

export const FRESH_READING_MS = 30 * SECOND;
export const SAMPLING_MS = 20 * SECOND;

/** A tap on Check In, and all that this phone knows of where it is. */
export interface Sampling<Fix extends Reading> {
  pin: Point;
  tappedAt: Instant;
  /** In any order: from before the tap and since. */
  readings: readonly Fix[];
}

/** `remembered`: the GPS said nothing new, so the attempt rests on an earlier fix. */
export type SamplingStep<Fix extends Reading> =
  { step: 'judge'; fix: Fix; remembered: boolean } | { step: 'wait' } | { step: 'no_position' };

export const isFresh = (fix: Reading, now: Instant): boolean => Math.abs(now - fix.recordedAt) < FRESH_READING_MS;

/** Which reading a check-in is judged on, or whether to wait for a better one. */
export function sampleCheckIn<Fix extends Reading>(sampling: Sampling<Fix>, now: Instant): SamplingStep<Fix> {
  const { pin, tappedAt } = sampling;
  const newestFirst = sampling.readings.filter(isPlausible).sort((a, b) => b.recordedAt - a.recordedAt);
  const fresh = newestFirst.filter((fix) => isFresh(fix, now));
  const passes = (fix: Reading): boolean => judgePosition(pin, fix).result === 'accepted';
  const decisive = fresh.find((fix) => passes(fix) || isClearlyTooFar(pin, fix));
  // Only the newest reading refuses early: the van may have arrived since an older one.
  if (decisive && (passes(decisive) || decisive === fresh[0]))
    return { step: 'judge', fix: decisive, remembered: false };
  if (Math.abs(now - tappedAt) < SAMPLING_MS) return { step: 'wait' };

  const isGood = (fix: Reading): boolean => judgePosition(pin, fix).result !== 'weak_gps';
  const sinceTap = fresh.filter((fix) => fix.recordedAt >= tappedAt);
  const sampled = sinceTap.find(isGood) ?? sinceTap[0];
  if (sampled) return { step: 'judge', fix: sampled, remembered: false };

  const earlier = newestFirst.filter((fix) => Math.abs(now - fix.recordedAt) <= OLD_FIX_MS);
  const last = earlier.find(isGood) ?? earlier[0];
  return last ? { step: 'judge', fix: last, remembered: true } : { step: 'no_position' };
}

/** The first of these stops where a check-in would pass now. */
export function stopInReach<Stop extends Point>(stops: readonly Stop[], fix: Reading | null): Stop | undefined {
  return fix === null ? undefined : stops.find((stop) => judgePosition(stop, fix).result === 'accepted');
}
