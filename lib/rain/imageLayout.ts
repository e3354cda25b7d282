import type { Rgb } from './palette';
import { GRID_SIZE } from './rainGrid';

/** The Bureau draws each grid cell as a 2 × 2 block of pixels. */
export const CELL_SIZE_PX = 2;
export const IMAGE_SIZE_PX = GRID_SIZE * CELL_SIZE_PX;

/** Grid rows under the opaque copyright strip at the top of the image. */
export const STRIP_ROW_COUNT = 8;

/** Grid rows from this index have the caption drawn over the rain. */
export const FIRST_CAPTION_ROW = 248;

export const STRIP_RGB: Rgb = [192, 192, 192];
export const TEXT_RGB: Rgb = [0, 0, 0];
