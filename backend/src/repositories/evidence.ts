import type { Instant } from '@fleet/domain/time';
import type { CancellationRow, CheckInRow, ProofRow } from '../database/tables.ts';
import { belongsTo, type Scope } from './scope.ts';

export type CheckInRecord = CheckInRow & { userName: string };

/** Oldest first. */
export function checkInsOf(scope: Scope, deliveryId: string): Promise<CheckInRecord[]> {
  return scope.db
    .selectFrom('checkIns')
    .innerJoin('users', 'users.id', 'checkIns.userId')
    .selectAll('checkIns')
    .select('name as userName')
    .where('deliveryId', '=', deliveryId)
    .where(belongsTo(scope, 'checkIns'))
    .orderBy('at')
    .orderBy('checkIns.id')
    .execute();
}

export function checkInsOnTrip(scope: Scope, tripId: string, from: Instant, to: Instant): Promise<CheckInRow[]> {
  return scope.db
    .selectFrom('checkIns')
    .selectAll()
    .where('tripId', '=', tripId)
    .where('at', '>=', from)
    .where('at', '<=', to)
    .where(belongsTo(scope, 'checkIns'))
    .execute();
}

export type ProofRecord = ProofRow & { capturedByName: string; checkInDistanceM: number | null };

/** Oldest first. */
export function proofsOf(scope: Scope, deliveryId: string): Promise<ProofRecord[]> {
  return scope.db
    .selectFrom('proofs')
    .innerJoin('users', 'users.id', 'proofs.capturedBy')
    .leftJoin('checkIns', 'checkIns.id', 'proofs.checkInId')
    .selectAll('proofs')
    .select(['name as capturedByName', 'distanceM as checkInDistanceM'])
    .where('proofs.deliveryId', '=', deliveryId)
    .where(belongsTo(scope, 'proofs'))
    .orderBy('signedAt')
    .orderBy('proofs.id')
    .execute();
}

export async function insertSignature({ db }: Scope, proofId: string, png: Buffer): Promise<void> {
  await db.insertInto('signatures').values({ proofId, png }).execute();
}

export async function signatureOf({ db }: Scope, proof: ProofRow): Promise<Buffer> {
  return (await db.selectFrom('signatures').select('png').where('proofId', '=', proof.id).executeTakeFirstOrThrow())
    .png;
}

export function cancellationOf(scope: Scope, deliveryId: string): Promise<CancellationRow | undefined> {
  return scope.db
    .selectFrom('cancellations')
    .selectAll()
    .where('deliveryId', '=', deliveryId)
    .where(belongsTo(scope, 'cancellations'))
    .executeTakeFirst();
}
