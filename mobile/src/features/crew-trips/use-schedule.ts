import { isStillToVisit } from '@fleet/domain/stop-order';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Trip } from '@fleet/domain/wire/trips';
import { useCrew, type CrewState } from '../../store/crew';
import type { StopRef } from '../../sync/crew-actions';
import { engineFor } from '../../sync/current-engine';
import { useAccount } from '../account/use-account';

export function useScheduleRefresh(): () => Promise<unknown> {
  const account = useAccount();
  return () => engineFor(account).refresh();
}

export const tripWithId = ({ trips }: CrewState, tripId: string): Trip | undefined =>
  trips?.find(({ id }) => id === tripId);

export const stopAt = (state: CrewState, { tripId, deliveryId }: StopRef): Delivery | undefined =>
  tripWithId(state, tripId)?.stops.find(({ id }) => id === deliveryId);

/** Nobody has checked in there yet. */
export const isStillToReach = (stop: Delivery): boolean => isStillToVisit(stop) && stop.checkInAt === null;

export const refOf = (trip: Trip, stop: Delivery): StopRef => ({ tripId: trip.id, deliveryId: stop.id });

export const useCrewTrip = (tripId: string): Trip | undefined => useCrew((state) => tripWithId(state, tripId));

export const useCrewStop = (ref: StopRef): Delivery | undefined => useCrew((state) => stopAt(state, ref));

export const useDrives = (trip: Trip): boolean => useAccount().user.id === trip.driverId;

/** The other person in the van. */
export const useCrewmate = (trip: Trip): Trip['helper'] => (useDrives(trip) ? trip.helper : trip.driver);
