import type { Instant } from '@fleet/domain/time';
import { withLock } from '../../services/lock';
import { wantWakeUps } from '../../services/wake-ups';
import { coalesced } from '../coalesce';
import type { CrewContext } from '../context';
import { queueRootOf } from '../queue/keys';
import { drainQueue } from './drain';
import { backOffMs, needsSignIn } from './retry';

export interface Uploader {
  /** Tries at once. It never rejects: the state says how it went. */
  now(): Promise<void>;
  /** Tries unless it is backing off. It keeps no timer, since Android runs none between background tasks. */
  whenDue(): Promise<void>;
  /** Whether a try has failed or met a blocked Start, and the wait after it is over. */
  isRetryDue(): boolean;
}

export function createUploader(context: CrewContext, refresh: () => Promise<void>): Uploader {
  const { owner, state } = context;
  let failuresInARow = 0;
  let backOff: { since: Instant; ms: number } | null = null;

  function backOffAfter(failure: unknown): void {
    failuresInARow += 1;
    backOff = { since: Date.now(), ms: backOffMs(failuresInARow, failure) };
  }

  const now = coalesced(async () => {
    let hasNews = false;
    const hooks = {
      // A retry goes on reading as failing until it works, so that the banner does not blink.
      onSending: () => state.setState(({ upload }) => ({ upload: upload === 'failing' ? upload : 'sending' })),
      onNews: () => (hasNews = true),
    };
    try {
      const { blocked } = await withLock(queueRootOf(owner), () => drainQueue(context, hooks));
      if (blocked) backOffAfter(null);
      else [failuresInARow, backOff] = [0, null];
      state.setState({ upload: 'idle' });
    } catch (failure) {
      backOffAfter(failure);
      if (failuresInARow === 1) await wantWakeUps('crew', true);
      return state.setState({ upload: needsSignIn(failure) ? 'expired' : 'failing' });
    }
    if (hasNews) await refresh();
  });

  const isRetryDue = (): boolean =>
    backOff !== null && state.getState().upload !== 'expired' && Math.abs(Date.now() - backOff.since) >= backOff.ms;

  return { now, isRetryDue, whenDue: async () => (backOff === null || isRetryDue() ? now() : undefined) };
}
