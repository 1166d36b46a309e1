import type { CancelReason } from '@fleet/domain/cancellation';
import type { CheckInResult } from '@fleet/domain/check-in';
import type { WitnessVerdict } from '@fleet/domain/check-in-evidence';
import type { HoldReason } from '@fleet/domain/proof';
import type { CrewRole, DeliveryStatus, Language, NoticeKind, Role, TripStatus } from '@fleet/domain/statuses';
import type { Instant } from '@fleet/domain/time';
import type { EventKind } from '@fleet/domain/wire/evidence';
import type { Generated } from 'kysely';

/** SQLite has no booleans, so both engines store 0 or 1. */
export type Bit = 0 | 1;
type Json = string;

interface Owned {
  id: string;
  companyId: string;
}

export interface CompanyRow {
  id: string;
  name: string;
  timeZone: string;
  createdAt: Instant;
}

export interface UserRow {
  id: string;
  companyId: string | null;
  role: Role;
  name: string;
  email: string;
  phone: string | null;
  active: Bit;
  pushToken: string | null;
  language: Language | null;
  /** Null until the person chooses. */
  popUps: Json | null;
  passwordHash: string | null;
  inviteHash: string | null;
  inviteExpiresAt: Instant | null;
  searchText: string;
}

export interface VehicleRow extends Owned {
  plate: string;
  label: string;
  active: Bit;
  searchText: string;
}

export interface CustomerRow extends Owned {
  name: string;
  email: string;
  userId: string | null;
  address: string;
  lat: number;
  lon: number;
  searchText: string;
}

export interface TripRow extends Owned {
  vehicleId: string;
  driverId: string;
  helperId: string | null;
  date: string;
  status: TripStatus;
  startedAt: Instant | null;
  stoppedAt: Instant | null;
  plannedDurationSec: number;
  /** Deleted, but kept for the uploads of a crew who set off with no signal. */
  hidden: Bit;
}

export interface DeliveryRow extends Owned {
  customerId: string;
  customerName: string;
  tripId: string | null;
  stopOrder: number | null;
  address: string;
  lat: number;
  lon: number;
  windowStart: Instant;
  windowEnd: Instant;
  itemsNote: string;
  status: DeliveryStatus;
  checkInAt: Instant | null;
  checkInLat: number | null;
  checkInLon: number | null;
  checkInRole: CrewRole | null;
  /** When it was delivered or cancelled. */
  closedAt: Instant | null;
  /** When its trip stopped and left it open. */
  leftAt: Instant | null;
  /** The last refused attempt, until one is accepted. */
  refusedAt: Instant | null;
  proofHeld: Bit;
  hidden: Bit;
  searchText: string;
}

/** One person's part in one trip. */
export interface TrailRow {
  id: number;
  companyId: string;
  tripId: string;
  userId: string;
  role: CrewRole;
  spells: Json;
  /** 1 while the person is on the trip and it is active. */
  live: Bit;
  head: Json;
  report: Json | null;
  /** Fixes up to this instant may be a witness to the other person's check-ins. */
  witnessUntil: Instant;
}

export interface FixRow {
  trailId: number;
  recordedAt: Instant;
  clientId: string;
  lat: number;
  lon: number;
  accuracyM: number;
  speedMps: number | null;
  suspect: Bit;
  uploadedAt: Instant;
}

export interface CheckInRow extends Owned {
  deliveryId: string;
  tripId: string;
  userId: string;
  role: CrewRole;
  at: Instant;
  receivedAt: Instant;
  lat: number;
  lon: number;
  accuracyM: number;
  distanceM: number;
  pinLat: number;
  pinLon: number;
  result: CheckInResult;
  flags: Json;
  witness: WitnessVerdict;
  witnessDistanceM: number | null;
  doubtful: Bit;
}

export interface ProofRow extends Owned {
  deliveryId: string;
  tripId: string;
  receiverName: string;
  signatureSha256: string;
  capturedAt: Instant;
  signedAt: Instant;
  receivedAt: Instant;
  capturedBy: string;
  lat: number | null;
  lon: number | null;
  clockSkewed: Bit;
  checkInId: string | null;
  state: 'applied' | 'held' | 'dismissed';
  holdReason: HoldReason | null;
  reviewNote: string | null;
}

export interface CancellationRow extends Owned {
  deliveryId: string;
  reasonCode: CancelReason;
  note: string;
  createdAt: Instant;
  createdBy: string;
}

/** What reports read of a closed delivery, kept in day order so that a range is one short scan. */
export interface OutcomeRow {
  companyId: string;
  day: string;
  deliveryId: string;
  driverId: string | null;
  reasonCode: CancelReason | null;
  onTime: Bit;
  dwellSec: number | null;
  /** When it was cancelled, or delivered after its window. */
  troubleAt: Instant | null;
}

export interface NoticeRow extends Owned {
  deliveryId: string;
  customerId: string;
  kind: NoticeKind;
  attempts: number;
  /** When to try next. Null once it has a result. */
  dueAt: Instant | null;
  sentAt: Instant | null;
  result: 'sent' | 'failed' | null;
}

export interface EventRow extends Owned {
  deliveryId: string | null;
  tripId: string | null;
  userId: string | null;
  kind: EventKind;
  at: Instant;
  phrase: Json;
}

export interface Tables {
  settings: { name: string; value: string };
  companies: CompanyRow;
  users: UserRow;
  sessions: { id: string; userId: string; lastUsedAt: Instant };
  attemptCounts: { name: string; attempts: number; resetsAt: Instant };
  receipts: { userId: string; clientId: string; action: string; outcome: Json };
  vehicles: VehicleRow;
  customers: CustomerRow;
  /** Each search text that a customer's deliveries have had: a far shorter list than the deliveries. */
  customerTexts: { companyId: string; customerId: string; searchText: string };
  trips: TripRow;
  deliveries: DeliveryRow;
  /** Every trip that a delivery has ever been on. */
  placements: { deliveryId: string; tripId: string };
  trails: Omit<TrailRow, 'id'> & { id: Generated<number> };
  fixes: FixRow;
  checkIns: CheckInRow;
  proofs: ProofRow;
  signatures: { proofId: string; png: Buffer };
  cancellations: CancellationRow;
  outcomes: OutcomeRow;
  notices: NoticeRow;
  events: EventRow;
}
