import { actionTime, isClockWrong } from '@fleet/domain/clock';
import { checkInBehindProof, countPoints, describeHold, hasEnoughPoints, holdReason } from '@fleet/domain/proof';
import { fromIso } from '@fleet/domain/time';
import type { ProofAnswer, ProofBody } from '@fleet/domain/wire/crew-actions';
import { checkInsOf, insertSignature, proofsOf } from '../../repositories/evidence.ts';
import { insertRecord } from '../../repositories/records.ts';
import { newId } from '../../repositories/scope.ts';
import { sha256 } from '../accounts/secrets.ts';
import { reachVisit } from '../common/access.ts';
import { once, type Call } from '../common/call.ts';
import { recordEvent } from '../common/history.ts';
import { found, Refusal } from '../common/refusal.ts';
import { presentDelivery, presentProof } from '../deliveries/delivery-views.ts';
import { refreshPlannedDuration } from '../trips/etas.ts';
import { deliver, markHeld } from './proof-effects.ts';
import { blankSignature, signatureImage } from './signature-image.ts';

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
    const checkIn = checkInBehindProof(await checkInsOf(tx, id), { tripId, signedAt }, stop);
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
      await refreshPlannedDuration(tx, stop.tripId);
    }
    return { proofId: proof.id, held: reason };
  });
  if (held !== null) throw new Refusal(held, { extra: { kept: true, proofId } });
  return answerWithProof(call, id, proofId);
}
