import { randomFillSync } from 'node:crypto';
import { Platform } from 'react-native';
import type { Hardware, Run } from './hardware';
import { locationDouble } from './location-double';
import { notificationsDouble } from './notifications-double';
import { asyncStorageDouble, fileSystemDouble, secureStoreDouble } from './storage-doubles';

const listening = <Listener>(listeners: Set<Listener>, listener: Listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const doublesFor = (phone: Hardware, run: Run) => ({
  '@react-native-async-storage/async-storage': asyncStorageDouble(phone, run),
  '@react-native-community/netinfo': {
    configure: () => undefined,
    addEventListener: (listener: any) => listening(run.connectionListeners, listener),
  },
  'expo-background-task': {
    BackgroundTaskResult: { Success: 1 },
    registerTaskAsync: run.step((task: string) => phone.laterTasks.add(task)),
    unregisterTaskAsync: run.step((task: string) => phone.laterTasks.delete(task)),
  },
  'expo-battery': { getBatteryLevelAsync: run.step(() => phone.batteryLevel) },
  'expo-crypto': { getRandomValues: randomFillSync },
  'expo-file-system': fileSystemDouble(phone),
  'expo-localization': { getLocales: () => [{ languageCode: 'en' }] },
  'expo-location': locationDouble(phone, run),
  'expo-secure-store': secureStoreDouble(phone, run),
  'expo-task-manager': { defineTask: (name: string, task: any) => run.tasks.set(name, task) },
  'expo-notifications': notificationsDouble(phone),
});

const appStateDouble = (phone: Hardware, run: Run) => ({
  get currentState() {
    return phone.onScreen ? 'active' : 'background';
  },
  addEventListener: (_: string, listener: any) => ({ remove: listening(run.screenListeners, listener) }),
});

function plugIn(doubles: object) {
  for (const [name, double] of Object.entries(doubles)) jest.doMock(name, () => double);
}

// These hold no state of the app's, and loading them for each launch would be slow.
const SHARED_MODULES = ['axios', 'uuid', 'zustand', 'async-mutex', '../../src/locales'];
const loaded = new Map<string, unknown>();

const loadApp = () => ({
  ...(require('../../src/sync/background-task') as object),
  ...(require('../../src/sync/current-engine') as typeof import('../../src/sync/current-engine')),
  ...(require('../../src/sync/foreground') as typeof import('../../src/sync/foreground')),
  ...(require('../../src/sync/sign-out') as typeof import('../../src/sync/sign-out')),
  ...(require('../../src/sync/waiting-items') as typeof import('../../src/sync/waiting-items')),
  ...(require('../../src/store/session') as typeof import('../../src/store/session')),
  ...(require('../../src/store/crew') as typeof import('../../src/store/crew')),
});
export type LaunchedApp = ReturnType<typeof loadApp>;

/** A new process: the app's modules are loaded afresh, so only what they stored on the hardware is left. */
export function launch(phone: Hardware, run: Run): LaunchedApp {
  plugIn({ ...doublesFor(phone, run), 'react-native': { Platform, AppState: appStateDouble(phone, run) } });
  for (const name of SHARED_MODULES) {
    if (!loaded.has(name)) loaded.set(name, jest.requireActual(name));
    jest.doMock(name, () => loaded.get(name));
  }
  jest.resetModules();
  return loadApp();
}

/** With all of React Native, which is too slow to load afresh: a file has one such process. */
export function launchForScreens(phone: Hardware, run: Run): LaunchedApp {
  plugIn({
    ...doublesFor(phone, run),
    'react-native/Libraries/AppState/AppState': { default: appStateDouble(phone, run) },
  });
  return loadApp();
}
