import { buildFeed, NEWCASTLE, SYDNEY, WOLLONGONG } from '@/tests/support/feeds';

import { getFailoverNotice, getFeedNotice, getRangeFallbackNotice } from './feedNotices';

const SYDNEY_CITY = { lat: -33.87, lon: 151.21 };

function getNotice(feedOptions, alternative = null) {
  const feed = { ...buildFeed(feedOptions), alternative };
  return getFeedNotice(feed, feed.latestFrame, 128);
}

describe('getFeedNotice', () => {
  test('returns null for a current feed', () => {
    expect(getNotice({})).toBeNull();
  });

  test('returns null for a failure without frames, which the state card explains', () => {
    expect(getNotice({ listedAges: null, listingState: { failure: 'notFound' } })).toBeNull();
  });

  test.each([
    ['network', /connection/],
    ['timeout', /connection timed out/],
    ['refused', /Bureau refused/],
    ['notFound', /may have moved/],
    ['serverError', /service isn’t working/],
    ['unreadable', /couldn’t be read/],
  ])('the offline notice describes the cause %s', (failure, expectedPattern) => {
    expect(getNotice({ listingState: { failure } })).toMatchObject({
      message: 'Offline – showing 14:00',
      detail: expect.stringMatching(expectedPattern),
    });
  });

  describe('offline on an older frame', () => {
    const feed = buildFeed({ listingState: { failure: 'network' } });

    test('the message has the time of that frame', () => {
      expect(getFeedNotice(feed, feed.frames[0], 128).message).toBe('Offline – showing 13:50');
    });

    test('the announcement has the time of the latest frame', () => {
      expect(getFeedNotice(feed, feed.frames[0], 128).announcement).toBe('Offline – showing 14:00');
    });
  });

  test('an outage without an alternative links to the map', () => {
    expect(getNotice({ listedAges: [90] })).toMatchObject({
      message: 'Sydney (Terrey Hills) radar is not reporting',
      action: { destination: 'map' },
    });
  });

  test.each([
    ['a stopped radar', { listedAges: [90] }],
    ['a 404 with cached frames', { listingState: { failure: 'notFound' } }],
    ['a 404 without frames', { listedAges: null, listingState: { failure: 'notFound' } }],
  ])('offers the alternative for %s', (_condition, feedOptions) => {
    expect(getNotice(feedOptions, WOLLONGONG).action).toEqual({
      label: 'Use Wollongong (Appin)',
      changes: { radarOverrideId: 'IDR03' },
    });
  });

  test('the offer includes the range that the alternative needs', () => {
    expect(getNotice({ listedAges: [] }, NEWCASTLE).action).toEqual({
      label: 'Use Newcastle at 256 km',
      changes: { radarOverrideId: 'IDR04', rangePreference: 256 },
    });
  });
});

describe('getFailoverNotice', () => {
  test('returns null without an unavailable radar', () => {
    expect(getFailoverNotice({ activeProduct: WOLLONGONG, unavailableRadar: null }, SYDNEY_CITY)).toBeNull();
  });

  test('names both radars', () => {
    expect(
      getFailoverNotice({ activeProduct: WOLLONGONG, unavailableRadar: SYDNEY.radar }, SYDNEY_CITY),
    ).toMatchObject({
      message: 'Sydney (Terrey Hills) is not reporting. Showing Wollongong (Appin).',
      detail: undefined,
    });
  });

  test('warns about light rain beyond 128 km', () => {
    const notice = getFailoverNotice(
      { activeProduct: NEWCASTLE, unavailableRadar: SYDNEY.radar },
      SYDNEY_CITY,
    );

    expect(notice.detail).toBe('Light rain may be missed.');
  });
});

test('getRangeFallbackNotice returns null for a 256 km fallback radar that also offers the preferred range', () => {
  expect(getRangeFallbackNotice(NEWCASTLE, 128)).toBeNull();
});
