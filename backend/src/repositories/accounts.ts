import type { Db } from '../database/engine.ts';
import type { CompanyRow, UserRow } from '../database/tables.ts';

// Signing in comes before any company is known, so these queries take no scope.

export function findAccount(db: Db, by: 'id' | 'email' | 'inviteHash', value: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where(by, '=', value).executeTakeFirst();
}

/** False when the e-mail is taken. */
export async function insertAccount(db: Db, user: UserRow): Promise<boolean> {
  const row = await db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export function updateAccount(db: Db, id: string, changes: Partial<UserRow>): Promise<UserRow> {
  return db
    .updateTable('users')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function redeemInvite(db: Db, inviteHash: string, passwordHash: string): Promise<UserRow | undefined> {
  return db
    .updateTable('users')
    .set({ passwordHash, inviteHash: null, inviteExpiresAt: null })
    .where('inviteHash', '=', inviteHash)
    .returningAll()
    .executeTakeFirst();
}

export function findCompany(db: Db, id: string): Promise<CompanyRow> {
  return db.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export async function anyCompanyExists(db: Db): Promise<boolean> {
  return (await db.selectFrom('companies').select('id').limit(1).executeTakeFirst()) !== undefined;
}

export async function insertCompany(db: Db, company: CompanyRow): Promise<void> {
  await db.insertInto('companies').values(company).execute();
}

export async function deleteAccount(db: Db, id: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute();
}
