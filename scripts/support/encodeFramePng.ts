import { constants as zlibConstants } from 'node:zlib';

import { PNG } from 'pngjs';

import {
  CELL_SIZE_PX,
  FIRST_CAPTION_ROW,
  IMAGE_SIZE_PX,
  STRIP_RGB,
  STRIP_ROW_COUNT,
  TEXT_RGB,
} from '@/lib/rain/imageLayout';
import { LEVEL_RGBS, type Rgb } from '@/lib/rain/palette';
import { DRY, GRID_SIZE, NO_DATA, type RainGrid } from '@/lib/rain/rainGrid';

const BYTES_PER_PIXEL = 4;
const OPAQUE_ALPHA = 255;
const CAPTION_STROKE_INTERVAL_PX = 8;

/**
 * Draws `grid` in the Bureau's image layout. The strip covers the top rows whatever they hold. A `NO_DATA`
 * cell below it is black like the caption, so it is valid only in the caption rows.
 */
export function encodeFramePng(grid: RainGrid): Uint8Array {
  const png = new PNG({ width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX });
  for (let y = 0; y < png.height; y++) {
    for (let x = 0; x < png.width; x++) {
      const rgb = isCaptionPixel(x, y)
        ? TEXT_RGB
        : getCellRgb(grid, Math.floor(y / CELL_SIZE_PX), Math.floor(x / CELL_SIZE_PX));
      if (rgb) png.data.set([...rgb, OPAQUE_ALPHA], (y * png.width + x) * BYTES_PER_PIXEL);
    }
  }

  // An image of few colors compresses best unfiltered, and without pngjs's run-length strategy.
  return new Uint8Array(
    PNG.sync.write(png, { filterType: 0, deflateStrategy: zlibConstants.Z_DEFAULT_STRATEGY }),
  );
}

/** The caption is a row of strokes one pixel wide, so it hides no whole cell. */
function isCaptionPixel(x: number, y: number): boolean {
  return y >= FIRST_CAPTION_ROW * CELL_SIZE_PX && x % CAPTION_STROKE_INTERVAL_PX === 0;
}

/** Returns null for a transparent cell. */
function getCellRgb(grid: RainGrid, row: number, column: number): Rgb | null {
  if (row < STRIP_ROW_COUNT) return STRIP_RGB;

  const cellValue = grid[row * GRID_SIZE + column];
  if (cellValue === DRY) return null;
  if (cellValue === NO_DATA) return TEXT_RGB;
  return LEVEL_RGBS[cellValue - 1];
}
