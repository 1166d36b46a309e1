import type { Language } from '@fleet/domain/statuses';
import type { Profile, Session } from '@fleet/domain/wire/accounts';
import { create } from 'zustand';
import { speak } from '../locales';
import { eraseCredentials, readCredentials, writeCredentials, type Credentials } from '../services/credentials';
import { readServerAddress, writeServerAddress } from '../services/server-address';
import { eraseAccount, readAccount, writeAccount, type Account } from './stored-account';

export interface SessionStanding {
  /** False until the device's storage has been read. */
  restored: boolean;
  account: Account | null;
  /** The server ended the last session, and Sign-in says so. */
  expired: boolean;
  /** The address that Sign-in starts with. */
  server: string;
}

export const useSession = create<SessionStanding>(() => ({
  restored: false,
  account: null,
  expired: false,
  server: '',
}));

function show(account: Account | null, expired = false): void {
  if (account) speak(account.user.language);
  useSession.setState({ restored: true, account, expired });
}

/** The token, if it is this account's. Rejects while the phone keeps its secrets locked. */
export async function credentialsOf({ server, user }: Account): Promise<Credentials | null> {
  const credentials = await readCredentials();
  return credentials?.server === server && credentials.userId === user.id ? credentials : null;
}

/** Uses only the device, so that starting without a signal keeps the person signed in. */
export async function restoreSession(): Promise<void> {
  if (!useSession.getState().restored) useSession.setState({ server: await readServerAddress() });
  const account = await readAccount();
  const signedIn = account !== null && (await credentialsOf(account).then(Boolean, () => true));
  show(signedIn ? account : null, !signedIn && useSession.getState().expired);
}

export async function beginSession(server: string, { token, user, company }: Session): Promise<void> {
  const account = { server, user, company };
  await writeServerAddress(server);
  await writeAccount(account);
  await writeCredentials({ server, userId: user.id, token });
  show(account);
}

function keep(account: Account): Promise<void> {
  show(account);
  return writeAccount(account);
}

/** Takes the server's latest word on the person who is signed in, but for a language that it has not heard of yet. */
export async function keepProfile({ user, company }: Profile): Promise<void> {
  const current = useSession.getState().account;
  if (current?.user.id !== user.id) return;
  const language = current.languageUnsent ? current.user.language : user.language;
  const languageUnsent = language !== user.language;
  await keep({ server: current.server, user: { ...user, language }, company, languageUnsent });
}

/** Uses only the device. Null follows the device's own language. */
export async function keepLanguage(language: Language | null): Promise<void> {
  const current = useSession.getState().account;
  if (current) await keep({ ...current, user: { ...current.user, language }, languageUnsent: true });
}

/** Forgets the token and the profile. The queue stays. */
export async function endSession({ expired = false } = {}): Promise<void> {
  await eraseAccount();
  await eraseCredentials();
  show(null, expired);
}
