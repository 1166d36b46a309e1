import { MINUTE, SECOND } from '@fleet/domain/time';
import { setTimeout as sleep } from 'node:timers/promises';
import type { NoticeRow } from '../../database/tables.ts';
import { claimDueNotices, updateNotices } from '../../repositories/notices.ts';
import type { Db } from '../common/call.ts';
import { groupBy } from '../common/group-by.ts';
import type { Notifier } from './notifier.ts';

/** The waits before the three retries. */
const RETRY_AFTER_MS = [5 * SECOND, 30 * SECOND, 2 * MINUTE];
const SEND_TIMEOUT_MS = 10 * SECOND;
const LEASE_MS = MINUTE;
export const NOTICES_A_ROUND = 200;

async function isSent(notifier: Notifier, { customerId, kind, deliveryId }: NoticeRow): Promise<boolean> {
  const settled = new AbortController();
  try {
    const sending = notifier.send(customerId, kind, deliveryId).then(() => true);
    return await Promise.race([sending, sleep(SEND_TIMEOUT_MS, false, settled)]);
  } catch {
    return false;
  } finally {
    settled.abort();
  }
}

/** Makes one attempt at each due notice, and answers how many there were. */
export async function sendDueNotices(db: Db, notifier: Notifier, now: number): Promise<number> {
  const due = await claimDueNotices(db, now, now + LEASE_MS, NOTICES_A_ROUND);
  const sent: string[] = [];
  const failed: NoticeRow[] = [];
  // One delivery's notices go in order; different deliveries do not wait for each other.
  const inTurn = async (notices: NoticeRow[]): Promise<void> => {
    for (const notice of notices) {
      if (await isSent(notifier, notice)) sent.push(notice.id);
      else failed.push(notice);
    }
  };
  await Promise.all([...groupBy(due, ({ deliveryId }) => deliveryId).values()].map(inTurn));
  await updateNotices(db, sent, { dueAt: null, sentAt: now, result: 'sent' });
  for (const [attempts, notices] of groupBy(failed, (notice) => notice.attempts)) {
    const waitMs = RETRY_AFTER_MS[attempts - 1];
    await updateNotices(
      db,
      notices.map(({ id }) => id),
      waitMs === undefined ? { dueAt: null, sentAt: now, result: 'failed' } : { dueAt: now + waitMs },
    );
  }
  return due.length;
}
