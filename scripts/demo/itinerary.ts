import { between, distanceM, travel, type Point } from '../../domain/src/geo.ts';
import { HOUR, MINUTE, type Instant } from '../../domain/src/time.ts';
import { YARD, type Shop } from './cast.ts';
import type { Chance } from './chance.ts';

/** What goes wrong at a stop. `slow` is a long wait, and `mocked` a check-in from a faked position. */
export type Mishap = 'late' | 'slow' | 'cancelled' | 'mocked' | 'wrong_pin';

export interface Call {
  shop: Shop;
  mishap?: Mishap;
  /** Where the van really stops. */
  door: Point;
  arriveAt: Instant;
  leaveAt: Instant;
}

export interface Itinerary {
  startAt: Instant;
  endAt: Instant;
  calls: Call[];
  waypoints: (Point & { at: Instant })[];
}

/** A whole round from the yard, worked out ahead. Each leg turns one corner, as on a grid of streets. */
export function itineraryOf(startAt: Instant, stops: Pick<Call, 'shop' | 'mishap'>[], chance: Chance): Itinerary {
  const waypoints = [{ ...YARD, at: startAt }];
  const goTo = ({ lat, lon }: Point, waitMs = 0): Instant => {
    const last = waypoints.at(-1)!;
    const at = Math.round(last.at + waitMs + (HOUR * distanceM(last, { lat, lon })) / chance.between(28_000, 40_000));
    waypoints.push({ lat, lon, at });
    return at;
  };
  const calls = stops.map(({ shop, mishap }) => {
    const door = travel(shop, chance.between(0, 360), mishap === 'wrong_pin' ? 460 : chance.between(5, 45));
    goTo({ lat: waypoints.at(-1)!.lat, lon: door.lon });
    const arriveAt = goTo(door);
    const dwellMin = mishap === 'slow' ? chance.between(13, 24) : chance.between(2.5, 6.5);
    return { shop, mishap, door, arriveAt, leaveAt: goTo(door, dwellMin * MINUTE) };
  });
  return { startAt, endAt: waypoints.at(-1)!.at + MINUTE, calls, waypoints };
}

export function vanPositionAt({ waypoints }: Itinerary, at: Instant): Point {
  const index = waypoints.findLastIndex((waypoint) => waypoint.at <= at);
  const [from, to] = [waypoints[index]!, waypoints[index + 1]];
  return to ? between(from, to, (at - from.at) / (to.at - from.at)) : from;
}
