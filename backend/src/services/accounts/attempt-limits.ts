import { HOUR, MINUTE, SECOND, type Instant } from '@fleet/domain/time';
import { countAttempt, findExhausted, forgiveAttempt } from '../../repositories/attempt-counts.ts';
import type { Db } from '../common/call.ts';
import { Refusal } from '../common/refusal.ts';
import { sha256 } from './secrets.ts';

// Counted in the database, so that the limits hold across servers and restarts.

const FAILURES_PER_ACCOUNT = 10;
const FAILURES_PER_ADDRESS = 100;
const SIGN_UPS_PER_ADDRESS = 30;

export const tooManyAttempts = (waitMs: number): Refusal => {
  const seconds = Math.max(1, Math.ceil(waitMs / SECOND));
  return new Refusal('rate_limited', { values: { seconds }, extra: { retryAfterSec: seconds } });
};

async function spend(db: Db, name: string, most: number, windowMs: number, now: Instant): Promise<void> {
  const { attempts, resetsAt } = await countAttempt(db, name, now, windowMs);
  if (attempts > most) throw tooManyAttempts(resetsAt - now);
}

export const limitSignUps = (db: Db, address: string): Promise<void> =>
  spend(db, `sign-up ${address}`, SIGN_UPS_PER_ADDRESS, HOUR, Date.now());

/**
 * Runs a test of a secret, which fails by answering undefined. Only failures count, so that a fleet behind one address
 * can sign in. An account's attempt is counted first and forgiven after, so that guesses sent at once are limited too.
 */
export async function limitFailures<Result>(
  db: Db,
  address: string,
  account: string,
  test: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const [now, byAddress, byAccount] = [Date.now(), `failed ${address}`, `failed ${address} ${sha256(account)}`];
  const blockedUntil = await findExhausted(db, byAddress, FAILURES_PER_ADDRESS, now);
  if (blockedUntil !== undefined) throw tooManyAttempts(blockedUntil - now);
  await spend(db, byAccount, FAILURES_PER_ACCOUNT, MINUTE, now);
  const result = await test();
  await (result === undefined ? countAttempt(db, byAddress, now, MINUTE) : forgiveAttempt(db, byAccount));
  return result;
}
