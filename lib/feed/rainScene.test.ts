import { findRainDistanceKm } from '@/lib/rain/rainDistance';
import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildOutlook } from '@/tests/support/outlooks';
import { buildBand } from '@/tests/support/storms';

import { createEstimatedScenes } from './rainScene';

test('there is no estimate without a forecast', () => {
  expect(createEstimatedScenes({ forecast: null, ageMin: 0 })).toBeNull();
});

test("the estimate's last scene is shifted by 30 minutes plus the frame's age", () => {
  const scene = createEstimatedScenes({ ...buildOutlook([buildBand(5, -60, -50)]), ageMin: 7 }).at(-1);

  expect([scene.leadMin, findRainDistanceKm(scene.sampler, 270)]).toEqual([30, 13.5]);
});

test('the vantage point stays covered when the shift carries it out of the image', () => {
  const outlook = buildOutlook([], { vantage: getDestination(MELBOURNE_RADAR, 270, 120) });

  expect(createEstimatedScenes({ ...outlook, ageMin: 0 }).at(-1).isCovered).toBe(true);
});
