import type { Reading } from './fixes.ts';
import { distanceM, type Point } from './geo.ts';
import type { Instant } from './time.ts';
import { refuseVisit, type Visit } from './trip.ts';
import type { Phrase } from './wording/say.ts';

export const CHECK_IN_RADIUS_M = 200;
export const CHECK_IN_WORST_ACCURACY_M = 100;

export const CHECK_IN_RESULTS = [
  'accepted',
  'already_final',
  'not_on_trip',
  'trip_not_active',
  'weak_gps',
  'too_far',
] as const;
export type CheckInResult = (typeof CHECK_IN_RESULTS)[number];

/** Both figures are rounded up, so that a refusal never shows a number that would have passed. */
export type CheckInVerdict = { result: CheckInResult; distanceM: number; accuracyM: number };

type Position = Omit<Reading, 'recordedAt'>;

export function judgePosition(pin: Point, fix: Position): CheckInVerdict {
  const figures = { distanceM: Math.ceil(distanceM(pin, fix)), accuracyM: Math.ceil(fix.accuracyM) };
  if (figures.accuracyM > CHECK_IN_WORST_ACCURACY_M) return { result: 'weak_gps', ...figures };
  return { result: figures.distanceM > CHECK_IN_RADIUS_M ? 'too_far' : 'accepted', ...figures };
}

export function judgeCheckIn(visit: Visit, pin: Point, fix: Position): CheckInVerdict {
  const verdict = judgePosition(pin, fix);
  return { ...verdict, result: refuseVisit(visit) ?? verdict.result };
}

/** Out of range wherever in its circle of doubt the phone really is, so that more readings cannot help. */
export function isClearlyTooFar(pin: Point, fix: Position): boolean {
  return judgePosition(pin, fix).result === 'too_far' && distanceM(pin, fix) - fix.accuracyM > CHECK_IN_RADIUS_M;
}

/** Refused for where the phone was, and not for the state of the trip or the stop. */
export const isBadPosition = ({ result }: { result: CheckInResult }): boolean =>
  result === 'too_far' || result === 'weak_gps';

export type KeptAttempt = Position & { tripId: string; result: CheckInResult; at: Instant };

/** It passed, but the pin has since been moved out of its reach. */
export const isLeftBehind = (attempt: Omit<KeptAttempt, 'at'>, pin: Point): boolean =>
  attempt.result === 'accepted' && isClearlyTooFar(pin, attempt);

/** The earliest accepted attempt on this trip that still counts. `attempts` are oldest first. */
export function standingCheckIn<Attempt extends KeptAttempt>(
  attempts: readonly Attempt[],
  tripId: string,
  pin: Point,
): Attempt | undefined {
  return attempts.find(
    (attempt) => attempt.tripId === tripId && attempt.result === 'accepted' && !isLeftBehind(attempt, pin),
  );
}

export const figuresOf = (attempt: CheckInVerdict): Omit<CheckInVerdict, 'result'> => ({
  distanceM: attempt.distanceM,
  accuracyM: Math.ceil(attempt.accuracyM),
});

export const describeAttempt = (attempt: CheckInVerdict): Phrase => ({
  key: `attempt.${attempt.result}`,
  values: figuresOf(attempt),
});
