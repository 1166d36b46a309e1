import { extents } from '../../theme';
import { layerOf, STANCE_ANCHORS, type MapMark, type MapWindow, type PlacedMark, type Stance } from './map-model';

/** Partners swap sides only past this many points, so that GPS noise does not shuffle them. */
const SWAP_BEYOND = 8;
/** Partners this far apart face each other, which keeps their words inside a view fitted to them. */
const FACE_BEYOND = 140;
const LETTER_WIDTH = 7;
const WORDS_PADDING = 14;
const WIDEST_WORDS = 150;
const NARROWEST_WORDS = 110;
const NO_WORDS = { wordsLeft: 0, wordsTop: 0, wordsWidth: 0, wordsHug: 'left' } as const;

interface Footprint {
  x: number;
  y: number;
  width: number;
}

/** Web Mercator, in points. */
function project({ lat, lon }: MapMark['at'], zoom: number): { x: number; y: number } {
  const world = 256 * 2 ** zoom;
  return { x: (lon / 360) * world, y: (-Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * world };
}

function stancesOf(marks: readonly MapMark[], zoom: number): Map<string, Stance> {
  const stances = new Map<string, Stance>();
  const firstOfPair = new Map<string, MapMark>();
  for (const mark of marks) {
    if (mark.pair === undefined) continue;
    const first = firstOfPair.get(mark.pair) ?? mark;
    firstOfPair.set(mark.pair, first);
    const lead = project(first.at, zoom).x - project(mark.at, zoom).x;
    const swapped = lead > SWAP_BEYOND !== Math.abs(lead) > FACE_BEYOND;
    stances.set(mark.id, swapped ? 'left' : 'right');
    stances.set(first.id, swapped ? 'right' : 'left');
  }
  return stances;
}

function bodyOf({ at, stance }: Pick<PlacedMark, 'at' | 'stance'>, zoom: number): Footprint {
  const [{ x, y }, anchor] = [project(at, zoom), STANCE_ANCHORS[stance]];
  return { x: x - anchor.x * extents.target, y: y - anchor.y * extents.target, width: extents.target };
}

const overlap = (a: Footprint, b: Footprint): boolean =>
  Math.abs(a.y - b.y) < extents.target * 0.6 && a.x < b.x + b.width && b.x < a.x + a.width;

const widthOfWords = ({ caption = '', badge = '' }: MapMark): number =>
  Math.min(WIDEST_WORDS, Math.max(caption.length, badge.length) * LETTER_WIDTH + WORDS_PADDING);

/** Words stand beside their mark. Near the edge of the map they are cut short, or else go above it and run inwards. */
function withWords(mark: MapMark, stance: Stance, { west, east, zoom }: MapWindow): PlacedMark {
  if (!mark.caption && !mark.badge) return { ...mark, stance, ...NO_WORDS };
  const [{ x }, leftward] = [bodyOf({ at: mark.at, stance }, zoom), stance === 'left'];
  const edge = project({ lat: 0, lon: leftward ? west : east }, zoom).x;
  const room = leftward ? x - edge : edge - x - extents.target;
  const offScreen = room < -2 * extents.target;
  const beside = offScreen || room >= Math.min(widthOfWords(mark), NARROWEST_WORDS);
  // In steps, so that a small drag draws nothing again.
  const wordsWidth = beside && !offScreen ? Math.min(WIDEST_WORDS, Math.ceil(room / 4) * 4 - 2) : WIDEST_WORDS;
  const wordsHug = leftward === beside ? 'right' : 'left';
  const overlapPx = beside ? 2 : extents.target;
  const wordsLeft = wordsHug === 'right' ? overlapPx - wordsWidth : extents.target - overlapPx;
  return { ...mark, stance, wordsLeft, wordsTop: beside ? 0 : -extents.target, wordsWidth, wordsHug };
}

function footprintOfWords(mark: PlacedMark, zoom: number): Footprint {
  const [{ x, y }, width] = [bodyOf(mark, zoom), Math.min(mark.wordsWidth, widthOfWords(mark))];
  const left = x + mark.wordsLeft + (mark.wordsHug === 'right' ? mark.wordsWidth - width : 0);
  // Without the padding, which may touch the mark itself.
  return { x: left + WORDS_PADDING / 2, y: y + mark.wordsTop, width: width - WORDS_PADDING };
}

/** Gives each mark its stance. One that is not selected loses a caption that would cover a neighbour or a group. */
export function placeMarks(marks: readonly MapMark[], window: MapWindow): PlacedMark[] {
  const { zoom } = window;
  const stances = stancesOf(marks, zoom);
  const placed = marks.map((mark) =>
    withWords(mark, stances.get(mark.id) ?? (mark.shape === 'pin' ? 'above' : 'centre'), window),
  );
  const taken = placed.filter(({ shape }) => shape !== 'dot').map((mark) => bodyOf(mark, zoom));
  for (const mark of [...placed].sort((a, b) => layerOf(b) - layerOf(a))) {
    if (!mark.caption) continue;
    const words = footprintOfWords(mark, zoom);
    if (!mark.selected && taken.some((other) => overlap(words, other))) mark.caption = undefined;
    else taken.push(words);
  }
  return placed;
}
