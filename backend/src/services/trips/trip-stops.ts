import { isFinal } from '@fleet/domain/statuses';
import { mergeStopList } from '@fleet/domain/stop-list';
import { MAX_STOPS } from '@fleet/domain/trip';
import type { DeliveryRow, TripRow } from '../../database/tables.ts';
import { findDeliveries, stopsOf, type DeliveryRecord } from '../../repositories/deliveries.ts';
import { addPlacement } from '../../repositories/placements.ts';
import { findRecord, updateRecord } from '../../repositories/records.ts';
import type { Call } from '../common/call.ts';
import { recordEvent } from '../common/history.ts';
import { found, invalidField, Refusal } from '../common/refusal.ts';
import { changeAndNotify, checkInFields, settleTrip } from '../deliveries/stop-changes.ts';

const FRESH_VISIT = { ...checkInFields(undefined), leftAt: null } as const;

export async function deliveriesInOrder(call: Call, ids: readonly string[]): Promise<DeliveryRecord[]> {
  const rows = new Map((await findDeliveries(call, ids)).filter(({ hidden }) => !hidden).map((row) => [row.id, row]));
  return ids.map((id) => found(rows.get(id)));
}

async function takeOff(call: Call, stop: DeliveryRow): Promise<void> {
  const unplanned = { tripId: null, stopOrder: null };
  if (isFinal(stop.status)) return updateRecord(call, 'deliveries', stop.id, unplanned);
  await updateRecord(call, 'deliveries', stop.id, { ...FRESH_VISIT, ...unplanned, status: 'pending' });
  await recordEvent(call, {
    kind: 'unassigned',
    phrase: { key: 'event.unassigned' },
    deliveryId: stop.id,
    tripId: stop.tripId,
  });
}

async function putOn(call: Call, trip: TripRow, vehicle: string, stop: DeliveryRow, stopOrder: number): Promise<void> {
  if (stop.status !== 'pending' && stop.leftAt === null)
    throw new Refusal('delivery_unavailable', { values: { customer: stop.customerName } });
  await changeAndNotify(call, stop, { ...FRESH_VISIT, tripId: trip.id, stopOrder, status: 'assigned' });
  await addPlacement(call, stop.id, trip.id);
  const tripId = trip.status === 'active' ? trip.id : null;
  await recordEvent(call, {
    kind: 'assigned',
    phrase: { key: 'event.assigned', values: { vehicle, date: trip.date } },
    deliveryId: stop.id,
    tripId,
  });
}

export async function arrangeStops(
  call: Call,
  trip: TripRow,
  ids: readonly string[],
  knownIds?: readonly string[],
): Promise<void> {
  const present = await stopsOf(call, trip.id);
  const merged = mergeStopList(present, ids, knownIds);
  if (merged.length > MAX_STOPS)
    throw invalidField('deliveryIds', { key: 'field.too_many', values: { max: MAX_STOPS } });
  const stops = await deliveriesInOrder(call, merged);
  for (const stop of present) if (!merged.includes(stop.id)) await takeOff(call, stop);
  const { label } = found(await findRecord(call, 'vehicles', trip.vehicleId));
  for (const [index, stop] of stops.entries()) {
    if (stop.tripId !== trip.id) await putOn(call, trip, label, stop, index + 1);
    else if (stop.stopOrder !== index + 1) await updateRecord(call, 'deliveries', stop.id, { stopOrder: index + 1 });
  }
  await settleTrip(call, trip.id);
}

export async function releaseStops(call: Call, tripId: string): Promise<void> {
  for (const stop of await stopsOf(call, tripId)) await takeOff(call, stop);
}

async function closeGaps(call: Call, tripId: string): Promise<void> {
  for (const [index, stop] of (await stopsOf(call, tripId)).entries())
    if (stop.stopOrder !== index + 1) await updateRecord(call, 'deliveries', stop.id, { stopOrder: index + 1 });
}

/** A delivery belongs to the trip that made it, wherever it has been planned since. It goes last there. */
export async function returnToTrip(call: Call, stop: DeliveryRow, trip: TripRow): Promise<void> {
  if (stop.tripId === trip.id || trip.startedAt === null) return;
  if ((await stopsOf(call, trip.id)).length >= MAX_STOPS) return;
  await updateRecord(call, 'deliveries', stop.id, { tripId: trip.id, stopOrder: MAX_STOPS + 1 });
  await closeGaps(call, trip.id);
  if (stop.tripId !== null) await closeGaps(call, stop.tripId);
}
