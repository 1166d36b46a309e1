import { isPlausible } from '@fleet/domain/fixes';
import { SECOND } from '@fleet/domain/time';
import { browserWatch } from './browser-watch';
import type { DeviceReading, ReadingListener } from './location-types';
import { within } from './time-limit';

const FRESH_READING_PATIENCE_MS = 15 * SECOND;

export function watchReadings(listener: ReadingListener): () => void {
  return browserWatch.listen((reading) => isPlausible(reading) && listener(reading));
}

export function takeFreshReading(): Promise<DeviceReading | null> {
  let stopWatching: () => void;
  const first = new Promise<DeviceReading>((resolve) => (stopWatching = watchReadings(resolve)));
  return within(FRESH_READING_PATIENCE_MS, first).finally(() => stopWatching());
}
