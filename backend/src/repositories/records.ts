import type { Tables } from '../database/tables.ts';
import type { Scope } from './scope.ts';

/** The tables whose rows have an id and a company, and so are found, added and changed alike. */
type RecordTable =
  'users' | 'vehicles' | 'customers' | 'trips' | 'deliveries' | 'checkIns' | 'proofs' | 'cancellations';

// Kysely cannot follow a generic table name, so each query is typed as one table's, and its result as the asked one's.
type Typed = 'vehicles';

export async function findRecord<Table extends RecordTable>(
  { db, companyId }: Scope,
  table: Table,
  id: string,
): Promise<Tables[Table] | undefined> {
  const row = await db
    .selectFrom(table as Typed)
    .selectAll()
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return row as Tables[Table] | undefined;
}

export async function insertRecord<Table extends RecordTable>(
  { db, companyId }: Scope,
  table: Table,
  values: Omit<Tables[Table], 'companyId'>,
): Promise<Tables[Table]> {
  const row: object = { ...values, companyId };
  await db
    .insertInto(table as Typed)
    .values(row as Tables[Typed])
    .execute();
  return row as Tables[Table];
}

/** Fields that are undefined stay as they are. */
export async function updateRecord<Table extends RecordTable>(
  { db, companyId }: Scope,
  table: Table,
  id: string,
  changes: Partial<Tables[Table]>,
): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await db
    .updateTable(table as Typed)
    .set(changes as Partial<Tables[Typed]>)
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .execute();
}
