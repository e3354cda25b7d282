import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildGrid, buildSampler, HEAVY_RAIN_NORTH } from '@/tests/support/grids';

import { findCoverageEndKm, sampleRainAtCrosshair, findRainDistanceKm } from './rainDistance';
import { NO_DATA } from './rainGrid';

const northernRain = buildSampler(buildGrid(HEAVY_RAIN_NORTH));

describe('findRainDistanceKm', () => {
  test('returns the first 0.5 km step with rain', () => {
    expect(findRainDistanceKm(northernRain, 0)).toBe(14);
  });

  test('returns null on a dry bearing', () => {
    expect(findRainDistanceKm(northernRain, 180)).toBeNull();
  });

  test('scales with the range of the product', () => {
    expect(findRainDistanceKm(buildSampler(northernRain.grid, { rangeKm: 256 }), 0)).toBe(28);
  });

  test('skips cells without data', () => {
    const grid = buildGrid(HEAVY_RAIN_NORTH, { level: NO_DATA, east: [-5, 5], north: [2, 4] });

    expect(findRainDistanceKm(buildSampler(grid), 0)).toBe(14);
  });

  test('stops at the range of the product', () => {
    const vantage = getDestination(MELBOURNE_RADAR, 180, 120);

    expect(findRainDistanceKm(buildSampler(northernRain.grid, { vantage }), 0)).toBeNull();
  });

  test('enters the grid from a vantage point outside it', () => {
    const grid = buildGrid({ level: 5, east: [-5, 5], north: [-120, -110] });
    const vantage = getDestination(MELBOURNE_RADAR, 180, 140.2);

    expect(findRainDistanceKm(buildSampler(grid, { vantage }), 0)).toBe(20.5);
  });

  test('finds no rain from the antipode of the radar, which projects onto the same plane', () => {
    const vantage = { lat: -MELBOURNE_RADAR.lat, lon: MELBOURNE_RADAR.lon - 180 };

    expect(findRainDistanceKm(buildSampler(buildGrid().fill(5), { vantage }), 0)).toBeNull();
  });
});

describe('findCoverageEndKm', () => {
  const buildSamplerAt = (bearingDeg, distanceKm) =>
    buildSampler(buildGrid(), { vantage: getDestination(MELBOURNE_RADAR, bearingDeg, distanceKm) });

  test('finds the coverage circle', () => {
    expect(findCoverageEndKm(buildSamplerAt(180, 120.2), 180)).toBe(8);
  });

  test('finds the copyright strip, which starts 120 km north', () => {
    expect(findCoverageEndKm(buildSamplerAt(0, 100.2), 0)).toBe(20);
  });

  test('returns null when the end is over 50 km away', () => {
    expect(findCoverageEndKm(buildSamplerAt(180, 77), 180)).toBeNull();
  });
});

describe('sampleRainAtCrosshair', () => {
  test('returns the level at H / tan E and the distance H / sin E', () => {
    expect(sampleRainAtCrosshair(northernRain, { headingDeg: 0, pitchDeg: 30 }, 10_000)).toEqual({
      level: 8,
      isFaint: false,
      distanceKm: expect.closeTo(17.32),
      lineOfSightKm: expect.closeTo(20),
    });
  });

  test('returns null at an elevation of 1°, where nothing is drawn', () => {
    expect(sampleRainAtCrosshair(northernRain, { headingDeg: 0, pitchDeg: 1 }, 500)).toBeNull();
  });
});
