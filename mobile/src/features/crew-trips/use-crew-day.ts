import type { Trip } from '@fleet/domain/wire/trips';
import { useCrew } from '../../store/crew';
import { useFormats } from '../format';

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
