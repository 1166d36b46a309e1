import { arrivalOf } from '@fleet/domain/clock';
import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';
import { readValue, writeValue } from './key-value';
import type { DeviceReading } from './location-types';

const OFFSET_KEY = 'fleet.gps-clock-offset';

let offsetMs: number | null = null;

/** Android stamps a position with the satellites' time. A fresh one shows how far the phone's clock is from that. */
export async function learnGpsClock(fresh: LocationObject): Promise<void> {
  if (Platform.OS !== 'android') return;
  offsetMs = arrivalOf(Date.now(), Math.round(fresh.timestamp)).skewMs;
  // Stored for a run with no screen. On a full phone, this run still has it.
  await writeValue(OFFSET_KEY, offsetMs).catch(() => undefined);
}

const knownOffset = async (): Promise<number> => (offsetMs ??= (await readValue<number>(OFFSET_KEY)) ?? 0);

/** Either the position is old, or the phone's clock has been changed. */
export const seemsMistimed = async ({ timestamp }: LocationObject): Promise<boolean> =>
  Platform.OS === 'android' && arrivalOf(Date.now(), timestamp + (await knownOffset())).skewMs !== 0;

export async function toDeviceReading(position: LocationObject): Promise<DeviceReading> {
  const { coords, timestamp, mocked } = position;
  // The clock has been mended, perhaps by itself in a pocket.
  if ((await knownOffset()) !== 0 && arrivalOf(Date.now(), timestamp).skewMs === 0) await learnGpsClock(position);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? -1,
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    mocked: mocked ?? false,
    recordedAt: Math.min(Math.round(timestamp) + (await knownOffset()), Date.now()),
  };
}
