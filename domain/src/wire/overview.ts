import * as z from 'zod';
import { EXCEPTION_KINDS, NOTICE_KINDS } from '../statuses.ts';
import { id, pageQuery, time } from './fields.ts';

export const dashboard = z.object({ activeTrips: z.number(), openDeliveries: z.number(), exceptionsToday: z.number() });

/** Listed in the order of `EXCEPTION_KINDS`, most urgent first, and newest first within a kind. */
export const fleetException = z.object({
  kind: z.enum(EXCEPTION_KINDS),
  description: z.string(),
  at: time,
  deliveryId: z.string().nullable(),
  tripId: z.string().nullable(),
  userId: z.string().nullable(),
});

export const noticeQuery = pageQuery.extend({ deliveryId: id.optional() });

/** A notice is listed once it has been sent, or has failed for good. */
export const notice = z.object({
  id: z.string(),
  deliveryId: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  kind: z.enum(NOTICE_KINDS),
  sentAt: time,
  result: z.enum(['sent', 'failed']),
  description: z.string(),
});

export type Dashboard = z.infer<typeof dashboard>;
export type FleetException = z.infer<typeof fleetException>;
export type NoticeQuery = z.output<typeof noticeQuery>;
export type Notice = z.infer<typeof notice>;
