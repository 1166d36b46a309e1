import { isLeftBehind, standingCheckIn, type KeptAttempt } from './check-in.ts';
import { CLOCK_TOLERANCE_MS } from './clock.ts';
import type { Point } from './geo.ts';
import type { Instant } from './time.ts';
import { refuseVisit, type Visit } from './trip.ts';
import type { Phrase } from './wording/say.ts';

const MIN_SIGNATURE_POINTS = 10;
export const MAX_SIGNATURE_BYTES = 1024 * 1024;
export const MAX_SIGNATURE_SIDE_PX = 4096;

export interface Strokes {
  width: number;
  height: number;
  lines: [x: number, y: number][][];
}

export const countPoints = ({ lines }: Pick<Strokes, 'lines'>): number =>
  lines.reduce((count, line) => count + line.length, 0);

export const hasEnoughPoints = (pointCount: number): boolean => pointCount >= MIN_SIGNATURE_POINTS;

/** Keeps evenly spaced points, and at most `most` of them. */
export function thinned(lines: Strokes['lines'], most: number): Strokes['lines'] {
  const step = Math.ceil(countPoints({ lines }) / most);
  let seen = 0;
  return lines.map((line) => line.filter(() => seen++ % step === 0));
}

/** An SVG path through one stroke, curved at the midpoints. The pad and the server draw the same line. */
export function strokePath(line: Strokes['lines'][number]): string {
  return line
    .map(([x, y], index) => {
      const [nextX, nextY] = line[index + 1] ?? [x, y];
      return `${index === 0 ? `M${x} ${y}` : ''}Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
    })
    .join('');
}

export const HOLD_REASONS = ['already_final', 'not_on_trip', 'trip_not_active', 'not_checked_in'] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];

/** Why a well-formed proof is held instead of delivering, or null when it delivers. */
export function holdReason(visit: Visit, checkInAt: Instant | null): HoldReason | null {
  return refuseVisit(visit) ?? (checkInAt === null ? 'not_checked_in' : null);
}

/** A check-in that uploads after a held proof releases it only if it came first. */
export const releasesProof = (checkInAt: Instant, signedAt: Instant): boolean =>
  checkInAt <= signedAt + CLOCK_TOLERANCE_MS;

/** The check-in that backs a signature. One made at a moved pin does not back what was signed at the old pin. */
export function checkInBehindProof<Attempt extends KeptAttempt>(
  attempts: readonly Attempt[],
  { tripId, signedAt }: { tripId: string; signedAt: Instant },
  pin: Point,
): Attempt | undefined {
  const standing = standingCheckIn(attempts, tripId, pin);
  const pinMoved = attempts.some((attempt) => attempt.tripId === tripId && isLeftBehind(attempt, pin));
  return standing && pinMoved && !releasesProof(standing.at, signedAt) ? undefined : standing;
}

export const deliveryTime = (signedAt: Instant, checkInAt: Instant): Instant => Math.max(signedAt, checkInAt);

export function describeHold(receiver: string, reason: HoldReason): Phrase {
  return { key: 'event.proof_held', values: { receiver, why: { key: `held.${reason}` } } };
}
