import { Platform } from 'react-native';
import type { Hardware, Run } from './hardware';

const LARGEST_READABLE_VALUE = 2 * 1024 * 1024;
const OUT_OF_SPACE = {
  android: 'database or disk is full (code 13 SQLITE_FULL)',
  ios: 'Failed to write manifest file. No space left on device',
};

export function asyncStorageDouble(phone: Hardware, run: Run) {
  const readable = () => {
    if (!phone.storageReadable) throw new Error('Database Error');
    return phone.storage;
  };
  return {
    // In no useful order, as on iOS.
    getAllKeys: run.step(() => [...readable().keys()].reverse()),
    getItem: run.step((key: string) => {
      const value = readable().get(key) ?? null;
      if (value && value.length > LARGEST_READABLE_VALUE) throw new Error('Row too big to fit into CursorWindow');
      return value;
    }),
    setItem: run.step((key: string, value: string) => {
      const growth = value.length - (phone.storage.get(key)?.length ?? -key.length);
      if (growth > 0 && phone.storageUsed + growth > phone.storageLimit) throw new Error(OUT_OF_SPACE[Platform.OS]);
      phone.storage.set(key, value);
    }),
    removeItem: run.step((key: string) => void phone.storage.delete(key)),
  };
}

export function secureStoreDouble(phone: Hardware, run: Run) {
  const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after first unlock';
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    getItemAsync: run.step((key: string) => {
      const secret = phone.secrets.get(key);
      const hiddenWhileLocked = Platform.OS === 'ios' && secret?.accessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      if (phone.unlocked === 'never' || (phone.unlocked === 'earlier' && hiddenWhileLocked)) {
        throw new Error('User interaction is not allowed');
      }
      return secret?.value ?? null;
    }),
    setItemAsync: run.step((key: string, value: string, options?: { keychainAccessible: unknown }) => {
      // Overwriting keeps the first write's setting.
      const { accessible } = phone.secrets.get(key) ?? { accessible: options?.keychainAccessible };
      phone.secrets.set(key, { value, accessible });
    }),
    deleteItemAsync: run.step((key: string) => void phone.secrets.delete(key)),
  };
}

export function fileSystemDouble(phone: Hardware) {
  class File {
    uri: string;

    constructor(folder: { uri: string }, name: string) {
      this.uri = `${folder.uri}/${name}`;
    }

    get exists() {
      return phone.files.has(this.uri);
    }

    write(content: string, options?: { encoding?: 'base64' }) {
      if (!phone.filesWritable) throw new Error('No space left on device');
      phone.files.set(this.uri, Buffer.from(content, options?.encoding));
    }

    delete() {
      if (!phone.files.delete(this.uri)) throw new Error('The file does not exist');
    }
  }
  return {
    File,
    Paths: {
      get document() {
        return { uri: phone.documents };
      },
    },
  };
}
