import { GAP_MS } from './coverage.ts';
import type { Point } from './geo.ts';
import { fromIso } from './time.ts';
import type { CrewTrail } from './wire/tracking.ts';

export interface TrailLegs {
  /** Stretches that were tracked without a gap. */
  tracked: Point[][];
  /** The two ends of each gap: the way between them is not known. */
  untracked: Point[][];
}

/** Cuts a trail at its gaps. Suspect fixes are no part of it. */
export function trailLegs(fixes: CrewTrail['fixes']): TrailLegs {
  const legs: TrailLegs = { tracked: [], untracked: [] };
  let run: Point[] = [];
  let lastAt = -Infinity;
  for (const { lat, lon, recordedAt } of fixes.filter(({ suspect }) => !suspect)) {
    const at = fromIso(recordedAt);
    if (at - lastAt > GAP_MS) {
      if (run.length > 0) legs.untracked.push([...run.slice(-1), { lat, lon }]);
      run = [];
      legs.tracked.push(run);
    }
    run.push({ lat, lon });
    lastAt = at;
  }
  return legs;
}
