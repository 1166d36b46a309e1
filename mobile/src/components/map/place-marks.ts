import { layerOf, type MapMark, type MapWindow, type PlacedMark, type Stance } from './map-model';
import { bodyOf, overlap, project } from './mark-geometry';
import { footprintOfWords, withWords } from './mark-words';

/** Partners swap sides only past this many points, so that GPS noise does not shuffle them. */
const SWAP_BEYOND = 8;
/** Partners this far apart face each other, which keeps their words inside a view fitted to them. */
const FACE_BEYOND = 140;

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
