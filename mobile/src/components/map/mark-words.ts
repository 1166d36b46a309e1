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

const widthOfWords = ({ caption = '', badge = '' }: MapMark): number =>
  Math.min(WIDEST_WORDS, Math.max(caption.length, badge.length) * LETTER_WIDTH + WORDS_PADDING);

/** Words stand beside their mark. Near the edge of the map they are cut short, or else go above it and run inwards. */
export function withWords(mark: MapMark, stance: Stance, { west, north, east, zoom }: MapWindow): PlacedMark {
  const { x, y } = bodyOf({ at: mark.at, stance }, zoom);
  const [corner, right] = [project({ lat: north, lon: west }, zoom), project({ lat: north, lon: east }, zoom).x];
  const offScreen = x + extents.target < corner.x || x > right;
  if (offScreen || !(mark.caption || mark.badge)) return { ...mark, stance, ...NO_WORDS };
  const leftward = stance === 'left';
  const covered = y - corner.y < CONTROLS_CORNER.height ? CONTROLS_CORNER.width : 0;
  const room = leftward ? x - corner.x : right - covered - x - extents.target;
  const beside = room >= Math.min(widthOfWords(mark), NARROWEST_WORDS);
  // In steps, so that a small drag draws nothing again.
  const wordsWidth = beside ? Math.min(WIDEST_WORDS, Math.floor(room / 4) * 4) : WIDEST_WORDS;
  const wordsHug = leftward === beside ? 'right' : 'left';
  const reachOverMark = beside ? 2 : extents.target;
  const wordsLeft = wordsHug === 'right' ? reachOverMark - wordsWidth : extents.target - reachOverMark;
  return { ...mark, stance, wordsLeft, wordsTop: beside ? 0 : -extents.target, wordsWidth, wordsHug };
}

export function footprintOfWords(mark: PlacedMark, zoom: number): Footprint {
  const { x, y } = bodyOf(mark, zoom);
  const [width, height] = [Math.min(mark.wordsWidth, widthOfWords(mark)), (mark.badge ? 2 : 1) * LINE_HEIGHT];
  const left = x + mark.wordsLeft + (mark.wordsHug === 'right' ? mark.wordsWidth - width : 0);
  const top = mark.wordsTop < 0 ? y - height : y + (extents.target - height) / 2;
  // Without the padding, which may touch the mark itself.
  return { x: left + WORDS_PADDING / 2, y: top, width: width - WORDS_PADDING, height: height - 1 };
}
