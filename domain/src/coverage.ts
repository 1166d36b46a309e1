import { MINUTE, type Instant } from './time.ts';

export const GAP_MS = 2 * MINUTE;

export interface Stretch {
  from: Instant;
  to: Instant;
}

/** Silences of over two minutes in a person's time aboard. `fixTimes` are their good fixes, oldest first. */
export function findGaps(aboard: readonly Stretch[], fixTimes: readonly Instant[]): Stretch[] {
  return aboard.flatMap((spell) => {
    const gaps: Stretch[] = [];
    let from = spell.from;
    for (const to of [...fixTimes.filter((at) => at > spell.from && at < spell.to), spell.to]) {
      if (to - from > GAP_MS) gaps.push({ from, to });
      from = to;
    }
    return gaps;
  });
}

const totalMs = (stretches: readonly Stretch[]): number => stretches.reduce((sum, { from, to }) => sum + to - from, 0);

/** Null for someone with no time aboard. */
export function coveragePct(aboard: readonly Stretch[], gaps: readonly Stretch[]): number | null {
  const aboardMs = totalMs(aboard);
  return aboardMs === 0 ? null : Math.round(1000 * (1 - totalMs(gaps) / aboardMs)) / 10;
}
