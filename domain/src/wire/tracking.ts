import * as z from 'zod';
import { DROP_REASONS, MAX_FIXES_A_BATCH } from '../fixes.ts';
import { CREW_ROLES, DELIVERY_STATUSES } from '../statuses.ts';
import { REPORT_CAUSES, REPORTED_STATES, STATE_OF_CAUSE, TRACKING_STATES } from '../tracking-status.ts';
import { problem } from '../wording/field-problems.ts';
import { queuedAction } from './crew-actions.ts';
import { historyEvent } from './evidence.ts';
import { clientId, id, text, time } from './fields.ts';
import { tripVehicle } from './trips.ts';

/** A bad extra does not cost the position: iOS, for one, reports a speed of -1. */
export const fixBody = z.object({
  clientId,
  tripId: id,
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number(),
  recordedAt: time,
  speedMps: z.number().min(0).nullish().catch(null),
  mocked: z.boolean().nullish().catch(null),
  batteryPct: z.number().min(0).max(100).nullish().catch(null),
});

/** Each fix is read by itself, so that a bad one never fails its batch. */
export const fixesBody = z.object({ fixes: z.array(z.unknown()).max(MAX_FIXES_A_BATCH) });

export const fixesAnswer = z.object({
  accepted: z.number(),
  duplicates: z.number(),
  dropped: z.array(z.object({ clientId: z.string().nullable(), reason: z.enum(DROP_REASONS) })),
  activeTripId: z.string().nullable(),
});

export const pauseDescription = text(3, 120);

export const statusReportBody = queuedAction
  .extend({
    state: z.enum(REPORTED_STATES),
    cause: z.enum(REPORT_CAUSES).nullish(),
    description: pauseDescription.nullish(),
  })
  .refine(
    ({ state, cause }) => !cause || STATE_OF_CAUSE[cause] === state,
    problem({ key: 'field.cause_mismatch' }, 'cause'),
  )
  .refine(
    ({ state, cause, description }) => state !== 'paused' || Boolean(cause ?? description),
    problem({ key: 'field.required' }, 'description'),
  );

export const trackingStatusAnswer = z.object({
  userId: z.string(),
  tripId: z.string(),
  state: z.enum(TRACKING_STATES),
  description: z.string(),
  updatedAt: time,
});

const position = z.object({ lat: z.number(), lon: z.number(), accuracyM: z.number(), recordedAt: time });

const liveMember = z.object({
  userId: z.string(),
  name: z.string(),
  role: z.enum(CREW_ROLES),
  phone: z.string().nullable(),
  state: z.enum(TRACKING_STATES),
  description: z.string(),
  fix: position.nullable(),
  batteryPct: z.number().nullable(),
});

const liveTrip = z.object({
  id: z.string(),
  vehicle: tripVehicle,
  startedAt: time,
  nextStop: z
    .object({
      id: z.string(),
      stopOrder: z.number().nullable(),
      customerName: z.string(),
      address: z.string(),
      lat: z.number(),
      lon: z.number(),
      status: z.enum(DELIVERY_STATUSES),
      etaAt: time.nullable(),
    })
    .nullable(),
  crewApart: z.boolean(),
  crewDistanceM: z.number().nullable(),
  crew: z.array(liveMember),
});

export const liveMap = z.object({ serverTime: time, trips: z.array(liveTrip) });

const crewTrail = z.object({
  userId: z.string(),
  name: z.string(),
  role: z.enum(CREW_ROLES),
  fixes: z.array(position.extend({ suspect: z.boolean() })),
  gaps: z.array(z.object({ from: time, to: time })),
  /** Null for someone with no time on the active trip. */
  coveragePct: z.number().nullable(),
});

export const tripTrack = z.object({ crew: z.array(crewTrail), events: z.array(historyEvent) });

export type FixBody = z.output<typeof fixBody>;
export type FixesAnswer = z.infer<typeof fixesAnswer>;
export type StatusReportBody = z.output<typeof statusReportBody>;
export type TrackingStatus = z.infer<typeof trackingStatusAnswer>;
export type WirePosition = z.infer<typeof position>;
export type LiveMember = z.infer<typeof liveMember>;
export type LiveTrip = z.infer<typeof liveTrip>;
export type LiveMap = z.infer<typeof liveMap>;
export type CrewTrail = z.infer<typeof crewTrail>;
export type TripTrack = z.infer<typeof tripTrack>;
