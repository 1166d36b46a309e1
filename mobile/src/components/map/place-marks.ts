import { extents } from '../../theme';
import { layerOf, STANCE_ANCHORS, type MapMark, type PlacedMark, type Stance } from './map-model';

/** Partners swap sides only past this many points, so that GPS noise does not shuffle them. */
const SWAP_BEYOND = 8;
/** Partners this far apart face each other, which keeps their words inside a view fitted to them. */
const FACE_BEYOND = 140;
const LETTER_WIDTH = 7;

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

/** Gives each mark its stance. One that is not selected loses a caption that would cover a neighbour or a group. */
export function placeMarks(marks: readonly MapMark[], groupsAt: MapMark['at'][], zoom: number): PlacedMark[] {
  const stances = stancesOf(marks, zoom);
  const placed = marks.map((mark) => ({
    ...mark,
    stance: stances.get(mark.id) ?? (mark.shape === 'pin' ? 'above' : 'centre'),
  }));
  const taken = [
    ...placed.filter(({ shape }) => shape !== 'dot').map((mark) => bodyOf(mark, zoom)),
    ...groupsAt.map((at) => bodyOf({ at, stance: 'centre' }, zoom)),
  ];
  for (const mark of [...placed].sort((a, b) => layerOf(b) - layerOf(a))) {
    if (!mark.caption) continue;
    const [{ x, y }, width] = [bodyOf(mark, zoom), mark.caption.length * LETTER_WIDTH];
    const words = { x: mark.stance === 'left' ? x - width - 1 : x + extents.target + 1, y, width };
    if (!mark.selected && taken.some((other) => overlap(words, other))) mark.caption = undefined;
    else taken.push(words);
  }
  return placed;
}
