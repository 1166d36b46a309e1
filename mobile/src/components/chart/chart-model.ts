import type { Tone } from '../../theme';

export interface Bar {
  /** Null draws no bar, which is not the same as zero. */
  value: number | null;
  /** The value in words. */
  shown: string;
  tone: Tone;
}

export const shareOf = ({ value }: Bar, max: number): number =>
  max > 0 ? Math.min(1, Math.max(0, value ?? 0) / max) : 0;

export const tallest = (bars: readonly Bar[]): number => Math.max(0, ...bars.map(({ value }) => value ?? 0));
