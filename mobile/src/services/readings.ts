import { isPlausible } from '@fleet/domain/fixes';
import { SECOND } from '@fleet/domain/time';
import * as Location from 'expo-location';
import { learnGpsClock, toDeviceReading } from './gps-clock';
import type { DeviceReading, ReadingListener } from './location-types';
import { within } from './time-limit';

const FRESH_READING_PATIENCE_MS = 15 * SECOND;
const PRECISE = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

/** Null when none comes in time, or location is off or denied. `readLocationAccess` says which. */
export async function takeFreshReading(): Promise<DeviceReading | null> {
  const position = await within(FRESH_READING_PATIENCE_MS, Location.getCurrentPositionAsync(PRECISE)).catch(() => null);
  if (position === null) return null;
  await learnGpsClock(position);
  return toDeviceReading(position);
}

/** About one reading a second, while on screen. Nothing is stored or sent. */
export function watchReadings(listener: ReadingListener): () => void {
  let watching = true;
  const pass = (reading: DeviceReading | null): void => {
    if (watching && reading !== null && isPlausible(reading)) listener(reading);
  };
  void takeFreshReading().then(pass);
  const subscription = Location.watchPositionAsync(
    { ...PRECISE, timeInterval: SECOND, distanceInterval: 0 },
    (position) => toDeviceReading(position).then(pass),
  ).catch(() => null);
  return () => {
    watching = false;
    void subscription.then((started) => started?.remove());
  };
}
