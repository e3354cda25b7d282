import { getAngleDifferenceDeg } from '@/lib/geo/angles';

import { findSunDirection } from './sunDirection';

/** At the March equinox the equation of time is -7.5 minutes, so noon at 150° E is 02:07:30 UTC. */
const EQUINOX_NOON_MS = Date.parse('2027-03-21T02:07:30Z');
const HOUR_MS = 3_600_000;

function findSun({ hoursAfterNoon = 0, lat = -35, fixAgeMs = 0, isDeviceClockFast = false }) {
  const nowMs = EQUINOX_NOON_MS + hoursAfterNoon * HOUR_MS;
  return findSunDirection(
    { lat, lon: 150, accuracyM: 10, updatedAt: new Date(nowMs - fixAgeMs).toISOString() },
    { nowMs, isDeviceClockFast },
  );
}

test('the noon sun is due north in the southern hemisphere', () => {
  expect(getAngleDifferenceDeg(0, findSun({}).bearingDeg)).toBeCloseTo(0, 0);
});

test('the elevation at noon on an equinox is the colatitude', () => {
  expect(findSun({}).elevationDeg).toBeCloseTo(55, 0);
});

test('the afternoon sun is in the north-west', () => {
  // At hour angle 45° and declination 0, the angle from north is atan(tan 45° / sin 35°).
  expect(findSun({ hoursAfterNoon: 3 }).bearingDeg).toBeCloseTo(360 - 60.2, 0);
});

test.each([
  ['at night', { hoursAfterNoon: 7 }],
  ['near the zenith', { lat: -12 }],
  ['for a fix over an hour old', { fixAgeMs: HOUR_MS + 1 }],
  ['for a fix dated over an hour ahead of the clock', { fixAgeMs: -HOUR_MS - 1 }],
  ['when the device clock is fast', { isDeviceClockFast: true }],
])('returns null %s', (_condition, options) => {
  expect(findSun(options)).toBeNull();
});

test('returns null without a device fix', () => {
  expect(findSunDirection(null, { nowMs: EQUINOX_NOON_MS, isDeviceClockFast: false })).toBeNull();
});
