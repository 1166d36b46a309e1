import { MINUTE, SECOND, type Instant } from './time.ts';

/** Clocks this close count as equal, here and at the edges of a trip. */
export const CLOCK_TOLERANCE_MS = 30 * SECOND;
const FLAGGED_SKEW_MS = 2 * MINUTE;

export const clocksDiffer = (byMs: number): boolean => Math.abs(byMs) >= CLOCK_TOLERANCE_MS;

/** How a request arrived. `skewMs` is how far the phone's clock runs ahead of the server's. */
export interface Arrival {
  receivedAt: Instant;
  skewMs: number;
}

export function arrivalOf(deviceTime: Instant | null, receivedAt: Instant): Arrival {
  const skewMs = (deviceTime ?? receivedAt) - receivedAt;
  return { receivedAt, skewMs: clocksDiffer(skewMs) ? skewMs : 0 };
}

export const isClockWrong = (skewMs: number): boolean => Math.abs(skewMs) > FLAGGED_SKEW_MS;

export const corrected = (phoneTime: Instant, arrival: Arrival): Instant => phoneTime - arrival.skewMs;

/** When an action happened by the server's clock: never after it arrived. */
export function actionTime(phoneTime: Instant | null, arrival: Arrival): Instant {
  return phoneTime === null ? arrival.receivedAt : Math.min(corrected(phoneTime, arrival), arrival.receivedAt);
}

/** A status report is ranked among the phone's fixes, so like them it keeps a lead too small to be corrected. */
export function reportTime(phoneTime: Instant | null, arrival: Arrival): Instant {
  const at = phoneTime === null ? Infinity : corrected(phoneTime, arrival);
  return at < arrival.receivedAt + CLOCK_TOLERANCE_MS ? at : arrival.receivedAt;
}
