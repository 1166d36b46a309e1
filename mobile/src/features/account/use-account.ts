import { createContext, useContext } from 'react';
import type { Account } from '../../store/stored-account';

export const AccountContext = createContext<Account | null>(null);

/** The person signed in, for the screens behind Sign-in. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount needs a signed-in person');
  return account;
}
