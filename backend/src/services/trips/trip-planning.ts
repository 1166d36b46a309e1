import { toIso } from '@fleet/domain/time';
import type { PlanBody, PlanPreview, Trip, TripBody, TripChanges } from '@fleet/domain/wire/trips';
import { livePulses } from '../../repositories/live-trails.ts';
import { insertRecord, updateRecord } from '../../repositories/records.ts';
import { newId } from '../../repositories/scope.ts';
import { lockTrails } from '../../repositories/trails.ts';
import { unfinishedTripsOn } from '../../repositories/trips.ts';
import { reachTrip } from '../common/access.ts';
import { inTransaction, once, type Call } from '../common/call.ts';
import { Refusal } from '../common/refusal.ts';
import { durationOf, legsThrough, refreshPlannedDuration, vanPosition } from './etas.ts';
import { checkAssignment, seat } from './trip-crew.ts';
import { readTrip } from './trip-reading.ts';
import { arrangeStops, deliveriesInOrder, releaseStops } from './trip-stops.ts';

export async function planTrip(
  call: Call,
  { clientId, deliveryIds, helperId = null, ...body }: TripBody,
): Promise<Trip> {
  const id = await once(call, clientId, 'trip', async (tx) => {
    await checkAssignment(tx, { ...body, helperId });
    const trip = await insertRecord(tx, 'trips', {
      id: newId(),
      ...body,
      helperId,
      status: 'planned',
      startedAt: null,
      stoppedAt: null,
      plannedDurationSec: 0,
      hidden: 0,
    });
    await seat(tx, trip, 'driver', null, trip.driverId);
    await seat(tx, trip, 'helper', null, helperId);
    await arrangeStops(tx, trip, deliveryIds);
    await refreshPlannedDuration(tx, trip.id);
    return trip.id;
  });
  return readTrip(call, id);
}

export async function editTrip(
  call: Call,
  id: string,
  { deliveryIds, knownDeliveryIds, ...changes }: TripChanges,
): Promise<Trip> {
  await inTransaction(call, async (tx) => {
    const { trip: before } = await reachTrip(tx, id);
    const trip = { ...before, ...changes };
    if (trip.status === 'stopped') throw new Refusal('trip_stopped');
    await checkAssignment(tx, trip, before);
    if (trip.status === 'active' && trip.driverId !== before.driverId) throw new Refusal('trip_under_way');
    await lockTrails(tx.db, [id]);
    await updateRecord(tx, 'trips', id, changes);
    await seat(tx, trip, 'driver', before.driverId, trip.driverId);
    await seat(tx, trip, 'helper', before.helperId, trip.helperId);
    if (deliveryIds) await arrangeStops(tx, trip, deliveryIds, knownDeliveryIds);
    await refreshPlannedDuration(tx, id);
  });
  return readTrip(call, id);
}

export function removeTrip(call: Call, id: string): Promise<void> {
  return inTransaction(call, async (tx) => {
    if ((await reachTrip(tx, id)).trip.status !== 'planned') throw new Refusal('not_planned');
    await releaseStops(tx, id);
    await updateRecord(tx, 'trips', id, { hidden: 1 });
  });
}

export async function previewPlan(call: Call, plan: PlanBody): Promise<PlanPreview> {
  const from = plan.tripId ? vanPosition(await livePulses(call, [plan.tripId])) : null;
  const legs = await legsThrough(call, await deliveriesInOrder(call, plan.deliveryIds), from);
  const others = plan.date ? (await unfinishedTripsOn(call, plan.date)).filter(({ id }) => id !== plan.tripId) : [];
  return {
    plannedDurationSec: durationOf(legs),
    legs: legs.map((leg) => ({ ...leg, legSec: Math.round(leg.legSec), etaAt: toIso(leg.etaAt) })),
    clashes: (['vehicleId', 'driverId', 'helperId'] as const).flatMap((field) =>
      others.filter((other) => plan[field] && other[field] === plan[field]).map(({ id }) => ({ field, tripId: id })),
    ),
  };
}
