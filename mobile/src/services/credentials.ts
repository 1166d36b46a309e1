import { onValueChangedElsewhere } from './other-tabs';
import { eraseSecret, readSecret, writeSecret } from './secret-slot';

const CREDENTIALS_KEY = 'fleet.credentials';

/** Kept as one value, so that a token is never sent to another server or for another person. */
export interface Credentials {
  server: string;
  userId: string;
  token: string;
}

/** Rejects while the phone keeps its secrets locked. That means "later", never "signed out". */
export async function readCredentials(): Promise<Credentials | null> {
  const stored = await readSecret(CREDENTIALS_KEY);
  return stored === null ? null : (JSON.parse(stored) as Credentials);
}

export const writeCredentials = (credentials: Credentials): Promise<void> =>
  writeSecret(CREDENTIALS_KEY, JSON.stringify(credentials));

export const eraseCredentials = (): Promise<void> => eraseSecret(CREDENTIALS_KEY);

/** Tabs share one sign-in, so each must follow a sign-in or sign-out in another. */
export const onCredentialsChangedElsewhere = (listener: () => void): (() => void) =>
  onValueChangedElsewhere((key) => (key === CREDENTIALS_KEY || key === '') && listener());
