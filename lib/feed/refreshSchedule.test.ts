import { buildAgedFrames, MINUTE_MS, NOW_MS } from '@/tests/support/feeds';

import { getFailedListingDelayMs, getRemainingDelayMs, scheduleRefresh } from './refreshSchedule';

function getDelayMinutes(listedAges, { previousListing = null, clockErrorMs = 0 } = {}) {
  const listing = {
    frames: buildAgedFrames(listedAges),
    serverTimeMs: NOW_MS,
    receivedAtMs: NOW_MS + clockErrorMs,
  };
  return scheduleRefresh(listing, previousListing).refreshDelayMs / MINUTE_MS;
}

describe('scheduleRefresh', () => {
  test.each([
    ['90 s after the next scan of a 5-minute radar', [12, 7, 2], 4.5],
    ['90 s after the next scan of a 10-minute radar', [28, 18, 8], 3.5],
    ['by a 5-minute interval for a single frame', [2], 4.5],
    ['by the usual interval after an outage', [72, 67, 62, 2], 4.5],
    ['by the usual interval after a shift of the scan minute', [19, 14, 9, 4, 2], 4.5],
    ['by the real frames if one name is dated 10 hours ahead', [7, 2, -600], 4.5],
    ['in 6 minutes at the latest', [22, 12, 2], 6],
    ['in 1 minute when a frame is late', [17, 12, 7], 1],
    ['in 6 minutes when a second frame is late', [22, 17, 12], 6],
    ['in 6 minutes after an empty listing', [], 6],
  ])('refreshes %s', (_behaviour, listedAges, expectedMinutes) => {
    expect(getDelayMinutes(listedAges)).toBe(expectedMinutes);
  });

  test('does not depend on the device clock', () => {
    expect(getDelayMinutes([7, 2], { clockErrorMs: 3 * MINUTE_MS })).toBe(4.5);
  });

  test('extends a delay so that it and the previous scheduled delay add up to 6 minutes', () => {
    const previousListing = { receivedAtMs: NOW_MS - MINUTE_MS, refreshDelayMs: MINUTE_MS };

    expect(getDelayMinutes([13, 8], { previousListing })).toBe(5);
  });

  test('does not extend the delay after a manual refresh', () => {
    const previousListing = { receivedAtMs: NOW_MS - MINUTE_MS, refreshDelayMs: 1.5 * MINUTE_MS };

    expect(getDelayMinutes([11, 6], { previousListing })).toBe(0.5);
  });
});

test.each(['network', 'timeout'])('a %s failure backs off from 30 s to 6 minutes', (cause) => {
  const delaysS = [1, 2, 3, 4, 5, 6].map(
    (failureCount) => getFailedListingDelayMs(cause, failureCount) / 1000,
  );

  expect(delaysS).toEqual([30, 60, 120, 240, 360, 360]);
});

test.each(['refused', 'notFound', 'serverError', 'unreadable'])(
  'a listing that fails as %s waits 6 minutes',
  (cause) => {
    expect(getFailedListingDelayMs(cause, 1)).toBe(6 * MINUTE_MS);
  },
);

test.each([
  ['subtracts the elapsed time', 1200, 300],
  ['is 0 after the deadline', 2000, 0],
  ['is 0 after the device clock has been set back', 900, 0],
])('getRemainingDelayMs %s', (_behaviour, nowMs, expectedMs) => {
  expect(getRemainingDelayMs(1000, 500, nowMs)).toBe(expectedMs);
});
