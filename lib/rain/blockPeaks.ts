import type { CellRun } from './cellRuns';
import { DRY, GRID_SIZE, NO_DATA, type RainGrid } from './rainGrid';

/** Cells along each side of a block. */
export const PEAK_BLOCK_SIZE = 8;

const BLOCKS_PER_ROW = GRID_SIZE / PEAK_BLOCK_SIZE;

/** The highest level in each block of a grid, in row-major order. */
type BlockPeaks = Uint8Array;

const peaksByGrid = new WeakMap<RainGrid, BlockPeaks>();

function findBlockPeaks(grid: RainGrid): BlockPeaks {
  // Each read of an import calls a getter, which would cost more than the rest of the inner loop.
  const gridSize = GRID_SIZE;
  const dry = DRY;
  const noData = NO_DATA;
  const shift = Math.log2(PEAK_BLOCK_SIZE);
  const peaks = new Uint8Array(BLOCKS_PER_ROW ** 2);
  for (let row = 0; row < gridSize; row++) {
    const cells = grid.subarray(row * gridSize);
    const rowPeaks = peaks.subarray((row >> shift) * BLOCKS_PER_ROW);
    for (let column = 0; column < gridSize; column++) {
      const level = cells[column];
      if (level !== dry && level > rowPeaks[column >> shift] && level !== noData)
        rowPeaks[column >> shift] = level;
    }
  }
  return peaks;
}

/** They are found once for each `grid`. */
export function getBlockPeaks(grid: RainGrid): BlockPeaks {
  const peaks = peaksByGrid.get(grid) ?? findBlockPeaks(grid);
  peaksByGrid.set(grid, peaks);
  return peaks;
}

/** Returns the highest level in the blocks that `run` touches. */
export function findPeakInBlocks(peaks: BlockPeaks, { row, startColumn, endColumn }: CellRun): number {
  const rowIndex = Math.floor(row / PEAK_BLOCK_SIZE) * BLOCKS_PER_ROW;
  let peakLevel = DRY;
  for (let block = Math.floor(startColumn / PEAK_BLOCK_SIZE); block * PEAK_BLOCK_SIZE < endColumn; block++) {
    peakLevel = Math.max(peakLevel, peaks[rowIndex + block]);
  }
  return peakLevel;
}
