import { GAP_MS } from './coverage.ts';
import type { Reading } from './fixes.ts';
import { between, distanceM } from './geo.ts';
import { MINUTE, type Instant } from './time.ts';

export const APART_M = 400;
export const APART_FOR_MS = 2 * MINUTE;

/** Good fixes, oldest first. */
type Trail = readonly Reading[];

/** Where someone was at an instant, read between their fixes. Null outside the trail, or in a gap. */
function positionAt(trail: Trail, at: Instant): Reading | null {
  const index = trail.findIndex((fix) => fix.recordedAt >= at);
  const [before, after] = [trail[index - 1], trail[index]];
  if (after?.recordedAt === at) return after;
  if (!before || !after || after.recordedAt - before.recordedAt > GAP_MS) return null;
  const share = (at - before.recordedAt) / (after.recordedAt - before.recordedAt);
  return { ...between(before, after, share), accuracyM: Math.max(before.accuracyM, after.accuracyM), recordedAt: at };
}

function separationAt(a: Trail, b: Trail, at: Instant): { metres: number; beyondDoubtM: number } | null {
  const [first, second] = [positionAt(a, at), positionAt(b, at)];
  if (!first || !second) return null;
  const metres = distanceM(first, second);
  return { metres, beyondDoubtM: metres - first.accuracyM - second.accuracyM };
}

/** The last instant that both trails reach. Two phones in one fast van look far apart at different instants. */
export function lastSharedInstant(a: Trail, b: Trail): Instant | null {
  const [first, second] = [a[a.length - 1], b[b.length - 1]];
  return first && second ? Math.min(first.recordedAt, second.recordedAt) : null;
}

/** How far apart two people last were at one instant, or null where their trails do not tell. */
export function crewDistanceM(a: Trail, b: Trail): number | null {
  const at = lastSharedInstant(a, b);
  return at === null ? null : (separationAt(a, b, at)?.metres ?? null);
}

export function areApart(a: Trail, b: Trail): boolean {
  const until = lastSharedInstant(a, b);
  if (until === null) return false;
  const since = until - APART_FOR_MS;
  const fixTimes = [...a, ...b].map((fix) => fix.recordedAt).filter((at) => at > since && at <= until);
  return [since, ...fixTimes].every((at) => (separationAt(a, b, at)?.beyondDoubtM ?? 0) > APART_M);
}
