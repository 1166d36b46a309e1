import { judgePosition, type CheckInResult } from './check-in.ts';
import type { Point } from './geo.ts';
import { isFinal, type DeliveryStatus } from './statuses.ts';

type PastAttempt = Point & { accuracyM: number; result: CheckInResult };

/**
 * The attempts to which the pin may be moved, out of all of a delivery's, oldest first: those that only distance
 * refused and still would, with no check-in accepted since. A weak reading says too little of where the door is.
 */
export function pinCandidates<Attempt extends PastAttempt>(
  stop: Point & { status: DeliveryStatus },
  attempts: readonly Attempt[],
): Attempt[] {
  if (isFinal(stop.status)) return [];
  const lastAccepted = attempts.map(({ result }) => result).lastIndexOf('accepted');
  return attempts
    .slice(lastAccepted + 1)
    .filter((attempt) => attempt.result === 'too_far' && judgePosition(stop, attempt).result === 'too_far');
}
