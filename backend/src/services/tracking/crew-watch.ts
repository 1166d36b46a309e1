import { GAP_MS } from '@fleet/domain/coverage';
import { APART_FOR_MS, APART_M, areApart, crewDistanceM, lastSharedInstant } from '@fleet/domain/crew-separation';
import type { Reading } from '@fleet/domain/fixes';
import { distanceM } from '@fleet/domain/geo';
import { stopSeenAt } from '@fleet/domain/last-seen';
import {
  isCutOff,
  stateByAge,
  trackingStatus,
  type TrackingFacts,
  type TrackingState,
} from '@fleet/domain/tracking-status';
import type { LiveTrip } from '@fleet/domain/wire/tracking';
import type { Phrase } from '@fleet/domain/wording/say';
import { routeStopsOf } from '../../repositories/deliveries.ts';
import { goodFixesBetween } from '../../repositories/fixes.ts';
import { livePulses, liveTrails, type LiveTrail, type Pulse } from '../../repositories/live-trails.ts';
import type { Call } from '../common/call.ts';
import { groupBy } from '../common/group-by.ts';

export function factsOf({ role, head, report }: Pulse, lastSeenAtStop: number | null = null): TrackingFacts {
  const batteryPct = typeof head.batteryPct === 'number' ? Math.round(head.batteryPct) : null;
  return { role, report, lastSeenAtStop, batteryPct, tripStopped: false, lastFixAt: head.marker?.recordedAt ?? null };
}

const tipOf = ({ head }: Pulse): Reading[] => [head.previous, head.marker].filter((fix) => fix !== null);

/** How far apart the trails' heads put two people, which settles most crews without a look at their fixes. */
function roughDistanceM(driver: Pulse, helper: Pulse): number | null {
  if (!driver.head.marker || !helper.head.marker) return null;
  return crewDistanceM(tipOf(driver), tipOf(helper)) ?? distanceM(driver.head.marker, helper.head.marker);
}

type Separation = Pick<LiveTrip, 'crewApart' | 'crewDistanceM'>;
const NOT_KNOWN: Separation = { crewApart: false, crewDistanceM: null };

async function separationOf({ db }: Call, driver: Pulse, helper: Pulse): Promise<Separation> {
  const roughM = roughDistanceM(driver, helper);
  if (roughM === null) return NOT_KNOWN;
  if (roughM <= APART_M) return { crewApart: false, crewDistanceM: Math.round(roughM) };
  const until = lastSharedInstant(tipOf(driver), tipOf(helper)) ?? 0;
  const recent = ({ id }: Pulse): Promise<Reading[]> =>
    goodFixesBetween(db, id, until - APART_FOR_MS - GAP_MS, until + GAP_MS);
  const [first, second] = [await recent(driver), await recent(helper)];
  return { crewApart: areApart(first, second), crewDistanceM: Math.round(crewDistanceM(first, second) ?? roughM) };
}

export interface WatchedMember {
  trail: LiveTrail;
  state: TrackingState;
  description: Phrase;
  batteryPct: number | null;
}

export interface WatchedCrew extends Separation {
  driver: LiveTrail;
  members: WatchedMember[];
}

/** The crews of the company's active trips, or of some of them. */
export async function watchCrews(call: Call, tripIds?: readonly string[]): Promise<WatchedCrew[]> {
  const now = call.arrival.receivedAt;
  const trails = await liveTrails(call, tripIds);
  const silentTripIds = trails
    .filter(({ head }) => head.marker && stateByAge(head.marker.recordedAt, now) !== 'online')
    .map(({ tripId }) => tripId);
  const stops = groupBy(await routeStopsOf(call, silentTripIds), ({ tripId }) => tripId);
  const watch = (trail: LiveTrail): WatchedMember => {
    const seenAt = trail.head.marker && stopSeenAt(trail.head.marker, stops.get(trail.tripId) ?? []);
    const facts = factsOf(trail, seenAt?.stopOrder);
    return { trail, batteryPct: facts.batteryPct, ...trackingStatus(facts, now) };
  };
  const crews: WatchedCrew[] = [];
  for (const crew of groupBy(trails, ({ tripId }) => tripId).values()) {
    const [driver, helper] = crew;
    if (!driver) continue;
    const members = crew.map(watch);
    const comparable = helper && members.every(({ state }) => state === 'online');
    crews.push({ driver, members, ...(comparable ? await separationOf(call, driver, helper) : NOT_KNOWN) });
  }
  return crews;
}

/** Counts the active trips, and reads in full only the crews that are cut off or seem to be apart. */
export async function watchDoubtfulCrews(call: Call): Promise<{ activeTrips: number; crews: WatchedCrew[] }> {
  const isInDoubt = (crew: Pulse[]): boolean => {
    const [driver, helper] = crew;
    if (crew.some((pulse) => isCutOff(trackingStatus(factsOf(pulse), call.arrival.receivedAt).state))) return true;
    return driver !== undefined && helper !== undefined && (roughDistanceM(driver, helper) ?? 0) > APART_M;
  };
  const all = [...groupBy(await livePulses(call), ({ tripId }) => tripId)];
  const tripIds = all.filter(([, crew]) => isInDoubt(crew)).map(([tripId]) => tripId);
  return { activeTrips: all.length, crews: await watchCrews(call, tripIds) };
}
