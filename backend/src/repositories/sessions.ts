import type { Role } from '@fleet/domain/statuses';
import type { Instant } from '@fleet/domain/time';
import { sql } from 'kysely';
import type { Db } from '../database/engine.ts';
import { given, prepared } from '../database/prepared.ts';
import type { Bit } from '../database/tables.ts';

interface SessionHolder {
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
