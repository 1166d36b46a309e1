import type { Instant } from '@fleet/domain/time';
import type { Trip } from '@fleet/domain/wire/trips';
import { create } from 'zustand';
import type { DeviceReading, LocationAccess, LocationProblem } from '../services/location-types';
import type { QueueItem } from './queue-items';

export type Sharing =
  | { state: 'off' }
  /** A helper has joined a planned trip, and waits for the driver's Start. Nothing is stored or sent. */
  | { state: 'armed'; tripId: string; until: Instant }
  /** `searching` until the first good fix. */
  | { state: 'on'; tripId: string; gps: 'searching' | 'good' | 'weak' }
  | { state: 'paused'; tripId: string; description: string }
  /** `not_started`: the system would not start the trail. It is tried again while the app is on screen. */
  | { state: 'fault'; tripId: string; problem: LocationProblem | 'not_started' };

/** `expired`: the server wants a new sign-in. `failing`: the last try failed, and another follows. */
export type UploadState = 'idle' | 'sending' | 'failing' | 'expired';

export interface CrewState {
  /** The server's last answer with the queue applied on top. Null until there has been one. */
  trips: Trip[] | null;
  /** When the server last answered, on the phone's clock. */
  refreshedAt: Instant | null;
  /** Why the last refresh failed, or null. */
  refreshFailure: unknown;
  /** How far the phone's clock runs ahead of the server's. */
  skewMs: number;

  /** What the person did that is waiting, blocked, held or rejected, oldest first, timed by the present clock. */
  items: QueueItem[];
  /** The banner's figure. */
  waitingCount: number;
  waitingPositions: number;
  upload: UploadState;
  /** The last write to the phone failed. */
  storageFailing: boolean;

  sharing: Sharing;
  /** Null until it has been read. */
  access: LocationAccess | null;
  /** The last fix that this phone took on the active trip. */
  lastFix: DeviceReading | null;
}

export const BLANK_CREW_STATE: CrewState = {
  trips: null,
  refreshedAt: null,
  refreshFailure: null,
  skewMs: 0,
  items: [],
  waitingCount: 0,
  waitingPositions: 0,
  upload: 'idle',
  storageFailing: false,
  sharing: { state: 'off' },
  access: null,
  lastFix: null,
};

export const useCrew = create<CrewState>(() => BLANK_CREW_STATE);
