import { buildFeed, getAgeMinutes } from '@/tests/support/feeds';

describe('status', () => {
  test.each([
    ['loading', 'the first listing is pending', { listedAges: null, listingState: { isLoading: true } }],
    ['loading', 'the first frame is pending', { decodedAges: [] }],
    ['noData', 'the first listing has failed', { listedAges: null, listingState: { failure: 'network' } }],
    ['noData', 'the listing is empty', { listedAges: [] }],
    ['noData', 'every frame has failed', { failedAges: [12, 7, 2] }],
    ['noData', 'frameCount is 0', { frameCount: 0, listedAges: null, listingState: { isLoading: true } }],
    ['offline', 'a later listing has failed', { listingState: { failure: 'refused' } }],
    ['offline', 'only the newest frame has failed', { failedAges: [2] }],
    [
      'offline',
      'every listed frame has failed over an older cache',
      { cachedAges: [92], failedAges: [12, 7, 2] },
    ],
    ['stale', 'the listing is empty over an older cache', { listedAges: [], cachedAges: [32] }],
    ['current', 'only an older frame has failed', { failedAges: [7] }],
    ['current', 'the newest frame is 19 minutes old', { listedAges: [19] }],
    ['stale', 'the newest frame is 20 minutes old', { listedAges: [20] }],
    ['stale', 'a slow device clock understates the age', { listedAges: [37], clockErrorMinutes: -25 }],
    ['stale', 'a fast device clock overstates the age', { clockErrorMinutes: 25 }],
  ])('is %s when %s', (expectedStatus, _condition, options) => {
    expect(buildFeed(options).status).toBe(expectedStatus);
  });
});

test('frames holds the newest frameCount decoded frames, oldest first', () => {
  const { frames } = buildFeed({ frameCount: 3, listedAges: [7, 2], cachedAges: [22, 17, 12] });

  expect(frames.map(getAgeMinutes)).toEqual([12, 7, 2]);
});

test('latestFrame is the newest decoded frame while a newer one loads', () => {
  expect(getAgeMinutes(buildFeed({ decodedAges: [12, 7] }).latestFrame)).toBe(7);
});

test('currentFrame is the latest frame if that is fresh', () => {
  expect(getAgeMinutes(buildFeed().currentFrame)).toBe(2);
});

test.each([
  ['a newer frame is loading', { decodedAges: [12, 7] }],
  ['a newer frame has failed', { failedAges: [2] }],
  ['the latest frame is stale', { listedAges: [20] }],
])('currentFrame is null when %s', (_condition, options) => {
  expect(buildFeed(options).currentFrame).toBeNull();
});

test('isStale is also true for an offline feed', () => {
  expect(buildFeed({ listedAges: [176], listingState: { failure: 'network' } }).isStale).toBe(true);
});

test('failure is the cause of the newest frame when the listing succeeds', () => {
  expect(buildFeed({ failedAges: [2], frameFailure: 'unreadable' }).failure).toBe('unreadable');
});

test('failure is the cause of the listing when both fail', () => {
  expect(buildFeed({ failedAges: [2], listingState: { failure: 'network' } }).failure).toBe('network');
});

test('pendingFrameCount excludes decoded and failed frames', () => {
  expect(buildFeed({ decodedAges: [2], failedAges: [7] }).pendingFrameCount).toBe(1);
});
