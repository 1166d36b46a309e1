import type { StoreApi } from 'zustand';
import { exchange, type Answer, type CallOptions } from '../api/http';
import type { CrewState } from '../store/crew';
import { credentialsOf } from '../store/session';
import type { Account } from '../store/stored-account';

/** One person on one server, and what their screens show. */
export interface CrewContext {
  owner: Account;
  state: StoreApi<CrewState>;
}

export class OwnerSignedOut extends Error {
  override readonly name = 'OwnerSignedOut';
}

/** Never with the token of whoever else has signed in since. */
export async function callAsOwner<Body>(
  owner: Account,
  verb: 'GET' | 'POST',
  path: string,
  options?: CallOptions,
): Promise<Answer<Body>> {
  const credentials = await credentialsOf(owner);
  if (credentials === null) throw new OwnerSignedOut();
  return exchange<Body>(verb, path, { ...options, as: credentials });
}
