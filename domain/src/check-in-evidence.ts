import { isClockWrong } from './clock.ts';
import { CHECK_IN_RADIUS_M } from './check-in.ts';
import { APART_M } from './crew-separation.ts';
import type { Reading } from './fixes.ts';
import { distanceM, type Point } from './geo.ts';
import { isJump } from './jumps.ts';
import type { CrewRole } from './statuses.ts';
import { MINUTE, type Instant } from './time.ts';
import type { Phrase } from './wording/say.ts';

export const OLD_FIX_MS = 2 * MINUTE;
export const WITNESS_WINDOW_MS = MINUTE;

export const CHECK_IN_FLAGS = ['mocked', 'old_fix', 'jump', 'clock_skewed', 'pin_moved'] as const;
export type CheckInFlag = (typeof CHECK_IN_FLAGS)[number];

export const WITNESS_VERDICTS = ['confirmed', 'apart', 'unknown'] as const;
export type WitnessVerdict = (typeof WITNESS_VERDICTS)[number];

export interface Attempt {
  at: Instant;
  fix: Reading;
  mocked: boolean;
  skewMs: number;
  /** This person's last good fix before the attempt. */
  lastGoodFix: Reading | null;
  pin: Point;
  /** The pin as it stood at each earlier attempt that was refused, or that no longer counts. */
  missedPins: readonly Point[];
  /** How far the pin was moved while the attempt waited to upload. */
  pinTravelM: number;
}

/** Out of range by no more than the pin has travelled, so it may have been in range when it was made. */
function wasOvertaken({ pin, fix, pinTravelM }: Attempt): boolean {
  const beyondM = distanceM(pin, fix) - CHECK_IN_RADIUS_M;
  return beyondM > 0 && beyondM <= pinTravelM;
}

/** Doubts that refuse nothing: they are hints for the dispatcher. */
export function flagsOf(attempt: Attempt): CheckInFlag[] {
  const raised: Record<CheckInFlag, boolean> = {
    mocked: attempt.mocked,
    old_fix: attempt.at - attempt.fix.recordedAt > OLD_FIX_MS,
    jump: attempt.lastGoodFix !== null && isJump(attempt.lastGoodFix, attempt.fix),
    clock_skewed: isClockWrong(attempt.skewMs),
    pin_moved: wasOvertaken(attempt) || attempt.missedPins.some((pin) => distanceM(pin, attempt.pin) > 0),
  };
  return CHECK_IN_FLAGS.filter((flag) => raised[flag]);
}

export interface Testimony {
  witness: WitnessVerdict;
  witnessDistanceM: number | null;
}

/** What the other crew member's good fixes say of a check-in. */
export function testimonyOf(checkIn: Point & { at: Instant }, otherFixes: readonly Reading[]): Testimony {
  const lagMs = (fix: Reading): number => Math.abs(fix.recordedAt - checkIn.at);
  const [nearest] = otherFixes.filter((fix) => lagMs(fix) <= WITNESS_WINDOW_MS).sort((a, b) => lagMs(a) - lagMs(b));
  if (!nearest) return { witness: 'unknown', witnessDistanceM: null };
  const metres = Math.ceil(distanceM(checkIn, nearest));
  if (metres <= CHECK_IN_RADIUS_M) return { witness: 'confirmed', witnessDistanceM: metres };
  return { witness: metres > APART_M ? 'apart' : 'unknown', witnessDistanceM: metres };
}

/** `role` is of the person who checked in. */
export function describeTestimony(role: CrewRole, { witness, witnessDistanceM }: Testimony): Phrase {
  if (witnessDistanceM === null) return { key: 'witness.none' };
  const other: Phrase = { key: role === 'driver' ? 'witness.helper' : 'witness.driver' };
  return { key: `witness.${witness}`, values: { other, distanceM: witnessDistanceM } };
}

/** Every reason to look twice at an attempt, in words. */
export function doubtsOf(attempt: Testimony & { role: CrewRole; flags: readonly CheckInFlag[] }): Phrase[] {
  const flags = attempt.flags.map((flag): Phrase => ({ key: `flag.${flag}` }));
  return attempt.witness === 'apart' ? [...flags, describeTestimony(attempt.role, attempt)] : flags;
}
