import { clocksDiffer } from '@fleet/domain/clock';
import type { Instant } from '@fleet/domain/time';
import type { Measurement } from '../../api/server-time';
import { readValue, writeValue } from '../../services/key-value';
import type { Account } from '../../store/stored-account';
import { rootOf } from '../queue/keys';
import { afterLeap, afterMeasuring, type ClockSpell } from './spells';

/** What the phone knows of its own clock, so that changing it misdates nothing that waits. */
interface ClockLog {
  /** The clock at the last look. */
  seenAt: Instant;
  /** The number of the present spell, which each queue entry carries. */
  spell: number;
  spells: ClockSpell[];
}

/** The clock and the monotonic timer, read together. */
interface Look {
  seenAt: Instant;
  timerMs: number;
}

export type SeenClock = ClockLog & Look;

const clockKeyOf = (owner: Account): string => `${rootOf(owner)}clock`;

const lookNow = (): Look => ({ seenAt: Date.now(), timerMs: performance.now() });

const leapBetween = (from: Look, to: Look): number => Math.round(to.seenAt - from.seenAt - (to.timerMs - from.timerMs));

export const hasLeaptSince = (look: Look): boolean => clocksDiffer(leapBetween(look, lookNow()));

let ownLook: Look | null = null;

export const readSpells = async (owner: Account): Promise<ClockSpell[]> =>
  (await readValue<ClockLog>(clockKeyOf(owner)))?.spells ?? [];

function lookedAgain({ seenAt, spell, spells }: ClockLog, look: Look): ClockLog {
  // The timer says nothing of a look taken by another tab, or before a restart.
  const leapMs = leapBetween(ownLook?.seenAt === seenAt ? ownLook : { ...look, seenAt }, look);
  ownLook = look;
  if (!clocksDiffer(leapMs)) return { seenAt: look.seenAt, spell, spells };
  return { seenAt: look.seenAt, spell: spell + 1, spells: afterLeap(spells, spell + 1, leapMs) };
}

/** Notes any leap since the last look, and what an answer has just measured. Call it inside the storage lock. */
export async function lookAtClock(owner: Account, measured: Measurement | null = null): Promise<SeenClock> {
  const stored = await readValue<ClockLog>(clockKeyOf(owner));
  const look = lookNow();
  const log = lookedAgain(stored ?? { seenAt: look.seenAt, spell: 0, spells: [] }, look);
  // A measurement from before a leap is of another clock.
  const applies = measured !== null && !clocksDiffer(look.seenAt - measured.at);
  if (applies) {
    log.spells = afterMeasuring(stored ? log.spells : [{ from: 0, skewMs: 0, leapMs: null }], measured.skewMs);
  }
  // It begins with a measurement. On a full phone it gives way to the queue, and the next look finds the leap again.
  if (stored || applies) await writeValue(clockKeyOf(owner), log).catch(() => undefined);
  return { ...log, ...look };
}
