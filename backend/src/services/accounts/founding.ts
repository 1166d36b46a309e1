import type { CompanyBody, Session, SignUpBody } from '@fleet/domain/wire/accounts';
import {
  anyCompanyExists,
  deleteAccount,
  findAccount,
  insertAccount,
  insertCompany,
  updateAccount,
} from '../../repositories/accounts.ts';
import { newId } from '../../repositories/scope.ts';
import { deleteSessionsOf } from '../../repositories/sessions.ts';
import { settleSetting } from '../../repositories/settings.ts';
import { isTimeZone } from '../common/calendar.ts';
import type { Db } from '../common/call.ts';
import { invalidField, Refusal } from '../common/refusal.ts';
import { limitSignUps } from './attempt-limits.ts';
import { sessionFor, type FrontDesk } from './front-desk.ts';
import { newAccount } from './profiles.ts';
import { protectPassword } from './secrets.ts';
import type { Identity } from './sessions.ts';

export const emailTaken = (): Refusal =>
  new Refusal('email_taken', { fields: { email: { key: 'refusal.email_taken' } } });

/** Until this transaction ends, no other founds a company. */
const holdFounders = (db: Db): Promise<unknown> => settleSetting(db, 'founding lock', '');

export async function isSignUpOpen({ db, signUp }: FrontDesk): Promise<boolean> {
  return signUp === 'open' || !(await anyCompanyExists(db));
}

export async function signUpDispatcher(
  desk: FrontDesk,
  address: string,
  { password, ...person }: SignUpBody,
): Promise<Session> {
  if (!(await isSignUpOpen(desk))) throw new Refusal('sign_up_closed');
  await limitSignUps(desk.db, address);
  const user = newAccount({ ...person, role: 'dispatcher', passwordHash: await protectPassword(password) });
  if (!(await insertAccount(desk.db, user))) throw emailTaken();
  return sessionFor(desk, user);
}

export async function foundCompany(desk: FrontDesk, { userId }: Identity, body: CompanyBody): Promise<Session> {
  if (!isTimeZone(body.timeZone)) throw invalidField('timeZone', { key: 'field.time_zone' });
  const founder = await desk.db.transaction().execute(async (db) => {
    await holdFounders(db);
    if (!(await isSignUpOpen({ ...desk, db }))) throw new Refusal('sign_up_closed');
    const account = await findAccount(db, 'id', userId);
    if (!account) throw new Refusal('no_session');
    if (account.companyId !== null) throw new Refusal('has_company');
    const company = { id: newId(), ...body, createdAt: Date.now() };
    await insertCompany(db, company);
    return updateAccount(db, userId, { companyId: company.id });
  });
  return sessionFor(desk, founder);
}

/**
 * Frees an e-mail for a company's own use, inside its transaction. A sign-up that never founded a company holds nothing,
 * so it gives way: a driver who tapped "Create a company" by mistake must not block their own invitation.
 */
export async function claimEmail(db: Db, email: string): Promise<void> {
  await holdFounders(db);
  const holder = await findAccount(db, 'email', email);
  if (!holder) return;
  if (holder.companyId !== null) throw emailTaken();
  await deleteSessionsOf(db, holder.id);
  await deleteAccount(db, holder.id);
}
