import { arrivalTimes, plannedDurationSec, setOffWithoutPosition } from '@fleet/domain/eta';
import type { Point } from '@fleet/domain/geo';
import { isStillToVisit } from '@fleet/domain/stop-order';
import type { Instant } from '@fleet/domain/time';
import { routeStopsOf, type RouteStop } from '../../repositories/deliveries.ts';
import { findRecord, updateRecord } from '../../repositories/records.ts';
import type { Trail } from '../../repositories/trails.ts';
import type { Call } from '../common/call.ts';
import { inOrderOfRule } from '../deliveries/stop-changes.ts';

export interface Leg {
  deliveryId: string;
  legSec: number;
  etaAt: Instant;
}

/** The driver's position, else the helper's. `crew` is those aboard now, driver first. */
export const vanPosition = (crew: readonly Pick<Trail, 'head'>[]): Point | null =>
  crew.find(({ head }) => head.marker)?.head.marker ?? null;

/** The way through the stops that are still to visit. */
export async function legsThrough(
  { router, arrival }: Call,
  stops: readonly RouteStop[],
  from: Point | null,
): Promise<Leg[]> {
  const open = stops.filter((stop) => isStillToVisit(inOrderOfRule(stop)));
  const [first] = open;
  if (!first) return [];
  const legsSec = from ? await router.legsSec([from, ...open]) : [0, ...(await router.legsSec(open))];
  const setOffAt = from ? arrival.receivedAt : setOffWithoutPosition(arrival.receivedAt, first.windowStart);
  const etas = arrivalTimes(setOffAt, legsSec);
  return open.map(({ id }, index) => ({ deliveryId: id, legSec: legsSec[index] ?? 0, etaAt: etas[index] ?? setOffAt }));
}

export const durationOf = (legs: readonly Leg[]): number => plannedDurationSec(legs.map(({ legSec }) => legSec));

/** The plan follows every edit until Start, which freezes it. */
export async function refreshPlannedDuration(
  call: Call,
  tripId: string | null,
  from: Point | null = null,
): Promise<void> {
  if (tripId === null || (await findRecord(call, 'trips', tripId))?.status !== 'planned') return;
  const legs = await legsThrough(call, await routeStopsOf(call, [tripId]), from);
  await updateRecord(call, 'trips', tripId, { plannedDurationSec: durationOf(legs) });
}
