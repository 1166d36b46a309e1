import { CHECK_IN_RADIUS_M } from './check-in.ts';
import { distanceM, type Point } from './geo.ts';

/** The stop at which a silent phone was last seen: the nearest one within reach of a check-in. */
export function stopSeenAt<Stop extends Point>(position: Point, stops: readonly Stop[]): Stop | undefined {
  return stops
    .filter((stop) => distanceM(stop, position) <= CHECK_IN_RADIUS_M)
    .sort((a, b) => distanceM(a, position) - distanceM(b, position))[0];
}
