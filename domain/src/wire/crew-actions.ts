import * as z from 'zod';
import { CANCEL_REASONS, MAX_NOTE_LENGTH, shortestNote } from '../cancellation.ts';
import { MAX_SIGNATURE_SIDE_PX, type Strokes } from '../proof.ts';
import { problem } from '../wording/field-problems.ts';
import { delivery } from './deliveries.ts';
import { cancellation, checkIn, proof } from './evidence.ts';
import { clientId, id, lat, lengthOf, lon, text, time } from './fields.ts';

/** `at` is when it happened, by the phone's clock. */
export const queuedAction = z.object({ clientId, at: time.nullish() });

export const dispatcherNote = text(3, MAX_NOTE_LENGTH);

export const startBody = queuedAction.extend({ from: z.object({ lat, lon }).nullish() });
export const stopBody = queuedAction.extend({ note: dispatcherNote.nullish() });

export const checkInBody = queuedAction.extend({
  tripId: id,
  fix: z.object({ lat, lon, accuracyM: z.number().min(0).max(1e8), recordedAt: time, mocked: z.boolean().nullish() }),
});

export const receiverName = text(2, 60);

const side = z.number().min(1).max(MAX_SIGNATURE_SIDE_PX);
const coordinate = z.number().min(-1e5).max(1e5);
export const strokes: z.ZodType<Strokes> = z.object({
  width: side,
  height: side,
  lines: z.array(z.array(z.tuple([coordinate, coordinate]))),
});

/** A proof's fields. On the wire they are multipart text, with `strokes` as JSON, beside the PNG file `signature`. */
export const proofBody = z.object({
  clientId,
  tripId: id,
  receiverName,
  capturedAt: time,
  pointCount: z.number().int().min(0),
  lat: lat.optional(),
  lon: lon.optional(),
  strokes: strokes.optional(),
});

export const reviewBody = z.object({ note: dispatcherNote });

export const cancelFields = z
  .object({ reasonCode: z.enum(CANCEL_REASONS), note: text(0, MAX_NOTE_LENGTH) })
  .superRefine(
    ({ reasonCode, note }, context) => {
      const min = shortestNote(reasonCode);
      if (lengthOf(note) >= min) return;
      context.addIssue({ code: 'custom', ...problem({ key: 'field.too_short', values: { min } }, 'note') });
    },
    // Also while the reason is missing, so that a form shows both problems at once.
    { when: ({ value }) => typeof (value as { note?: unknown } | null)?.note === 'string' },
  );
export const cancelBody = cancelFields.safeExtend(queuedAction.shape);

export const checkInAnswer = z.object({ delivery, checkIn });
export const proofAnswer = z.object({ delivery, proof });
export const cancelAnswer = z.object({ delivery, cancellation });

export type StartBody = z.output<typeof startBody>;
export type StopBody = z.output<typeof stopBody>;
export type CheckInBody = z.output<typeof checkInBody>;
export type ProofBody = z.output<typeof proofBody>;
export type CancelFields = z.output<typeof cancelFields>;
export type CancelBody = z.output<typeof cancelBody>;
export type CheckInAnswer = z.infer<typeof checkInAnswer>;
export type ProofAnswer = z.infer<typeof proofAnswer>;
export type CancelAnswer = z.infer<typeof cancelAnswer>;
