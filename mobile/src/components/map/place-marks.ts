import { layerOf, type MapMark, type MapWindow, type PlacedMark, type Stance } from './map-model';
import { bodyOf, overlap, project } from './mark-geometry';
import { footprintOfWords, hasWords, placesForWords } from './mark-words';

/** Partners swap sides only past this many points, so that GPS noise does not shuffle them. */
const SWAP_BEYOND = 8;
/** Partners this far apart face each other, which keeps their words inside a view fitted to them. */
const FACE_BEYOND = 140;

const briefly = (mark: PlacedMark): PlacedMark => (mark.selected ? mark : { ...mark, caption: undefined });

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

/**
 * Gives each mark its stance, and moves its words off its neighbours. With no free place a caption is dropped, unless
 * its mark is selected, and a badge stays.
 */
export function placeMarks(marks: readonly MapMark[], window: MapWindow): PlacedMark[] {
  const { zoom } = window;
  const stances = stancesOf(marks, zoom);
  const choices = marks.map((mark) => {
    const places = placesForWords(mark, stances.get(mark.id) ?? (mark.shape === 'pin' ? 'above' : 'centre'), window);
    return { placed: places[0], places };
  });
  const taken = choices.filter(({ placed }) => placed.shape !== 'dot').map(({ placed }) => bodyOf(placed, zoom));
  const isFree = (mark: PlacedMark): boolean => {
    const words = footprintOfWords(mark, zoom);
    return !taken.some((other) => overlap(words, other));
  };
  const worded = choices.filter(({ placed }) => hasWords(placed));
  for (const choice of worded.sort((a, b) => layerOf(b.placed) - layerOf(a.placed))) {
    const { placed: best, places } = choice;
    const tried = best.badge ? [...places, ...places.map(briefly)] : places;
    choice.placed = tried.find(isFree) ?? briefly(best);
    if (hasWords(choice.placed)) taken.push(footprintOfWords(choice.placed, zoom));
  }
  return choices.map(({ placed }) => placed);
}
