import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Trip } from '@fleet/domain/wire/trips';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCrew, type CrewState } from '../../store/crew';
import { useSession } from '../../store/session';
import type { StopRef } from '../../sync/crew-actions';
import { engineFor } from '../../sync/current-engine';
import { runCrewSync } from '../../sync/foreground';
import { useAccount } from '../account/use-account';
import { useFormats } from '../format';

/** Uploads, polls and shares for as long as the crew's screens are open. */
export function useCrewSync(): void {
  const { t } = useTranslation();
  const [title, body] = [t('tracking.notice.title'), t('tracking.notice.body')];
  useEffect(() => {
    // Read here, since a refreshed profile is no reason to start again.
    const { account } = useSession.getState();
    return account ? runCrewSync(account, { title, body }) : undefined;
  }, [title, body]);
}

export function useScheduleRefresh(): () => Promise<unknown> {
  const account = useAccount();
  return () => engineFor(account).refresh();
}

export const tripWithId = ({ trips }: CrewState, tripId: string): Trip | undefined =>
  trips?.find(({ id }) => id === tripId);

export const stopAt = (state: CrewState, { tripId, deliveryId }: StopRef): Delivery | undefined =>
  tripWithId(state, tripId)?.stops.find(({ id }) => id === deliveryId);

export const refOf = (trip: Trip, stop: Delivery): StopRef => ({ tripId: trip.id, deliveryId: stop.id });

export const useCrewTrip = (tripId: string): Trip | undefined => useCrew((state) => tripWithId(state, tripId));

export const useCrewStop = (ref: StopRef): Delivery | undefined => useCrew((state) => stopAt(state, ref));

export const useDrives = (trip: Trip): boolean => useAccount().user.id === trip.driverId;

/** The other person in the van. */
export const useCrewmate = (trip: Trip): Trip['helper'] => (useDrives(trip) ? trip.helper : trip.driver);

const RANK = { active: 0, planned: 1, stopped: 2 };

/** Today's trips, led by the active one whatever its date, and those of the days ahead. */
export function useCrewDay(): { today: Trip[]; later: Trip[] } {
  const trips = useCrew((state) => state.trips) ?? [];
  const date = useCrew(useFormats().today);
  return {
    today: trips
      .filter((trip) => trip.status === 'active' || trip.date === date)
      .sort((a, b) => RANK[a.status] - RANK[b.status]),
    later: trips
      .filter((trip) => trip.status === 'planned' && trip.date > date)
      .sort((a, b) => a.date.localeCompare(b.date)),
  };
}
