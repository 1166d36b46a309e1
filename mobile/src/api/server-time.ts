import { CLOCK_TOLERANCE_MS } from '@fleet/domain/clock';
import { SECOND, type Instant } from '@fleet/domain/time';
import { create } from 'zustand';

/** How far this device's clock runs ahead of the server's, by its answers. */
export const useMeasuredSkew = create(() => 0);

/** Reads an answer's `Date`. Null if it took too long to tell, as when the app was suspended meanwhile. */
export function measureSkew(askedAt: Instant, date: string | undefined): number | null {
  const now = Date.now();
  // The header drops the fraction of a second.
  const skewMs = now - (Date.parse(date ?? '') + SECOND / 2);
  if (Number.isNaN(skewMs) || Math.abs(now - askedAt) >= CLOCK_TOLERANCE_MS) return null;
  // Screens hear only of a real change.
  if (Math.abs(skewMs - useMeasuredSkew.getState()) >= CLOCK_TOLERANCE_MS) useMeasuredSkew.setState(skewMs);
  return skewMs;
}
