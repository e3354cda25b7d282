import { buildFeed, getAgeMinutes, MINUTE_MS, NOW_MS, SYDNEY, WOLLONGONG } from '@/tests/support/feeds';
import { getDestination } from '@/tests/support/geography';
import { buildRegion, measureRegion } from '@/tests/support/mapProjection';

import { getGroundSources } from './groundTiles';
import { getGroundTime, getMapStepTimesMs, getSourcesAt, planPlaybackSteps } from './mapTimeline';

const toTimeMs = (ageMinutes) => NOW_MS - ageMinutes * MINUTE_MS;
const buildFeeds = (...ageLists) => ageLists.map((listedAges) => buildFeed({ listedAges }));

describe('getMapStepTimesMs', () => {
  const getStepAges = (feeds) => getMapStepTimesMs(feeds).map((timeMs) => (NOW_MS - timeMs) / MINUTE_MS);

  test('has the last six frames of one radar before the older ones have loaded', () => {
    const feed = buildFeed({ frameCount: 1, listedAges: [38, 32, 26, 20, 14, 8, 2] });

    expect(getStepAges([feed])).toEqual([32, 26, 20, 14, 8, 2]);
  });

  test('keeps 5 minutes between steps when radars scan at different minutes', () => {
    expect(getStepAges(buildFeeds([29, 24, 19, 14, 9, 4], [27, 22, 17, 12, 7, 2]))).toEqual([
      27, 22, 17, 12, 7, 2,
    ]);
  });

  test('takes older steps from another radar when the newest radar has one frame', () => {
    expect(getStepAges(buildFeeds([2], [14, 9, 4]))).toEqual([14, 9, 2]);
  });

  test('takes no step from a radar that stopped hours before the others', () => {
    expect(getStepAges(buildFeeds([7, 2], [175, 170]))).toEqual([7, 2]);
  });

  test('ends at the newest frame that has decoded', () => {
    expect(getStepAges([buildFeed({ listedAges: [12, 7, 2], failedAges: [2] })])).toEqual([12, 7]);
  });

  test('is empty until a frame has decoded', () => {
    expect(getStepAges([buildFeed({ decodedAges: [] })])).toEqual([]);
  });
});

describe('getSourcesAt', () => {
  test.each([
    ['the frame at the cursor', [12, 7, 2], 7],
    ['the newest frame before the cursor', [13, 8, 3], 8],
    ['a frame 9 minutes before the cursor', [16, 2], 16],
    ['no frame if the newest is 10 minutes before the cursor', [17, 2], null],
    ['no frame if all are after the cursor', [6, 1], null],
  ])('selects %s', (_case, listedAges, expectedAge) => {
    const [{ frame }] = getSourcesAt(buildFeeds(listedAges), toTimeMs(7));

    expect(frame && getAgeMinutes(frame)).toBe(expectedAge);
  });

  test('marks a source as stale by the latest frame of its radar, not by the step', () => {
    const sources = getSourcesAt(buildFeeds([27, 2], [27]), toTimeMs(27));

    expect(sources.map(({ isStale }) => isStale)).toEqual([false, true]);
  });
});

test('planPlaybackSteps omits a radar that is off screen', async () => {
  const feeds = [SYDNEY, WOLLONGONG].map((product) => buildFeed({ product }));
  const screenView = await measureRegion(buildRegion(getDestination(SYDNEY.radar, 0, 110), 0.2));

  const [step] = planPlaybackSteps(feeds, [toTimeMs(2)], screenView);

  expect(step.sources.map(({ product }) => product)).toEqual([SYDNEY]);
});

describe('getGroundTime', () => {
  const getTime = (...ageLists) => getGroundTime(getGroundSources(buildFeeds(...ageLists)));

  test('is the newest frame time when the others are under 10 minutes older', () => {
    expect(getTime([2], [11])).toEqual({ timeMs: toTimeMs(2), laggingTimeMs: null, isStale: false });
  });

  test('includes a current frame that is 10 minutes older', () => {
    expect(getTime([2], [12]).laggingTimeMs).toBe(toTimeMs(12));
  });

  test('ignores a stale frame beside a current one', () => {
    expect(getTime([2], [170])).toEqual(getTime([2]));
  });

  test('is stale when every frame is', () => {
    expect(getTime([40])).toEqual({ timeMs: toTimeMs(40), laggingTimeMs: null, isStale: true });
  });
});
