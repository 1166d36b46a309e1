import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** Ordered by time, which keeps the server's inserts fast. Hermes has no `crypto` of its own. */
export const newClientId = (): string => v7({ random: getRandomValues(new Uint8Array(16)) });
