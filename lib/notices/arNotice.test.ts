import { buildFeed } from '@/tests/support/feeds';

import { getArNotice } from './arNotice';

const LOCATION = {
  locationSource: 'gps',
  position: { lat: -37.8, lon: 145, accuracyM: 10, updatedAt: '2027-01-15T03:00:00.000Z' },
  isAwaitingFix: false,
  areServicesOff: false,
  isPermissionApproximate: false,
};

function getMessage(conditions) {
  return getArNotice({
    feed: null,
    frame: null,
    failoverNotice: null,
    attitudeStatus: 'available',
    hasCameraFailed: false,
    isCameraDenied: false,
    location: LOCATION,
    isSample: false,
    rangePreference: 128,
    dismissedMessages: [],
    ...conditions,
  })?.message;
}

test('returns no notice without a fault', () => {
  expect(getMessage({})).toBeUndefined();
});

test('stalled sensors have priority over disabled location services', () => {
  const location = { ...LOCATION, areServicesOff: true };

  expect(getMessage({ attitudeStatus: 'stalled', location })).toMatch(/^Motion sensors/);
});

test('compass calibration has priority over a denied camera', () => {
  expect(getMessage({ attitudeStatus: 'uncalibrated', isCameraDenied: true })).toMatch(/figure eight/);
});

test('falls back to the next notice after a dismissal', () => {
  const conditions = { attitudeStatus: 'uncalibrated', isCameraDenied: true };

  expect(getMessage({ ...conditions, dismissedMessages: [getMessage(conditions)] })).toBe(
    'Camera access is off',
  );
});

test('omits location notices in sample mode', () => {
  const location = { ...LOCATION, areServicesOff: true, isPermissionApproximate: true };

  expect(getMessage({ location, isSample: true })).toBeUndefined();
});

test('a fast device clock is reported as such, and not as an outage', () => {
  expect(getMessage({ feed: buildFeed({ clockErrorMinutes: 25 }) })).toMatch('clock is fast');
});

test('a failover has priority over a denied camera', () => {
  expect(getMessage({ failoverNotice: { message: 'Failover' }, isCameraDenied: true })).toBe('Failover');
});

test('omits the failover notice in sample mode', () => {
  expect(getMessage({ failoverNotice: { message: 'Failover' }, isSample: true })).toBeUndefined();
});
