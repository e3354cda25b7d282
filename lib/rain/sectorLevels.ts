import type { CellPosition } from './gridProjection';
import { DRY, GRID_SIZE, NO_DATA, type RainGrid } from './rainGrid';
import { createGroundRay, type RainSampler } from './rainSampler';

export const SECTOR_WIDTH_DEG = 5;
export const SECTOR_COUNT = 360 / SECTOR_WIDTH_DEG;

/** A bearing is a great circle, which is a straight line on the gnomonic grid: a sector is an exact wedge. */
interface Wedge {
  apex: CellPosition;
  /** Direction vectors of the two edges. */
  firstEdge: CellPosition;
  secondEdge: CellPosition;
}

/** Returns the column offset of `edge` at `rowOffset`. It is infinite if the edge never reaches that row. */
function getColumnOffset(edge: CellPosition, rowOffset: number): number {
  if (rowOffset === 0) return 0;
  const edgeLength = rowOffset / edge.row;
  return edge.column * (edgeLength > 0 ? edgeLength : Infinity);
}

/** Returns the highest level among the cells that `wedge` touches. */
function findMaxLevel(grid: RainGrid, { apex, firstEdge, secondEdge }: Wedge): number {
  const top = firstEdge.row < 0 || secondEdge.row < 0 ? 0 : Math.max(0, apex.row);
  const bottom = firstEdge.row > 0 || secondEdge.row > 0 ? GRID_SIZE : Math.min(GRID_SIZE, apex.row);
  let firstTop = getColumnOffset(firstEdge, top - apex.row);
  let secondTop = getColumnOffset(secondEdge, top - apex.row);
  let maxLevel = DRY;

  // Each read of an import calls a getter, so the loops read local copies.
  const gridSize = GRID_SIZE;
  const noData = NO_DATA;
  for (let row = Math.floor(top); row < bottom; row++) {
    // Within one row the wedge is a convex polygon, so its corners give its first and last column.
    const bottomOffset = (row + 1 < bottom ? row + 1 : bottom) - apex.row;
    const firstBottom = getColumnOffset(firstEdge, bottomOffset);
    const secondBottom = getColumnOffset(secondEdge, bottomOffset);
    const apexCorner = row <= apex.row && apex.row < row + 1 ? 0 : firstTop;
    const left = apex.column + Math.min(firstTop, secondTop, firstBottom, secondBottom, apexCorner);
    const right = apex.column + Math.max(firstTop, secondTop, firstBottom, secondBottom, apexCorner);
    firstTop = firstBottom;
    secondTop = secondBottom;

    const rowIndex = row * gridSize;
    const endIndex = rowIndex + Math.min(gridSize, Math.ceil(right));
    for (let index = rowIndex + Math.max(0, Math.floor(left)); index < endIndex; index++) {
      const level = grid[index];
      if (level > maxLevel && level !== noData) maxLevel = level;
    }
  }
  return maxLevel;
}

/** Returns the highest level in each sector around `apex`; sector `i` starts at bearing `i * SECTOR_WIDTH_DEG`. */
export function getSectorLevels(sampler: RainSampler, apex: CellPosition): Uint8Array {
  const edges = Array.from({ length: SECTOR_COUNT + 1 }, (_, index) => {
    const { column, row } = createGroundRay(sampler, index * SECTOR_WIDTH_DEG)(1);
    return { column: column - apex.column, row: row - apex.row };
  });
  return Uint8Array.from({ length: SECTOR_COUNT }, (_, index) =>
    findMaxLevel(sampler.grid, { apex, firstEdge: edges[index], secondEdge: edges[index + 1] }),
  );
}
