import type { User } from '@fleet/domain/wire/accounts';
import type { Paged } from '@fleet/domain/wire/fields';
import type {
  Customer,
  CustomerQuery,
  Invitation,
  InvitedUser,
  UserBody,
  UserChanges,
  UserQuery,
} from '@fleet/domain/wire/fleet';
import { insertAccount } from '../../repositories/accounts.ts';
import { hasOtherDispatcher, linkCustomer, listCustomers, listUsers } from '../../repositories/fleet.ts';
import { searchTextOf } from '../../repositories/lists.ts';
import { findRecord, updateRecord } from '../../repositories/records.ts';
import { deleteSessionsOf } from '../../repositories/sessions.ts';
import { claimEmail, emailTaken } from '../accounts/founding.ts';
import { newAccount, presentUser } from '../accounts/profiles.ts';
import { newInvite } from '../accounts/secrets.ts';
import { inTransaction, once, type Call } from '../common/call.ts';
import { mapPage, pageOf, sliceOf } from '../common/paging.ts';
import { found, Refusal } from '../common/refusal.ts';

export async function readPerson(call: Call, id: string): Promise<User> {
  return presentUser(found(await findRecord(call, 'users', id)));
}

export async function browsePeople(call: Call, query: UserQuery): Promise<Paged<User>> {
  const slice = sliceOf(query, 'text');
  return mapPage(
    pageOf(await listUsers(call, query, slice), slice, (row) => row.searchText),
    presentUser,
  );
}

export async function browseCustomers(call: Call, query: CustomerQuery): Promise<Paged<Customer>> {
  const slice = sliceOf(query, 'text');
  const page = pageOf(await listCustomers(call, query.q, slice), slice, (row) => row.searchText);
  return mapPage(page, ({ id, companyId, name, email, userId, address, lat, lon }) => ({
    id,
    companyId,
    name,
    email,
    userId,
    address,
    lat,
    lon,
  }));
}

export async function issueInvite(call: Call, id: string): Promise<Invitation> {
  await readPerson(call, id);
  const { code, stored } = newInvite(call.arrival.receivedAt);
  await updateRecord(call, 'users', id, stored);
  return { inviteCode: code };
}

/** A repeat gets a fresh code, since only a hash of the first is kept. */
export async function invitePerson(
  call: Call,
  { clientId, phone, active = true, ...person }: UserBody,
): Promise<InvitedUser> {
  const id = await once(call, clientId, 'user', async (tx) => {
    const user = newAccount({ ...person, companyId: tx.companyId, phone: phone || null, active: active ? 1 : 0 });
    await claimEmail(tx.db, user.email);
    if (!(await insertAccount(tx.db, user))) throw emailTaken();
    await linkCustomer(tx, user);
    return user.id;
  });
  return { ...(await readPerson(call, id)), ...(await issueInvite(call, id)) };
}

export function editPerson(call: Call, id: string, changes: UserChanges): Promise<User> {
  return inTransaction(call, async (tx) => {
    const before = await readPerson(tx, id);
    const { name, email, role, phone, active } = { ...before, ...changes };
    const losesAccess = !active || role !== before.role;
    if (before.role === 'dispatcher' && losesAccess && !(await hasOtherDispatcher(tx, id)))
      throw new Refusal('last_dispatcher');
    if (email !== before.email) await claimEmail(tx.db, email);
    await updateRecord(tx, 'users', id, {
      name,
      email,
      role,
      phone: phone || null,
      active: active ? 1 : 0,
      searchText: searchTextOf(name, email),
      // A code was given to the person as they were.
      ...((losesAccess || email !== before.email) && { inviteHash: null, inviteExpiresAt: null }),
    });
    await linkCustomer(tx, { id, email, role });
    if (losesAccess) await deleteSessionsOf(tx.db, id);
    return readPerson(tx, id);
  });
}
