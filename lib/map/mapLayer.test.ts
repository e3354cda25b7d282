import { SYDNEY } from '@/tests/support/feeds';
import { MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildLayer } from '@/tests/support/mapLayers';
import { buildRegion, measureRegion } from '@/tests/support/mapProjection';

import { getLayerFrameCount, getLoadProgress, getOutlineStatus } from './mapLayer';

describe('getLayerFrameCount', () => {
  test.each([
    ['shown', 1],
    ['active', 3],
    ['hidden', 0],
    ['displaced', 0],
  ])('without playback, state %s loads %i', (state, expectedCount) => {
    expect(getLayerFrameCount({ state }, SYDNEY, null)).toBe(expectedCount);
  });

  test.each([
    ['a radar on screen', 6, 'shown', SYDNEY.radar],
    ['a radar off screen', 1, 'shown', MELBOURNE_RADAR],
    ['a hidden radar', 0, 'hidden', SYDNEY.radar],
  ])('during playback, %s loads %i', async (_case, expectedCount, state, mapCentre) => {
    expect(getLayerFrameCount({ state }, SYDNEY, await measureRegion(buildRegion(mapCentre, 3)))).toBe(
      expectedCount,
    );
  });
});

test.each([
  ['a current frame is drawn', 'current', { frame: {}, isStale: false }],
  ['nothing is drawn', 'loading', undefined],
  ['the step has no frame', 'loading', { frame: null, isStale: false }],
  ['a stale frame is still drawn', 'loading', { frame: {}, isStale: true }],
])('when %s, the outline of a current radar is %s', (_case, expectedStatus, drawnSource) => {
  expect(getOutlineStatus('current', drawnSource)).toBe(expectedStatus);
});

describe('getLoadProgress', () => {
  test('counts frames during playback', () => {
    expect(getLoadProgress([buildLayer(), buildLayer({ decodedAges: [2] })], true)).toEqual({
      loadedCount: 4,
      totalCount: 6,
    });
  });

  test('counts radars otherwise', () => {
    expect(getLoadProgress([buildLayer(), buildLayer({ decodedAges: [] })], false)).toEqual({
      loadedCount: 1,
      totalCount: 2,
    });
  });

  test('ends when the remaining frames have failed', () => {
    expect(getLoadProgress([buildLayer({ failedAges: [12] })], true)).toBeNull();
  });
});
