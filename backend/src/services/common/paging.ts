import { text, type Paged, type PageRequest } from '@fleet/domain/wire/fields';
import * as z from 'zod';
import type { Bookmark, Slice } from '../../repositories/lists.ts';
import { invalidField } from './refusal.ts';

const word = z.string().refine((value) => text(0, 2000).safeParse(value).success);
const BOOKMARKS = { text: z.tuple([word, word]), number: z.tuple([z.int(), word]) };

/** Longer than any range of instants, so that a list in groups can sort by one number: its group's span, plus a time. */
export const RANK_SPAN_MS = 1e15;

const cursorOf = (bookmark: Bookmark): string => Buffer.from(JSON.stringify(bookmark)).toString('base64url');

/** `sortedBy` is the type of the list's sort value. */
export function sliceOf({ limit, cursor }: PageRequest, sortedBy: keyof typeof BOOKMARKS): Slice {
  if (cursor === undefined) return { limit, after: null };
  try {
    return { limit, after: BOOKMARKS[sortedBy].parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())) };
  } catch {
    throw invalidField('cursor', { key: 'field.cursor' });
  }
}

/** `rows` has one more than the limit when another page follows. */
export function pageOf<Row extends { id: string }>(
  rows: Row[],
  { limit }: Slice,
  sortValue: (row: Row) => string | number,
): Paged<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? cursorOf([sortValue(last), last.id]) : null };
}

export const mapPage = <Row, Item>(page: Paged<Row>, toItem: (row: Row) => Item): Paged<Item> => ({
  ...page,
  items: page.items.map(toItem),
});
