import { isFinal, type DeliveryStatus } from './statuses.ts';

export const CANCEL_REASONS = ['customer_absent', 'refused', 'wrong_address', 'damaged', 'other'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const MAX_NOTE_LENGTH = 300;

export const shortestNote = (reason: CancelReason): number => (reason === 'other' ? 20 : 10);

/** `mayCancel`: the person is a dispatcher, or drives the trip that the stop is on now. */
export function refuseCancel(status: DeliveryStatus, mayCancel: boolean): 'already_final' | 'not_on_trip' | null {
  if (isFinal(status)) return 'already_final';
  return mayCancel ? null : 'not_on_trip';
}
