import { figuresOf } from '@fleet/domain/check-in';
import { doubtsOf, type CheckInFlag } from '@fleet/domain/check-in-evidence';
import { describeHold } from '@fleet/domain/proof';
import type { ExceptionKind } from '@fleet/domain/statuses';
import { MINUTE, type Instant } from '@fleet/domain/time';
import { isTrackingLost } from '@fleet/domain/tracking-status';
import type { FleetException } from '@fleet/domain/wire/overview';
import type { Phrase } from '@fleet/domain/wording/say';
import * as troubles from '../../repositories/troubles.ts';
import { calendarOf } from '../common/calendar.ts';
import type { Call } from '../common/call.ts';
import { watchDoubtfulCrews, type WatchedCrew } from '../tracking/crew-watch.ts';

interface Finding extends Omit<FleetException, 'at' | 'description'> {
  at: Instant;
  subject: string;
  what: Phrase | Phrase[];
}

function about<Row extends troubles.Trouble>(
  kind: ExceptionKind,
  rows: readonly Row[],
  what: (row: Row) => Finding['what'],
): Finding[] {
  return rows.map((row) => ({
    kind,
    at: row.at,
    deliveryId: row.deliveryId,
    tripId: row.tripId,
    userId: null,
    subject: row.customerName,
    what: what(row),
  }));
}

async function deliveryFindings(call: Call): Promise<Finding[]> {
  const now = call.arrival.receivedAt;
  const calendar = await calendarOf(call);
  const today = calendar.bounds(calendar.clockAt(now).date);
  const closed = await troubles.closedInTrouble(call, today);
  return [
    ...about(
      'cancelled',
      closed.filter((row) => row.reasonCode),
      (row) => ({ key: `reason.${row.reasonCode ?? 'other'}` }),
    ),
    ...about(
      'late',
      closed.filter((row) => !row.reasonCode),
      (row) => ({ key: 'exception.delivered_late', values: { minutes: Math.ceil((row.at - row.windowEnd) / MINUTE) } }),
    ),
    ...about('late', await troubles.overdueDeliveries(call, now), () => ({ key: 'exception.overdue' })),
    ...about('needs_replanning', await troubles.leftDeliveries(call), () => ({ key: 'exception.needs_replanning' })),
    ...about('check_in_refused', await troubles.refusedCheckIns(call), (row) => ({
      key: row.result === 'weak_gps' ? 'exception.weak_gps' : 'exception.too_far',
      values: figuresOf(row),
    })),
    ...about('check_in_flagged', await troubles.doubtfulCheckIns(call, today), (row) =>
      doubtsOf({ ...row, flags: JSON.parse(row.flags) as CheckInFlag[] }),
    ),
    ...about('proof_held', await troubles.heldProofs(call), (row) =>
      describeHold(row.receiverName, row.holdReason ?? 'not_checked_in'),
    ),
    ...about('notice_failed', await troubles.failedNotices(call, today), () => ({ key: 'exception.notice_failed' })),
  ];
}

function crewFindings({ driver, members, crewApart, crewDistanceM }: WatchedCrew, now: Instant): Finding[] {
  const { tripId, label } = driver;
  const findings: Finding[] = [];
  for (const { trail, state, description } of members) {
    const since = Math.max(trail.startedAt ?? 0, trail.spells.at(-1)?.from ?? 0);
    if (!isTrackingLost(state, since, now)) continue;
    const at = Math.max(since, trail.head.marker?.recordedAt ?? 0, trail.report?.at ?? 0);
    findings.push({
      kind: 'tracking_lost',
      at,
      deliveryId: null,
      tripId,
      userId: trail.userId,
      subject: `${trail.name} (${label})`,
      what: description,
    });
  }
  const helper = members[1]?.trail;
  if (crewApart && helper?.head.marker) {
    const what: Phrase = { key: 'exception.crew_apart', values: { distanceM: crewDistanceM ?? 0 } };
    findings.push({
      kind: 'crew_apart',
      at: helper.head.marker.recordedAt,
      deliveryId: null,
      tripId,
      userId: helper.userId,
      subject: label,
      what,
    });
  }
  return findings;
}

/** Today's findings, each kind once for a delivery or a person: the newest. */
export async function survey(call: Call): Promise<{ activeTrips: number; findings: Map<string, Finding> }> {
  const { activeTrips, crews } = await watchDoubtfulCrews(call);
  const findings = new Map<string, Finding>();
  for (const finding of [
    ...crews.flatMap((crew) => crewFindings(crew, call.arrival.receivedAt)),
    ...(await deliveryFindings(call)),
  ]) {
    const id = `${finding.kind} ${finding.deliveryId ?? finding.userId}`;
    if (finding.at >= (findings.get(id)?.at ?? -Infinity)) findings.set(id, finding);
  }
  return { activeTrips, findings };
}
