import { SECOND } from '@fleet/domain/time';
import * as Location from 'expo-location';
import type { TrailListener, TrailNotice } from './location-types';

export const TRAIL_TASK = 'fleet-trail';
export const TRAIL_RUNS_IN_BACKGROUND: boolean = true;

export const isTrailRunning = (): Promise<boolean> => Location.hasStartedLocationUpdatesAsync(TRAIL_TASK);

/** Starts, or starts afresh. On a phone the readings go to the background task, which outlives any listener. */
export function startTrail(notice: TrailNotice, _listener: TrailListener): Promise<void> {
  return Location.startLocationUpdatesAsync(TRAIL_TASK, {
    accuracy: Location.Accuracy.High,
    // Both are minimums, so "15 s or 50 m" here would silence a parked van. The tracker picks from these readings.
    timeInterval: 5 * SECOND,
    distanceInterval: 0,
    deferredUpdatesDistance: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: notice.title, notificationBody: notice.body, killServiceOnDestroy: false },
  });
}

export async function stopTrail(): Promise<void> {
  if (await isTrailRunning()) await Location.stopLocationUpdatesAsync(TRAIL_TASK);
}
