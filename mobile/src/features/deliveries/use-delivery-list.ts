import type { Delivery, DeliveryFilter } from '@fleet/domain/wire/deliveries';
import { POLL_MS, usePagedQuery, type PagedQuery } from '../data';

interface DeliverySearch {
  status: DeliveryFilter | undefined;
  date: string | undefined;
  q: string | undefined;
  limit?: number;
}

export function useDeliveryList(search: DeliverySearch): PagedQuery<Delivery> {
  return usePagedQuery('/deliveries', { query: { ...search }, pollMs: POLL_MS });
}
