import type { Profile } from '@fleet/domain/wire/accounts';
import { eraseValue, readValue, writeValue } from '../services/key-value';

/** Who is signed in, and where. It holds no secret, so a locked phone can read it. */
export interface Account extends Profile {
  server: string;
  /** The language was chosen on this device, and the server has yet to hear of it. */
  languageUnsent?: boolean;
}

const ACCOUNT_KEY = 'fleet.account';

/** Names one person on one server. Whatever the device keeps for them is stored under it. */
export const ownerKeyOf = ({ server, user }: Account): string => `${server}|${user.id}`;

/** Needs no React and no network, so a background run can ask. */
export const readAccount = (): Promise<Account | null> => readValue(ACCOUNT_KEY);

export const writeAccount = (account: Account): Promise<void> => writeValue(ACCOUNT_KEY, account);

export const eraseAccount = (): Promise<void> => eraseValue(ACCOUNT_KEY);
