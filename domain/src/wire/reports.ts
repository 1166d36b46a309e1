import * as z from 'zod';
import { CANCEL_REASONS } from '../cancellation.ts';
import { MAX_REPORT_DAYS } from '../reports.ts';
import { DAY } from '../time.ts';
import { problem } from '../wording/field-problems.ts';
import { date } from './fields.ts';

export const reportQuery = z
  .object({ from: date, to: date })
  .refine(({ from, to }) => from <= to, problem({ key: 'field.range_order' }, 'to'))
  .refine(
    ({ from, to }) => Date.parse(to) - Date.parse(from) < MAX_REPORT_DAYS * DAY,
    problem({ key: 'field.range_too_long', values: { max: MAX_REPORT_DAYS } }, 'to'),
  );

const figures = {
  delivered: z.number(),
  onTimeRate: z.number().nullable(),
  /** The deliveries that have a dwell: one accepted without a check-in has none. */
  dwellCount: z.number(),
  avgDwellSec: z.number().nullable(),
};

export const report = z.object({
  ...figures,
  medianDwellSec: z.number().nullable(),
  bottleneckCount: z.number(),
  /** Every day of the range, in order. */
  byDay: z.array(z.object({ date, ...figures })),
  cancellationsByReason: z.record(z.enum(CANCEL_REASONS), z.number()),
  trips: z.array(
    z.object({
      tripId: z.string(),
      date,
      vehicleLabel: z.string(),
      plannedDurationSec: z.number(),
      actualDurationSec: z.number(),
    }),
  ),
  slowestStops: z.array(
    z.object({
      deliveryId: z.string(),
      customerName: z.string(),
      address: z.string(),
      dwellSec: z.number(),
      bottleneck: z.boolean(),
    }),
  ),
  drivers: z.array(z.object({ userId: z.string(), name: z.string(), avgDwellSec: z.number() })),
});

export type ReportQuery = z.output<typeof reportQuery>;
export type Report = z.infer<typeof report>;
