import { SECOND, type Instant } from './time.ts';

const DWELL_SEC = 300;

/** `legsSec[i]` is the drive to open stop i: from the van for the first, and from the stop before for the rest. */
export function arrivalTimes(setOffAt: Instant, legsSec: readonly number[]): Instant[] {
  let elapsedSec = -DWELL_SEC;
  return legsSec.map((legSec) => {
    elapsedSec += DWELL_SEC + legSec;
    return setOffAt + Math.round(elapsedSec) * SECOND;
  });
}

/** With no position, the route begins at its first stop, when that stop's window opens. */
export const setOffWithoutPosition = (now: Instant, firstWindowStart: Instant): Instant =>
  Math.max(now, firstWindowStart);

export function plannedDurationSec(legsSec: readonly number[]): number {
  return Math.round(legsSec.reduce((total, legSec) => total + legSec + DWELL_SEC, 0));
}

export const missesWindow = (eta: Instant, windowEnd: Instant): boolean => eta > windowEnd;
