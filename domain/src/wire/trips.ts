import * as z from 'zod';
import { TRIP_STATUSES } from '../statuses.ts';
import { MAX_STOPS } from '../trip.ts';
import { problem } from '../wording/field-problems.ts';
import { delivery } from './deliveries.ts';
import { clientId, date, id, pageQuery, time } from './fields.ts';

const deliveryIds = z
  .array(id)
  .max(MAX_STOPS)
  .refine((ids) => new Set(ids).size === ids.length, problem({ key: 'field.listed_twice' }));

const tripFields = z.object({ vehicleId: id, driverId: id, helperId: id.nullish(), date, deliveryIds });
export const tripBody = tripFields.extend({ clientId: clientId.optional() });
export const tripChanges = tripFields.partial().extend({
  /** The stops that the editor saw. With it, what a colleague added or removed meanwhile stays so. */
  knownDeliveryIds: deliveryIds.optional(),
});
export const tripQuery = pageQuery.extend({ date: date.optional(), status: z.enum(TRIP_STATUSES).optional() });

/** A plan that is not saved yet. `tripId` is the trip being edited. */
export const planBody = tripFields.partial().extend({ deliveryIds, tripId: id.optional() });
export const planPreview = z.object({
  plannedDurationSec: z.number(),
  /** One for each open stop. */
  legs: z.array(z.object({ deliveryId: z.string(), legSec: z.number(), etaAt: time })),
  /** Other trips of that day, not yet stopped, with the same vehicle or person. */
  clashes: z.array(z.object({ field: z.enum(['vehicleId', 'driverId', 'helperId']), tripId: z.string() })),
});

const crewMember = z.object({ id: z.string(), name: z.string(), phone: z.string().nullable() });
export const tripVehicle = z.object({ id: z.string(), plate: z.string(), label: z.string() });

export const tripSummary = z.object({
  id: z.string(),
  companyId: z.string(),
  vehicleId: z.string(),
  driverId: z.string(),
  helperId: z.string().nullable(),
  date,
  status: z.enum(TRIP_STATUSES),
  startedAt: time.nullable(),
  stoppedAt: time.nullable(),
  plannedDurationSec: z.number(),
  vehicle: tripVehicle,
  driver: crewMember,
  helper: crewMember.nullable(),
  stopCount: z.number(),
  closedStopCount: z.number(),
});

export const trip = tripSummary.extend({ stops: z.array(delivery) });

/** All that a crew phone needs to work with no signal: the active trip, today's, and those planned for the next week. */
export const crewSchedule = z.object({ serverTime: time, today: date, trips: z.array(trip) });

export type TripBody = z.output<typeof tripBody>;
export type TripChanges = z.output<typeof tripChanges>;
export type TripQuery = z.output<typeof tripQuery>;
export type PlanBody = z.output<typeof planBody>;
export type PlanPreview = z.infer<typeof planPreview>;
export type TripSummary = z.infer<typeof tripSummary>;
export type Trip = z.infer<typeof trip>;
export type CrewSchedule = z.infer<typeof crewSchedule>;
