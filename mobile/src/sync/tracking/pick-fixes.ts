import { dropReason, isFixDue } from '@fleet/domain/fixes';
import type { Instant } from '@fleet/domain/time';
import { isWithin } from '@fleet/domain/trip';
import type { DeviceReading } from '../../services/location-types';
import type { TrackerMemory } from './memory';

type Progress = Pick<TrackerMemory, 'lastFix' | 'weakSince'>;

/** The readings to keep: good ones, 15 s or 50 m apart. `since` is the trip's Start, on the phone's clock. */
export function pickFixes(
  before: Progress,
  readings: readonly DeviceReading[],
  since: Instant,
): Progress & { fixes: DeviceReading[] } {
  let { lastFix, weakSince } = before;
  const fixes: DeviceReading[] = [];
  const now = Date.now();
  for (const reading of [...readings].sort((a, b) => a.recordedAt - b.recordedAt)) {
    // A Start that lies ahead means that the clock has been set back since.
    const dropped = dropReason(reading, now, isWithin({ from: since, to: null }, reading.recordedAt) || since > now);
    if (dropped === 'inaccurate') weakSince ??= reading.recordedAt;
    if (dropped !== null) continue;
    weakSince = null;
    if (!isFixDue(lastFix, reading)) continue;
    fixes.push(reading);
    lastFix = reading;
  }
  return { fixes, lastFix, weakSince };
}
