import type { Delivery } from '@fleet/domain/wire/deliveries';
import { POLL_MS, usePagedQuery, type PagedQuery } from '../data';

/** The open ones, soonest first, so that today's is not buried under next month's. Then the rest, latest first. */
export function useOwnDeliveries(): PagedQuery<Delivery> {
  const open = usePagedQuery<Delivery>('/deliveries', { query: { status: 'open' }, pollMs: POLL_MS });
  const all = usePagedQuery<Delivery>('/deliveries', { pollMs: POLL_MS });
  if (open.data === undefined) return open;
  if (all.data === undefined) return all;
  const byId = new Map([...open.data, ...all.data].map((delivery) => [delivery.id, delivery]));
  return { ...all, data: [...byId.values()] };
}
