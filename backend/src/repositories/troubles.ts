import type { CancelReason } from '@fleet/domain/cancellation';
import type { HoldReason } from '@fleet/domain/proof';
import type { Instant } from '@fleet/domain/time';
import { sql } from 'kysely';
import type { CheckInRow } from '../database/tables.ts';
import type { Scope } from './scope.ts';

// The records behind the exceptions list. Each query reads a partial index, whose test must be literal for SQLite to use it.

export interface Trouble {
  deliveryId: string;
  customerName: string;
  tripId: string | null;
  at: Instant;
}
interface Day {
  from: Instant;
  to: Instant;
}

const SUBJECT = ['deliveries.id as deliveryId', 'customerName', 'deliveries.tripId'] as const;

export function overdueDeliveries({ db, companyId }: Scope, now: Instant): Promise<Trouble[]> {
  const overdue = db
    .selectFrom('deliveries')
    .select('id')
    .where('companyId', '=', companyId)
    .where('closedAt', 'is', null)
    .where('hidden', '=', 0)
    .where('windowStart', '<', now)
    .where('windowEnd', '<', now);
  return db
    .selectFrom('deliveries')
    .select([...SUBJECT, 'windowEnd as at'])
    .where('id', 'in', overdue)
    .execute();
}

export function leftDeliveries({ db, companyId }: Scope): Promise<Trouble[]> {
  return db
    .selectFrom('deliveries')
    .select([...SUBJECT, sql<Instant>`"leftAt"`.as('at')])
    .where('companyId', '=', companyId)
    .where('leftAt', 'is not', null)
    .where('proofHeld', '=', 0)
    .execute();
}

export function closedInTrouble(
  { db, companyId }: Scope,
  day: Day,
): Promise<(Trouble & { reasonCode: CancelReason | null; windowEnd: Instant })[]> {
  return db
    .selectFrom('outcomes')
    .innerJoin('deliveries', 'deliveries.id', 'outcomes.deliveryId')
    .select([...SUBJECT, sql<Instant>`"troubleAt"`.as('at'), 'reasonCode', 'windowEnd'])
    .where('outcomes.companyId', '=', companyId)
    .where('troubleAt', '>=', day.from)
    .where('troubleAt', '<', day.to)
    .execute();
}

const ATTEMPT = ['deliveryId', 'customerName', 'checkIns.tripId', 'at'] as const;

export function refusedCheckIns({
  db,
  companyId,
}: Scope): Promise<(Trouble & Pick<CheckInRow, 'result' | 'distanceM' | 'accuracyM'>)[]> {
  return db
    .selectFrom('deliveries')
    .innerJoin('checkIns', (join) =>
      join.onRef('checkIns.deliveryId', '=', 'deliveries.id').onRef('checkIns.at', '=', 'deliveries.refusedAt'),
    )
    .select([...ATTEMPT, 'result', 'distanceM', 'accuracyM'])
    .where('deliveries.companyId', '=', companyId)
    .where('refusedAt', 'is not', null)
    .where('hidden', '=', 0)
    .execute();
}

export function doubtfulCheckIns(
  { db, companyId }: Scope,
  day: Day,
): Promise<(Trouble & Pick<CheckInRow, 'role' | 'flags' | 'witness' | 'witnessDistanceM'>)[]> {
  return db
    .selectFrom('checkIns')
    .innerJoin('deliveries', 'deliveries.id', 'checkIns.deliveryId')
    .select([...ATTEMPT, 'role', 'flags', 'witness', 'witnessDistanceM'])
    .where('checkIns.companyId', '=', companyId)
    .where('doubtful', '=', sql.lit(1))
    .where('at', '>=', day.from)
    .where('at', '<', day.to)
    .where('hidden', '=', 0)
    .execute();
}

export function heldProofs({
  db,
  companyId,
}: Scope): Promise<(Trouble & { receiverName: string; holdReason: HoldReason | null })[]> {
  return db
    .selectFrom('proofs')
    .innerJoin('deliveries', 'deliveries.id', 'proofs.deliveryId')
    .select([...SUBJECT, 'signedAt as at', 'receiverName', 'holdReason'])
    .where('proofs.companyId', '=', companyId)
    .where('state', '=', sql.lit('held'))
    .execute();
}

export function failedNotices({ db, companyId }: Scope, day: Day): Promise<Trouble[]> {
  return db
    .selectFrom('notices')
    .innerJoin('deliveries', 'deliveries.id', 'notices.deliveryId')
    .select([...SUBJECT, sql<Instant>`"sentAt"`.as('at')])
    .where('notices.companyId', '=', companyId)
    .where('result', '=', sql.lit('failed'))
    .where('sentAt', '>=', day.from)
    .where('sentAt', '<', day.to)
    .where('hidden', '=', 0)
    .execute();
}

export async function countOpenDeliveries({ db, companyId }: Scope): Promise<number> {
  const row = await db
    .selectFrom('deliveries')
    .select(db.fn.countAll<number>().as('count'))
    .where('companyId', '=', companyId)
    .where('closedAt', 'is', null)
    .where('hidden', '=', 0)
    .executeTakeFirstOrThrow();
  return row.count;
}
