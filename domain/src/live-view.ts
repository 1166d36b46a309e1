import { plainText } from './plain-text.ts';
import { fromIso, type Instant } from './time.ts';
import { STALE_AFTER_MS, type TrackingState } from './tracking-status.ts';
import type { LiveMember, LiveTrip } from './wire/tracking.ts';

/** A crew member as they stand now, some time after the server last spoke of them. */
export interface WatchedMember extends LiveMember {
  /** The position is over two minutes old, whatever the state. */
  stale: boolean;
  /** The server last said online, and the position has gone stale since. That tells nothing about their phone. */
  unconfirmed: boolean;
}

export interface WatchedTrip extends LiveTrip {
  crew: WatchedMember[];
  /** Zero when all is well. */
  urgency: number;
}

const STATE_URGENCY: Record<TrackingState, number> = {
  online: 0,
  paused: 1,
  stale: 2,
  offline: 4,
  gps_off: 5,
  permission_denied: 5,
};
const APART_URGENCY = 3;

const urgencyOf = (state: TrackingState, apart: boolean): number =>
  Math.max(STATE_URGENCY[state], apart ? APART_URGENCY : 0);

function watchMember(member: LiveMember, serverNow: Instant): WatchedMember {
  const stale = member.fix !== null && serverNow - fromIso(member.fix.recordedAt) >= STALE_AFTER_MS;
  const unconfirmed = stale && member.state === 'online';
  return { ...member, stale, unconfirmed, state: unconfirmed ? 'stale' : member.state };
}

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);
const sortName = (trip: LiveTrip): string =>
  trip.vehicle.label.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(8, '0')) + trip.id;

/** By vehicle, Van 2 before Van 10. Apart from `watchTrips`, since it changes only with a new answer. */
export function inVehicleOrder(trips: readonly LiveTrip[]): LiveTrip[] {
  return trips
    .map((trip) => ({ trip, name: sortName(trip) }))
    .sort((a, b) => compareText(a.name, b.name))
    .map(({ trip }) => trip);
}

/** Problems first, and otherwise in the order given. */
export function watchTrips(trips: readonly LiveTrip[], serverNow: Instant): WatchedTrip[] {
  return trips
    .map((trip) => {
      const crew = trip.crew.map((member) => watchMember(member, serverNow));
      return { ...trip, crew, urgency: Math.max(0, ...crew.map(({ state }) => urgencyOf(state, trip.crewApart))) };
    })
    .sort((a, b) => b.urgency - a.urgency);
}

const plain = (text: string): string => plainText(text).replace(/-/g, '');

/** Every typed word is in the vehicle, a name or the next stop, whatever the case, accents and hyphens. */
export function searchTrips<Found extends LiveTrip>(trips: Found[], typed: string): Found[] {
  const words = plain(typed).split(/\s+/).filter(Boolean);
  if (words.length === 0) return trips;
  return trips.filter(({ vehicle, crew, nextStop }) => {
    const known = [vehicle.label, vehicle.plate.replace(/ /g, ''), nextStop?.customerName, nextStop?.address];
    const text = plain([...known, ...crew.map(({ name }) => name)].join(' '));
    return words.every((word) => text.includes(word));
  });
}
