import { type CellRun, findRuns, GRID_ROWS, groupConnectedRuns } from './cellRuns';
import type { CellPosition } from './gridProjection';
import { MIN_HEAVY_LEVEL, MIN_MODERATE_LEVEL, MIN_VERY_HEAVY_LEVEL } from './intensity';
import { DRY, GRID_SIZE, MIN_ECHO_LEVEL, MIN_RAIN_LEVEL, type RainGrid } from './rainGrid';
import { readCell } from './rainSampler';

const MIN_RAIN_CELL_COUNT = 4;

/** An 8-connected group of cells at or above one level. */
export interface EchoPatch {
  /** In row-major order. */
  runs: CellRun[];
  peakLevel: number;
  /** Probably clutter: it has no moderate cell, and under four cells of `MIN_RAIN_LEVEL` or more. */
  isFaint: boolean;
}

const patchCache = new WeakMap<RainGrid, Map<number, EchoPatch[]>>();
const filteredGridCache = new WeakMap<RainGrid, RainGrid>();

function createPatch(grid: RainGrid, runs: CellRun[]): EchoPatch {
  // Each read of an import calls a getter, which would cost more than the rest of the inner loop.
  const gridSize = GRID_SIZE;
  const minRainLevel = MIN_RAIN_LEVEL;
  let rainCellCount = 0;
  let peakLevel = 0;
  for (const { row, startColumn, endColumn } of runs) {
    const endIndex = row * gridSize + endColumn;
    for (let index = row * gridSize + startColumn; index < endIndex; index++) {
      const level = grid[index];
      if (level >= minRainLevel) rainCellCount++;
      if (level > peakLevel) peakLevel = level;
    }
  }

  return {
    runs,
    peakLevel,
    isFaint: peakLevel < MIN_MODERATE_LEVEL && rainCellCount < MIN_RAIN_CELL_COUNT,
  };
}

function findPatches(grid: RainGrid, minLevel: number): EchoPatch[] {
  const enclosingLevel = minLevel > MIN_HEAVY_LEVEL ? MIN_HEAVY_LEVEL : MIN_ECHO_LEVEL;
  // A patch lies inside one patch of each lower level, so the rest of the grid is not scanned again.
  const searchAreas =
    minLevel === MIN_ECHO_LEVEL
      ? [GRID_ROWS]
      : getEchoPatches(grid, enclosingLevel)
          .filter((patch) => patch.peakLevel >= minLevel)
          .map((patch) => patch.runs);
  return searchAreas
    .flatMap((searchRuns) => groupConnectedRuns(findRuns(grid, searchRuns, minLevel)))
    .map((runs) => createPatch(grid, runs));
}

/** Returns the patches of cells with `minLevel` or more. They are found once for each `grid` and `minLevel`. */
export function getEchoPatches(grid: RainGrid, minLevel: number = MIN_ECHO_LEVEL): EchoPatch[] {
  const patchesByLevel = patchCache.get(grid) ?? new Map<number, EchoPatch[]>();
  patchCache.set(grid, patchesByLevel);
  const patches = patchesByLevel.get(minLevel) ?? findPatches(grid, minLevel);
  patchesByLevel.set(minLevel, patches);
  return patches;
}

/** Returns the patches that are not faint. */
export function getRainPatches(grid: RainGrid): EchoPatch[] {
  return getEchoPatches(grid).filter((patch) => !patch.isFaint);
}

function removeFaintEchoes(grid: RainGrid): RainGrid {
  const filteredGrid = grid.slice();
  const faintRuns = getEchoPatches(grid).flatMap((patch) => (patch.isFaint ? patch.runs : []));
  for (const { row, startColumn, endColumn } of faintRuns) {
    filteredGrid.fill(DRY, row * GRID_SIZE + startColumn, row * GRID_SIZE + endColumn);
  }
  return filteredGrid;
}

/** Returns a copy of `grid`, made once, in which the faint patches are dry. It is not for drawing. */
export function getGridWithoutFaintEchoes(grid: RainGrid): RainGrid {
  const filteredGrid = filteredGridCache.get(grid) ?? removeFaintEchoes(grid);
  filteredGridCache.set(grid, filteredGrid);
  return filteredGrid;
}

/** Fills the caches that the outlook and the labels read for `grid`. */
export function cacheEchoPatches(grid: RainGrid): void {
  getGridWithoutFaintEchoes(grid);
  getEchoPatches(grid, MIN_HEAVY_LEVEL);
  getEchoPatches(grid, MIN_VERY_HEAVY_LEVEL);
}

/** True if the cell at `position` belongs to a faint patch. */
export function isFaintEcho(grid: RainGrid, position: CellPosition): boolean {
  return readCell(grid, position) !== readCell(getGridWithoutFaintEchoes(grid), position);
}
