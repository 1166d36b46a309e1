import { MINUTE, SECOND, toIso } from '@fleet/domain/time';
import type { Paged } from '@fleet/domain/wire/fields';
import type { Notice, NoticeQuery } from '@fleet/domain/wire/overview';
import { say } from '@fleet/domain/wording/say';
import { setTimeout as sleep } from 'node:timers/promises';
import type { NoticeRow } from '../../database/tables.ts';
import { claimDueNotices, listNotices, updateNotices } from '../../repositories/notices.ts';
import type { Call, Db } from '../common/call.ts';
import { groupBy } from '../common/group-by.ts';
import { mapPage, pageOf, sliceOf } from '../common/paging.ts';
import type { Notifier } from './notifier.ts';

/** The waits before the three retries. */
const RETRY_AFTER_MS = [5 * SECOND, 30 * SECOND, 2 * MINUTE];
const SEND_TIMEOUT_MS = 10 * SECOND;
const LEASE_MS = MINUTE;
export const NOTICES_A_ROUND = 200;

export async function browseNotices(call: Call, query: NoticeQuery): Promise<Paged<Notice>> {
  const slice = sliceOf(query, 'number');
  const rows = await listNotices(
    call,
    { deliveryId: query.deliveryId, customerUserId: call.role === 'customer' ? call.userId : undefined },
    slice,
  );
  return mapPage(
    pageOf(rows, slice, () => 0),
    ({ id, deliveryId, customerId, customerName, kind, address, sentAt, result }) => ({
      id,
      deliveryId,
      customerId,
      customerName,
      kind,
      sentAt: toIso(sentAt ?? 0),
      result: result ?? 'failed',
      description: say(call.language, { key: `notice.${kind}`, values: { address } }),
    }),
  );
}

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
