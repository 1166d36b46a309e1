import { refuseCancel } from '@fleet/domain/cancellation';
import { actionTime } from '@fleet/domain/clock';
import { fromIso } from '@fleet/domain/time';
import type { CancelAnswer, CancelBody } from '@fleet/domain/wire/crew-actions';
import { cancellationOf } from '../../repositories/evidence.ts';
import { findRecord, insertRecord } from '../../repositories/records.ts';
import { newId } from '../../repositories/scope.ts';
import { reachDelivery, reachPastStop } from '../common/access.ts';
import { once, type Call } from '../common/call.ts';
import { recordEvent } from '../common/history.ts';
import { found, refuseIf } from '../common/refusal.ts';
import { refreshPlannedDuration } from '../trips/etas.ts';
import { presentCancellation, presentDelivery } from './delivery-views.ts';
import { closeDelivery } from './stop-changes.ts';

export async function cancelDelivery(
  call: Call,
  id: string,
  { clientId, reasonCode, note, ...body }: CancelBody,
): Promise<CancelAnswer> {
  await once(call, clientId, `cancel ${id}`, async (tx) => {
    const dispatching = tx.role === 'dispatcher';
    const stop = dispatching ? await reachDelivery(tx, id) : await reachPastStop(tx, id);
    const trip = stop.tripId === null ? undefined : await findRecord(tx, 'trips', stop.tripId);
    refuseIf(refuseCancel(stop.status, dispatching || trip?.driverId === tx.userId));
    const at = actionTime(fromIso(body.at ?? null), tx.arrival);
    await insertRecord(tx, 'cancellations', {
      id: newId(),
      deliveryId: id,
      reasonCode,
      note,
      createdAt: at,
      createdBy: tx.userId,
    });
    await recordEvent(tx, {
      kind: 'cancelled',
      phrase: { key: 'event.cancelled', values: { reason: { key: `reason.${reasonCode}` }, note } },
      deliveryId: id,
      tripId: stop.tripId,
      at,
    });
    await closeDelivery(tx, stop, { at, reasonCode });
    await refreshPlannedDuration(tx, stop.tripId);
    return id;
  });
  return {
    delivery: await presentDelivery(call, id),
    cancellation: presentCancellation(call, found(await cancellationOf(call, id))),
  };
}
