import { CLOCK_TOLERANCE_MS, clocksDiffer } from '@fleet/domain/clock';

/**
 * A stretch of time in which the phone's clock ran steadily. A leap ends it: the clock moved, and the monotonic timer
 * did not move with it. That timer stands still in sleep, so a leap back is a change of the clock, while a leap
 * forward counts as a sleep, unless it puts the clock right or the server's time shows otherwise.
 */
export interface ClockSpell {
  /** Its number. Spells that turn out alike are merged, under the first one's. */
  from: number;
  /** How far the clock ran ahead of the server's, as far as is known. */
  skewMs: number;
  /** The leap that began it. Null once the server's time has been read since. */
  leapMs: number | null;
}

export const presentSkew = (spells: readonly ClockSpell[]): number => spells.at(-1)?.skewMs ?? 0;

export const isInDoubt = (spells: readonly ClockSpell[]): boolean => spells.some(({ leapMs }) => leapMs !== null);

/** How far the clock has been moved since a spell. */
export function movedSince(spells: readonly ClockSpell[], spell: number): number {
  const then = spells.filter(({ from }) => from <= spell);
  return presentSkew(spells) - presentSkew(then);
}

export function afterLeap(spells: readonly ClockSpell[], from: number, leapMs: number): ClockSpell[] {
  const skewMs = presentSkew(spells);
  const mends = !clocksDiffer(skewMs + leapMs);
  return [...spells, { from, skewMs: skewMs + (mends ? leapMs : Math.min(leapMs, 0)), leapMs }];
}

/** A leap that seemed to put the clock right, and that this change shows to have been a sleep after all. */
function falseMending(spells: readonly ClockSpell[], changeMs: number): ClockSpell | undefined {
  return spells.findLast(({ skewMs, leapMs }, index) => {
    const seemedToMend = leapMs !== null && leapMs > 0 && skewMs !== spells[index - 1]?.skewMs;
    return seemedToMend && !clocksDiffer(leapMs + changeMs);
  });
}

/** Where an unexplained change began: at the smallest leap that could hide it, or else at the last measurement. */
function startOfChange(spells: readonly ClockSpell[], changeMs: number): number {
  const [hiding] = spells
    .flatMap(({ from, leapMs }) => (leapMs === null ? [] : [{ from, sleptMs: Math.max(leapMs, 0) - changeMs }]))
    .filter(({ sleptMs }) => sleptMs > -CLOCK_TOLERANCE_MS)
    .sort((a, b) => a.sleptMs - b.sleptMs);
  return (falseMending(spells, changeMs) ?? hiding ?? spells.findLast(({ leapMs }) => leapMs === null))?.from ?? 0;
}

export function afterMeasuring(spells: readonly ClockSpell[], measuredSkewMs: number): ClockSpell[] {
  const changeMs = measuredSkewMs - presentSkew(spells);
  const start = clocksDiffer(changeMs) ? startOfChange(spells, changeMs) : Infinity;
  return spells
    .map(({ from, skewMs }) => ({ from, skewMs: from < start ? skewMs : skewMs + changeMs, leapMs: null }))
    .filter(({ skewMs }, index, settled) => skewMs !== settled[index - 1]?.skewMs);
}
