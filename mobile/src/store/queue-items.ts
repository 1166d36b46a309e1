import type { CancelReason } from '@fleet/domain/cancellation';
import type { Point } from '@fleet/domain/geo';
import type { Strokes } from '@fleet/domain/proof';
import type { Instant } from '@fleet/domain/time';
import type { DeviceReport } from '@fleet/domain/tracking-status';
import type { DeviceReading } from '../services/location-types';

export type StatusReport = Omit<DeviceReport, 'at'>;

export type CrewAction = { tripId: string } & (
  | { kind: 'start'; from: Point | null }
  | { kind: 'stop' }
  | { kind: 'status'; report: StatusReport }
  | { kind: 'check_in'; deliveryId: string; fix: DeviceReading; accepted: boolean }
  | { kind: 'cancel'; deliveryId: string; reasonCode: CancelReason; note: string }
  | {
      kind: 'proof';
      deliveryId: string;
      receiverName: string;
      /** Dropped once the server has the proof. */
      strokes: Strokes | null;
      position: Point | null;
      /** Stop clears a stop's check-in, yet a proof signed before it still delivers. */
      checkedIn: boolean;
    }
);

/**
 * - `blocked`: a Start that waits for another trip's Stop, and holds back its own trip's work.
 * - `sent`: the server has it. It stays until a later answer of the server shows it.
 * - `held`: a proof that the server keeps for review.
 * - `declined`: a held proof that the dispatcher has rejected.
 */
export type ItemProgress = 'waiting' | 'blocked' | 'sent' | 'held' | 'declined' | 'rejected';

export type QueueItem = CrewAction & {
  clientId: string;
  /** On the phone's clock. */
  at: Instant;
  /** Which spell of that clock. */
  spell: number;
  /** The customer, or for a Start or Stop the vehicle. */
  subject: string;
  /** Uploads outside the banner, and is dropped if refused. */
  quiet: boolean;
  progress: ItemProgress;
  /** The server's own words for `blocked`, `held` and `rejected`. */
  refusal: { code: string; message: string } | null;
  /** A held proof that the stored schedule already shows. */
  shownByServer?: boolean;
};

export const isUnsent = ({ progress }: QueueItem): boolean => progress === 'waiting' || progress === 'blocked';

export const isOnServer = (progress: ItemProgress): boolean => ['sent', 'held', 'declined'].includes(progress);

export const isTurnedDown = ({ progress }: QueueItem): boolean => progress === 'rejected' || progress === 'declined';
