import { travel, type Point } from '@fleet/domain/geo';
import type { MapBounds, MapLine, MapMark, MapRing, MapWindow } from './map-model';

/** A lone point is shown with about this many degrees on each side: a few streets. */
const LEAST_MARGIN = 0.0012;

export function boundsOf(points: readonly Point[]): MapBounds | null {
  if (points.length === 0) return null;
  const span = (values: number[]): [number, number] => {
    const low = values.reduce((a, b) => Math.min(a, b));
    const high = values.reduce((a, b) => Math.max(a, b));
    const margin = Math.max(0, LEAST_MARGIN - (high - low) / 2);
    return [low - margin, high + margin];
  };
  const [south, north] = span(points.map(({ lat }) => lat));
  const [west, east] = span(points.map(({ lon }) => lon));
  return { south, west, north, east };
}

export function drawnPoints(marks: readonly MapMark[], rings: readonly MapRing[], lines: readonly MapLine[]): Point[] {
  return [
    ...marks.map(({ at }) => at),
    ...rings.flatMap(({ centre, radiusM }) => [0, 90, 180, 270].map((heading) => travel(centre, heading, radiusM))),
    ...lines.flatMap(({ points }) => points),
  ];
}

/** A little more than is on screen, so that a short drag reveals marks that are already there. */
export function widen({ south, west, north, east }: MapWindow): MapBounds {
  const [up, across] = [(north - south) * 0.1, (east - west) * 0.1];
  return { south: south - up, west: west - across, north: north + up, east: east + across };
}
