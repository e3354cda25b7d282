import { getRadar } from '@/lib/radar/catalogue';
import { getEchoPatches } from '@/lib/rain/echoPatches';
import { findNearestRain } from '@/lib/rain/nearestRain';
import { findRainDistanceKm } from '@/lib/rain/rainDistance';
import { NO_DATA } from '@/lib/rain/rainGrid';
import { createRainSampler } from '@/lib/rain/rainSampler';

import { getDrawnLevel, readRecordedGrid, records } from './fixtures';
import { buildRainLayer, drawSkyPixel } from '../support/skyPixels';

describe.each(records)('$fileName', (record) => {
  const geometry = { radar: getRadar(record.radarId), rangeKm: record.rangeKm };
  let grid;

  beforeAll(() => {
    grid = readRecordedGrid(record);
  });

  test('decodes to the expected histogram', () => {
    const countCells = (value) => grid.filter((cellValue) => cellValue === value).length;

    expect(record.cellCountByLevel.map((_, level) => countCells(level))).toEqual(record.cellCountByLevel);
    expect(countCells(NO_DATA)).toBe(record.noDataCellCount);
  });

  test.each(record.distanceCases)(
    'gives the centre distance on every bearing from $vantage',
    ({ vantage, distanceKmByBearing }) => {
      const sampler = createRainSampler(grid, geometry, vantage);

      expect(distanceKmByBearing.map((_, bearingDeg) => findRainDistanceKm(sampler, bearingDeg))).toEqual(
        distanceKmByBearing,
      );
    },
  );

  test.each(record.distanceCases)(
    'puts the nearest rain no further than any centre distance from $vantage',
    ({ vantage, distanceKmByBearing }) => {
      const nearestRain = findNearestRain(createRainSampler(grid, geometry, vantage), getEchoPatches(grid));

      expect(nearestRain?.distanceKm ?? Infinity).toBeLessThanOrEqual(
        Math.min(...distanceKmByBearing.map((distanceKm) => distanceKm ?? Infinity)),
      );
    },
  );

  test.each(record.skyCases)(
    'draws the expected rain layer for $pose',
    ({ vantage, pose, virtualHeightM, viewport, pixels }) => {
      const sampler = createRainSampler(grid, geometry, vantage);
      const layer = buildRainLayer({ sampler, pose, viewport, virtualHeightM });
      layer.uniforms.focalLength = viewport.focalLength;

      expect(pixels.map((pixel) => ({ ...pixel, level: getDrawnLevel(drawSkyPixel(layer, pixel)) }))).toEqual(
        pixels,
      );
    },
  );
});
