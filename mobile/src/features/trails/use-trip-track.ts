import { FIX_EVERY_MS } from '@fleet/domain/fixes';
import type { TripTrack } from '@fleet/domain/wire/tracking';
import type { Trip } from '@fleet/domain/wire/trips';
import { useServerQuery } from '../data';
import { tripPath } from '../data/record-paths';

export interface TripWithTrack {
  data: { trip: Trip; track: TripTrack } | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Polled after Stop too, since a phone may still be uploading. */
export function useTripWithTrack(id: string | undefined): TripWithTrack {
  const path = tripPath(id ?? '');
  const options = { enabled: id !== undefined, pollMs: FIX_EVERY_MS };
  const trip = useServerQuery<Trip>(path, options);
  const track = useServerQuery<TripTrack>(`${path}/track`, options);
  return {
    data: trip.data && track.data && { trip: trip.data, track: track.data },
    error: trip.error ?? track.error,
    isFetching: trip.isFetching || track.isFetching,
    refetch: () => Promise.all([trip.refetch(), track.refetch()]),
  };
}
