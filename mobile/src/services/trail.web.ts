import type { TrailListener, TrailNotice } from './location-types';
import { watchReadings } from './readings';
import { holdScreenAwake, letScreenSleep } from './wake-lock';

export const TRAIL_RUNS_IN_BACKGROUND: boolean = false;

let stopWatching: (() => void) | null = null;

export const isTrailRunning = async (): Promise<boolean> => stopWatching !== null;

/** Called again on each return to the page, since a browser drops the wake lock of a hidden one. */
export async function startTrail(_notice: TrailNotice, listener: TrailListener): Promise<void> {
  const stopEarlier = stopWatching;
  stopWatching = watchReadings((reading) => void listener([reading]));
  stopEarlier?.();
  await letScreenSleep();
  await holdScreenAwake();
}

export async function stopTrail(): Promise<void> {
  if (stopWatching === null) return;
  stopWatching();
  stopWatching = null;
  await letScreenSleep();
}
