import * as fc from 'fast-check';

import { getAngleDifferenceDeg } from '@/lib/geo/angles';
import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildGrid, buildSampler, HEAVY_RAIN_NORTH, LIGHT_RAIN_EAST } from '@/tests/support/grids';

import { findRainDistanceKm } from './rainDistance';
import { NO_DATA } from './rainGrid';
import { computeRainSummary } from './rainSummary';
import { SECTOR_WIDTH_DEG } from './sectorLevels';

const summariseRectangles = (...rectangles) => computeRainSummary(buildSampler(buildGrid(...rectangles)));
const getSectorLevel = (summary, bearingDeg) =>
  summary.sectorLevels[Math.floor(bearingDeg / SECTOR_WIDTH_DEG)];

const cellIndex = fc.integer({ min: -12, max: 12 });
const singleCellSampler = fc
  .tuple(cellIndex, cellIndex, fc.integer({ min: 0, max: 359 }), fc.integer({ min: 1, max: 9999 }))
  .map(([east, north, bearingDeg, distanceM]) =>
    buildSampler(buildGrid({ level: 5, east: [east, east + 1], north: [north, north + 1] }), {
      vantage: getDestination(MELBOURNE_RADAR, bearingDeg + 0.3, distanceM / 1000),
    }),
  );
const BEARINGS_DEG = Array.from({ length: 72 }, (_, index) => (index + 0.5) * SECTOR_WIDTH_DEG);

test('a dry grid has no nearest rain', () => {
  expect(summariseRectangles().nearestRain).toBeNull();
});

test('a cell without data is not rain', () => {
  expect(summariseRectangles({ ...LIGHT_RAIN_EAST, level: NO_DATA }).nearestRain).toBeNull();
});

test('the nearest rain is the closest cell, whatever its level', () => {
  const { nearestRain } = summariseRectangles(HEAVY_RAIN_NORTH, LIGHT_RAIN_EAST);

  expect(nearestRain).toMatchObject({ distanceKm: 6, bearingDeg: expect.closeTo(90, -1) });
});

test('rain in a corner of the grid counts, though it is beyond the range', () => {
  const { nearestRain } = summariseRectangles({ level: 1, east: [-128, -127], north: [-128, -127] });

  expect(nearestRain).toMatchObject({ distanceKm: 180, bearingDeg: expect.closeTo(225, 0) });
});

test('the bearing is from true north at the vantage point, not from grid north', () => {
  const vantage = getDestination(MELBOURNE_RADAR, 90, 240);
  const grid = buildGrid({ level: 1, east: [0, 1], north: [0, 1] });

  const { bearingDeg, distanceKm } = computeRainSummary(
    buildSampler(grid, { vantage, rangeKm: 256 }),
  ).nearestRain;

  expect(getDestination(vantage, bearingDeg, distanceKm).lat).toBeCloseTo(MELBOURNE_RADAR.lat + 0.009, 2);
});

test('rain overhead is at distance 0', () => {
  expect(summariseRectangles({ level: 3, east: [0, 1], north: [0, 1] }).nearestRain.distanceKm).toBe(0);
});

test('rain overhead fills every sector', () => {
  expect(new Set(summariseRectangles({ level: 3, east: [0, 1], north: [0, 1] }).sectorLevels)).toEqual(
    new Set([3]),
  );
});

test('a sector holds its heaviest rain, not its nearest', () => {
  const summary = summariseRectangles(HEAVY_RAIN_NORTH, { level: 1, east: [-5, 5], north: [4, 6] });

  expect(getSectorLevel(summary, 0)).toBe(8);
});

test('rain across north fills the sectors on both sides of it, and no others', () => {
  const summary = summariseRectangles(HEAVY_RAIN_NORTH);

  expect([330, 345, 15, 30, 180].map((bearingDeg) => getSectorLevel(summary, bearingDeg))).toEqual([
    0, 8, 8, 0, 0,
  ]);
});

test('no sector is dry where the centre label finds rain', () => {
  fc.assert(
    fc.property(singleCellSampler, (sampler) => {
      const summary = computeRainSummary(sampler);
      const wetBearingsDeg = BEARINGS_DEG.filter(
        (bearingDeg) => findRainDistanceKm(sampler, bearingDeg, 30) !== null,
      );

      expect(wetBearingsDeg.filter((bearingDeg) => getSectorLevel(summary, bearingDeg) === 0)).toEqual([]);
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('a cell beside the vantage point fills the sectors out to its near corners', () => {
  const vantage = getDestination(MELBOURNE_RADAR, 3, 0.5);
  const summary = computeRainSummary(
    buildSampler(buildGrid({ level: 4, east: [-1, 0], north: [0, 1] }), { vantage }),
  );

  expect([187, 352, 90].map((bearingDeg) => getSectorLevel(summary, bearingDeg))).toEqual([4, 4, 0]);
});

test.each([0, 90, 180, 270, 33])(
  'from outside the grid on bearing %d, only sectors facing the rain are filled',
  (bearingDeg) => {
    const vantage = getDestination(MELBOURNE_RADAR, bearingDeg, 300);
    const { sectorLevels } = computeRainSummary(
      buildSampler(buildGrid({ level: 4, east: [0, 1], north: [0, 1] }), { vantage }),
    );

    const wetBearingsDeg = BEARINGS_DEG.filter((_, index) => sectorLevels[index] > 0);
    expect(wetBearingsDeg).not.toEqual([]);
    expect(
      wetBearingsDeg.filter((wetDeg) => Math.abs(getAngleDifferenceDeg(bearingDeg + 180, wetDeg)) > 5),
    ).toEqual([]);
  },
);
