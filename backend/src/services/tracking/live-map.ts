import { CHECK_IN_RADIUS_M } from '@fleet/domain/check-in';
import { GAP_MS } from '@fleet/domain/coverage';
import { APART_FOR_MS, APART_M, areApart, crewDistanceM, lastSharedInstant } from '@fleet/domain/crew-separation';
import type { Reading } from '@fleet/domain/fixes';
import { distanceM } from '@fleet/domain/geo';
import { nextStopOf } from '@fleet/domain/stop-order';
import { toIso } from '@fleet/domain/time';
import { stateByAge, trackingStatus, type TrackingFacts } from '@fleet/domain/tracking-status';
import type { LiveMap, LiveMember, LiveTrip, WirePosition } from '@fleet/domain/wire/tracking';
import { say } from '@fleet/domain/wording/say';
import { leadingStops, routeStopsOf, type RouteStop } from '../../repositories/deliveries.ts';
import { goodFixesBetween } from '../../repositories/fixes.ts';
import { activeTripIdOf, liveTrails, type LiveTrail, type Trail } from '../../repositories/trails.ts';
import type { Call } from '../common/call.ts';
import { groupBy } from '../common/group-by.ts';
import { inOrderOfRule } from '../deliveries/stop-changes.ts';
import { legsThrough, vanPosition } from '../trips/etas.ts';

export const presentPosition = ({ lat, lon, accuracyM, recordedAt }: Reading): WirePosition => ({
  lat,
  lon,
  accuracyM,
  recordedAt: toIso(recordedAt),
});

export function factsOf(
  { role, head, report }: Pick<Trail, 'role' | 'head' | 'report'>,
  lastSeenAtStop: number | null,
): TrackingFacts {
  const batteryPct = typeof head.batteryPct === 'number' ? Math.round(head.batteryPct) : null;
  return { role, report, lastSeenAtStop, batteryPct, tripStopped: false, lastFixAt: head.marker?.recordedAt ?? null };
}

function stopNear(marker: Reading | null, stops: readonly RouteStop[]): number | null {
  const near = marker
    ? stops
        .map((stop) => ({ stop, metres: distanceM(stop, marker) }))
        .filter(({ metres }) => metres <= CHECK_IN_RADIUS_M)
    : [];
  return near.sort((a, b) => a.metres - b.metres)[0]?.stop.stopOrder ?? null;
}

type Separation = Pick<LiveTrip, 'crewApart' | 'crewDistanceM'>;

/** The trails' heads settle most crews. Only those who seem far apart cost a look at their last minutes. */
async function separationOf({ db }: Call, driver: LiveTrail, helper: LiveTrail): Promise<Separation> {
  const tip = ({ head }: LiveTrail): Reading[] => [head.previous, head.marker].filter((fix) => fix !== null);
  const until = lastSharedInstant(tip(driver), tip(helper));
  if (until === null || !driver.head.marker || !helper.head.marker) return { crewApart: false, crewDistanceM: null };
  const roughM = crewDistanceM(tip(driver), tip(helper)) ?? distanceM(driver.head.marker, helper.head.marker);
  if (roughM <= APART_M) return { crewApart: false, crewDistanceM: Math.round(roughM) };
  const recent = ({ id }: LiveTrail): Promise<Reading[]> =>
    goodFixesBetween(db, id, until - APART_FOR_MS - GAP_MS, until + GAP_MS);
  const [first, second] = [await recent(driver), await recent(helper)];
  return { crewApart: areApart(first, second), crewDistanceM: Math.round(crewDistanceM(first, second) ?? roughM) };
}

export interface WatchedCrew extends Separation {
  driver: LiveTrail;
  members: { trail: LiveTrail; shown: LiveMember }[];
}

/** The crews of the company's active trips, or of one of them. */
export async function watchCrews(call: Call, tripId?: string): Promise<WatchedCrew[]> {
  const now = call.arrival.receivedAt;
  const trails = await liveTrails(call, tripId);
  const silent = trails.filter(({ head }) => head.marker && stateByAge(head.marker.recordedAt, now) !== 'online');
  const stops = groupBy(
    await routeStopsOf(
      call,
      silent.map((trail) => trail.tripId),
    ),
    (stop) => stop.tripId,
  );
  const show = (trail: LiveTrail): LiveMember => {
    const { userId, name, role, phone, head } = trail;
    const facts = factsOf(trail, stopNear(head.marker, stops.get(trail.tripId) ?? []));
    const { state, description } = trackingStatus(facts, now);
    return {
      userId,
      name,
      role,
      phone,
      state,
      description: say(call.language, description),
      fix: head.marker && presentPosition(head.marker),
      batteryPct: facts.batteryPct,
    };
  };
  const crews: WatchedCrew[] = [];
  for (const crew of groupBy(trails, (trail) => trail.tripId).values()) {
    const [driver, helper] = crew;
    if (!driver) continue;
    const members = crew.map((trail) => ({ trail, shown: show(trail) }));
    const comparable = helper && members.every(({ shown }) => shown.state === 'online');
    crews.push({
      driver,
      members,
      ...(comparable ? await separationOf(call, driver, helper) : { crewApart: false, crewDistanceM: null }),
    });
  }
  return crews;
}

export async function readLiveMap(call: Call): Promise<LiveMap> {
  const live: LiveMap = { serverTime: toIso(call.arrival.receivedAt), trips: [] };
  const ownTripId = call.role === 'dispatcher' ? undefined : await activeTripIdOf(call, call.userId);
  if (call.role !== 'dispatcher' && ownTripId === undefined) return live;
  const leading = groupBy(await leadingStops(call, ownTripId), (stop) => stop.tripId);
  for (const { driver, members, crewApart, crewDistanceM } of await watchCrews(call, ownTripId)) {
    const next = nextStopOf((leading.get(driver.tripId) ?? []).map(inOrderOfRule));
    const [leg] = next
      ? await legsThrough(call, [{ ...next, proofHeld: 0 }], vanPosition(members.map(({ trail }) => trail)))
      : [];
    live.trips.push({
      id: driver.tripId,
      vehicle: { id: driver.vehicleId, plate: driver.plate, label: driver.label },
      startedAt: toIso(driver.startedAt ?? 0),
      nextStop: next
        ? {
            id: next.id,
            stopOrder: next.stopOrder,
            customerName: next.customerName,
            address: next.address,
            lat: next.lat,
            lon: next.lon,
            status: next.status,
            etaAt: toIso(leg?.etaAt ?? null),
          }
        : null,
      crewApart,
      crewDistanceM,
      crew: members.map(({ shown }) => shown),
    });
  }
  return live;
}
