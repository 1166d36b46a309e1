import { expect, test } from 'vitest';
import { isTrackingLost, TRACKING_STATES, trackingStatus } from '../src/tracking-status.ts';
import { say } from '../src/wording/say.ts';
import { NOON } from './support/places.ts';

const ago = (seconds) => NOON - seconds * 1000;
const reported = (state, seconds, more = {}) => ({
  report: { state, cause: null, description: null, at: ago(seconds), ...more },
});
const usual = {
  role: 'helper',
  tripStopped: false,
  lastFixAt: ago(30),
  report: null,
  batteryPct: null,
  lastSeenAtStop: null,
};

test.each([
  [{ lastFixAt: ago(119.999) }, 'online', 'Live from helper phone'],
  [{ lastFixAt: ago(120) }, 'stale', 'No signal from helper phone for 2 min'],
  [{ lastFixAt: ago(600) }, 'stale', 'No signal from helper phone for 10 min'],
  [{ lastFixAt: ago(600.001) }, 'offline', 'No signal from helper phone for 10 min'],
  [{ lastFixAt: ago(3 * 3600) }, 'offline', 'No signal from helper phone for 3 h'],
  [{ lastFixAt: null, role: 'driver' }, 'offline', 'No position from driver phone yet'],
  [
    { lastFixAt: ago(240), lastSeenAtStop: 7, batteryPct: 0 },
    'stale',
    'No signal from helper phone for 4 min; last seen at stop 7, battery 0%',
  ],
  [reported('gps_off', 10), 'gps_off', 'GPS off on helper phone'],
  [{ ...reported('gps_off', 3000), lastFixAt: ago(3600) }, 'gps_off', 'GPS off on helper phone'],
  [reported('gps_off', 31), 'online', 'Live from helper phone'],
  [
    reported('paused', 10, { description: 'Lunch {phone} $&' }),
    'paused',
    'Sharing paused on helper phone: Lunch {phone} $&',
  ],
  [reported('paused', 10, { cause: 'signed_out' }), 'paused', 'Signed out on helper phone'],
  [
    { ...reported('permission_denied', 10), lastFixAt: null },
    'permission_denied',
    'Location permission denied on helper phone',
  ],
  [reported('online', 10, { cause: 'weak_gps' }), 'online', 'Weak GPS on helper phone'],
  [
    { ...reported('online', 10, { cause: 'weak_gps' }), lastFixAt: ago(180) },
    'stale',
    'Weak GPS on helper phone, no position for 3 min',
  ],
  [{ ...reported('online', 1), lastFixAt: ago(900) }, 'offline', 'No signal from helper phone for 15 min'],
  [{ ...reported('gps_off', 10), tripStopped: true }, 'paused', 'Trip stopped; sharing ended on helper phone'],
])('case %#: the status is worked out and worded', (facts, state, description) => {
  const status = trackingStatus({ ...usual, ...facts }, NOON);
  expect([status.state, say('en', status.description)]).toEqual([state, description]);
});

test('tracking counts as lost from 2 minutes after the start, and never for a pause', () => {
  const lostAfter = (seconds) => TRACKING_STATES.filter((state) => isTrackingLost(state, ago(seconds), NOON));
  expect(lostAfter(119)).toEqual([]);
  expect(lostAfter(120)).toEqual(['gps_off', 'permission_denied', 'offline']);
});
