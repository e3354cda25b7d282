import * as fc from 'fast-check';

import { getAngleDifferenceDeg } from '@/lib/geo/angles';
import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildGrid, buildSampler, HEAVY_RAIN_NORTH } from '@/tests/support/grids';

import { findRainDistanceKm } from './rainDistance';
import { NO_DATA } from './rainGrid';
import { findRainSectors, SECTOR_WIDTH_DEG } from './rainSectors';

const findSectors = (...rectangles) => findRainSectors(buildSampler(buildGrid(...rectangles)));
const getSectorLevel = (sectors, bearingDeg) =>
  sectors[Math.floor(bearingDeg / SECTOR_WIDTH_DEG)]?.dominant.level ?? 0;

const cellIndex = fc.integer({ min: -12, max: 12 });
const singleCellSampler = fc
  .tuple(cellIndex, cellIndex, fc.integer({ min: 0, max: 359 }), fc.integer({ min: 1, max: 9999 }))
  .map(([east, north, bearingDeg, distanceM]) =>
    buildSampler(buildGrid({ level: 5, east: [east, east + 1], north: [north, north + 1] }), {
      vantage: getDestination(MELBOURNE_RADAR, bearingDeg + 0.3, distanceM / 1000),
    }),
  );
const BEARINGS_DEG = Array.from({ length: 72 }, (_, index) => (index + 0.5) * SECTOR_WIDTH_DEG);

test('rain overhead fills every sector', () => {
  expect(
    new Set(findSectors({ level: 3, east: [0, 1], north: [0, 1] }).map((sector) => sector.nearest.level)),
  ).toEqual(new Set([3]));
});

test('a sector holds its nearest cell and its dominant cell', () => {
  const [sector] = findSectors(HEAVY_RAIN_NORTH, { level: 1, east: [-5, 5], north: [4, 6] });

  expect(sector).toMatchObject({
    nearest: { level: 1, distanceKm: expect.closeTo(4.25, 1) },
    dominant: { level: 8, distanceKm: expect.closeTo(14.25, 1) },
  });
});

test('the dominant cell is rain nearby, not slightly heavier rain far away', () => {
  const [sector] = findSectors(HEAVY_RAIN_NORTH, { level: 9, east: [-5, 5], north: [100, 110] });

  expect(sector.dominant.level).toBe(8);
});

test('cells without data leave a sector dry', () => {
  expect(findSectors({ ...HEAVY_RAIN_NORTH, level: NO_DATA })[0]).toBeNull();
});

test('rain across north fills the sectors on both sides of it, and no others', () => {
  const sectors = findSectors(HEAVY_RAIN_NORTH);

  expect([330, 345, 15, 30, 180].map((bearingDeg) => getSectorLevel(sectors, bearingDeg))).toEqual([
    0, 8, 8, 0, 0,
  ]);
});

test('no sector is dry where the centre label finds rain', () => {
  fc.assert(
    fc.property(singleCellSampler, (sampler) => {
      const sectors = findRainSectors(sampler);
      const wetBearingsDeg = BEARINGS_DEG.filter(
        (bearingDeg) => findRainDistanceKm(sampler, bearingDeg) !== null,
      );

      expect(wetBearingsDeg.filter((bearingDeg) => getSectorLevel(sectors, bearingDeg) === 0)).toEqual([]);
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('a cell beside the vantage point fills the sectors out to its near corners', () => {
  const vantage = getDestination(MELBOURNE_RADAR, 3, 0.5);
  const sectors = findRainSectors(
    buildSampler(buildGrid({ level: 4, east: [-1, 0], north: [0, 1] }), { vantage }),
  );

  expect([187, 352, 90].map((bearingDeg) => getSectorLevel(sectors, bearingDeg))).toEqual([4, 4, 0]);
});

test.each([0, 90, 180, 270, 33])(
  'from outside the grid on bearing %d, only sectors facing the rain are filled',
  (bearingDeg) => {
    const vantage = getDestination(MELBOURNE_RADAR, bearingDeg, 300);
    const sectors = findRainSectors(
      buildSampler(buildGrid({ level: 4, east: [0, 1], north: [0, 1] }), { vantage }),
    );

    const wetBearingsDeg = BEARINGS_DEG.filter((_, index) => sectors[index]);
    expect(wetBearingsDeg).not.toEqual([]);
    expect(
      wetBearingsDeg.filter((wetDeg) => Math.abs(getAngleDifferenceDeg(bearingDeg + 180, wetDeg)) > 5),
    ).toEqual([]);
  },
);
