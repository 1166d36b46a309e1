export const readSecret = async (key: string): Promise<string | null> => localStorage.getItem(key);
export const writeSecret = async (key: string, value: string): Promise<void> => localStorage.setItem(key, value);
export const eraseSecret = async (key: string): Promise<void> => localStorage.removeItem(key);
