import { CLOCK_TOLERANCE_MS } from './clock.ts';
import { isFinal, type DeliveryStatus, type TripStatus } from './statuses.ts';
import { HOUR, type Instant } from './time.ts';

export const MAX_STOPS = 200;
/** How long a helper's "Join trip" keeps their phone ready for a Start. */
export const JOIN_LAPSES_MS = 12 * HOUR;

export interface TripTimes {
  startedAt: Instant | null;
  stoppedAt: Instant | null;
}

/** A stretch of time. A null end is open. */
export interface Span {
  from: Instant | null;
  to: Instant | null;
}

export function isWithin(span: Span, at: Instant): boolean {
  return at >= (span.from ?? -Infinity) - CLOCK_TOLERANCE_MS && at <= (span.to ?? Infinity) + CLOCK_TOLERANCE_MS;
}

export function wasActiveAt(trip: TripTimes, at: Instant): boolean {
  return trip.startedAt !== null && isWithin({ from: trip.startedAt, to: trip.stoppedAt }, at);
}

/** Whether someone with these spells on a trip's crew was on it, and it was active, at an instant. */
export function wasAboardAt(trip: TripTimes, spells: readonly Span[], at: Instant): boolean {
  return wasActiveAt(trip, at) && spells.some((spell) => isWithin(spell, at));
}

/** A person's spells cut to the trip's active time, up to now. */
export function timeAboard(trip: TripTimes, spells: readonly Span[], now: Instant): { from: Instant; to: Instant }[] {
  const { startedAt, stoppedAt } = trip;
  if (startedAt === null) return [];
  return spells
    .map(({ from, to }) => ({
      from: Math.max(from ?? startedAt, startedAt),
      to: Math.min(to ?? now, stoppedAt ?? now),
    }))
    .filter(({ from, to }) => to >= from);
}

export function refuseStart(
  status: TripStatus,
  stops: readonly { status: DeliveryStatus }[],
): 'not_planned' | 'no_stops' | null {
  if (status !== 'planned') return 'not_planned';
  return stops.every((stop) => isFinal(stop.status)) ? 'no_stops' : null;
}

export function refuseStop(status: TripStatus): 'trip_not_active' | null {
  return status === 'active' ? null : 'trip_not_active';
}

/** What a check-in and a proof both need of the stop and the trip, in the order that it is tested. */
export interface Visit {
  status: DeliveryStatus;
  onTrip: boolean;
  tripActive: boolean;
}
type VisitRefusal = 'already_final' | 'not_on_trip' | 'trip_not_active';

export function refuseVisit(visit: Visit): VisitRefusal | null {
  if (isFinal(visit.status)) return 'already_final';
  if (!visit.onTrip) return 'not_on_trip';
  return visit.tripActive ? null : 'trip_not_active';
}
