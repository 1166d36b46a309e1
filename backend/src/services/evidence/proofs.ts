import { actionTime, isClockWrong } from '@fleet/domain/clock';
import {
  countPoints,
  deliveryTime,
  hasEnoughPoints,
  holdReason,
  releasesProof,
  type HoldReason,
} from '@fleet/domain/proof';
import { isFinal } from '@fleet/domain/statuses';
import { fromIso } from '@fleet/domain/time';
import type { ProofAnswer, ProofBody } from '@fleet/domain/wire/crew-actions';
import type { Phrase } from '@fleet/domain/wording/say';
import type { CheckInRow, DeliveryRow, ProofRow, TripRow } from '../../database/tables.ts';
import { checkInsOf, insertSignature, proofsOf } from '../../repositories/evidence.ts';
import { insertRecord, updateRecord } from '../../repositories/records.ts';
import { newId } from '../../repositories/scope.ts';
import { sha256 } from '../accounts/secrets.ts';
import { reachVisit } from '../common/access.ts';
import { once, type Call } from '../common/call.ts';
import { recordEvent } from '../common/history.ts';
import { found, Refusal } from '../common/refusal.ts';
import { presentDelivery, presentProof } from '../deliveries/delivery-views.ts';
import { closeDelivery, settleTrip } from '../deliveries/stop-changes.ts';
import { blankSignature, signatureImage } from './signature-image.ts';

/** The earliest accepted attempt on this trip. `attempts` are oldest first. */
export function standingCheckIn(attempts: readonly CheckInRow[], tripId: string): CheckInRow | undefined {
  return attempts.find((attempt) => attempt.tripId === tripId && attempt.result === 'accepted');
}

export function describeHold(receiver: string, reason: HoldReason): Phrase {
  return { key: 'event.proof_held', values: { receiver, why: { key: `held.${reason}` } } };
}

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

/** Brings back a deleted delivery, and has the van pass over a stop while its signature waits. */
export async function markHeld(call: Call, stop: DeliveryRow): Promise<void> {
  if (isFinal(stop.status)) return;
  const waiting = (await proofsOf(call, stop.id)).some(
    ({ state, tripId }) => state === 'held' && tripId === stop.tripId,
  );
  await updateRecord(call, 'deliveries', stop.id, { proofHeld: waiting ? 1 : 0, hidden: 0 });
  await settleTrip(call, stop.tripId);
}

export async function answerWithProof(call: Call, deliveryId: string, proofId: string): Promise<ProofAnswer> {
  const proof = found((await proofsOf(call, deliveryId)).find(({ id }) => id === proofId));
  return { delivery: await presentDelivery(call, deliveryId), proof: presentProof(call, proof) };
}

/** A proof that cannot deliver is held, so the refusal is raised only after its transaction. */
export async function submitProof(
  call: Call,
  id: string,
  body: ProofBody,
  file: Buffer | undefined,
): Promise<ProofAnswer> {
  if (!hasEnoughPoints(body.strokes ? countPoints(body.strokes) : body.pointCount)) throw blankSignature();
  const png = await signatureImage(file, body.strokes);
  const { proofId, held } = await once(call, body.clientId, `proof ${id}`, async (tx) => {
    const { tripId, receiverName, lat = null, lon = null } = body;
    const capturedAt = fromIso(body.capturedAt);
    const signedAt = actionTime(capturedAt, tx.arrival);
    const { stop, trip, visit } = await reachVisit(tx, id, tripId, signedAt);
    const checkIn = standingCheckIn(await checkInsOf(tx, id), tripId);
    const reason = holdReason(visit, checkIn?.at ?? null);
    const proof = await insertRecord(tx, 'proofs', {
      ...{ id: newId(), deliveryId: id, tripId, receiverName, lat, lon, capturedAt, signedAt, capturedBy: tx.userId },
      signatureSha256: sha256(png),
      receivedAt: tx.arrival.receivedAt,
      clockSkewed: isClockWrong(tx.arrival.skewMs) ? 1 : 0,
      checkInId: null,
      state: 'held',
      holdReason: reason,
      reviewNote: null,
    });
    await insertSignature(tx, proof.id, png);
    if (reason === null) await deliver(tx, stop, proof, trip.driverId, checkIn);
    else {
      await recordEvent(tx, {
        kind: 'proof_held',
        phrase: describeHold(receiverName, reason),
        deliveryId: id,
        tripId,
        at: signedAt,
      });
      await markHeld(tx, stop);
    }
    return { proofId: proof.id, held: reason };
  });
  if (held !== null) throw new Refusal(held, { extra: { kept: true, proofId } });
  return answerWithProof(call, id, proofId);
}
