import { GRID_SIZE } from '@/lib/rain/rainGrid';
import { createRainSampler } from '@/lib/rain/rainSampler';

import { DEFAULT_POSITION, MELBOURNE_RADAR } from './geography';

/**
 * Returns a dry grid with rectangles of rain. Each is `{ level, east: [from, to], north: [from, to] }`, in whole
 * cells from the radar. A cell is 1 km on the 128 km product.
 */
export function buildGrid(...rectangles) {
  const centre = GRID_SIZE / 2;
  const grid = new Uint8Array(GRID_SIZE ** 2);
  for (const { level, east, north } of rectangles) {
    for (let row = centre - north[1]; row < centre - north[0]; row++) {
      grid.fill(level, row * GRID_SIZE + centre + east[0], row * GRID_SIZE + centre + east[1]);
    }
  }
  return grid;
}

export const HEAVY_RAIN_NORTH = { level: 8, east: [-5, 5], north: [14, 30] };
export const LIGHT_RAIN_EAST = { level: 2, east: [6, 10], north: [-3, 3] };

/** Views `grid` as Melbourne's product. By default the vantage point is `DEFAULT_POSITION`. */
export function buildSampler(grid, { vantage = DEFAULT_POSITION, rangeKm = 128 } = {}) {
  return createRainSampler(grid, { radar: MELBOURNE_RADAR, rangeKm }, vantage);
}
