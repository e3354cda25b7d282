import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildGrid, buildSampler, HEAVY_RAIN_NORTH, LIGHT_RAIN_EAST } from '@/tests/support/grids';

import { getEchoPatches } from './echoPatches';
import { findNearestRain } from './nearestRain';
import { NO_DATA } from './rainGrid';

function findNearestRainIn(rectangles, samplerOptions) {
  const grid = buildGrid(...rectangles);
  return findNearestRain(buildSampler(grid, samplerOptions), getEchoPatches(grid));
}

test('a dry grid has no nearest rain', () => {
  expect(findNearestRainIn([])).toBeNull();
});

test('a cell without data is not rain', () => {
  expect(findNearestRainIn([{ ...LIGHT_RAIN_EAST, level: NO_DATA }])).toBeNull();
});

test('the nearest rain is the closest cell, whatever its level', () => {
  const nearestRain = findNearestRainIn([HEAVY_RAIN_NORTH, LIGHT_RAIN_EAST]);

  expect(nearestRain).toMatchObject({ distanceKm: 6, bearingDeg: expect.closeTo(90, -1) });
});

test('rain in a corner of the grid counts, though it is beyond the range', () => {
  const nearestRain = findNearestRainIn([{ level: 1, east: [-128, -127], north: [-128, -127] }]);

  expect(nearestRain).toMatchObject({ distanceKm: 180, bearingDeg: expect.closeTo(225, 0) });
});

test('the bearing is from true north at the vantage point, not from grid north', () => {
  const vantage = getDestination(MELBOURNE_RADAR, 90, 240);
  const rain = { level: 1, east: [0, 1], north: [0, 1] };

  const { bearingDeg, distanceKm } = findNearestRainIn([rain], { vantage, rangeKm: 256 });

  expect(getDestination(vantage, bearingDeg, distanceKm).lat).toBeCloseTo(MELBOURNE_RADAR.lat + 0.009, 2);
});

test('rain overhead is at distance 0', () => {
  expect(findNearestRainIn([{ level: 3, east: [0, 1], north: [0, 1] }]).distanceKm).toBe(0);
});
