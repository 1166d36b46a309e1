import type { Delivery, DeliveryFilter } from '@fleet/domain/wire/deliveries';
import { POLL_MS, usePagedQuery, useSettled, type PagedQuery } from '../data';

interface DeliverySearch {
  status: DeliveryFilter | undefined;
  date: string | undefined;
  typed: string;
  limit?: number;
}

export function useDeliveryList({ typed, ...filters }: DeliverySearch): PagedQuery<Delivery> {
  return usePagedQuery('/deliveries', { query: { ...filters, q: useSettled(typed) }, pollMs: POLL_MS });
}
