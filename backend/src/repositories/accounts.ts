import type { Role } from '@fleet/domain/statuses';
import type { Instant } from '@fleet/domain/time';
import { sql } from 'kysely';
import type { Db } from '../database/engine.ts';
import { given, prepared } from '../database/prepared.ts';
import type { Bit, CompanyRow, UserRow } from '../database/tables.ts';

// Signing in comes before any company is known, so these queries alone take no scope.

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

export interface SessionHolder {
  sessionId: string;
  companyId: string | null;
  role: Role;
  active: Bit;
  lastUsedAt: Instant;
}

const selectHolders = prepared<{ ids: string }, SessionHolder>((db, { ids }) => ({
  compile: () =>
    sql<SessionHolder>`
      select sessions.id as "sessionId", "companyId", role, active, "lastUsedAt"
      from ${given(db, ids, { id: 'text' })} cross join sessions cross join users
      where sessions.id = given.id and users.id = sessions."userId"`.compile(db),
}));

export function findSessionHolders(db: Db, sessionIds: readonly string[]): Promise<SessionHolder[]> {
  return selectHolders(db, { ids: JSON.stringify(sessionIds.map((id) => [id])) });
}

export async function insertSession(db: Db, id: string, userId: string, now: Instant): Promise<void> {
  await db.insertInto('sessions').values({ id, userId, lastUsedAt: now }).execute();
}

export async function touchSession(db: Db, id: string, now: Instant): Promise<void> {
  await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', id).execute();
}

export async function deleteSession(db: Db, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function deleteSessionsOf(db: Db, userId: string, except = ''): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', except).execute();
}

/** Deletes the account with this e-mail, if it has no company. */
export async function deleteLoneAccount(db: Db, email: string): Promise<void> {
  const account = await findAccount(db, 'email', email);
  if (account?.companyId !== null) return;
  await deleteSessionsOf(db, account.id);
  await db.deleteFrom('users').where('id', '=', account.id).execute();
}
