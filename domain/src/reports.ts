import type { Instant } from './time.ts';

export const MAX_REPORT_DAYS = 366;

/** Both ends of the window count. Early does not. */
export const isOnTime = (deliveredAt: Instant, window: { windowStart: Instant; windowEnd: Instant }): boolean =>
  deliveredAt >= window.windowStart && deliveredAt <= window.windowEnd;

export const isBottleneck = (dwell: number, medianDwell: number): boolean => dwell > 2 * medianDwell;

/** The median of values given with how often each occurs, in rising order. */
export function medianOf(tally: readonly { value: number; count: number }[]): number | null {
  const total = tally.reduce((sum, { count }) => sum + count, 0);
  const valueAt = (position: number): number => {
    let seen = 0;
    return tally.find(({ count }) => (seen += count) > position)?.value ?? 0;
  };
  return total === 0 ? null : (valueAt(Math.floor((total - 1) / 2)) + valueAt(Math.floor(total / 2))) / 2;
}
