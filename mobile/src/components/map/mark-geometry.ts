import { extents } from '../../theme';
import { STANCE_ANCHORS, type MapMark, type PlacedMark } from './map-model';

export interface Footprint {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Web Mercator, in points. */
export function project({ lat, lon }: MapMark['at'], zoom: number): { x: number; y: number } {
  const world = 256 * 2 ** zoom;
  return { x: (lon / 360) * world, y: (-Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * world };
}

export function bodyOf({ at, stance }: Pick<PlacedMark, 'at' | 'stance'>, zoom: number): Footprint {
  const [{ x, y }, anchor] = [project(at, zoom), STANCE_ANCHORS[stance]];
  return {
    x: x - anchor.x * extents.target,
    y: y - anchor.y * extents.target,
    width: extents.target,
    height: extents.target,
  };
}

export const overlap = (a: Footprint, b: Footprint): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
