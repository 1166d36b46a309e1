import type { CancelReason } from '@fleet/domain/cancellation';
import { missesWindow } from '@fleet/domain/eta';
import { isOnTime } from '@fleet/domain/reports';
import { isFinal, type DeliveryStatus, type NoticeKind } from '@fleet/domain/statuses';
import { settleStops, type OrderedStop } from '@fleet/domain/stop-order';
import { SECOND, type Instant } from '@fleet/domain/time';
import type { CheckInRow, DeliveryRow } from '../../database/tables.ts';
import { routeStopsOf } from '../../repositories/deliveries.ts';
import { insertNotice } from '../../repositories/notices.ts';
import { findRecord, updateRecord } from '../../repositories/records.ts';
import { insertOutcome } from '../../repositories/reports.ts';
import { newId } from '../../repositories/scope.ts';
import { calendarOf } from '../common/calendar.ts';
import type { Call } from '../common/call.ts';
import { recordEvent } from '../common/history.ts';
import { found } from '../common/refusal.ts';

// Every change of a delivery's status passes through here, inside the caller's transaction.

type CheckInFields = Pick<DeliveryRow, 'checkInAt' | 'checkInLat' | 'checkInLon' | 'checkInRole'>;

export const checkInFields = (checkIn: CheckInRow | undefined): CheckInFields => ({
  checkInAt: checkIn?.at ?? null,
  checkInLat: checkIn?.lat ?? null,
  checkInLon: checkIn?.lon ?? null,
  checkInRole: checkIn?.role ?? null,
});

export const inOrderOfRule = <Stop extends Pick<DeliveryRow, 'status' | 'proofHeld'>>(
  stop: Stop,
): Omit<Stop, 'proofHeld'> & OrderedStop => ({ ...stop, proofHeld: stop.proofHeld === 1 });

export async function changeAndNotify(
  call: Call,
  stop: Pick<DeliveryRow, 'id' | 'customerId'>,
  changes: Partial<DeliveryRow> & { status: NoticeKind },
): Promise<void> {
  await updateRecord(call, 'deliveries', stop.id, changes);
  await insertNotice(call, {
    id: newId(),
    deliveryId: stop.id,
    customerId: stop.customerId,
    kind: changes.status,
    dueAt: call.arrival.receivedAt,
  });
}

/** Makes a trip's first open stop en route, and the others assigned. Moving back sends no notice. */
export async function settleTrip(
  call: Call,
  tripId: string | null,
  at: Instant = call.arrival.receivedAt,
): Promise<void> {
  if (tripId === null) return;
  const trip = found(await findRecord(call, 'trips', tripId));
  const stops = (await routeStopsOf(call, [tripId])).map(inOrderOfRule);
  for (const [index, { id, status }] of settleStops(trip.status, stops).entries()) {
    if (status === stops[index]?.status) continue;
    if (status === 'en_route') {
      await changeAndNotify(call, found(await findRecord(call, 'deliveries', id)), { status });
      await recordEvent(call, {
        kind: 'en_route',
        phrase: { key: 'event.en_route' },
        deliveryId: id,
        at,
        userId: null,
      });
    } else await updateRecord(call, 'deliveries', id, { status });
  }
}

export const openOnly = <Stop extends { status: DeliveryStatus }>(stops: readonly Stop[]): Stop[] =>
  stops.filter((stop) => !isFinal(stop.status));

type Ending = { at: Instant } & ({ reasonCode: CancelReason } | { checkIn: CheckInRow | undefined; driverId: string });

export async function closeDelivery(call: Call, stop: DeliveryRow, ending: Ending): Promise<void> {
  const { at } = ending;
  const closed = { closedAt: at, leftAt: null, refusedAt: null, proofHeld: 0, hidden: 0 } as const;
  const outcome = { deliveryId: stop.id, day: (await calendarOf(call)).clockAt(at).date };
  if ('reasonCode' in ending) {
    await changeAndNotify(call, stop, { ...closed, status: 'cancelled' });
    await insertOutcome(call, {
      ...outcome,
      driverId: null,
      reasonCode: ending.reasonCode,
      onTime: 0,
      dwellSec: null,
      troubleAt: at,
    });
  } else {
    const { checkIn, driverId } = ending;
    await changeAndNotify(call, stop, { ...closed, ...checkInFields(checkIn), status: 'delivered' });
    await insertOutcome(call, {
      ...outcome,
      driverId,
      reasonCode: null,
      onTime: isOnTime(at, stop) ? 1 : 0,
      dwellSec: checkIn ? Math.round((at - checkIn.at) / SECOND) : null,
      troubleAt: missesWindow(at, stop.windowEnd) ? at : null,
    });
  }
  await settleTrip(call, stop.tripId, at);
}
