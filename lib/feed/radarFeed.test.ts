import { buildFeed, getAgeMinutes } from '@/tests/support/feeds';

describe('status', () => {
  test.each([
    ['loading', 'the first listing is pending', { listedAges: null, listingState: { isLoading: true } }],
    ['loading', 'the first frame is pending', { decodedAges: [] }],
    [
      'loading',
      'a 25-minute-old listing is being refreshed',
      { listedAges: [27], listingAgeMinutes: 25, listingState: { isLoading: true } },
    ],
    ['loading', 'a new frame is pending over a stale one', { cachedAges: [27], decodedAges: [27] }],
    [
      'noData',
      'the first listing is retried after a 404',
      { listedAges: null, listingState: { failure: 'notFound', isLoading: true } },
    ],
    ['noData', 'the listing is empty', { listedAges: [] }],
    ['noData', 'every frame has failed', { failedAges: [12, 7, 2] }],
    ['noData', 'frameCount is 0', { frameCount: 0, listedAges: null, listingState: { isLoading: true } }],
    [
      'offline',
      'the first listing has a network failure',
      { listedAges: null, listingState: { failure: 'network' } },
    ],
    ['offline', 'a later listing has a network failure', { listingState: { failure: 'network' } }],
    ['notUpdating', 'a later listing is refused', { listingState: { failure: 'refused' } }],
    ['notUpdating', 'only the newest frame has failed', { failedAges: [2] }],
    [
      'notUpdating',
      'every listed frame has failed over an older cache',
      { cachedAges: [92], failedAges: [12, 7, 2] },
    ],
    ['stale', 'the listing is empty over an older cache', { listedAges: [], cachedAges: [32] }],
    ['stale', 'a stopped radar is being refreshed', { listedAges: [40], listingState: { isLoading: true } }],
    ['current', 'a fresh frame is being refreshed', { listingState: { isLoading: true } }],
    ['current', 'only an older frame has failed', { failedAges: [7] }],
    ['current', 'the newest frame is 19 minutes old', { listedAges: [19] }],
    ['stale', 'the newest frame is 20 minutes old', { listedAges: [20] }],
    ['stale', 'a slow device clock understates the age', { listedAges: [37], clockErrorMinutes: -25 }],
    ['stale', 'a fast device clock overstates the age', { clockErrorMinutes: 25 }],
  ])('is %s when %s', (expectedStatus, _condition, options) => {
    expect(buildFeed(options).status).toBe(expectedStatus);
  });
});

test.each([
  [true, 'the first frame is pending', { decodedAges: [] }],
  [
    true,
    'the first listing is retried',
    { listedAges: null, listingState: { failure: 'timeout', isLoading: true } },
  ],
  [false, 'the first listing has failed', { listedAges: null, listingState: { failure: 'network' } }],
  [false, 'a cached frame has decoded', { cachedAges: [27], decodedAges: [27] }],
])('isAwaitingFirstFrame is %s when %s', (expected, _condition, options) => {
  expect(buildFeed(options).isAwaitingFirstFrame).toBe(expected);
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
