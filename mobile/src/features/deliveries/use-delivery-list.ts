import type { Delivery, DeliveryFilter } from '@fleet/domain/wire/deliveries';
import { usePagedQuery, useSettled, type PagedQuery } from '../data';
import { PLANNING_POLL_MS } from '../planning/polling';

export const deliveryPath = (id: string): string => `/deliveries/${encodeURIComponent(id)}`;

interface DeliverySearch {
  status: DeliveryFilter | undefined;
  date: string | undefined;
  typed: string;
  limit?: number;
}

export function useDeliveryList({ typed, ...filters }: DeliverySearch): PagedQuery<Delivery> {
  return usePagedQuery('/deliveries', { query: { ...filters, q: useSettled(typed) }, pollMs: PLANNING_POLL_MS });
}
