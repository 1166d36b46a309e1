import { MINUTE, SECOND } from '@fleet/domain/time';
import { CallFailure, isRefusal } from '../../api/failure';
import { OwnerSignedOut } from '../context';

const LONGEST_BACK_OFF_MS = 30 * SECOND;
const LONGEST_RETRY_AFTER_MS = 5 * MINUTE;
const PASSING_STATUSES = [401, 408, 429];

/** Our own server has judged the request, and would judge it the same again. */
export function isVerdict(failure: unknown): failure is CallFailure {
  return isRefusal(failure) && (failure.status ?? 500) < 500 && !PASSING_STATUSES.includes(failure.status ?? 0);
}

export const needsSignIn = (failure: unknown): boolean =>
  failure instanceof OwnerSignedOut || (isRefusal(failure) && failure.status === 401);

/** Random, so that a fleet does not return to a restarted server all at once. */
export function backOffMs(failuresInARow: number, failure: unknown): number {
  const ceilingMs = Math.min(SECOND * 2 ** failuresInARow, LONGEST_BACK_OFF_MS);
  const askedMs = failure instanceof CallFailure ? Number(failure.headers['retry-after']) * SECOND || 0 : 0;
  return Math.max((ceilingMs * (1 + Math.random())) / 2, Math.min(askedMs, LONGEST_RETRY_AFTER_MS));
}
