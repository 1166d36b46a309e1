import type { AcceptInviteBody, PasswordBody, Session, SignInBody } from '@fleet/domain/wire/accounts';
import type { UserRow } from '../../database/tables.ts';
import { findAccount, redeemInvite, updateAccount } from '../../repositories/accounts.ts';
import { deleteSessionsOf } from '../../repositories/sessions.ts';
import type { Db } from '../common/call.ts';
import { found, invalidField, Refusal } from '../common/refusal.ts';
import { limitFailures } from './attempt-limits.ts';
import { sessionFor, type FrontDesk } from './front-desk.ts';
import { inviteHashOf, newInvite, passwordMatches, protectPassword } from './secrets.ts';
import type { Identity } from './sessions.ts';

function checkPassword(db: Db, address: string, { email, password }: SignInBody): Promise<UserRow | undefined> {
  return limitFailures(db, address, email, async () => {
    const user = await findAccount(db, 'email', email);
    return (await passwordMatches(password, user?.passwordHash)) && user?.active ? user : undefined;
  });
}

export async function signInWithPassword(desk: FrontDesk, address: string, body: SignInBody): Promise<Session> {
  const user = await checkPassword(desk.db, address, body);
  if (!user) throw new Refusal('bad_credentials');
  return sessionFor(desk, user);
}

export async function acceptInvite(
  desk: FrontDesk,
  address: string,
  { code, password }: AcceptInviteBody,
): Promise<Session> {
  const inviteHash = inviteHashOf(code);
  const user = await limitFailures(desk.db, address, inviteHash, async () => {
    const invited = await findAccount(desk.db, 'inviteHash', inviteHash);
    if (!invited?.active || (invited.inviteExpiresAt ?? 0) < Date.now()) return undefined;
    const passwordHash = await protectPassword(password);
    return desk.db.transaction().execute(async (db) => {
      const redeemed = await redeemInvite(db, inviteHash, passwordHash);
      if (redeemed) await deleteSessionsOf(db, redeemed.id);
      return redeemed;
    });
  });
  if (!user) throw new Refusal('bad_code', { fields: { code: { key: 'refusal.bad_code' } } });
  return sessionFor(desk, user);
}

export async function replacePassword(
  { db }: FrontDesk,
  address: string,
  identity: Identity,
  body: PasswordBody,
): Promise<void> {
  const { id, email } = found(await findAccount(db, 'id', identity.userId));
  if (!(await checkPassword(db, address, { email, password: body.currentPassword }))) {
    throw invalidField('currentPassword', { key: 'field.wrong_password' });
  }
  const passwordHash = await protectPassword(body.newPassword);
  await db.transaction().execute(async (tx) => {
    await updateAccount(tx, id, { passwordHash, inviteHash: null, inviteExpiresAt: null });
    await deleteSessionsOf(tx, id, identity.sessionId);
  });
}

/** The push token goes too, or the next person on a shared phone would get this one's notices. */
export async function endSession({ db, sessions }: FrontDesk, identity: Identity): Promise<void> {
  await updateAccount(db, identity.userId, { pushToken: null });
  await sessions.close(identity);
}

/** A code for a locked-out dispatcher, or null when no active one has this e-mail. */
export async function resetAccess(db: Db, email: string): Promise<string | null> {
  const user = await findAccount(db, 'email', email.trim().toLowerCase());
  if (user?.role !== 'dispatcher' || !user.active) return null;
  const { code, stored } = newInvite(Date.now());
  await updateAccount(db, user.id, stored);
  return code;
}
