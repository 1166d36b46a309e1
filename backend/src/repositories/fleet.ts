import type { Role } from '@fleet/domain/statuses';
import type { CustomerRow, UserRow, VehicleRow } from '../database/tables.ts';
import { BY_NAME, contains, sliced, type Slice } from './lists.ts';
import type { Scope } from './scope.ts';

interface Filter {
  q?: string;
  active?: boolean;
}

export function listVehicles({ db, companyId }: Scope, { q, active }: Filter, slice: Slice): Promise<VehicleRow[]> {
  let query = db.selectFrom('vehicles').selectAll().where('companyId', '=', companyId);
  if (q) query = query.where(contains('searchText', q));
  if (active !== undefined) query = query.where('active', '=', active ? 1 : 0);
  return sliced(query, slice, BY_NAME).execute();
}

export function listUsers(
  { db, companyId }: Scope,
  { q, active, role }: Filter & { role?: Role },
  slice: Slice,
): Promise<UserRow[]> {
  let query = db.selectFrom('users').selectAll().where('companyId', '=', companyId);
  if (q) query = query.where(contains('searchText', q));
  if (role) query = query.where('role', '=', role);
  if (active !== undefined) query = query.where('active', '=', active ? 1 : 0);
  return sliced(query, slice, BY_NAME).execute();
}

export async function hasOtherDispatcher({ db, companyId }: Scope, userId: string): Promise<boolean> {
  const other = await db
    .selectFrom('users')
    .select('id')
    .where('companyId', '=', companyId)
    .where('role', '=', 'dispatcher')
    .where('active', '=', 1)
    .where('id', '!=', userId)
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}

export function listCustomers({ db, companyId }: Scope, q: string | undefined, slice: Slice): Promise<CustomerRow[]> {
  let query = db.selectFrom('customers').selectAll().where('companyId', '=', companyId);
  if (q) query = query.where(contains('searchText', q));
  return sliced(query, slice, BY_NAME).execute();
}

/** Finds or makes the customer with this e-mail, remembers the details last used, and answers its id. */
export async function rememberCustomer(
  { db, companyId }: Scope,
  customer: Omit<CustomerRow, 'companyId' | 'userId'>,
): Promise<string> {
  const { id, email, ...lastUsed } = customer;
  const userId = db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('companyId', '=', companyId)
    .where('role', '=', 'customer');
  const row = await db
    .insertInto('customers')
    .values({ id, email, companyId, userId, ...lastUsed })
    .onConflict((conflict) => conflict.columns(['companyId', 'email']).doUpdateSet(lastUsed))
    .returning('id')
    .executeTakeFirstOrThrow();
  return row.id;
}

/** An account sees the customer with its e-mail, and only while its role is customer. */
export async function linkCustomer(
  { db, companyId }: Scope,
  user: Pick<UserRow, 'id' | 'email' | 'role'>,
): Promise<void> {
  await db.updateTable('customers').set({ userId: null }).where('userId', '=', user.id).execute();
  if (user.role !== 'customer') return;
  await db
    .updateTable('customers')
    .set({ userId: user.id })
    .where('companyId', '=', companyId)
    .where('email', '=', user.email)
    .execute();
}
