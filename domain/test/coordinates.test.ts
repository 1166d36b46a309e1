import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readCoordinates } from '../src/coordinates.ts';

function expectPoint(typed, lat, lon) {
  expect(readCoordinates(typed), typed).toEqual({
    point: { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) },
  });
}

describe('typed coordinates', () => {
  it.each([
    ['52.52, 13.40', 52.52, 13.4],
    ['52.52,13.40', 52.52, 13.4],
    ['  52.5\t13.4\n', 52.5, 13.4],
    ['(52.520008, 13.404954)', 52.520008, 13.404954],
    ['52,52; 13,40', 52.52, 13.4],
    ['52,52 13,40', 52.52, 13.4],
    ['52,52, 13,40', 52.52, 13.4],
    ['52,52,13,40', 52.52, 13.4],
    ['52, 13', 52, 13],
    ['52 13', 52, 13],
    ['-33.87, +151.21', -33.87, 151.21],
    ['−34.6; −58.38', -34.6, -58.38],
    ['0, 32.5', 0, 32.5],
    ['90, -180', 90, -180],
    ['33.87° s, 70.65° w', -33.87, -70.65],
    ['N52.52 E13.40', 52.52, 13.4],
    ['13.40E 52.52N', 52.52, 13.4],
    [`52°31'12"N 13°24'E`, 52.52, 13.4],
    [`52°31'12.0"N13°24'00.0"E`, 52.52, 13.4],
    ['52° 31′ 12″ N, 13° 24′ 18″ E', 52.52, 13.405],
    [`33°52'7,68001"S 151°12'33,48"E`, -33.8688, 151.2093],
    [`N 52° 31.200 E 013° 24.300`, 52.52, 13.405],
    [`51°30'26", -0°7'39"`, 51.507222, -0.1275],
    ['geo:52.52,13.405;u=30', 52.52, 13.405],
    ['https://maps.example/place/x/@52.1,13.1,17z/data=!3d52.52!4d13.405', 52.52, 13.405],
    ['https://maps.example/?q=-34.6%2C-58.38', -34.6, -58.38],
  ])('reads %j', expectPoint);

  it.each([
    ['', 'unreadable'],
    ['Main Street 12', 'unreadable'],
    ['52.52', 'unreadable'],
    ['52.52, 13.40, 34', 'unreadable'],
    ['52.31.12, 13.24.18', 'unreadable'],
    ['52.52N 13.40S', 'unreadable'],
    ['-52.52N 13.40E', 'unreadable'],
    ['52.52, 13.40W', 'unreadable'],
    [`52°75'N 13°24'E`, 'unreadable'],
    ['https://maps.example/@52.1,13.1,17z', 'unreadable'],
    ['1'.repeat(100_000), 'unreadable'],
    ['52,52', 'ambiguous'],
    ['52,52,13', 'ambiguous'],
    [`40°25'N 3°42'O`, 'ambiguous'],
    ['151.21, -33.87', 'latitude_range'],
    ['52.52, 190', 'longitude_range'],
    ['0, 0', 'null_island'],
  ])('refuses case %#', (typed, problem) => {
    expect(readCoordinates(typed)).toEqual({ problem });
  });

  it('reads any place back, at any precision, with either decimal mark', () => {
    const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
    fc.assert(
      fc.property(degrees(90), degrees(180), fc.integer({ min: 0, max: 8 }), (lat, lon, digits) => {
        const pair = [lat.toFixed(digits), lon.toFixed(digits)];
        fc.pre(pair.some((half) => Number(half) !== 0));
        expectPoint(pair.join(', '), ...pair.map(Number));
        expectPoint(pair.join('; ').replaceAll('.', ','), ...pair.map(Number));
      }),
    );
  });

  it('reads any degrees, minutes and seconds', () => {
    const upTo = (max) => fc.integer({ min: 0, max });
    fc.assert(
      fc.property(upTo(179), upTo(59), upTo(599), (degrees, minutes, tenths) => {
        const typed = `1°${minutes}'S ${degrees}°${minutes}'${tenths / 10}"W`;
        expectPoint(typed, -1 - minutes / 60, -(degrees + minutes / 60 + tenths / 36_000));
      }),
      { numRuns: 1000 },
    );
  });
});
