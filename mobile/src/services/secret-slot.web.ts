const SLOT = 'fleet.credentials';

export const readSecret = async (): Promise<string | null> => localStorage.getItem(SLOT);
export const writeSecret = async (value: string): Promise<void> => localStorage.setItem(SLOT, value);
export const eraseSecret = async (): Promise<void> => localStorage.removeItem(SLOT);

/** Tabs share one sign-in, so each must follow a sign-in or sign-out in another. */
export function onSecretChangedElsewhere(listener: () => void): () => void {
  const onStorage = (event: StorageEvent): void => {
    if (event.key === SLOT || event.key === null) listener();
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
