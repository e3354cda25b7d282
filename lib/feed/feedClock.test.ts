import { MINUTE_MS, NOW_MS } from '@/tests/support/feeds';

import { getFeedClock } from './feedClock';

function buildListing(clockErrorMs, serverTimeMs = NOW_MS) {
  return { frames: [], serverTimeMs, receivedAtMs: serverTimeMs + clockErrorMs };
}

const CORRECT_CLOCK = { nowMs: NOW_MS, serverNowMs: NOW_MS, isDeviceClockFast: false };

test('uses the device clock without a listing', () => {
  expect(getFeedClock(null, NOW_MS)).toEqual(CORRECT_CLOCK);
});

test('ignores the latency of the request', () => {
  expect(getFeedClock(buildListing(14_000), NOW_MS)).toEqual(CORRECT_CLOCK);
});

test('with a slow device clock, nowMs is the server time plus the time since the listing arrived', () => {
  const clock = getFeedClock(buildListing(-25 * MINUTE_MS), NOW_MS - 21 * MINUTE_MS);

  expect(clock.nowMs).toBe(NOW_MS + 4 * MINUTE_MS);
});

describe('with a fast device clock', () => {
  const deviceMs = NOW_MS + 25 * MINUTE_MS;
  const listing = buildListing(25 * MINUTE_MS);

  test('nowMs is the device time', () => {
    expect(getFeedClock(listing, deviceMs).nowMs).toBe(deviceMs);
  });

  test('serverNowMs is the server time', () => {
    expect(getFeedClock(listing, deviceMs).serverNowMs).toBe(NOW_MS);
  });
});

test.each([
  [-25, false],
  [4, false],
  [5, true],
])('a clock error of %d minutes sets isDeviceClockFast to %s', (errorMinutes, expected) => {
  const errorMs = errorMinutes * MINUTE_MS;

  expect(getFeedClock(buildListing(errorMs), NOW_MS + errorMs).isDeviceClockFast).toBe(expected);
});

test('discards the offset once a fast clock has been set back', () => {
  expect(getFeedClock(buildListing(25 * MINUTE_MS), NOW_MS)).toEqual(CORRECT_CLOCK);
});

test('after a correct clock has been set back, nowMs is the Date of the listing', () => {
  expect(getFeedClock(buildListing(0), NOW_MS - 25 * MINUTE_MS).nowMs).toBe(NOW_MS);
});
