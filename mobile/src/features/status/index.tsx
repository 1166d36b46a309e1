import type { DeliveryStatus, TripStatus } from '@fleet/domain/statuses';
import type { TrackingState } from '@fleet/domain/tracking-status';
import type { ReactElement } from 'react';
import { Pill, type Glyph } from '../../components';
import { useSay } from '../../locales';
import { deliveryTones, trackingTones, tripTones } from '../../theme';

export const deliveryGlyphs: Record<DeliveryStatus, Glyph> = {
  pending: 'time-outline',
  assigned: 'clipboard-outline',
  en_route: 'navigate-outline',
  arrived: 'location-outline',
  delivered: 'checkmark-circle-outline',
  cancelled: 'close-circle-outline',
};

const tripGlyphs: Record<TripStatus, Glyph> = {
  planned: 'calendar-outline',
  active: 'play-outline',
  stopped: 'flag-outline',
};

const trackingGlyphs: Record<TrackingState, Glyph> = {
  online: 'radio-outline',
  stale: 'hourglass-outline',
  offline: 'cloud-offline-outline',
  paused: 'pause-outline',
  gps_off: 'locate-outline',
  permission_denied: 'lock-closed-outline',
};

export function DeliveryPill({ status, large }: { status: DeliveryStatus; large?: boolean }): ReactElement {
  const label = useSay()({ key: `status.${status}` });
  return <Pill label={label} tone={deliveryTones[status]} icon={deliveryGlyphs[status]} large={large} />;
}

export function TripPill({ status, large }: { status: TripStatus; large?: boolean }): ReactElement {
  const label = useSay()({ key: `trip.${status}` });
  return <Pill label={label} tone={tripTones[status]} icon={tripGlyphs[status]} large={large} />;
}

export function TrackingPill({ state }: { state: TrackingState }): ReactElement {
  const label = useSay()({ key: `state.${state}` });
  return <Pill label={label} tone={trackingTones[state]} icon={trackingGlyphs[state]} />;
}
