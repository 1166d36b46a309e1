import type { DeliveryDetail } from '@fleet/domain/wire/deliveries';
import type { UseQueryResult } from '@tanstack/react-query';
import { POLL_MS, useServerQuery } from '../data';
import { deliveryPath } from '../data/record-paths';

/** Polled even when final, since a held signature or a second witness can upload later. */
export const useDeliveryDetail = (id: string): UseQueryResult<DeliveryDetail> =>
  useServerQuery(deliveryPath(id), { pollMs: POLL_MS });
