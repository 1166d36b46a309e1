import { holdReason, type HoldReason } from '@fleet/domain/proof';
import { fromIso } from '@fleet/domain/time';
import { useCrew } from '../../store/crew';
import type { StopRef } from '../../sync/crew-actions';
import { visitOf } from '../../sync/view/apply-item';
import { stopAt, tripWithId } from '../crew-trips/use-schedule';

/** Why a signature taken now would go for review instead of delivering. */
export const useHoldReason = (ref: StopRef): HoldReason | null =>
  useCrew((state) => {
    const [trip, stop] = [tripWithId(state, ref.tripId), stopAt(state, ref)];
    if (!trip || !stop) return state.trips && 'not_on_trip';
    const reason = holdReason(visitOf(trip, stop, Date.now() - state.skewMs), fromIso(stop.checkInAt));
    // Stop clears the check-in, so the Stop is the cause to name.
    return reason === 'not_checked_in' && trip.status === 'stopped' ? 'trip_not_active' : reason;
  });
