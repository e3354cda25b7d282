/** Cells along each side of a grid. */
export const GRID_SIZE = 256;

export const DRY = 0;

/** The lowest level that the radar draws. */
export const MIN_ECHO_LEVEL = 1;

/** Level 1 is over half of all echo and nearly all clutter, so forecasts count rain from level 2. */
export const MIN_RAIN_LEVEL = 2;

/** A cell that the Bureau's copyright strip or caption hides. It may hold rain. */
export const NO_DATA = 255;

/** `GRID_SIZE`² cells in row-major order from the north-west: `DRY`, a level from 1 to 15, or `NO_DATA`. */
export type RainGrid = Uint8Array;

export function isRain(cellValue: number): boolean {
  return cellValue !== DRY && cellValue !== NO_DATA;
}
