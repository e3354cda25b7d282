import { type CellRun, findRuns, GRID_ROWS, groupConnectedRuns } from './cellRuns';
import type { CellPosition } from './gridProjection';
import { MIN_MODERATE_LEVEL } from './palette';
import { GRID_SIZE, MIN_ECHO_LEVEL, MIN_RAIN_LEVEL, type RainGrid } from './rainGrid';

const MIN_RAIN_CELL_COUNT = 4;

/** An 8-connected group of cells at or above one level. */
export interface EchoPatch {
  /** In row-major order. */
  runs: CellRun[];
  cellCount: number;
  peakLevel: number;
  /** The centre of the middle cell, in row-major order, of those at `peakLevel`. */
  peak: CellPosition;
  /** Probably clutter: it has no moderate cell, and under four cells of `MIN_RAIN_LEVEL` or more. */
  isFaint: boolean;
}

const patchCache = new WeakMap<RainGrid, Map<number, EchoPatch[]>>();

function createPatch(grid: RainGrid, runs: CellRun[]): EchoPatch {
  // Each read of an import calls a getter, which would cost more than the rest of the inner loop.
  const gridSize = GRID_SIZE;
  const minRainLevel = MIN_RAIN_LEVEL;
  let cellCount = 0;
  let rainCellCount = 0;
  let peakLevel = 0;
  let peakIndexes: number[] = [];
  for (const { row, startColumn, endColumn } of runs) {
    cellCount += endColumn - startColumn;
    const endIndex = row * gridSize + endColumn;
    for (let index = row * gridSize + startColumn; index < endIndex; index++) {
      const level = grid[index];
      if (level >= minRainLevel) rainCellCount++;
      if (level < peakLevel) continue;
      if (level > peakLevel) peakIndexes = [];
      peakLevel = level;
      peakIndexes.push(index);
    }
  }

  const peakIndex = peakIndexes[Math.floor(peakIndexes.length / 2)];
  return {
    runs,
    cellCount,
    peakLevel,
    peak: { column: (peakIndex % gridSize) + 0.5, row: Math.floor(peakIndex / gridSize) + 0.5 },
    isFaint: peakLevel < MIN_MODERATE_LEVEL && rainCellCount < MIN_RAIN_CELL_COUNT,
  };
}

function findPatches(grid: RainGrid, minLevel: number): EchoPatch[] {
  // A patch of a higher level lies inside one echo patch, so the rest of the grid is not scanned again.
  const searchAreas =
    minLevel === MIN_ECHO_LEVEL
      ? [GRID_ROWS]
      : getEchoPatches(grid)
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

/** True if the cell at `position` belongs to a faint patch. */
export function isFaintEcho(grid: RainGrid, position: CellPosition): boolean {
  const row = Math.floor(position.row);
  const containsPosition = (run: CellRun): boolean =>
    run.row === row && run.startColumn <= position.column && position.column < run.endColumn;
  return getEchoPatches(grid).some((patch) => patch.isFaint && patch.runs.some(containsPosition));
}
