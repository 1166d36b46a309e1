import { writeSecret, readSecret } from './secret-slot';

/** Kept as one value, so that a token is never sent to another server or for another person. */
export interface Credentials {
  server: string;
  userId: string;
  token: string;
}

/** Rejects while the phone keeps its secrets locked. That means "later", never "signed out". */
export async function readCredentials(): Promise<Credentials | null> {
  const stored = await readSecret();
  return stored === null ? null : (JSON.parse(stored) as Credentials);
}

export const writeCredentials = (credentials: Credentials): Promise<void> => writeSecret(JSON.stringify(credentials));
