import { buildAgedFrames, buildFeed, NEWCASTLE, SYDNEY, WOLLONGONG } from '@/tests/support/feeds';

import { buildActiveFeed, decideFailover, listProbedProducts } from './failover';

const CANDIDATES = [SYDNEY, WOLLONGONG, NEWCASTLE];
const FAILOVER = { preferredRadarId: 'IDR71', fallbackRadarId: 'IDR03', isOutageConfirmed: true };

const FEED_OPTIONS_BY_STATE = {
  reporting: {},
  stopped: { listedAges: [90] },
  empty: { listedAges: [] },
  notFound: { listedAges: null, listingState: { failure: 'notFound' } },
  refused: { listedAges: null, listingState: { failure: 'refused' } },
  pending: { listedAges: null, listingState: { isLoading: true } },
  downloading: { decodedAges: [] },
  unreadable: { failedAges: [12, 7, 2], frameFailure: 'unreadable' },
  disconnected: { listingState: { failure: 'network' } },
  unreachable: { listedAges: null, listingState: { failure: 'network' } },
};

/** `states` has one key of `FEED_OPTIONS_BY_STATE` for each of `CANDIDATES`. */
function buildInput(states, activeIndex) {
  const feeds = states.map((state, index) =>
    buildFeed({ product: CANDIDATES[index], ...FEED_OPTIONS_BY_STATE[state] }),
  );
  const activeFeed = feeds[activeIndex];
  const probedProducts = listProbedProducts(CANDIDATES, activeFeed);
  const probedFeeds = feeds.filter(({ product }) => probedProducts.includes(product));
  return { candidates: CANDIDATES, failover: null, activeFeed, probedFeeds, cachedFrames: [] };
}

function getNextIndex(input) {
  const failover = decideFailover(input);
  return failover ? CANDIDATES.findIndex(({ radar }) => radar.id === failover.fallbackRadarId) : 0;
}

describe('listProbedProducts', () => {
  test('is empty while the nearest radar is reporting', () => {
    expect(listProbedProducts(CANDIDATES, buildFeed())).toEqual([]);
  });

  test('holds every other candidate during an outage of the active radar', () => {
    expect(listProbedProducts(CANDIDATES, buildFeed({ listedAges: [] }))).toEqual([WOLLONGONG, NEWCASTLE]);
  });

  test('holds the nearer candidates while a fallback is reporting', () => {
    expect(listProbedProducts(CANDIDATES, buildFeed({ product: WOLLONGONG }))).toEqual([SYDNEY]);
  });
});

describe('decideFailover', () => {
  test.each([
    [0, 1, ['stopped', 'reporting', 'reporting']],
    [0, 1, ['notFound', 'reporting', 'pending']],
    [0, 2, ['stopped', 'stopped', 'reporting']],
    [0, 2, ['stopped', 'unreadable', 'reporting']],
    [0, 2, ['stopped', 'unreachable', 'reporting']],
    [1, 2, ['stopped', 'stopped', 'reporting']],
    [1, 0, ['reporting', 'reporting', 'reporting']],
    [2, 1, ['stopped', 'reporting', 'reporting']],
  ])('switches from candidate %d to %d for the states %j', (activeIndex, expectedIndex, states) => {
    expect(getNextIndex(buildInput(states, activeIndex))).toBe(expectedIndex);
  });

  describe.each(['pending', 'downloading', 'disconnected', 'unreachable', 'refused', 'unreadable'])(
    'a %s feed',
    (state) => {
      test('does not start a failover', () => {
        expect(getNextIndex(buildInput([state, 'reporting', 'reporting'], 0))).toBe(0);
      });

      test('of the nearest radar does not end a failover', () => {
        expect(getNextIndex(buildInput([state, 'reporting', 'reporting'], 1))).toBe(1);
      });

      test('of the fallback radar keeps it active', () => {
        expect(getNextIndex(buildInput(['stopped', state, 'reporting'], 1))).toBe(1);
      });
    },
  );

  test.each(['pending', 'downloading'])('waits for a nearer alternative that is %s', (state) => {
    expect(getNextIndex(buildInput(['stopped', state, 'reporting'], 0))).toBe(0);
  });

  test('keeps the nearest radar if no alternative is reporting', () => {
    expect(decideFailover(buildInput(['stopped', 'empty', 'notFound'], 0))).toBeNull();
  });

  test('confirms the outage of the nearest radar', () => {
    expect(decideFailover(buildInput(['stopped', 'reporting', 'pending'], 0))).toEqual(FAILOVER);
  });

  test('keeps the confirmation through a network failure', () => {
    const input = { ...buildInput(['disconnected', 'disconnected', 'pending'], 1), failover: FAILOVER };

    expect(decideFailover(input)).toEqual(FAILOVER);
  });
});

describe('an offline launch', () => {
  /** `cachedAges` has one list of ages in minutes for each of `CANDIDATES`. */
  function buildCachedInput(cachedAges, state = 'unreachable') {
    const cachedFrames = cachedAges.flatMap((ages, index) => buildAgedFrames(ages, CANDIDATES[index]));
    return { ...buildInput([state], 0), cachedFrames: cachedFrames.reverse() };
  }

  test.each([
    ['selects the candidate with the newest cached frame', [[90], [95, 40], [30]], 2],
    ['selects the nearer candidate in a tie', [[30], [30], []], 0],
    ['keeps the nearest radar with an empty cache', [[], [], []], 0],
    ['ignores expired and future-dated frames', [[], [180], [-600]], 0],
  ])('%s', (_behaviour, cachedAges, expectedIndex) => {
    expect(getNextIndex(buildCachedInput(cachedAges))).toBe(expectedIndex);
  });

  test('does not confirm an outage', () => {
    expect(decideFailover(buildCachedInput([[], [30]])).isOutageConfirmed).toBe(false);
  });

  test.each(['pending', 'refused', 'disconnected'])('does not include a feed that is %s', (state) => {
    expect(getNextIndex(buildCachedInput([[30], [1]], state))).toBe(0);
  });
});

describe('buildActiveFeed', () => {
  function buildFeedFromStates(states, { isAutomatic }) {
    const { activeFeed, probedFeeds } = buildInput(states, 0);
    return buildActiveFeed(activeFeed, probedFeeds, isAutomatic);
  }

  test('offers an override the nearest alternative that is reporting', () => {
    expect(buildFeedFromStates(['stopped', 'stopped', 'reporting'], { isAutomatic: false }).alternative).toBe(
      NEWCASTLE,
    );
  });

  test.each([
    [true, ['empty', 'pending', 'empty']],
    [true, ['empty', 'reporting', 'empty']],
    [false, ['empty', 'empty', 'refused']],
    [false, ['stopped', 'pending', 'pending']],
  ])('in Automatic, isAwaitingFirstFrame is %s for the states %j', (expected, states) => {
    expect(buildFeedFromStates(states, { isAutomatic: true }).isAwaitingFirstFrame).toBe(expected);
  });
});
