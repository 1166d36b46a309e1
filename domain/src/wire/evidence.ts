import * as z from 'zod';
import { CANCEL_REASONS } from '../cancellation.ts';
import { CHECK_IN_FLAGS, WITNESS_VERDICTS } from '../check-in-evidence.ts';
import { CHECK_IN_RESULTS } from '../check-in.ts';
import { HOLD_REASONS } from '../proof.ts';
import { CREW_ROLES } from '../statuses.ts';
import { time } from './fields.ts';

export const checkIn = z.object({
  id: z.string(),
  tripId: z.string(),
  userId: z.string(),
  userName: z.string(),
  role: z.enum(CREW_ROLES),
  at: time,
  receivedAt: time,
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number(),
  distanceM: z.number(),
  /** The pin as it then stood. */
  pin: z.object({ lat: z.number(), lon: z.number() }),
  result: z.enum(CHECK_IN_RESULTS),
  flags: z.array(z.enum(CHECK_IN_FLAGS)),
  witness: z.enum(WITNESS_VERDICTS),
  witnessDistanceM: z.number().nullable(),
});

export const proof = z.object({
  id: z.string(),
  deliveryId: z.string(),
  receiverName: z.string(),
  signatureFileId: z.string(),
  signatureSha256: z.string(),
  /** As the phone said it. */
  capturedAt: time,
  /** By the server's clock. */
  signedAt: time,
  receivedAt: time,
  capturedBy: z.string(),
  capturedByName: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  clockCheck: z.enum(['ok', 'skewed']),
  locationVerified: z.boolean(),
  /** The accepted attempt that the proof rests on, and how far from the pin that was. */
  checkInId: z.string().nullable(),
  checkInDistanceM: z.number().nullable(),
  state: z.enum(['applied', 'held', 'dismissed']),
  /** Why it is or was held. Null for customers, as is `reviewNote`. */
  holdReason: z.enum(HOLD_REASONS).nullable(),
  reviewNote: z.string().nullable(),
});

export const cancellation = z.object({
  id: z.string(),
  deliveryId: z.string(),
  reasonCode: z.enum(CANCEL_REASONS),
  /** Null for customers. */
  note: z.string().nullable(),
  createdAt: time,
  createdBy: z.string(),
});

const EVENT_KINDS = [
  'created',
  'edited',
  'deleted',
  'assigned',
  'unassigned',
  'en_route',
  'returned',
  'check_in',
  'check_in_refused',
  'delivered',
  'proof_held',
  'proof_accepted',
  'proof_dismissed',
  'cancelled',
  'trip_started',
  'trip_stopped',
  'helper_changed',
  'tracking',
] as const;

/** One line of a delivery's or a trip's history, worded in the caller's language. */
export const historyEvent = z.object({
  id: z.string(),
  kind: z.enum(EVENT_KINDS),
  at: time,
  userId: z.string().nullable(),
  userName: z.string().nullable(),
  deliveryId: z.string().nullable(),
  customerName: z.string().nullable(),
  description: z.string(),
});

export type CheckIn = z.infer<typeof checkIn>;
export type Proof = z.infer<typeof proof>;
export type Cancellation = z.infer<typeof cancellation>;
export type EventKind = (typeof EVENT_KINDS)[number];
export type HistoryEvent = z.infer<typeof historyEvent>;
