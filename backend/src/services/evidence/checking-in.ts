import {
  describeAttempt,
  figuresOf,
  isBadPosition,
  isLeftBehind,
  judgeCheckIn,
  standingCheckIn,
} from '@fleet/domain/check-in';
import { flagsOf, WITNESS_WINDOW_MS } from '@fleet/domain/check-in-evidence';
import { actionTime, corrected } from '@fleet/domain/clock';
import { fromIso, type Instant } from '@fleet/domain/time';
import type { CheckInAnswer, CheckInBody } from '@fleet/domain/wire/crew-actions';
import type { CheckInRow } from '../../database/tables.ts';
import { checkInsOf } from '../../repositories/evidence.ts';
import { lastGoodFixes } from '../../repositories/fixes.ts';
import { insertRecord, updateRecord } from '../../repositories/records.ts';
import { newId } from '../../repositories/scope.ts';
import { lockTrails, updateTrail } from '../../repositories/trails.ts';
import { reachVisit, type CrewVisit } from '../common/access.ts';
import { once, type Call } from '../common/call.ts';
import { recordEvent } from '../common/history.ts';
import { found, Refusal } from '../common/refusal.ts';
import { presentCheckIn, presentDelivery } from '../deliveries/delivery-views.ts';
import { changeAndNotify, checkInFields } from '../deliveries/stop-changes.ts';
import { pinTravelSinceM } from './moved-pin.ts';
import { releaseHeldProof } from './proof-effects.ts';
import { hearWitness } from './witnessing.ts';

async function keepAttempt(
  call: Call,
  { stop, trip, trails, own, visit }: CrewVisit,
  at: Instant,
  { fix: sent }: CheckInBody,
): Promise<CheckInRow> {
  const { lat, lon, accuracyM } = sent;
  const fix = { lat, lon, accuracyM, recordedAt: corrected(fromIso(sent.recordedAt), call.arrival) };
  const [lastGoodFix = null] = await lastGoodFixes(call.db, own.id, at, 1);
  const missedPins = (await checkInsOf(call, stop.id))
    .filter((earlier) => isBadPosition(earlier) || (earlier.tripId === trip.id && isLeftBehind(earlier, stop)))
    .map(({ pinLat, pinLon }) => ({ lat: pinLat, lon: pinLon }));
  const { result, distanceM } = judgeCheckIn(visit, stop, fix);
  const flags = JSON.stringify(
    flagsOf({
      at,
      fix,
      mocked: sent.mocked === true,
      skewMs: call.arrival.skewMs,
      lastGoodFix,
      pin: stop,
      missedPins,
      pinTravelM: result === 'too_far' ? await pinTravelSinceM(call, stop.id, at) : 0,
    }),
  );
  const attempt = { role: own.role, at, lat, lon, flags };

  await lockTrails(call.db, [trip.id]);
  for (const other of trails.filter(({ role }) => role !== own.role)) {
    await updateTrail(call, other.id, { witnessUntil: Math.max(other.witnessUntil, at + WITNESS_WINDOW_MS) });
  }
  return insertRecord(call, 'checkIns', {
    ...{ id: newId(), deliveryId: stop.id, tripId: trip.id, userId: call.userId, receivedAt: call.arrival.receivedAt },
    ...{ ...attempt, accuracyM, distanceM, result, pinLat: stop.lat, pinLon: stop.lon },
    ...(await hearWitness(call, trails, attempt)),
  });
}

async function applyAttempt(call: Call, { stop, trip }: CrewVisit, attempt: CheckInRow): Promise<void> {
  const attempts = await checkInsOf(call, stop.id);
  const standing = standingCheckIn(attempts, trip.id, stop);
  if (attempt.result !== 'accepted') {
    // Once either phone has checked in on this trip, the other's trouble keeps nobody waiting.
    if (isBadPosition(attempt) && !standing)
      await updateRecord(call, 'deliveries', stop.id, { refusedAt: Math.max(attempt.at, stop.refusedAt ?? 0) });
    return;
  }
  const changes = { refusedAt: null, ...(trip.status === 'active' && checkInFields(standing)) };
  if (trip.status === 'active' && stop.status !== 'arrived')
    await changeAndNotify(call, stop, { ...changes, status: 'arrived' });
  else await updateRecord(call, 'deliveries', stop.id, changes);
  await releaseHeldProof(call, stop, trip, found(standing));
}

/** A refused attempt is kept too, so the refusal is raised only after its transaction. */
export async function checkIn(call: Call, id: string, body: CheckInBody): Promise<CheckInAnswer> {
  const attemptId = await once(call, body.clientId, `check-in ${id}`, async (tx) => {
    const at = actionTime(fromIso(body.at ?? null), tx.arrival);
    const reached = await reachVisit(tx, id, body.tripId, at);
    const attempt = await keepAttempt(tx, reached, at, body);
    const kind = attempt.result === 'accepted' ? 'check_in' : 'check_in_refused';
    await recordEvent(tx, { kind, phrase: describeAttempt(attempt), deliveryId: id, tripId: body.tripId, at });
    await applyAttempt(tx, reached, attempt);
    return attempt.id;
  });
  const attempt = found((await checkInsOf(call, id)).find((each) => each.id === attemptId));
  if (attempt.result !== 'accepted')
    throw new Refusal(attempt.result, { values: figuresOf(attempt), extra: figuresOf(attempt) });
  return { delivery: await presentDelivery(call, id), checkIn: presentCheckIn(attempt) };
}
