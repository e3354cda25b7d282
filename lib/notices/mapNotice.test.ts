import { NEWCASTLE, SYDNEY, WOLLONGONG } from '@/tests/support/feeds';
import { buildLayer } from '@/tests/support/mapLayers';

import { getMapNotice } from './mapNotice';

const OFFLINE = { listingState: { failure: 'network' } };
const NOT_FOUND = { listingState: { failure: 'notFound' } };
const STOPPED = { listedAges: [42] };
const NEVER_LISTED = { listedAges: null };

const OUTBACK_LOCATION = { position: { lat: -28.2, lon: 148.3 } };
const FAILOVER_NOTICE = { message: 'Showing another radar', isDismissible: true };

/** `feedOptions` are for Sydney, which is active, Wollongong and Newcastle. */
function getNotice(feedOptions, conditions) {
  return getMapNotice({
    layers: [SYDNEY, WOLLONGONG, NEWCASTLE].map((product, index) =>
      buildLayer({ product, state: index === 0 ? 'active' : 'shown', ...feedOptions[index] }),
    ),
    location: { position: SYDNEY.radar },
    preferences: { radarOverrideId: null, rangePreference: 128 },
    failoverNotice: null,
    dismissedMessages: [],
    ...conditions,
  });
}

test.each([
  ['current radars', undefined, []],
  [
    'old frames during the first refresh',
    undefined,
    Array(3).fill({ ...NEVER_LISTED, cachedAges: [27], listingState: { isLoading: true } }),
  ],
  ['no connection', 'Offline – showing 13:55', [OFFLINE, { ...OFFLINE, listedAges: [7] }, OFFLINE]],
  [
    'no connection and one radar not cached',
    'Offline – showing 14:00',
    [OFFLINE, { ...OFFLINE, ...NEVER_LISTED }, OFFLINE],
  ],
  ['no connection and one reused listing', 'Offline – showing 14:00', [{}, OFFLINE, OFFLINE]],
  [
    'no connection and a frame from the reused listing only',
    'Offline – showing 14:00',
    [{}, ...Array(2).fill({ ...OFFLINE, ...NEVER_LISTED })],
  ],
  ['no connection and no cache', 'Offline – no saved images', Array(3).fill({ ...OFFLINE, ...NEVER_LISTED })],
  [
    'a 404 for every listing and no cache',
    'No radar data available',
    Array(3).fill({ ...NOT_FOUND, ...NEVER_LISTED }),
  ],
  ['one 404 with a recent frame', 'Wollongong (Appin) is not updating', [{}, NOT_FOUND]],
  [
    'one 404 without a frame',
    'Wollongong (Appin) has no current image',
    [{}, { ...NOT_FOUND, ...NEVER_LISTED }],
  ],
  ['one failed connection', 'Wollongong (Appin) is not updating', [{}, OFFLINE]],
  ['one stopped radar', 'Wollongong (Appin) radar is not reporting', [{}, STOPPED]],
  ['two stopped radars', '2 radars have no current image', [{}, STOPPED, STOPPED]],
  ['two 404s with recent frames', '2 radars are not updating', [{}, NOT_FOUND, NOT_FOUND]],
  ['a fast device clock', 'This device’s clock is fast', Array(3).fill({ clockErrorMinutes: 25 })],
])('with %s, the message is %p', (_case, expectedMessage, feedOptions) => {
  expect(getNotice(feedOptions)?.message).toBe(expectedMessage);
});

test('a refusal of every listing gives its cause', () => {
  expect(getNotice(Array(3).fill(NOT_FOUND)).detail).toMatch('may have moved');
});

describe('outside coverage', () => {
  test('the notice offers the change that restores it', () => {
    expect(getNotice([], { location: OUTBACK_LOCATION })).toMatchObject({
      message: 'Out of radar range',
      action: { label: 'Use 256 km' },
    });
  });

  test('the notice gives the distance if no radar reaches the point', () => {
    expect(getNotice([], { location: { position: { lat: -37, lon: 129 } } })).toMatchObject({
      message: 'Out of radar range',
      detail: expect.stringMatching(/^Nearest radar is \d{3} km away$/),
    });
  });

  test('the notice precedes the failure of one radar', () => {
    expect(getNotice([{}, STOPPED], { location: OUTBACK_LOCATION }).message).toBe('Out of radar range');
  });

  test.each([
    ['IDR71', undefined],
    [null, 'Out of radar range'],
  ])('with radarOverrideId %p, a dismissal leaves %p', (radarOverrideId, expectedMessage) => {
    const notice = getNotice([], {
      location: OUTBACK_LOCATION,
      preferences: { radarOverrideId, rangePreference: 128 },
      dismissedMessages: ['Out of radar range'],
    });

    expect(notice?.message).toBe(expectedMessage);
  });
});

test('a failover is reported when nothing is more serious', () => {
  expect(getNotice([], { failoverNotice: FAILOVER_NOTICE })).toBe(FAILOVER_NOTICE);
});

test('falls back to the next notice after a dismissal', () => {
  const conditions = {
    location: { position: { ...SYDNEY.radar, accuracyM: 20_000 } },
    failoverNotice: FAILOVER_NOTICE,
  };
  const { message } = getNotice([], conditions);

  expect(getNotice([], { ...conditions, dismissedMessages: [message] })).toBe(FAILOVER_NOTICE);
});
