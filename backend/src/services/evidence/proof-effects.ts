import { deliveryTime, releasesProof } from '@fleet/domain/proof';
import { isFinal } from '@fleet/domain/statuses';
import type { Phrase } from '@fleet/domain/wording/say';
import type { CheckInRow, DeliveryRow, ProofRow, TripRow } from '../../database/tables.ts';
import { proofsOf } from '../../repositories/evidence.ts';
import { updateRecord } from '../../repositories/records.ts';
import type { Call } from '../common/call.ts';
import { recordEvent } from '../common/history.ts';
import { closeDelivery, settleTrip } from '../deliveries/stop-changes.ts';

// What a stored proof does to its delivery, on upload, on review, or when its check-in arrives.

/** With no check-in, which only a dispatcher can allow, it is delivered as of its signing and has no dwell. */
export async function deliver(
  call: Call,
  stop: DeliveryRow,
  proof: ProofRow,
  driverId: string,
  checkIn?: CheckInRow,
): Promise<void> {
  const at = checkIn ? deliveryTime(proof.signedAt, checkIn.at) : proof.signedAt;
  await updateRecord(call, 'proofs', proof.id, { state: 'applied', checkInId: checkIn?.id ?? null });
  const phrase: Phrase = { key: 'event.delivered', values: { receiver: proof.receiverName } };
  await recordEvent(call, {
    kind: 'delivered',
    phrase,
    deliveryId: stop.id,
    tripId: proof.tripId,
    at,
    userId: proof.capturedBy,
  });
  await closeDelivery(call, stop, { at, checkIn, driverId });
}

export async function releaseHeldProof(
  call: Call,
  stop: DeliveryRow,
  trip: TripRow,
  checkIn: CheckInRow,
): Promise<void> {
  const waiting = (await proofsOf(call, stop.id)).find(
    (proof) =>
      proof.state === 'held' &&
      proof.holdReason === 'not_checked_in' &&
      proof.tripId === trip.id &&
      releasesProof(checkIn.at, proof.signedAt),
  );
  if (waiting) await deliver(call, stop, waiting, trip.driverId, checkIn);
}

/** Brings back a deleted delivery, and has every van pass over a stop while its signature waits. */
export async function markHeld(call: Call, stop: DeliveryRow): Promise<void> {
  if (isFinal(stop.status)) return;
  const waiting = (await proofsOf(call, stop.id)).some(({ state }) => state === 'held');
  await updateRecord(call, 'deliveries', stop.id, { proofHeld: waiting ? 1 : 0, hidden: 0 });
  await settleTrip(call, stop.tripId);
}
