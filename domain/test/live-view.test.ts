import { describe, expect, it } from 'vitest';
import { inVehicleOrder, searchTrips, watchTrips } from '../src/live-view.ts';
import { trailLegs } from '../src/trail-legs.ts';

const NOW = Date.parse('2027-03-01T10:00:00Z');
const ago = (seconds) => new Date(NOW - seconds * 1000).toISOString();

function trip(label, { state = 'online', age = 0, name = 'Ana', ...rest } = {}) {
  const fix = age === null ? null : { lat: 1, lon: 1, recordedAt: ago(age) };
  const vehicle = { label, plate: 'B-FT 204' };
  return { id: label, vehicle, nextStop: null, crewApart: false, crew: [{ name, state, fix }], ...rest };
}
const member = (facts) => watchTrips([trip('Van', facts)], NOW)[0].crew[0];
const labels = (trips) => trips.map(({ vehicle }) => vehicle.label);

describe('watching crews between answers', () => {
  it('turns stale at two minutes, without blaming the phone', () => {
    expect(member({ age: 119 })).toMatchObject({ state: 'online', stale: false });
    expect(member({ age: 120 })).toMatchObject({ state: 'stale', stale: true, unconfirmed: true });
    expect(member({ age: 3600 })).toMatchObject({ state: 'stale', unconfirmed: true });
  });

  it('keeps what the server knew, and marks the old position', () => {
    expect(member({ state: 'gps_off', age: 300 })).toMatchObject({ state: 'gps_off', stale: true, unconfirmed: false });
    expect(member({ state: 'offline', age: null })).toMatchObject({ state: 'offline', stale: false });
  });

  it('lists problems first, then by vehicle', () => {
    const trips = [
      trip('Van 10'),
      trip('van 2'),
      trip('Stale', { state: 'stale', age: 200 }),
      trip('Apart', { crewApart: true }),
      trip('Off', { state: 'gps_off' }),
    ];
    expect(labels(watchTrips(inVehicleOrder(trips), NOW))).toEqual(['Off', 'Apart', 'Stale', 'van 2', 'Van 10']);
  });

  it('finds names without accents, and plates however they are spaced', () => {
    const trips = [trip('North', { name: 'José Núñez' }), trip('South')];
    expect(labels(searchTrips(trips, ' NUNEZ jose '))).toEqual(['North']);
    expect(labels(searchTrips(trips, 'bft204 south'))).toEqual(['South']);
    expect(searchTrips(trips, 'b-ft 204')).toHaveLength(2);
    expect(searchTrips(trips, '.*')).toEqual([]);
  });
});

describe('a drawn trail', () => {
  it('breaks after more than two minutes, and a suspect fix neither shows nor bridges the gap', () => {
    const fix = (lat, age, suspect = false) => ({ lat, lon: 0, recordedAt: ago(age), suspect });
    const legs = trailLegs([fix(1, 400), fix(2, 280), fix(50, 200, true), fix(3, 159), fix(4, 150)]);
    const lats = (lines) => lines.map((line) => line.map(({ lat }) => lat).join());
    expect(lats(legs.tracked)).toEqual(['1,2', '3,4']);
    expect(lats(legs.untracked)).toEqual(['2,3']);
  });
});
