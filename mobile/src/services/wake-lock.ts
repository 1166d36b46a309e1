import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const WAKE_TAG = 'trail';

/** A browser may refuse, as in battery saving. Sharing goes on for as long as the screen stays on. */
export const holdScreenAwake = (): Promise<void> => activateKeepAwakeAsync(WAKE_TAG).catch(() => undefined);

export const letScreenSleep = (): Promise<void> => deactivateKeepAwake(WAKE_TAG).catch(() => undefined);
