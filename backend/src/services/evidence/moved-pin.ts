import { standingCheckIn } from '@fleet/domain/check-in';
import type { Point } from '@fleet/domain/geo';
import type { Instant } from '@fleet/domain/time';
import type { Phrase } from '@fleet/domain/wording/say';
import type { DeliveryRow } from '../../database/tables.ts';
import { eventsOf } from '../../repositories/events.ts';
import { checkInsOf } from '../../repositories/evidence.ts';
import { findRecord, updateRecord } from '../../repositories/records.ts';
import type { Call } from '../common/call.ts';
import { found } from '../common/refusal.ts';
import { checkInFields, settleTrip } from '../deliveries/stop-changes.ts';

/**
 * A pin that moves away takes the crew's arrival with it, and one that moves back restores it.
 * A proof that was held meanwhile stays held, since it may have been signed at the other place.
 */
export async function reconsiderArrival(call: Call, stop: DeliveryRow, formerPin: Point): Promise<void> {
  if (stop.tripId === null) return;
  const attempts = await checkInsOf(call, stop.id);
  const standing = standingCheckIn(attempts, stop.tripId, stop);
  if (standing === standingCheckIn(attempts, stop.tripId, formerPin)) return;

  const trip = found(await findRecord(call, 'trips', stop.tripId));
  if (standing) await updateRecord(call, 'deliveries', stop.id, { refusedAt: null });
  if (trip.status !== 'active') return;
  const status = standing ? 'arrived' : 'assigned';
  await updateRecord(call, 'deliveries', stop.id, { ...checkInFields(standing), status });
  await settleTrip(call, trip.id);
}

export async function pinTravelSinceM(call: Call, deliveryId: string, since: Instant): Promise<number> {
  const edits = (await eventsOf(call, 'deliveryId', deliveryId)).filter(
    ({ kind, at }) => kind === 'edited' && at > since,
  );
  return edits
    .flatMap(({ phrase }) => (JSON.parse(phrase) as { values: { changes: Phrase[] } }).values.changes)
    .filter(({ key }) => key === 'change.pin')
    .reduce((metres, { values }) => metres + Number(values?.distanceM), 0);
}
