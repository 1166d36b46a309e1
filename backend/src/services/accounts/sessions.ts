import type { Role } from '@fleet/domain/statuses';
import { DAY, HOUR } from '@fleet/domain/time';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { randomBytes } from 'node:crypto';
import { newId } from '../../repositories/scope.ts';
import { deleteSession, findSessionHolders, insertSession, touchSession } from '../../repositories/sessions.ts';
import { settleSetting } from '../../repositories/settings.ts';
import type { Db } from '../common/call.ts';
import { grouped } from '../common/grouped.ts';
import { Refusal } from '../common/refusal.ts';

const SESSION_LASTS_MS = 30 * DAY;
const MOST_A_LOOKUP = 500;

/** What a token says. Each call checks it against the database. */
export interface Identity {
  sessionId: string;
  userId: string;
  companyId: string | null;
  role: Role;
}

export interface Sessions {
  open(user: { id: string; companyId: string | null; role: Role }): Promise<string>;
  identify(token: string): Promise<Identity>;
  close(identity: Identity): Promise<void>;
}

export async function createSessions(db: Db): Promise<Sessions> {
  const key = await settleSetting(db, 'signing secret', randomBytes(32).toString('hex'));
  const sign = createSigner({ key, algorithm: 'HS256' });
  const verify = createVerifier({ key, algorithms: ['HS256'] });
  const verified = new LRUCache<string, Identity>({ max: 20_000, memoMethod: (token) => verify(token) as Identity });

  const holderOf = grouped(MOST_A_LOOKUP, async (ids: string[]) => {
    const holders = new Map((await findSessionHolders(db, ids)).map((holder) => [holder.sessionId, holder]));
    return ids.map((id) => holders.get(id));
  });

  function read(token: string): Identity {
    try {
      return verified.memo(token);
    } catch {
      throw new Refusal('no_session');
    }
  }

  return {
    async open({ id: userId, companyId, role }) {
      const identity: Identity = { sessionId: newId(), userId, companyId, role };
      await insertSession(db, identity.sessionId, userId, Date.now());
      return sign(identity);
    },
    async identify(token) {
      const identity = read(token);
      const holder = await holderOf(identity.sessionId);
      const idleMs = Date.now() - (holder?.lastUsedAt ?? 0);
      const stands = holder?.active && holder.role === identity.role && holder.companyId === identity.companyId;
      if (!stands || idleMs > SESSION_LASTS_MS) throw new Refusal('no_session');
      if (idleMs > HOUR) await touchSession(db, identity.sessionId, Date.now());
      return identity;
    },
    close: ({ sessionId }) => deleteSession(db, sessionId),
  };
}
