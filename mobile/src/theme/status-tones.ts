import type { DeliveryStatus, TripStatus } from '@fleet/domain/statuses';
import type { TrackingState } from '@fleet/domain/tracking-status';
import type { EventKind } from '@fleet/domain/wire/evidence';
import type { Tone } from './paints';

export const deliveryTones: Record<DeliveryStatus, Tone> = {
  pending: 'amber',
  assigned: 'cyan',
  en_route: 'blue',
  arrived: 'violet',
  delivered: 'green',
  cancelled: 'red',
};

export const tripTones: Record<TripStatus, Tone> = { planned: 'cyan', active: 'green', stopped: 'grey' };

export const trackingTones: Record<TrackingState, Tone> = {
  online: 'green',
  stale: 'amber',
  offline: 'grey',
  paused: 'grey',
  gps_off: 'red',
  permission_denied: 'red',
};

export const eventTones: Partial<Record<EventKind, Tone>> = {
  en_route: 'blue',
  delivered: 'green',
  proof_accepted: 'green',
  check_in_refused: 'red',
  cancelled: 'red',
  proof_held: 'amber',
  returned: 'amber',
  tracking: 'amber',
  trip_stopped: 'grey',
};
