import type { Strokes } from '../../domain/src/proof.ts';

/** A looping scrawl, one stroke a word, that is always the same for one name. */
export function signatureOf(name: string): Strokes {
  let left = 30;
  const lines = name.split(' ').map((word) => {
    const points = [...word].flatMap((letter, position) => {
      const tall = position === 0 ? 48 : 8 + ((letter.charCodeAt(0) * 7) % 20);
      return Array.from({ length: 8 }, (_, step): [number, number] => {
        const turn = (step / 8) * 2 * Math.PI;
        const rise = (tall / 2) * (1 - Math.cos(turn));
        left += 2.4;
        return [Math.round(left + 8 * Math.sin(turn) + rise / 3), Math.round(112 - rise - left / 20)];
      });
    });
    left += 22;
    return points;
  });
  return { width: 400, height: 160, lines };
}
