import { isCrewRole } from '@fleet/domain/statuses';
import type { Instant } from '@fleet/domain/time';
import { wasActiveAt, wasAboardAt, type Visit } from '@fleet/domain/trip';
import type { DeliveryRow, TripRow } from '../../database/tables.ts';
import { findDeliveries, type DeliveryRecord } from '../../repositories/deliveries.ts';
import { wasOnTripOf } from '../../repositories/placements.ts';
import { findRecord } from '../../repositories/records.ts';
import { trailsOf, type NamedTrail } from '../../repositories/trails.ts';
import type { Call } from './call.ts';
import { found, Refusal } from './refusal.ts';

// Who reaches which record. What is not theirs reads as missing.

export interface TripAndCrew {
  trip: TripRow;
  trails: NamedTrail[];
  /** The caller's part, when they are crew. */
  own: NamedTrail | undefined;
}

/** Dispatchers reach every trip, and crew those that they are or were on. */
async function reachPastTrip(call: Call, id: string): Promise<TripAndCrew> {
  const trip = found(await findRecord(call, 'trips', id));
  const trails = await trailsOf(call, [id]);
  const own = trails.find(({ userId }) => userId === call.userId);
  if (call.role !== 'dispatcher' && !(own && isCrewRole(call.role))) throw new Refusal('not_found');
  return { trip, trails, own };
}

export async function reachTrip(call: Call, id: string): Promise<TripAndCrew> {
  const reached = await reachPastTrip(call, id);
  if (reached.trip.hidden) throw new Refusal('not_found');
  return reached;
}

/** Crew read a stop only while it is on a trip of theirs: what another crew does with it is not their business. */
export async function reachDelivery(call: Call, id: string): Promise<DeliveryRecord> {
  const delivery = found((await findDeliveries(call, [id]))[0]);
  if (isCrewRole(call.role)) await reachTrip(call, found(delivery.tripId));
  if (delivery.hidden || (call.role === 'customer' && delivery.customerUserId !== call.userId))
    throw new Refusal('not_found');
  return delivery;
}

type OnTrip = Pick<DeliveryRow, 'tripId'>;

/** Of a stop that they read, crew see nothing that happened on its other trips. */
export const reachesEvidence = (call: Call, stop: OnTrip, { tripId }: OnTrip): boolean =>
  call.role === 'dispatcher' || tripId === null || tripId === stop.tripId;

/** Crew get a verdict on any stop that was ever on a trip of theirs, even one that is deleted now. */
export async function reachPastStop(call: Call, id: string): Promise<DeliveryRow> {
  if (!(await wasOnTripOf(call, id, call.userId))) throw new Refusal('not_found');
  return found(await findRecord(call, 'deliveries', id));
}

export interface CrewVisit extends TripAndCrew {
  own: NamedTrail;
  stop: DeliveryRow;
  visit: Visit;
}

/** Where a check-in or a proof stands, at the time that it happened. */
export async function reachVisit(call: Call, deliveryId: string, tripId: string, at: Instant): Promise<CrewVisit> {
  const stop = await reachPastStop(call, deliveryId);
  const { trip, trails, own: part } = await reachPastTrip(call, tripId);
  const own = found(part);
  const tripActive = wasActiveAt(trip, at);
  const swappedOut = tripActive && !wasAboardAt(trip, own.spells, at);
  return {
    trip,
    trails,
    own,
    stop,
    visit: { status: stop.status, onTrip: stop.tripId === tripId && !swappedOut, tripActive },
  };
}
