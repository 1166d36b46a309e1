import AsyncStorage from '@react-native-async-storage/async-storage';

export async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
}

/** Null for a value that is missing or is not JSON. A failed read rejects. */
export async function readValue<Value>(key: string): Promise<Value | null> {
  const stored = await AsyncStorage.getItem(key);
  try {
    return JSON.parse(stored ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export const writeValue = (key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify(value));

export const eraseValue = (key: string): Promise<void> => AsyncStorage.removeItem(key);

/** Android says SQLITE_FULL, iOS that there is no space, and a browser that its quota is exceeded. */
export const isOutOfSpace = (failure: unknown): boolean => /full|space|quota/i.test(String(failure));
