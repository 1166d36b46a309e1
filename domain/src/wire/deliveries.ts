import * as z from 'zod';
import { CREW_ROLES, DELIVERY_STATUSES } from '../statuses.ts';
import { problem } from '../wording/field-problems.ts';
import { personName } from './accounts.ts';
import { cancellation, checkIn, historyEvent, proof } from './evidence.ts';
import { clientId, date, email, lat, lon, pageQuery, searchText, text, time } from './fields.ts';

export const deliveryFields = z.object({
  customerName: personName,
  customerEmail: email,
  address: text(1, 300),
  lat,
  lon,
  windowStart: time,
  windowEnd: time,
  itemsNote: text(0, 1000).nullish(),
});

export const endsBeforeItStarts = (window: { windowStart: string; windowEnd: string }): boolean =>
  Date.parse(window.windowEnd) < Date.parse(window.windowStart);

export const deliveryBody = deliveryFields
  .extend({ clientId: clientId.optional() })
  .refine((body) => !endsBeforeItStarts(body), problem({ key: 'field.window_order' }, 'windowEnd'));
export const deliveryChanges = deliveryFields.partial();

/** Beside the statuses: all that are not final, those left by a stopped trip, and those that can join a trip. */
const DELIVERY_FILTERS = [...DELIVERY_STATUSES, 'open', 'needs_replanning', 'plannable'] as const;
export type DeliveryFilter = (typeof DELIVERY_FILTERS)[number];

/** The latest window comes first. `open` and `plannable` put the earliest first, and `plannable` replanning before all. */
export const deliveryQuery = pageQuery.extend({
  status: z.enum(DELIVERY_FILTERS).optional(),
  date: date.optional(),
  q: searchText,
});

export const delivery = z.object({
  id: z.string(),
  companyId: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  customerEmail: z.string(),
  /** The customer's account, once they are invited. */
  customerUserId: z.string().nullable(),
  tripId: z.string().nullable(),
  stopOrder: z.number().nullable(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  windowStart: time,
  windowEnd: time,
  itemsNote: z.string(),
  status: z.enum(DELIVERY_STATUSES),
  checkInAt: time.nullable(),
  checkInLat: z.number().nullable(),
  checkInLon: z.number().nullable(),
  checkInRole: z.enum(CREW_ROLES).nullable(),
  deliveredAt: time.nullable(),
  etaAt: time.nullable(),
  /** Its trip stopped while it was open, and no signature for it waits. */
  needsReplanning: z.boolean(),
  /** A signature waits for the dispatcher, whichever trip it was taken on. */
  proofHeld: z.boolean(),
  /** An attempt was refused, and none has been accepted since. */
  checkInRefused: z.boolean(),
});

export const deliveryDetail = delivery.extend({
  proof: proof.nullable(),
  cancellation: cancellation.nullable(),
  /** These three are for staff alone. `heldProofs` includes the dismissed ones. */
  checkIns: z.array(checkIn).optional(),
  heldProofs: z.array(proof).optional(),
  timeline: z.array(historyEvent).optional(),
});

export type DeliveryBody = z.output<typeof deliveryBody>;
export type DeliveryChanges = z.output<typeof deliveryChanges>;
export type DeliveryQuery = z.output<typeof deliveryQuery>;
export type Delivery = z.infer<typeof delivery>;
export type DeliveryDetail = z.infer<typeof deliveryDetail>;
