import { NO_DATA } from '@/lib/rain/rainGrid';
import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildGrid, buildSampler, HEAVY_RAIN_NORTH } from '@/tests/support/grids';

import { findShaftDistances } from './rainShafts';

const findNorthDistance = (...rectangles) => findShaftDistances(buildSampler(buildGrid(...rectangles)))[0];

test('a shaft starts at the nearest moderate rain, past any light rain', () => {
  const lightRain = { level: 3, east: [-5, 5], north: [4, 10] };
  const moderateRain = { level: 4, east: [-5, 5], north: [10, 14] };

  expect(findNorthDistance(lightRain, moderateRain, HEAVY_RAIN_NORTH)).toBe(10);
});

test.each([20, 21, 22, 23, 24, 25])('a single cell %i km away is found in every direction', (distanceKm) => {
  const ahead = [distanceKm, distanceKm + 1];
  const behind = [-distanceKm, 1 - distanceKm];
  const grid = buildGrid(
    { level: 4, east: [0, 1], north: ahead },
    { level: 4, east: ahead, north: [0, 1] },
    { level: 4, east: [0, 1], north: behind },
    { level: 4, east: behind, north: [0, 1] },
  );

  const distances = findShaftDistances(
    buildSampler(grid, { vantage: getDestination(MELBOURNE_RADAR, 45, 0.7) }),
  );

  expect([0, 180, 360, 540].map((index) => distances[index])).toEqual(Array(4).fill(distanceKm));
});

test('cells without data have no shaft', () => {
  expect(findNorthDistance({ ...HEAVY_RAIN_NORTH, level: NO_DATA })).toBeNull();
});

test('there is no shaft while it is raining at the vantage point', () => {
  expect(findNorthDistance(HEAVY_RAIN_NORTH, { level: 2, east: [-1, 1], north: [-1, 1] })).toBeNull();
});

test('a faint echo at the vantage point does not remove the shafts', () => {
  expect(findNorthDistance(HEAVY_RAIN_NORTH, { level: 1, east: [0, 1], north: [0, 1] })).toBe(14);
});

test('a bearing that leaves the east of the grid does not read its west', () => {
  const grid = buildGrid({ level: 8, east: [-128, -100], north: [-50, 50] });
  const sampler = buildSampler(grid, { vantage: getDestination(MELBOURNE_RADAR, 90, 120) });

  expect(new Set(findShaftDistances(sampler))).toEqual(new Set([null]));
});
