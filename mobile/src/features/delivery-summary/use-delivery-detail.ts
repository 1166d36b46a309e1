import { SECOND } from '@fleet/domain/time';
import type { DeliveryDetail } from '@fleet/domain/wire/deliveries';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../data';

export const DELIVERY_POLL_MS = 15 * SECOND;

/** Polled even when final, since a held signature or a second witness can upload later. */
export const useDeliveryDetail = (id: string): UseQueryResult<DeliveryDetail> =>
  useServerQuery(`/deliveries/${encodeURIComponent(id)}`, { pollMs: DELIVERY_POLL_MS });
