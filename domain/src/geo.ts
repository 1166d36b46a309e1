export interface Point {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Haversine, to the micrometre, so that rounding noise cannot push exactly 200 m over a limit. */
export function distanceM(a: Point, b: Point): number {
  const chord =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * Math.sin(((b.lon - a.lon) * RADIANS) / 2) ** 2;
  return Math.round(2e6 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)))) / 1e6;
}

/** Degrees clockwise from north. */
export function bearingDeg(from: Point, to: Point): number {
  const [fromLat, toLat, lonGap] = [from.lat * RADIANS, to.lat * RADIANS, (to.lon - from.lon) * RADIANS];
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonGap);
  return Math.atan2(Math.sin(lonGap) * Math.cos(toLat), north) / RADIANS;
}

const wrapLon = (lon: number): number => (Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360));

export function travel(from: Point, headingDeg: number, metres: number): Point {
  const [arc, heading, lat] = [metres / EARTH_RADIUS_M, headingDeg * RADIANS, from.lat * RADIANS];
  const toLat = Math.asin(Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(heading));
  const lonGap = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * Math.sin(toLat),
  );
  return { lat: toLat / RADIANS, lon: wrapLon(from.lon + lonGap / RADIANS) };
}

/** The point a share of the way from `a` to `b`, the short way round. For points that lie close together. */
export function between(a: Point, b: Point, share: number): Point {
  return { lat: a.lat + (b.lat - a.lat) * share, lon: wrapLon(a.lon + wrapLon(b.lon - a.lon) * share) };
}
