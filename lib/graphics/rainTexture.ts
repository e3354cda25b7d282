import type { SkImage } from '@shopify/react-native-skia';

import { getLevelColor, RAIN_LEVELS } from '@/lib/rain/palette';
import { GRID_SIZE, type RainGrid } from '@/lib/rain/rainGrid';

import { createPixelTable } from './pixelTable';
import { createRgbaImage } from './rgbaPixels';

/** Returns an image with one pixel for each cell, transparent unless it has rain. The caller disposes it. */
export function createRainTexture(grid: RainGrid, normalise: boolean): SkImage {
  const pixelTable = createPixelTable((cellValue) =>
    RAIN_LEVELS.includes(cellValue) ? getLevelColor(cellValue, normalise) : undefined,
  );
  const cellCount = grid.length;
  const pixels = new Uint32Array(cellCount);
  for (let index = 0; index < cellCount; index++) pixels[index] = pixelTable[grid[index]];
  return createRgbaImage(pixels.buffer, GRID_SIZE);
}
