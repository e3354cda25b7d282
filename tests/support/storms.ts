import { createUniformField } from '@/lib/nowcast/motionField';
import { STRIP_ROW_COUNT } from '@/lib/rain/imageLayout';
import { GRID_SIZE, NO_DATA } from '@/lib/rain/rainGrid';

const NEWEST_FRAME_MS = Date.parse('2026-10-19T10:00:00Z');

/**
 * Returns a grid with one round storm, `ageMin` before it is at (`eastKm`, `northKm`) from the radar. Its level falls
 * linearly from `peakLevel` at the centre to 0 at `radiusKm`.
 */
export function buildStormGrid(storm, ageMin = 0) {
  const {
    eastKm = 0,
    northKm = 0,
    eastKmPerHour = 0,
    northKmPerHour = 0,
    radiusKm = 15,
    peakLevel = 6,
    rangeKm = 128,
  } = storm;
  const cellSizeKm = (2 * rangeKm) / GRID_SIZE;
  const centreColumn = GRID_SIZE / 2 + (eastKm - (eastKmPerHour * ageMin) / 60) / cellSizeKm;
  const centreRow = GRID_SIZE / 2 - (northKm - (northKmPerHour * ageMin) / 60) / cellSizeKm;
  const radius = radiusKm / cellSizeKm;
  const listIndexes = (centre) =>
    [...Array(GRID_SIZE).keys()].filter((index) => Math.abs(index - centre) <= radius);

  const grid = new Uint8Array(GRID_SIZE ** 2);
  const columns = listIndexes(centreColumn);
  for (const row of listIndexes(centreRow)) {
    for (const column of columns) {
      const distance = Math.hypot(column + 0.5 - centreColumn, row + 0.5 - centreRow);
      grid[row * GRID_SIZE + column] = Math.max(0, Math.ceil(peakLevel * (1 - distance / radius)));
    }
  }
  return grid.fill(NO_DATA, 0, STRIP_ROW_COUNT * GRID_SIZE);
}

/** Returns one frame for each of `agesMin`, which are measured from the newest frame. */
export function buildStormFrames(storm, agesMin = [10, 5, 0]) {
  return agesMin.map((ageMin) => ({
    timestamp: new Date(NEWEST_FRAME_MS - ageMin * 60_000).toISOString(),
    grid: buildStormGrid(storm, ageMin),
  }));
}

/** One cell a minute, which is 60 km/h on the 128 km product. */
export const EASTWARD_FIELD = createUniformField({ u: 1, v: 0 });
export const STATIONARY_FIELD = createUniformField({ u: 0, v: 0 });

/** A rectangle for `buildGrid` that spans most of the grid from north to south. */
export function buildBand(level, fromEastKm, toEastKm) {
  return { level, east: [fromEastKm, toEastKm], north: [-100, 100] };
}
