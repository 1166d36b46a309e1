import * as SecureStore from 'expo-secure-store';

// By default a locked iPhone hides the value from the background task.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string): Promise<string | null> => SecureStore.getItemAsync(key, ACCESS);
export const writeSecret = (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value, ACCESS);
export const eraseSecret = (key: string): Promise<void> => SecureStore.deleteItemAsync(key, ACCESS);
