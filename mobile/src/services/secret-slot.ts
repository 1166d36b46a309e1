import * as SecureStore from 'expo-secure-store';

const SLOT = 'fleet.credentials';
// By default a locked iPhone hides the value from the background task.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (): Promise<string | null> => SecureStore.getItemAsync(SLOT, ACCESS);
export const writeSecret = (value: string): Promise<void> => SecureStore.setItemAsync(SLOT, value, ACCESS);
export const eraseSecret = (): Promise<void> => SecureStore.deleteItemAsync(SLOT, ACCESS);

/** A phone runs one copy of the app, so nothing else changes the value. */
export const onSecretChangedElsewhere =
  (_listener: () => void): (() => void) =>
  () =>
    undefined;
