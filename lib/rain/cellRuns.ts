import { GRID_SIZE, NO_DATA, type RainGrid } from './rainGrid';

/** Consecutive cells of one row. */
export interface CellRun {
  row: number;
  startColumn: number;
  /** Exclusive. */
  endColumn: number;
}

export const GRID_ROWS: readonly CellRun[] = Array.from({ length: GRID_SIZE }, (_, row) => ({
  row,
  startColumn: 0,
  endColumn: GRID_SIZE,
}));

/** Returns the parts of `searchRuns` whose cells have a level of `minLevel` or more, in the same order. */
export function findRuns(grid: RainGrid, searchRuns: readonly CellRun[], minLevel: number): CellRun[] {
  // Each read of an import calls a getter, which would cost more than the rest of the inner loop.
  const gridSize = GRID_SIZE;
  const noData = NO_DATA;
  const runs: CellRun[] = [];
  for (const { row, startColumn, endColumn } of searchRuns) {
    const rowIndex = row * gridSize;
    const endIndex = rowIndex + endColumn;
    for (let index = rowIndex + startColumn; index < endIndex; index++) {
      if (grid[index] < minLevel || grid[index] === noData) continue;
      const startIndex = index;
      while (index < endIndex && grid[index] >= minLevel && grid[index] !== noData) index++;
      runs.push({ row, startColumn: startIndex - rowIndex, endColumn: index - rowIndex });
    }
  }
  return runs;
}

/** Groups `runs`, which are in row-major order, into 8-connected components by union-find. */
export function groupConnectedRuns(runs: readonly CellRun[]): CellRun[][] {
  const parentIndexes = runs.map((_, index) => index);

  function findRootIndex(runIndex: number): number {
    let index = runIndex;
    while (parentIndexes[index] !== index) {
      parentIndexes[index] = parentIndexes[parentIndexes[index]];
      index = parentIndexes[index];
    }
    return index;
  }

  let firstAboveIndex = 0;
  runs.forEach((run, index) => {
    for (let aboveIndex = firstAboveIndex; runs[aboveIndex].row < run.row; aboveIndex++) {
      const above = runs[aboveIndex];
      if (above.row < run.row - 1 || above.endColumn < run.startColumn) firstAboveIndex = aboveIndex + 1;
      else if (above.startColumn > run.endColumn) break;
      else parentIndexes[findRootIndex(index)] = findRootIndex(aboveIndex);
    }
  });

  const groupByRootIndex = new Map<number, CellRun[]>();
  runs.forEach((run, index) => {
    const rootIndex = findRootIndex(index);
    const group = groupByRootIndex.get(rootIndex);
    if (group) group.push(run);
    else groupByRootIndex.set(rootIndex, [run]);
  });
  return [...groupByRootIndex.values()];
}
