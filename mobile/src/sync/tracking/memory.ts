import type { Instant } from '@fleet/domain/time';
import { readValue } from '../../services/key-value';
import type { DeviceReading } from '../../services/location-types';
import type { StatusReport } from '../../store/queue-items';
import type { Account } from '../../store/stored-account';
import { rootOf } from '../queue/keys';
import { writeMakingRoom } from '../queue/room';
import { withStorageLock } from '../queue/storage-lock';

/** What the tracker knows. It is stored, since a background runtime is dropped between tasks. */
export interface TrackerMemory {
  /** The trip that all but `joined` is about. */
  tripId: string | null;
  lastFix: DeviceReading | null;
  /** When the present run of readings too rough to use began. */
  weakSince: Instant | null;
  pause: string | null;
  /** What the server was last told. */
  told: StatusReport;
  joined: { tripId: string; until: Instant } | null;
}

export const ALL_WELL: StatusReport = { state: 'online', cause: null, description: null };

export const trackerKeyOf = (owner: Account): string => `${rootOf(owner)}tracker`;

/** Another trip, or none, starts from nothing. */
export function memoryFor(tripId: string | null, earlier: TrackerMemory | null): TrackerMemory {
  if (earlier?.tripId === tripId) return earlier;
  return { tripId, lastFix: null, weakSince: null, pause: null, told: ALL_WELL, joined: earlier?.joined ?? null };
}

export const recall = (owner: Account): Promise<TrackerMemory | null> => readValue(trackerKeyOf(owner));

export const remember = (owner: Account, memory: TrackerMemory): Promise<void> =>
  withStorageLock(() => writeMakingRoom(trackerKeyOf(owner), memory));
