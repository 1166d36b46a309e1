export const ROLES = ['dispatcher', 'driver', 'helper', 'customer'] as const;
export type Role = (typeof ROLES)[number];

export const CREW_ROLES = ['driver', 'helper'] as const;
export type CrewRole = (typeof CREW_ROLES)[number];

export const isCrewRole = (role: Role): role is CrewRole => role === 'driver' || role === 'helper';

export const TRIP_STATUSES = ['planned', 'active', 'stopped'] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

const OPEN_STATUSES = ['pending', 'assigned', 'en_route', 'arrived'] as const;
export const DELIVERY_STATUSES = [...OPEN_STATUSES, 'delivered', 'cancelled'] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

export const isFinal = (status: DeliveryStatus): boolean => status === 'delivered' || status === 'cancelled';

export const NOTICE_KINDS = ['assigned', 'en_route', 'arrived', 'delivered', 'cancelled'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const EXCEPTION_KINDS = [
  'tracking_lost',
  'crew_apart',
  'proof_held',
  'check_in_refused',
  'check_in_flagged',
  'late',
  'needs_replanning',
  'cancelled',
  'notice_failed',
] as const;
export type ExceptionKind = (typeof EXCEPTION_KINDS)[number];

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];
