import { isFinal } from '@fleet/domain/statuses';
import type { ProofAnswer } from '@fleet/domain/wire/crew-actions';
import { findRecord, updateRecord } from '../../repositories/records.ts';
import { reachDelivery } from '../common/access.ts';
import { inTransaction, type Call } from '../common/call.ts';
import { recordEvent } from '../common/history.ts';
import { found, Refusal } from '../common/refusal.ts';
import { refreshPlannedDuration } from '../trips/etas.ts';
import { returnToTrip } from '../trips/trip-stops.ts';
import { deliver, markHeld } from './proof-effects.ts';
import { answerWithProof } from './proofs.ts';

export function reviewProof(
  call: Call,
  ids: { id: string; proofId: string },
  verdict: 'accepted' | 'dismissed',
  note: string,
): Promise<ProofAnswer> {
  return inTransaction(call, async (tx) => {
    const stop = await reachDelivery(tx, ids.id);
    const proof = found(await findRecord(tx, 'proofs', ids.proofId));
    if (proof.deliveryId !== stop.id) throw new Refusal('not_found');
    if (verdict === 'accepted' && isFinal(stop.status)) throw new Refusal('already_final');
    if (proof.state !== 'held') throw new Refusal('already_reviewed');
    await recordEvent(tx, {
      kind: `proof_${verdict}`,
      phrase: { key: `event.proof_${verdict}`, values: { note } },
      deliveryId: stop.id,
      tripId: proof.tripId,
    });
    await updateRecord(tx, 'proofs', proof.id, { reviewNote: note });
    if (verdict === 'accepted') {
      const trip = found(await findRecord(tx, 'trips', proof.tripId));
      await deliver(tx, stop, proof, trip.driverId);
      await returnToTrip(tx, stop, trip);
    } else {
      await updateRecord(tx, 'proofs', proof.id, { state: 'dismissed' });
      await markHeld(tx, stop);
    }
    await refreshPlannedDuration(tx, stop.tripId);
    return answerWithProof(tx, stop.id, proof.id);
  });
}
