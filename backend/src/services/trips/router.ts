import { distanceM, type Point } from '@fleet/domain/geo';

export interface Router {
  /** Seconds from each point to the next, so one fewer than the points. */
  legsSec(points: readonly Point[]): Promise<number[]>;
}

const routerOf = (legSec: (from: Point, to: Point) => number): Router => ({
  legsSec: (points) => Promise.resolve(points.slice(1).map((to, index) => legSec(points[index] ?? to, to))),
});

export const straightLineRouter = (speedKmh: number): Router =>
  routerOf((from, to) => distanceM(from, to) / (speedKmh / 3.6));

export const fixedRouter = (legSec: number): Router => routerOf(() => legSec);
