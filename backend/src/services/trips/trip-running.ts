import { actionTime, CLOCK_TOLERANCE_MS } from '@fleet/domain/clock';
import { fromIso, type Instant } from '@fleet/domain/time';
import { refuseStart, refuseStop } from '@fleet/domain/trip';
import type { StartBody, StopBody } from '@fleet/domain/wire/crew-actions';
import type { Trip } from '@fleet/domain/wire/trips';
import type { Phrase } from '@fleet/domain/wording/say';
import { routeStopsOf } from '../../repositories/deliveries.ts';
import { deleteFixesAfter, lastGoodFixes } from '../../repositories/fixes.ts';
import { updateRecord } from '../../repositories/records.ts';
import { lockTrails, updateTrail, type Trail } from '../../repositories/trails.ts';
import { reachTrip, type TripAndCrew } from '../common/access.ts';
import { once, type Call } from '../common/call.ts';
import { recordEvent } from '../common/history.ts';
import { invalidField, Refusal, refuseIf } from '../common/refusal.ts';
import { checkInFields, openOnly, settleTrip } from '../deliveries/stop-changes.ts';
import { refuseIfBusy, unseatFormerHelper } from './trip-crew.ts';
import { refreshPlannedDuration } from './etas.ts';
import { readTrip } from './trip-reading.ts';

async function takeCharge(call: Call, id: string): Promise<TripAndCrew> {
  const reached = await reachTrip(call, id);
  if (call.role !== 'dispatcher' && reached.trip.driverId !== call.userId) throw new Refusal('wrong_role');
  await lockTrails(call.db, [id]);
  return reached;
}

export async function startTrip(call: Call, id: string, body: StartBody): Promise<Trip> {
  await once(call, body.clientId, `start ${id}`, async (tx) => {
    const { trip, trails } = await takeCharge(tx, id);
    refuseIf(refuseStart(trip.status, await routeStopsOf(tx, [id])));
    const helperId = await unseatFormerHelper(tx, trip);
    for (const member of trails.filter(({ userId }) => userId === trip.driverId || userId === helperId)) {
      await refuseIfBusy(tx, member.userId);
      await updateTrail(tx, member.id, { live: 1 });
    }
    const at = actionTime(fromIso(body.at ?? null), tx.arrival);
    await refreshPlannedDuration(tx, id, body.from ?? null);
    await updateRecord(tx, 'trips', id, { status: 'active', startedAt: at });
    await recordEvent(tx, { kind: 'trip_started', phrase: { key: 'event.trip_started' }, tripId: id, at });
    await settleTrip(tx, id, at);
    return id;
  });
  return readTrip(call, id);
}

/** A Stop that uploads late takes back the fixes recorded after it. */
async function endTrail(call: Call, trail: Trail, stoppedAt: Instant): Promise<void> {
  const lastMoment = stoppedAt + CLOCK_TOLERANCE_MS;
  await deleteFixesAfter(call.db, trail.id, lastMoment);
  const [marker = null, previous = null] = await lastGoodFixes(call.db, trail.id, lastMoment, 2);
  await updateTrail(call, trail.id, { live: 0, head: { marker, previous, doubt: null } });
}

export async function stopTrip(call: Call, id: string, { clientId, note, ...body }: StopBody): Promise<Trip> {
  await once(call, clientId, `stop ${id}`, async (tx) => {
    const { trip, trails } = await takeCharge(tx, id);
    if (tx.role === 'dispatcher' && !note) throw invalidField('note', { key: 'field.required' });
    refuseIf(refuseStop(trip.status));
    const at = Math.max(actionTime(fromIso(body.at ?? null), tx.arrival), trip.startedAt ?? 0);
    await updateRecord(tx, 'trips', id, { status: 'stopped', stoppedAt: at });
    for (const trail of trails) await endTrail(tx, trail, at);
    for (const stop of openOnly(await routeStopsOf(tx, [id]))) {
      await updateRecord(tx, 'deliveries', stop.id, { ...checkInFields(undefined), leftAt: at });
      await recordEvent(tx, { kind: 'returned', phrase: { key: 'event.returned' }, deliveryId: stop.id, at });
    }
    await settleTrip(tx, id, at);
    const phrase: Phrase = note
      ? { key: 'event.trip_stopped_with_note', values: { note } }
      : { key: 'event.trip_stopped' };
    await recordEvent(tx, { kind: 'trip_stopped', phrase, tripId: id, at });
    return id;
  });
  return readTrip(call, id);
}
