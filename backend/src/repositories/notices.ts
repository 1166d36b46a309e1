import type { Instant } from '@fleet/domain/time';
import { sql } from 'kysely';
import type { Db } from '../database/engine.ts';
import type { NoticeRow } from '../database/tables.ts';
import type { Slice } from './lists.ts';
import { belongsTo, isAmong, type Scope } from './scope.ts';

/** A second `en_route` notice for a delivery meets a unique index, and is left out. */
export async function insertNotice(
  { db, companyId }: Scope,
  notice: Pick<NoticeRow, 'id' | 'deliveryId' | 'customerId' | 'kind' | 'dueAt'>,
): Promise<void> {
  await db
    .insertInto('notices')
    .values({ ...notice, companyId, attempts: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

type NoticeRecord = NoticeRow & { customerName: string; address: string };

export function listNotices(
  scope: Scope,
  criteria: { deliveryId?: string; customerUserId?: string },
  { limit, after }: Slice,
): Promise<NoticeRecord[]> {
  const { deliveryId, customerUserId } = criteria;
  let query = scope.db
    .selectFrom('notices')
    .innerJoin('deliveries', 'deliveries.id', 'notices.deliveryId')
    .selectAll('notices')
    .select(['customerName', 'address'])
    .where('result', 'is not', null)
    .where('hidden', '=', 0);
  query =
    (deliveryId ?? customerUserId)
      ? query.where(belongsTo(scope, 'notices'))
      : query.where('notices.companyId', '=', scope.companyId);
  if (deliveryId) query = query.where('deliveryId', '=', deliveryId);
  if (customerUserId) {
    query = query
      .where(
        'notices.customerId',
        '=',
        scope.db.selectFrom('customers').select('id').where('userId', '=', customerUserId),
      )
      .whereRef('deliveries.customerId', '=', 'notices.customerId');
  }
  if (after) query = query.where('notices.id', '<', after[1]);
  return query
    .orderBy('notices.id', 'desc')
    .limit(limit + 1)
    .execute();
}

// The sender serves every company, so what follows takes no scope.

/** Takes due notices and hides them from other servers until `leaseEnd`, in case this one dies meanwhile. */
export async function claimDueNotices(db: Db, now: Instant, leaseEnd: Instant, most: number): Promise<NoticeRow[]> {
  const due = await db
    .selectFrom('notices')
    .select('id')
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(most)
    .execute();
  if (due.length === 0) return [];
  const claimed = await db
    .updateTable('notices')
    .set({ dueAt: leaseEnd, attempts: sql`attempts + 1` })
    .where(
      isAmong(
        db,
        'id',
        due.map(({ id }) => id),
      ),
    )
    .where('dueAt', '<=', now)
    .returningAll()
    .execute();
  return claimed.sort((a, b) => (a.id < b.id ? -1 : 1));
}

export async function updateNotices(
  db: Db,
  ids: readonly string[],
  changes: Partial<Pick<NoticeRow, 'dueAt' | 'sentAt' | 'result'>>,
): Promise<void> {
  if (ids.length > 0)
    await db
      .updateTable('notices')
      .set(changes)
      .where(isAmong(db, 'id', ids))
      .execute();
}
