import fc from 'fast-check';

export const NOON = Date.parse('2027-03-01T12:00:00Z');
export const HOME = { lat: 48.2, lon: 16.37 };

export const within = (min, max) =>
  fc.oneof(
    fc.double({ min, max, noNaN: true }),
    // Doubles crowd around zero, so half of the values are spread evenly instead.
    fc.nat(1e9).map((step) => min + ((max - min) * step) / 1e9),
  );
export const anyHeading = within(0, 360);
/** The poles and the date line get more than their share. */
export const anywhere = fc.record({
  lat: fc.oneof(within(-90, 90), within(89.995, 90), within(-90, -89.995)),
  lon: fc.oneof(within(-180, 180), within(179.995, 180), within(-180, -179.995)),
});

const RADIANS = Math.PI / 180;

/** A point at an exact distance, by turning a vector. It shares no formula with the code under test. */
export function away(from, metres, headingDeg = 90) {
  const [lat, lon, heading, arc] = [from.lat * RADIANS, from.lon * RADIANS, headingDeg * RADIANS, metres / 6_371_008.8];
  const { sin, cos } = Math;
  const up = [cos(lat) * cos(lon), cos(lat) * sin(lon), sin(lat)];
  const north = [-sin(lat) * cos(lon), -sin(lat) * sin(lon), cos(lat)];
  const east = [-sin(lon), cos(lon), 0];
  const [x, y, z] = up.map(
    (part, axis) => part * cos(arc) + (north[axis] * cos(heading) + east[axis] * sin(heading)) * sin(arc),
  );
  return { lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS, lon: Math.atan2(y, x) / RADIANS };
}

/** A fix some seconds after `NOON`, some metres east of `HOME`. */
export const fixAt = (second, metres = 0, accuracyM = 10) => ({
  ...away(HOME, metres),
  accuracyM,
  recordedAt: NOON + second * 1000,
});
