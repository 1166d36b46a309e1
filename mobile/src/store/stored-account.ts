import type { Profile } from '@fleet/domain/wire/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';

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
export async function readAccount(): Promise<Account | null> {
  const stored = await AsyncStorage.getItem(ACCOUNT_KEY);
  return stored === null ? null : (JSON.parse(stored) as Account);
}

export const writeAccount = (account: Account): Promise<void> =>
  AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));

export const eraseAccount = (): Promise<void> => AsyncStorage.removeItem(ACCOUNT_KEY);
