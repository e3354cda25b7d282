import { findRuns } from '@/lib/rain/cellRuns';
import { getEchoPatches, getGridWithoutFaintEchoes } from '@/lib/rain/echoPatches';
import { MIN_MODERATE_LEVEL } from '@/lib/rain/intensity';
import { GRID_SIZE, isRain, NO_DATA, type RainGrid } from '@/lib/rain/rainGrid';
import {
  createGroundRay,
  getCellSizeKm,
  getVantageCell,
  type RainSampler,
  readCell,
} from '@/lib/rain/rainSampler';

export const SHAFT_BEARING_COUNT = 720;

/** The distance in cells at which a shaft starts, or null, in each of `SHAFT_BEARING_COUNT` sectors from north. */
type ShaftDistances = (number | null)[];

/** One range. Further rain is drawn too close to the horizon to have a shaft. */
const MAX_DISTANCE_CELLS = GRID_SIZE / 2;

/** A ray advances by this many cells wherever no moderate rain is that close. */
const STRIDE_CELLS = 4;

/** Returns a grid with 1 in each cell that is within `STRIDE_CELLS` rows and columns of moderate or heavier rain. */
function createProximityMask(grid: RainGrid): Uint8Array {
  const mask = new Uint8Array(grid.length);
  const runs = getEchoPatches(grid)
    .filter((patch) => patch.peakLevel >= MIN_MODERATE_LEVEL)
    .flatMap((patch) => findRuns(grid, patch.runs, MIN_MODERATE_LEVEL));
  const gridSize = GRID_SIZE;
  for (const run of runs) {
    const startColumn = Math.max(0, run.startColumn - STRIDE_CELLS);
    const endColumn = Math.min(gridSize, run.endColumn + STRIDE_CELLS);
    for (let row = Math.max(0, run.row - STRIDE_CELLS); row <= run.row + STRIDE_CELLS; row++) {
      mask.fill(1, row * gridSize + startColumn, row * gridSize + endColumn);
    }
  }
  return mask;
}

/** Returns the distance, in whole cells, to the first moderate or heavier rain along `bearingDeg`, or null. */
function findShaftDistance(
  sampler: RainSampler,
  proximityMask: Uint8Array,
  bearingDeg: number,
): number | null {
  // A bearing is a straight line on the gnomonic grid.
  const { column: vantageColumn, row: vantageRow } = getVantageCell(sampler);
  const firstStep = createGroundRay(sampler, bearingDeg)(getCellSizeKm(sampler));
  const columnStep = firstStep.column - vantageColumn;
  const rowStep = firstStep.row - vantageRow;

  // Each read of an import calls a getter, so the loop reads local copies.
  const { grid } = sampler;
  const gridSize = GRID_SIZE;
  const minLevel = MIN_MODERATE_LEVEL;
  for (let distance = 1; distance <= MAX_DISTANCE_CELLS; distance++) {
    const column = vantageColumn + columnStep * distance;
    const row = vantageRow + rowStep * distance;
    if (!(column >= 0 && column < gridSize && row >= 0 && row < gridSize)) continue;
    const index = (row | 0) * gridSize + (column | 0);
    if (proximityMask[index] === 0) distance += STRIDE_CELLS - 1;
    else if (grid[index] >= minLevel && grid[index] !== NO_DATA) return distance;
  }
  return null;
}

export function findShaftDistances(sampler: RainSampler): ShaftDistances {
  // From inside the rain, shafts would cover the whole view.
  const isRainingHere = isRain(readCell(getGridWithoutFaintEchoes(sampler.grid), getVantageCell(sampler)));
  if (isRainingHere) return Array<null>(SHAFT_BEARING_COUNT).fill(null);

  const proximityMask = createProximityMask(sampler.grid);
  return Array.from({ length: SHAFT_BEARING_COUNT }, (_, index) =>
    findShaftDistance(sampler, proximityMask, ((index + 0.5) * 360) / SHAFT_BEARING_COUNT),
  );
}
