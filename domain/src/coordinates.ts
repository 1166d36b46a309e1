import { convert } from 'geo-coordinates-parser';
import type { Point } from './geo.ts';

export type CoordinateProblem = 'unreadable' | 'ambiguous' | 'latitude_range' | 'longitude_range' | 'null_island';
export type CoordinateReading = { point: Point } | { problem: CoordinateProblem };

const MAX_LENGTH = 2000;
const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Only the last part of an angle may have a fraction. */
const ANGLE = String.raw`${NUMBER}°?|\d+° ?(?:${NUMBER}'?|\d+' ?${NUMBER}"?)`;
const HALF = new RegExp(`^([NSEW]?) ?([+-]?) ?(${ANGLE}) ?([NSEW]?)$`);
/** In order of trust: a place's own pin in a map link, then a queried point. `@lat,lon` is only where the view was. */
const LINKS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /[?&](?:q|query|destination|daddr|coordinate)=(-?[\d.]+)(?:,|%2C)(?:\+|%20)?(-?[\d.]+)(?:[&#(]|$)/i,
  /^geo:(-?[\d.]+),(-?[\d.]+)/i,
];

interface Half {
  degrees: number;
  axis: keyof Point | null;
}

function tidy(typed: string): string {
  const link = LINKS.map((pattern) => pattern.exec(typed)).find(Boolean);
  return (link ? `${link[1]}; ${link[2]}` : typed)
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/^\((.*)\)$/, '$1')
    .trim();
}

/**
 * The library reads "52.52" as 52° 52′ and refuses whole numbers, so it gets only angles with minutes. It wants a pair
 * of one shape and loses the sign of -0°, so each angle goes in unsigned, as the longitude beside a stand-in latitude.
 */
function magnitude(angle: string): number | null {
  const dotted = angle.replace(',', '.').replace(/ /g, '');
  if (!/°\d/.test(dotted)) return Number.parseFloat(dotted);
  const marked = dotted.replace(/\d$/, dotted.includes("'") ? '$&"' : "$&'").replace(/(\.\d{3})\d+"/, '$1"');
  // It also reads 75 minutes as 7′ 5″.
  if (/[°'](?:[6-9]\d|\d{3})/.test(marked)) return null;
  try {
    return convert(`${marked.replace(/^\d+/, '10')}N, ${marked}E`, 7).decimalLongitude;
  } catch {
    return null;
  }
}

function readHalf(text: string): Half | null {
  const [, before = '', sign, angle, after = ''] = HALF.exec(text.trim()) ?? [];
  const compass = before + after;
  const degrees = angle === undefined ? null : magnitude(angle);
  if (degrees === null || compass.length > 1 || (compass && sign)) return null;
  const negative = sign === '-' || compass === 'S' || compass === 'W';
  return { degrees: negative ? 0 - degrees : degrees, axis: compass ? ('NS'.includes(compass) ? 'lat' : 'lon') : null };
}

function readPair(left: string, right: string): Point | null {
  const [first, second] = [readHalf(left), readHalf(right)];
  if (!first || !second) return null;
  if (first.axis === 'lon' && second.axis === 'lat') return { lat: second.degrees, lon: first.degrees };
  const inOrder = first.axis === null ? second.axis === null : first.axis === 'lat' && second.axis === 'lon';
  return inOrder ? { lat: first.degrees, lon: second.degrees } : null;
}

/** Every way of cutting the text in two that gives a pair, since a comma may be a separator or a decimal mark. */
function readings(text: string): Point[] {
  const found = new Map<string, Point>();
  for (let at = 1; at < text.length; at += 1) {
    const separated = ',;/ '.includes(text.charAt(at));
    if (!separated && !/[NSEW]/.test(text.slice(at - 1, at + 1))) continue;
    const point = readPair(text.slice(0, at), text.slice(separated ? at + 1 : at));
    if (point) found.set(`${point.lat} ${point.lon}`, point);
  }
  return [...found.values()];
}

/** Reads typed or pasted coordinates. Latitude comes first, unless compass letters say otherwise. */
export function readCoordinates(typed: string): CoordinateReading {
  const text = typed.length > MAX_LENGTH ? '' : tidy(typed.trim());
  // "52,13" may be half of a pair, and O is west in Spanish but east in German.
  if (/^[+-]?\d+,\d+$/.test(text) || /[\d°'" ]O$/.test(text)) return { problem: 'ambiguous' };
  const [point, other] = readings(text);
  if (!point) return { problem: 'unreadable' };
  if (other) return { problem: 'ambiguous' };
  if (Math.abs(point.lat) > 90) return { problem: 'latitude_range' };
  if (Math.abs(point.lon) > 180) return { problem: 'longitude_range' };
  return point.lat === 0 && point.lon === 0 ? { problem: 'null_island' } : { point };
}
