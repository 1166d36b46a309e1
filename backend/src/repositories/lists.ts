import { plainText } from '@fleet/domain/plain-text';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';

/** Folded here, since the engines fold differently. */
export const searchTextOf = (...parts: string[]): string => plainText(parts.join('\n'));

export function contains(column: string, typed: string): Expression<SqlBool> {
  const pattern = `%${searchTextOf(typed).replace(/[!%_]/g, '!$&')}%`;
  return sql<SqlBool>`${sql.ref(column)} like ${pattern} escape '!'`;
}

/** The last row of the page before: its sort value, then its id. */
export type Bookmark = [value: string | number, id: string];

export interface Slice {
  limit: number;
  after: Bookmark | null;
}

/** Reads one row more than the page, which tells whether another page follows. */
export function sliced<Db, Table extends keyof Db, Row>(
  query: SelectQueryBuilder<Db, Table, Row>,
  { limit, after }: Slice,
  order: { by: string; id: string; direction: 'asc' | 'desc' },
): SelectQueryBuilder<Db, Table, Row> {
  const [by, id] = [sql.ref(order.by), sql.ref(order.id)];
  const ordered = query
    .orderBy(by, order.direction)
    .orderBy(id, order.direction)
    .limit(limit + 1);
  if (after === null) return ordered;
  return ordered.where(
    sql<SqlBool>`(${by}, ${id}) ${sql.raw(order.direction === 'asc' ? '>' : '<')} (${after[0]}, ${after[1]})`,
  );
}

export const BY_NAME = { by: 'searchText', id: 'id', direction: 'asc' } as const;
