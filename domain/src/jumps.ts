import type { Reading } from './fixes.ts';
import { distanceM } from './geo.ts';
import { HOUR, SECOND, type Instant } from './time.ts';

const JUMP_M = 1000;
const TOP_SPEED_M_PER_MS = 180_000 / HOUR;
const BELIEVED_AFTER_MS = 30 * SECOND;

export function isJump(a: Reading, b: Reading): boolean {
  const metres = distanceM(a, b);
  return metres > JUMP_M && metres > TOP_SPEED_M_PER_MS * Math.abs(b.recordedAt - a.recordedAt);
}

/** The newest end of a trail: all that judging the next fix needs. */
export interface TrailHead {
  /** The newest good fix. */
  marker: Reading | null;
  /** The good fix before it, which gives the direction of travel. */
  previous: Reading | null;
  /** A run of suspect fixes that agree with each other. */
  doubt: { since: Instant; last: Reading } | null;
}

export const EMPTY_TRAIL: TrailHead = { marker: null, previous: null, doubt: null };

export interface TrailStep {
  head: TrailHead;
  suspect: boolean;
  /** Suspect fixes from this instant on have proved right, and lose their mark. */
  believedSince: Instant | null;
}

/** Judges a fix that is no older than the marker. */
export function extendTrail(head: TrailHead, fix: Reading): TrailStep {
  if (head.marker === null || !isJump(head.marker, fix)) {
    return { head: { marker: fix, previous: head.marker, doubt: null }, suspect: false, believedSince: null };
  }
  const run = head.doubt !== null && !isJump(head.doubt.last, fix) ? head.doubt : null;
  if (run !== null && fix.recordedAt - run.since >= BELIEVED_AFTER_MS) {
    return { head: { marker: fix, previous: run.last, doubt: null }, suspect: false, believedSince: run.since };
  }
  const since = Math.min(run?.since ?? Infinity, fix.recordedAt);
  return { head: { ...head, doubt: { since, last: fix } }, suspect: true, believedSince: null };
}
