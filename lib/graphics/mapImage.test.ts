import { PNG } from 'pngjs';

import { getSquareBounds } from '@/lib/geo/bounds';
import { NO_DATA } from '@/lib/rain/rainGrid';
import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildGrid } from '@/tests/support/grids';
import { readMapPixel } from '@/tests/support/mapPixels';

import { renderMapImage } from './mapImage';

function renderMapPixel(grid, point, appearance) {
  const pngBytes = renderMapImage(
    grid,
    { radar: MELBOURNE_RADAR, rangeKm: 256 },
    { normalise: false, opacityPct: 100, ...appearance },
  );
  return readMapPixel(PNG.sync.read(Buffer.from(pngBytes)), getSquareBounds(MELBOURNE_RADAR, 256), point);
}

test('a 4 km shower near the corner of the 256 km product is drawn at its true position', () => {
  const grid = buildGrid({ level: 12, east: [119, 121], north: [-121, -119] });

  expect(renderMapPixel(grid, getDestination(MELBOURNE_RADAR, 135, 339.1))).toEqual([255, 0, 0, 255]);
});

test('the alpha is the level alpha times the opacity', () => {
  expect(renderMapPixel(buildGrid().fill(2), MELBOURNE_RADAR, { opacityPct: 50 })[3]).toBe(51);
});

test('normalise draws light rain as level 6', () => {
  expect(renderMapPixel(buildGrid().fill(2), MELBOURNE_RADAR, { normalise: true })).toEqual([
    0, 150, 144, 255,
  ]);
});

test('cells without data are transparent', () => {
  expect(renderMapPixel(buildGrid().fill(NO_DATA), MELBOURNE_RADAR)[3]).toBe(0);
});
