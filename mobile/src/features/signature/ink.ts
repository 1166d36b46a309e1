import type { Strokes } from '@fleet/domain/proof';

export type InkLine = Strokes['lines'][number];

/** Strokes are kept in these units, so that a signature survives a change of the pad's size. */
export const PAPER = { width: 640, height: 480 } as const;

const clamp = (value: number, most: number): number => Math.round(Math.min(Math.max(value, 0), most));

/** Adds a touch on a pad `padWidth` wide. A resting finger adds nothing, so it cannot pass for a signature. */
export function extendLine(line: InkLine, touch: { x: number; y: number }, padWidth: number): InkLine {
  const scale = PAPER.width / padWidth;
  const [x, y] = [clamp(touch.x * scale, PAPER.width), clamp(touch.y * scale, PAPER.height)];
  const last = line[line.length - 1];
  return last && Math.hypot(x - last[0], y - last[1]) < 2 ? line : [...line, [x, y]];
}
