import { getFrameKey } from '@/lib/source/frameKey';
import { DEFAULT_POSITION, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildStormFrames, EASTWARD_FIELD } from '@/tests/support/storms';

import { createNowcast, getLatestFrameStatus, selectMotion } from './feedNowcast';

function buildFrames(agesMin) {
  const product = { radar: MELBOURNE_RADAR, rangeKm: 128 };
  return buildStormFrames({}, agesMin).map((frame) => ({
    ...frame,
    productId: 'IDR023',
    isSample: false,
    product,
  }));
}

describe('selectMotion', () => {
  const frames = buildFrames([15, 10, 5, 0]);
  const selectMotionFrom = (frame) =>
    selectMotion({ frames, pendingFrameCount: 0 }, { field: EASTWARD_FIELD, frameKey: getFrameKey(frame) });

  test.each([
    ['the latest frame', frames[3]],
    ['the previous frame', frames[2]],
  ])('returns a field from %s', (_, frame) => {
    expect(selectMotionFrom(frame)).toBe(EASTWARD_FIELD);
  });

  test.each([
    ['a frame that is no longer tracked', frames[0]],
    ['another product', { ...frames[3], productId: 'IDR022' }],
    ['sample data', { ...frames[3], isSample: true }],
  ])('is pending with a field from %s', (_, frame) => {
    expect(selectMotionFrom(frame)).toBe('pending');
  });

  test.each([
    [1, 'pending'],
    [0, 'tooFewFrames'],
  ])('with one frame and %i loading, returns %s', (pendingFrameCount, expected) => {
    expect(selectMotion({ frames: buildFrames([0]), pendingFrameCount })).toBe(expected);
  });
});

test.each([
  ['current', { isStale: false, currentFrame: {} }],
  ['superseded', { isStale: false, currentFrame: null }],
  ['stale', { isStale: true, currentFrame: null }],
])('getLatestFrameStatus returns %s for %j', (expected, feed) => {
  expect(getLatestFrameStatus(feed)).toBe(expected);
});

test.each([
  ['current', null],
  ['superseded', '2026-10-19T10:00:00.000Z'],
  ['stale', '2026-10-19T10:00:00.000Z'],
])('the asOfTimestamp of a %s frame is %s', (frameStatus, expected) => {
  const input = { frameStatus, ageMin: 0, motion: 'pending' };

  expect(createNowcast(buildFrames([0])[0], DEFAULT_POSITION, input).asOfTimestamp).toBe(expected);
});
