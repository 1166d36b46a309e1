import { NOTICE_KINDS, type NoticeKind, type Role } from '@fleet/domain/statuses';
import { toIso } from '@fleet/domain/time';
import type { Profile, ProfileBody, User } from '@fleet/domain/wire/accounts';
import type { UserRow } from '../../database/tables.ts';
import { findAccount, findCompany, updateAccount } from '../../repositories/accounts.ts';
import { searchTextOf } from '../../repositories/lists.ts';
import { newId } from '../../repositories/scope.ts';
import { zoneOffsets } from '../common/calendar.ts';
import type { Db } from '../common/call.ts';
import { found } from '../common/refusal.ts';

const FIRST_POP_UPS: Record<Role, NoticeKind[]> = {
  customer: [...NOTICE_KINDS],
  dispatcher: ['cancelled'],
  driver: [],
  helper: [],
};

export function newAccount(given: Pick<UserRow, 'name' | 'email' | 'role'> & Partial<UserRow>): UserRow {
  const unset = {
    companyId: null,
    phone: null,
    pushToken: null,
    language: null,
    popUps: null,
    passwordHash: null,
    inviteHash: null,
    inviteExpiresAt: null,
  };
  return { id: newId(), active: 1, searchText: searchTextOf(given.name, given.email), ...unset, ...given };
}

export function presentUser({ id, companyId, role, name, email, phone, language, ...row }: UserRow): User {
  const popUps = row.popUps === null ? FIRST_POP_UPS[role] : (JSON.parse(row.popUps) as NoticeKind[]);
  return {
    id,
    companyId,
    role,
    name,
    email,
    phone,
    language,
    popUps,
    active: row.active === 1,
    joined: row.passwordHash !== null,
    pushToken: null,
  };
}

export async function presentProfile(db: Db, row: UserRow): Promise<Profile> {
  const company = row.companyId === null ? null : await findCompany(db, row.companyId);
  return {
    user: { ...presentUser(row), pushToken: row.pushToken },
    company: company && { ...company, createdAt: toIso(company.createdAt), zoneOffsets: zoneOffsets(company.timeZone) },
  };
}

export async function readProfile(db: Db, userId: string): Promise<Profile> {
  return presentProfile(db, found(await findAccount(db, 'id', userId)));
}

export async function changeProfile(db: Db, userId: string, { popUps, ...plain }: ProfileBody): Promise<Profile> {
  return presentProfile(db, await updateAccount(db, userId, { ...plain, popUps: popUps && JSON.stringify(popUps) }));
}
