import type { Session } from '@fleet/domain/wire/accounts';
import type { UserRow } from '../../database/tables.ts';
import { ping } from '../../repositories/settings.ts';
import type { Db } from '../common/call.ts';
import { presentProfile } from './profiles.ts';
import type { Sessions } from './sessions.ts';

/** What the use cases that come before a company need. */
export interface FrontDesk {
  db: Db;
  sessions: Sessions;
  signUp: 'first' | 'open';
}

export const checkHealth = ({ db }: FrontDesk): Promise<void> => ping(db);

export async function sessionFor({ db, sessions }: FrontDesk, user: UserRow): Promise<Session> {
  return { token: await sessions.open(user), ...(await presentProfile(db, user)) };
}
