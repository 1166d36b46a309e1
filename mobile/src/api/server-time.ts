import { clocksDiffer } from '@fleet/domain/clock';
import type { Instant } from '@fleet/domain/time';
import { create } from 'zustand';

/** How far this device's clock runs ahead of the server's, by its answers. */
export const useMeasuredSkew = create(() => 0);

export interface Measurement {
  /** How far this device's clock ran ahead of the server's. */
  skewMs: number;
  /** What the device's clock read then. */
  at: Instant;
}

/** Null if the answer took too long to tell, as when the app was suspended meanwhile. */
export function measureSkew(askedAt: Instant, serverTime: string | undefined): Measurement | null {
  const now = Date.now();
  const skewMs = now - Date.parse(serverTime ?? '');
  if (Number.isNaN(skewMs) || clocksDiffer(now - askedAt)) return null;
  // Screens hear only of a real change.
  if (clocksDiffer(skewMs - useMeasuredSkew.getState())) useMeasuredSkew.setState(skewMs);
  return { skewMs, at: now };
}
