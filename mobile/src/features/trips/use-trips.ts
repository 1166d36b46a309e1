import type { TripStatus } from '@fleet/domain/statuses';
import type { Trip, TripSummary } from '@fleet/domain/wire/trips';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { callServer } from '../../api/http';
import { POLL_MS, usePagedQuery, useServerQuery, type PagedQuery } from '../data';
import { tripPath } from '../data/record-paths';

export const useTripList = (query: { status?: TripStatus; date?: string }): PagedQuery<TripSummary> =>
  usePagedQuery('/trips', { query, pollMs: POLL_MS });

export const useWatchedTrip = (id: string): UseQueryResult<Trip> => useServerQuery(tripPath(id), { pollMs: POLL_MS });

export const useTripRemoval = (id: string, onRemoved: () => void): UseMutationResult<void, Error, void> =>
  useMutation({ mutationFn: () => callServer('DELETE', tripPath(id)), onSuccess: onRemoved });
