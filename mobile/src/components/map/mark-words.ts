import { extents } from '../../theme';
import { CONTROLS_CORNER, type MapMark, type MapWindow, type PlacedMark, type Stance } from './map-model';
import { bodyOf, project, type Footprint } from './mark-geometry';

const LETTER_WIDTH = 7;
const LINE_HEIGHT = 18;
const WORDS_PADDING = 14;
const WIDEST_WORDS = 150;
const NARROWEST_WORDS = 110;
const NO_WORDS = {
  caption: undefined,
  badge: undefined,
  wordsLeft: 0,
  wordsTop: 0,
  wordsWidth: 0,
  wordsHug: 'left',
} as const;

export const hasWords = ({ caption, badge }: MapMark): boolean => Boolean(caption || badge);

const widthOfWords = ({ caption = '', badge = '' }: MapMark): number =>
  Math.min(WIDEST_WORDS, Math.max(caption.length, badge.length) * LETTER_WIDTH + WORDS_PADDING);

/**
 * Where a mark's words could stand, best first: beside it, above it, or on its other side.
 * Near the edge of the map they are cut short, and a place with too little room is left out.
 */
export function placesForWords(mark: MapMark, stance: Stance, window: MapWindow): [PlacedMark, ...PlacedMark[]] {
  const { west, north, east, zoom } = window;
  const { x, y } = bodyOf({ at: mark.at, stance }, zoom);
  const [corner, right] = [project({ lat: north, lon: west }, zoom), project({ lat: north, lon: east }, zoom).x];
  const bare = { ...mark, stance, ...NO_WORDS };
  const offScreen = x + extents.target < corner.x || x > right;
  if (offScreen || !hasWords(mark)) return [bare];

  const place = (leftward: boolean, above: boolean): PlacedMark[] => {
    const depth = y - corner.y - (above ? extents.target : 0);
    const covered = depth < CONTROLS_CORNER.height ? CONTROLS_CORNER.width : 0;
    const room = (leftward ? x - corner.x : right - covered - x - extents.target) + (above ? extents.target : 0);
    if (room < Math.min(widthOfWords(mark), NARROWEST_WORDS) || (above && depth < 0)) return [];
    // In steps, so that a small drag draws nothing again.
    const wordsWidth = Math.min(WIDEST_WORDS, Math.floor(room / 4) * 4);
    const reachOverMark = above ? extents.target : 2;
    const wordsLeft = leftward ? reachOverMark - wordsWidth : extents.target - reachOverMark;
    const [wordsTop, wordsHug] = [above ? -extents.target : 0, leftward ? 'right' : 'left'] as const;
    return [{ ...mark, stance, wordsLeft, wordsTop, wordsWidth, wordsHug }];
  };
  const own = stance === 'left';
  const [best = bare, ...others] = [place(own, false), place(own, true), place(!own, true), place(!own, false)].flat();
  return [best, ...others];
}

export function footprintOfWords(mark: PlacedMark, zoom: number): Footprint {
  const { x, y } = bodyOf(mark, zoom);
  const [width, height] = [
    Math.min(mark.wordsWidth, widthOfWords(mark)),
    (mark.badge && mark.caption ? 2 : 1) * LINE_HEIGHT,
  ];
  const left = x + mark.wordsLeft + (mark.wordsHug === 'right' ? mark.wordsWidth - width : 0);
  const top = mark.wordsTop < 0 ? y - height : y + (extents.target - height) / 2;
  // Without the padding, which may touch the mark itself.
  return { x: left + WORDS_PADDING / 2, y: top, width: width - WORDS_PADDING, height: height - 1 };
}
