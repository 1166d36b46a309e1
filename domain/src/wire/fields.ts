import * as z from 'zod';
import { problem } from '../wording/field-problems.ts';
import type { Phrase } from '../wording/say.ts';

// eslint-disable-next-line no-control-regex -- finding them is the point
const UNPRINTABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\p{Surrogate}]/u;

export const lengthOf = (typed: string): number => [...typed.trim()].length;

function textProblem(value: string, min: number, max: number): Phrase | null {
  const length = lengthOf(value);
  if (length < min)
    return length === 0 && min === 1 ? { key: 'field.required' } : { key: 'field.too_short', values: { min } };
  if (length > max) return { key: 'field.too_long', values: { max } };
  return UNPRINTABLE.test(value) ? { key: 'field.control_characters' } : null;
}

/** Trimmed, then counted in code points. */
export const text = (min: number, max: number): z.ZodString =>
  z
    .string()
    .trim()
    .superRefine((value, context) => {
      const phrase = textProblem(value, min, max);
      if (phrase) context.addIssue({ code: 'custom', ...problem(phrase) });
    })
    .meta({ minLength: min, maxLength: max });

export const id = text(1, 64);
export const clientId = text(8, 64);
export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .refine(
    (value) =>
      z.regexes.unicodeEmail.test(value) && value.includes('.', value.indexOf('@')) && !UNPRINTABLE.test(value),
    problem({ key: 'field.email' }),
  );
export const password = z.string().min(8).max(128);
// Outside these years, a shift by a time zone or a clock correction could leave the four digits that ISO 8601 allows.
const hasRealYear = (value: string): boolean => value >= '1900' && value < '9000';
export const time = z.iso.datetime({ offset: true }).refine(hasRealYear, problem({ key: 'field.time' }));
export const date = z.iso.date().refine(hasRealYear, problem({ key: 'field.date' }));
export const lat = z.number().min(-90).max(90);
export const lon = z.number().min(-180).max(180);

export const pageQuery = z.object({
  limit: z.coerce.number<number | string>().int().min(1).max(500).default(100),
  cursor: text(1, 6000).optional(),
});
export type PageRequest = z.output<typeof pageQuery>;

export const searchText = text(0, 200).optional();

/** A list's answer. */
export interface Paged<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const paged = <Item>(item: z.ZodType<Item>): z.ZodType<Paged<Item>> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const errorAnswer = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** A proof that did not deliver is stored all the same. */
  kept: z.boolean().optional(),
  distanceM: z.number().optional(),
  /** With `crew_busy`: the trip in the way. */
  blockingTripId: z.string().optional(),
});
export type ErrorAnswer = z.infer<typeof errorAnswer>;
