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
 * Near the edge of the map they are cut short, and a place with too little room is only a last resort.
 */
export function placesForWords(mark: MapMark, stance: Stance, window: MapWindow): [PlacedMark, ...PlacedMark[]] {
  const { west, north, east, zoom } = window;
  const { x, y } = bodyOf({ at: mark.at, stance }, zoom);
  const [corner, right] = [project({ lat: north, lon: west }, zoom), project({ lat: north, lon: east }, zoom).x];
  const offScreen = x + extents.target < corner.x || x > right;
  if (offScreen || !hasWords(mark)) return [{ ...mark, stance, ...NO_WORDS }];

  const place = (leftward: boolean, above: boolean): PlacedMark => {
    const lift = above ? extents.target : 0;
    const depth = y - corner.y - lift;
    const edge = right - (depth < CONTROLS_CORNER.height ? CONTROLS_CORNER.width : 0);
    const outOfSight = above && (depth < 0 || (leftward && edge < right && x + lift > edge));
    const room = outOfSight ? 0 : Math.max(0, (leftward ? x - corner.x : edge - x - extents.target) + lift);
    // In steps, so that a small drag draws nothing again.
    const wordsWidth = Math.min(WIDEST_WORDS, Math.floor(room / 4) * 4);
    const reachOverMark = above ? extents.target : 2;
    const wordsLeft = leftward ? reachOverMark - wordsWidth : extents.target - reachOverMark;
    return {
      ...mark,
      stance,
      wordsLeft,
      wordsTop: above ? -lift : 0,
      wordsWidth,
      wordsHug: leftward ? 'right' : 'left',
    };
  };
  const own = stance === 'left';
  const places = [place(own, false), place(own, true), place(!own, true), place(!own, false)];
  const roomiest = places.reduce((a, b) => (b.wordsWidth > a.wordsWidth ? b : a));
  const needed = Math.min(widthOfWords(mark), NARROWEST_WORDS);
  const [best = roomiest, ...others] = places.filter(({ wordsWidth }) => wordsWidth >= needed);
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
