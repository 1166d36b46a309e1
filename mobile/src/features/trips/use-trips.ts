import type { TripStatus } from '@fleet/domain/statuses';
import type { Trip, TripSummary } from '@fleet/domain/wire/trips';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { callServer } from '../../api/http';
import { usePagedQuery, useServerQuery, type PagedQuery } from '../data';
import { PLANNING_POLL_MS } from '../planning/polling';

export const tripPath = (id: string): string => `/trips/${encodeURIComponent(id)}`;

export const useTripList = (query: { status?: TripStatus; date?: string }): PagedQuery<TripSummary> =>
  usePagedQuery('/trips', { query, pollMs: PLANNING_POLL_MS });

export const useWatchedTrip = (id: string): UseQueryResult<Trip> =>
  useServerQuery(tripPath(id), { pollMs: PLANNING_POLL_MS });

export const useTripRemoval = (id: string, onRemoved: () => void): UseMutationResult<void, Error, void> =>
  useMutation({ mutationFn: () => callServer('DELETE', tripPath(id)), onSuccess: onRemoved });
