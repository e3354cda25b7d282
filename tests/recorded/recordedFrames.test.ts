import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import { getSquareBounds } from '@/lib/geo/bounds';
import { decodeFrame } from '@/lib/graphics/decodeFrame';
import { renderMapImage } from '@/lib/graphics/mapImage';
import { getRadar } from '@/lib/radar/catalogue';
import { getEchoPatches } from '@/lib/rain/echoPatches';
import { findNearestRain } from '@/lib/rain/nearestRain';
import { getLevelColor, RAIN_LEVELS } from '@/lib/rain/palette';
import { findRainDistanceKm } from '@/lib/rain/rainDistance';
import { NO_DATA } from '@/lib/rain/rainGrid';
import { createRainSampler } from '@/lib/rain/rainSampler';

import { readMapPixel } from '../support/mapPixels';
import { buildRainLayer, drawSkyPixel } from '../support/skyPixels';

const CHANNEL_TOLERANCE = 12;

const fixturesDirectory = process.env.RADAR_FIXTURES_DIR;
if (!fixturesDirectory)
  throw new Error('Set RADAR_FIXTURES_DIR to a directory that holds expected.json and frames/');
const records = JSON.parse(readFileSync(path.join(fixturesDirectory, 'expected.json'), 'utf8'));

/** Returns the level that a drawn pixel shows, or the pixel itself if it matches none. */
function getDrawnLevel(pixel) {
  if (pixel[3] === 0) return 0;
  const drawnLevel = RAIN_LEVELS.find((level) =>
    getLevelColor(level, false).rgb.every(
      (value, channel) => Math.abs(value - pixel[channel]) <= CHANNEL_TOLERANCE,
    ),
  );
  return drawnLevel ?? pixel;
}

describe.each(records)('$fileName', (record) => {
  const geometry = { radar: getRadar(record.radarId), rangeKm: record.rangeKm };
  let grid;

  beforeAll(() => {
    grid = decodeFrame(readFileSync(path.join(fixturesDirectory, 'frames', record.fileName)));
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

  test('renders each map point at its Web Mercator position', () => {
    const image = PNG.sync.read(
      Buffer.from(renderMapImage(grid, geometry, { normalise: false, opacityPct: 100 })),
    );
    const bounds = getSquareBounds(geometry.radar, geometry.rangeKm);

    expect(
      record.mapPoints.map((point) => ({
        ...point,
        level: getDrawnLevel(readMapPixel(image, bounds, point)),
      })),
    ).toEqual(record.mapPoints);
  });
});
