import { buildFeed } from '@/tests/support/feeds';

test.each([
  ['reporting', 'a fresh frame has decoded', {}],
  ['reporting', 'the device clock is 25 minutes fast', { clockErrorMinutes: 25 }],
  ['reporting', 'the device clock is 4 hours fast', { clockErrorMinutes: 240 }],
  ['reporting', 'a frame has become stale since the listing', { listedAges: [22], listingAgeMinutes: 5 }],
  ['notReporting', 'the listing is empty', { listedAges: [] }],
  ['notReporting', 'every listed frame is stale', { listedAges: [25, 20] }],
  ['notReporting', 'a slow device clock understates the age', { listedAges: [37], clockErrorMinutes: -25 }],
  ['notReporting', 'the only fresh name is dated 10 hours ahead', { listedAges: [90, -600] }],
  [
    'notReporting',
    'a refresh of an empty listing is pending',
    { listedAges: [], listingState: { isLoading: true } },
  ],
  ['notFound', 'the listing is a 404 after its retries', { listingState: { failure: 'notFound' } }],
  [
    'unreachable',
    'the first listing has a network failure',
    { listedAges: null, listingState: { failure: 'network' } },
  ],
  ['unreachable', 'the first listing times out', { listedAges: null, listingState: { failure: 'timeout' } }],
  [
    'unknown',
    'the first listing is pending',
    { listedAges: null, cachedAges: [2], listingState: { isLoading: true } },
  ],
  ['unknown', 'the first listing is refused', { listedAges: null, listingState: { failure: 'refused' } }],
  ['unknown', 'a 404 is being retried', { listingState: { failure: 'notFound', isFailureFinal: false } }],
  [
    'unknown',
    'a network failure follows an empty listing',
    { listedAges: [], listingState: { failure: 'network' } },
  ],
  ['unknown', 'an empty listing is 20 minutes old', { listedAges: [], listingAgeMinutes: 20 }],
  ['unknown', 'only a stale frame has decoded', { listedAges: [90, 2], decodedAges: [90] }],
])('health is %s when %s', (expectedHealth, _condition, options) => {
  expect(buildFeed(options).health).toBe(expectedHealth);
});
