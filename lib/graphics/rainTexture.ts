import type { SkImage } from '@shopify/react-native-skia';

import { getLevelColor, RAIN_LEVELS } from '@/lib/rain/palette';
import { GRID_SIZE, NO_DATA, type RainGrid } from '@/lib/rain/rainGrid';

import { BYTES_PER_PIXEL, createRgbaImage } from './rgbaPixels';

/** Returns the RGBA pixel for each cell value. Dry cells and cells without data are transparent. */
function createPixelTable(normalise: boolean): Uint32Array {
  const bytes = new Uint8Array((NO_DATA + 1) * BYTES_PER_PIXEL);
  for (const level of RAIN_LEVELS) {
    const { rgb, alpha } = getLevelColor(level, normalise);
    // Unpremultiplied, linear filtering would blend in the black of dry cells and darken the edges of rain.
    const premultipliedRgba = [...rgb, 255].map((channel) => Math.round(channel * alpha));
    bytes.set(premultipliedRgba, level * BYTES_PER_PIXEL);
  }
  return new Uint32Array(bytes.buffer);
}

/** Returns an image with one pixel for each cell. The caller disposes it. */
export function createRainTexture(grid: RainGrid, normalise: boolean): SkImage {
  const pixelTable = createPixelTable(normalise);
  const cellCount = grid.length;
  const pixels = new Uint32Array(cellCount);
  for (let index = 0; index < cellCount; index++) pixels[index] = pixelTable[grid[index]];
  return createRgbaImage(pixels.buffer, GRID_SIZE);
}
