import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { TrailListener, TrailNotice } from './location-types';
import { watchReadings } from './readings';

export const TRAIL_RUNS_IN_BACKGROUND: boolean = false;

const WAKE_TAG = 'trail';

const letScreenSleep = (): Promise<void> => deactivateKeepAwake(WAKE_TAG).catch(() => undefined);

let stopWatching: (() => void) | null = null;

export const isTrailRunning = async (): Promise<boolean> => stopWatching !== null;

/** Called again on each return to the page, since a browser drops the wake lock of a hidden one. */
export async function startTrail(_notice: TrailNotice, listener: TrailListener): Promise<void> {
  const stopEarlier = stopWatching;
  stopWatching = watchReadings((reading) => void listener([reading]));
  stopEarlier?.();
  await letScreenSleep();
  // A browser may refuse, as in battery saving. Sharing goes on for as long as the screen stays on.
  await activateKeepAwakeAsync(WAKE_TAG).catch(() => undefined);
}

export async function stopTrail(): Promise<void> {
  if (stopWatching === null) return;
  stopWatching();
  stopWatching = null;
  await letScreenSleep();
}
