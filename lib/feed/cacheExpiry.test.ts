import { buildFeedInput, getAgeMinutes } from '@/tests/support/feeds';

import { selectExpiredFrames } from './cacheExpiry';

function getExpiredAges(options) {
  const { cachedFrames, listing, clock } = buildFeedInput({ cachedAges: [180, 179, 2], ...options });
  return selectExpiredFrames(cachedFrames, [listing], clock).map(getAgeMinutes);
}

test.each([0, -25, 240])(
  'with a clock error of %d minutes, a frame expires at 3 hours by the server time',
  (clockErrorMinutes) => {
    expect(getExpiredAges({ clockErrorMinutes })).toEqual([180]);
  },
);

test('a frame expires by the device clock after the listing has failed', () => {
  expect(getExpiredAges({ listedAges: null, listingState: { failure: 'network' } })).toEqual([180]);
});

test('nothing expires while the first listing is pending', () => {
  expect(getExpiredAges({ listedAges: null, listingState: { isLoading: true } })).toEqual([]);
});

test('nothing expires by a listing from before a jump of the device clock', () => {
  expect(getExpiredAges({ listingAgeMinutes: 240 })).toEqual([]);
});

test('nothing expires without a listing request', () => {
  const { cachedFrames, clock } = buildFeedInput({ cachedAges: [180] });

  expect(selectExpiredFrames(cachedFrames, [], clock)).toEqual([]);
});
