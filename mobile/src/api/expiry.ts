type ExpiryListener = (token: string) => void;

const expiryListeners = new Set<ExpiryListener>();

/** Hears of each token that the server no longer accepts. */
export function onTokenExpired(listener: ExpiryListener): () => void {
  expiryListeners.add(listener);
  return () => void expiryListeners.delete(listener);
}

export const announceExpiry = (token: string): void => expiryListeners.forEach((listener) => listener(token));
