import type { EventRow } from '../database/tables.ts';
import { belongsTo, type Scope } from './scope.ts';

export async function insertEvent({ db, companyId }: Scope, event: Omit<EventRow, 'companyId'>): Promise<void> {
  await db
    .insertInto('events')
    .values({ ...event, companyId })
    .execute();
}

export type EventRecord = EventRow & { userName: string | null; customerName: string | null };

/** Oldest first. */
export function eventsOf(scope: Scope, subject: 'deliveryId' | 'tripId', id: string): Promise<EventRecord[]> {
  return scope.db
    .selectFrom('events')
    .leftJoin('users', 'users.id', 'events.userId')
    .leftJoin('deliveries', 'deliveries.id', 'events.deliveryId')
    .selectAll('events')
    .select(['name as userName', 'customerName'])
    .where(`events.${subject}`, '=', id)
    .where(belongsTo(scope, 'events'))
    .orderBy('at')
    .orderBy('events.id')
    .execute();
}
