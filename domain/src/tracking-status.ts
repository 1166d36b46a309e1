import type { CrewRole } from './statuses.ts';
import { MINUTE, type Instant } from './time.ts';
import type { Phrase } from './wording/say.ts';

export const STALE_AFTER_MS = 2 * MINUTE;
const OFFLINE_AFTER_MS = 10 * MINUTE;
const GRACE_AFTER_START_MS = 2 * MINUTE;

export const REPORTED_STATES = ['online', 'paused', 'gps_off', 'permission_denied'] as const;
export const TRACKING_STATES = [...REPORTED_STATES, 'stale', 'offline'] as const;
type ReportedState = (typeof REPORTED_STATES)[number];
export type TrackingState = (typeof TRACKING_STATES)[number];

export const REPORT_CAUSES = ['weak_gps', 'approximate_only', 'signed_out'] as const;
type ReportCause = (typeof REPORT_CAUSES)[number];

export const STATE_OF_CAUSE: Record<ReportCause, ReportedState> = {
  weak_gps: 'online',
  approximate_only: 'permission_denied',
  signed_out: 'paused',
};

/** What a phone last said of itself. */
export interface DeviceReport {
  state: ReportedState;
  cause: ReportCause | null;
  description: string | null;
  at: Instant;
}

export interface TrackingFacts {
  role: CrewRole;
  tripStopped: boolean;
  lastFixAt: Instant | null;
  report: DeviceReport | null;
  batteryPct: number | null;
  /** The number of the stop that the last fix was at, if any. */
  lastSeenAtStop: number | null;
}

export function stateByAge(lastFixAt: Instant | null, now: Instant): 'online' | 'stale' | 'offline' {
  const ageMs = now - (lastFixAt ?? -Infinity);
  if (ageMs < STALE_AFTER_MS) return 'online';
  return ageMs <= OFFLINE_AFTER_MS ? 'stale' : 'offline';
}

export function describeReport(role: CrewRole, report: Omit<DeviceReport, 'at'>): Phrase {
  const phone: Phrase = { key: `phone.${role}` };
  return { key: `tracking.${report.cause ?? report.state}`, values: { phone, note: report.description ?? '' } };
}

function describeSilence(facts: TrackingFacts, weakGps: boolean, now: Instant): Phrase {
  const phone: Phrase = { key: `phone.${facts.role}` };
  if (facts.lastFixAt === null) return { key: weakGps ? 'tracking.weak_gps' : 'tracking.no_fix', values: { phone } };
  const minutes = Math.floor((now - facts.lastFixAt) / MINUTE);
  const duration: Phrase =
    minutes < 120
      ? { key: 'minutes', values: { minutes } }
      : { key: 'hours', values: { hours: Math.floor(minutes / 60) } };
  const silence: Phrase = { key: weakGps ? 'tracking.weak_for' : 'tracking.silent_for', values: { phone, duration } };
  const clues: Phrase[] = [];
  if (facts.lastSeenAtStop !== null) clues.push({ key: 'tracking.last_seen', values: { stop: facts.lastSeenAtStop } });
  if (facts.batteryPct !== null) clues.push({ key: 'tracking.battery', values: { percent: facts.batteryPct } });
  return clues.length === 0 ? silence : { key: 'with_details', values: { main: silence, details: clues } };
}

export function trackingStatus(facts: TrackingFacts, now: Instant): { state: TrackingState; description: Phrase } {
  const phone: Phrase = { key: `phone.${facts.role}` };
  if (facts.tripStopped) return { state: 'paused', description: { key: 'tracking.trip_stopped', values: { phone } } };
  const report = facts.report !== null && facts.report.at >= (facts.lastFixAt ?? -Infinity) ? facts.report : null;
  if (report !== null && report.state !== 'online') {
    return { state: report.state, description: describeReport(facts.role, report) };
  }
  const state = stateByAge(facts.lastFixAt, now);
  const weakGps = report?.cause === 'weak_gps';
  if (state !== 'online') return { state, description: describeSilence(facts, weakGps, now) };
  return { state, description: { key: weakGps ? 'tracking.weak_gps' : 'tracking.online', values: { phone } } };
}

export const isCutOff = (state: TrackingState): boolean =>
  state === 'offline' || state === 'gps_off' || state === 'permission_denied';

/** `since` is when the person's time on the active trip began. */
export const isTrackingLost = (state: TrackingState, since: Instant, now: Instant): boolean =>
  isCutOff(state) && now - since >= GRACE_AFTER_START_MS;
