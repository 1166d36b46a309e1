import { refuseCancel } from '@fleet/domain/cancellation';
import { isClearlyTooFar } from '@fleet/domain/check-in';
import { holdReason } from '@fleet/domain/proof';
import { isFinal } from '@fleet/domain/statuses';
import { settleStops } from '@fleet/domain/stop-order';
import { fromIso, toIso, type Instant } from '@fleet/domain/time';
import { refuseStart, refuseStop, refuseVisit, wasActiveAt, type Visit } from '@fleet/domain/trip';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Trip } from '@fleet/domain/wire/trips';
import type { QueueItem } from '../../store/queue-items';

// Applying an item to a trip that already shows it changes nothing, so a lost answer cannot double anything here.

export function visitOf(trip: Trip, stop: Delivery, at: Instant): Visit {
  const times = { startedAt: fromIso(trip.startedAt), stoppedAt: fromIso(trip.stoppedAt) };
  // A clock that was reset since the Start must not put the present outside a running trip.
  return { status: stop.status, onTrip: true, tripActive: trip.status === 'active' || wasActiveAt(times, at) };
}

function changesToStop(trip: Trip, stop: Delivery, item: QueueItem, at: Instant, userId: string): Partial<Delivery> {
  const visit = visitOf(trip, stop, at);
  switch (item.kind) {
    case 'check_in':
      if (refuseVisit(visit) !== null || stop.checkInAt !== null) return {};
      if (!item.accepted || isClearlyTooFar(stop, item.fix)) return { checkInRefused: true };
      return {
        status: 'arrived',
        checkInAt: toIso(at),
        checkInLat: item.fix.lat,
        checkInLon: item.fix.lon,
        checkInRole: trip.driverId === userId ? 'driver' : 'helper',
        checkInRefused: false,
      };
    case 'proof': {
      if (isFinal(stop.status)) return {};
      const checkInAt = fromIso(stop.checkInAt) ?? (item.checkedIn && trip.status === 'stopped' ? at : null);
      const held = item.progress === 'held' || (item.progress !== 'sent' && holdReason(visit, checkInAt) !== null);
      return held ? { proofHeld: true } : { status: 'delivered', deliveredAt: toIso(at), proofHeld: false };
    }
    case 'cancel':
      return refuseCancel(stop.status, true) === null ? { status: 'cancelled' } : {};
    default:
      return {};
  }
}

const LEFT_OPEN = { etaAt: null, checkInAt: null, checkInLat: null, checkInLon: null, checkInRole: null };

function settled(trip: Trip): Trip {
  const stops = settleStops(trip.status, trip.stops).map((stop) => {
    if (isFinal(stop.status)) return { ...stop, etaAt: null, needsReplanning: false };
    return trip.status === 'stopped' ? { ...stop, ...LEFT_OPEN, needsReplanning: !stop.proofHeld } : stop;
  });
  return { ...trip, stops, closedStopCount: stops.filter((stop) => isFinal(stop.status)).length };
}

/** `at` is the item's time on the server's clock. */
export function applyItem(trip: Trip, item: QueueItem, at: Instant, userId: string): Trip {
  switch (item.kind) {
    case 'status':
      return trip;
    case 'start':
      return refuseStart(trip.status, trip.stops) ? trip : settled({ ...trip, status: 'active', startedAt: toIso(at) });
    case 'stop':
      return refuseStop(trip.status) ? trip : settled({ ...trip, status: 'stopped', stoppedAt: toIso(at) });
    default: {
      const stops = trip.stops.map((stop) =>
        stop.id === item.deliveryId ? { ...stop, ...changesToStop(trip, stop, item, at, userId) } : stop,
      );
      return settled({ ...trip, stops });
    }
  }
}
