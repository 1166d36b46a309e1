import { isFinal, type DeliveryStatus, type TripStatus } from './statuses.ts';

export interface OrderedStop {
  status: DeliveryStatus;
  /** A signature waits for the dispatcher, so the van has no reason to go there again. */
  proofHeld: boolean;
}

export const isStillToVisit = (stop: OrderedStop): boolean => !isFinal(stop.status) && !stop.proofHeld;

export function nextStopOf<Stop extends OrderedStop>(stops: readonly Stop[]): Stop | undefined {
  return stops.find(isStillToVisit);
}

/** The status that a stop must have, given its trip's status and the trip's next stop. */
function settledStatus(trip: TripStatus, stop: OrderedStop, next: OrderedStop | undefined): DeliveryStatus {
  if (isFinal(stop.status)) return stop.status;
  if (trip !== 'active') return 'assigned';
  if (stop.status === 'arrived' || (stop.proofHeld && stop.status !== 'pending')) return stop.status;
  return stop === next ? 'en_route' : 'assigned';
}

/** Restores the order's rule after any change. Stops that keep their status are returned as they are. */
export function settleStops<Stop extends OrderedStop>(trip: TripStatus, stops: readonly Stop[]): Stop[] {
  const next = nextStopOf(stops);
  return stops.map((stop) => {
    const status = settledStatus(trip, stop, next);
    return status === stop.status ? stop : { ...stop, status };
  });
}
