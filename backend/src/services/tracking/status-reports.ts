import { reportTime } from '@fleet/domain/clock';
import { fromIso, toIso } from '@fleet/domain/time';
import { describeReport, trackingStatus } from '@fleet/domain/tracking-status';
import { wasAboardAt } from '@fleet/domain/trip';
import type { StatusReportBody, TrackingStatus } from '@fleet/domain/wire/tracking';
import { say } from '@fleet/domain/wording/say';
import { updateTrail } from '../../repositories/trails.ts';
import { reachTrip } from '../common/access.ts';
import { once, type Call } from '../common/call.ts';
import { recordEvent } from '../common/history.ts';
import { found } from '../common/refusal.ts';
import { factsOf } from './crew-watch.ts';

/** A report from outside the person's time on the active trip is answered and not kept: it is nothing to mend. */
export async function reportStatus(call: Call, tripId: string, body: StatusReportBody): Promise<TrackingStatus> {
  const at = await once(call, body.clientId, `status ${tripId}`, async (tx) => {
    const { trip, own } = await reachTrip(tx, tripId);
    const { id, role, spells, report: last } = found(own);
    const report = {
      state: body.state,
      cause: body.cause ?? null,
      description: body.description ?? null,
      at: reportTime(fromIso(body.at ?? null), tx.arrival),
    };
    if (!wasAboardAt(trip, spells, report.at)) return report.at;
    if (report.at >= (last?.at ?? 0)) await updateTrail(tx, id, { report });
    await recordEvent(tx, { kind: 'tracking', phrase: describeReport(role, report), tripId, at: report.at });
    return report.at;
  });
  const { trip, own } = await reachTrip(call, tripId);
  const { state, description } = trackingStatus(
    { ...factsOf(found(own)), tripStopped: trip.status === 'stopped' },
    call.arrival.receivedAt,
  );
  return { userId: call.userId, tripId, state, description: say(call.language, description), updatedAt: toIso(at) };
}
