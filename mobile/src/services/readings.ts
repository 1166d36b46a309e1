import { isPlausible } from '@fleet/domain/fixes';
import { SECOND } from '@fleet/domain/time';
import * as Location from 'expo-location';
import { learnGpsClock, seemsMistimed, toDeviceReading } from './gps-clock';
import type { DeviceReading, ReadingListener } from './location-types';
import { within } from './time-limit';

const FRESH_READING_PATIENCE_MS = 15 * SECOND;
const BACKGROUND_PATIENCE_MS = 3 * SECOND;
const PRECISE = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

/** Null when none comes in time, or location is off or denied. `readLocationAccess` says which. */
export async function takeFreshReading(): Promise<DeviceReading | null> {
  const position = await within(FRESH_READING_PATIENCE_MS, Location.getCurrentPositionAsync(PRECISE)).catch(() => null);
  if (position === null) return null;
  await learnGpsClock(position);
  return toDeviceReading(position);
}

/** The trail's positions, on the phone's clock even if that was changed in a pocket. */
export async function toTrailReadings(positions: readonly Location.LocationObject[]): Promise<DeviceReading[]> {
  const newest = positions.at(-1);
  if (newest && (await seemsMistimed(newest))) await within(BACKGROUND_PATIENCE_MS, takeFreshReading());
  return Promise.all(positions.map(toDeviceReading));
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
