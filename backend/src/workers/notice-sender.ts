import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from '../services/common/call.ts';
import { NOTICES_A_ROUND, sendDueNotices } from '../services/notices/notice-sending.ts';
import type { Notifier } from '../services/notices/notifier.ts';

const REST_MS = 250;
const REST_AFTER_FAULT_MS = 2000;

/** Sends notices until the returned function is called, which waits for the round in hand. */
export function startNoticeSender(db: Db, notifier: Notifier, onFault: (error: unknown) => void): () => Promise<void> {
  const stopping = new AbortController();
  async function run(): Promise<void> {
    while (!stopping.signal.aborted) {
      const restMs = await sendDueNotices(db, notifier, Date.now()).then(
        (count) => (count === NOTICES_A_ROUND ? 0 : REST_MS),
        (error: unknown) => {
          onFault(error);
          return REST_AFTER_FAULT_MS;
        },
      );
      await sleep(restMs, undefined, stopping).catch(() => undefined);
    }
  }
  const running = run();
  return () => {
    stopping.abort();
    return running;
  };
}
