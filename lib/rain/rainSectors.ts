import type { CellPosition } from './gridProjection';
import { MAX_LEVEL, RAIN_LEVELS } from './palette';
import { GRID_SIZE, isRain, NO_DATA, type RainGrid } from './rainGrid';
import { type RainAtDistance, selectHighestPriority } from './rainPriority';
import {
  createGroundRay,
  getCellSizeKm,
  getVantageCell,
  type GroundLocation,
  locateCell,
  type RainSampler,
} from './rainSampler';

export const SECTOR_WIDTH_DEG = 5;
export const SECTOR_COUNT = 360 / SECTOR_WIDTH_DEG;

/** The distance and bearing are those of `centre`. */
export interface SectorCell extends GroundLocation {
  level: number;
  centre: CellPosition;
}

/** Two of the wet cells that a sector touches. They are often the same cell. */
export interface RainSector {
  nearest: SectorCell;
  /** The one with the highest priority. */
  dominant: SectorCell;
}

interface IndexedCell extends RainAtDistance {
  /** Into the grid. */
  index: number;
}

/** A bearing is a great circle, which is a straight line on the gnomonic grid: a sector is an exact wedge. */
interface Wedge {
  apex: CellPosition;
  /** Direction vectors of the two edges. */
  firstEdge: CellPosition;
  secondEdge: CellPosition;
}

/** The nearest cell found so far of each level. Both arrays are indexed by cell value. */
interface NearestCellTable {
  indexes: number[];
  squaredDistances: number[];
}

/** No distance is under 0, so dry cells and cells without data are never recorded. */
const INITIAL_SQUARED_DISTANCES = Array.from({ length: NO_DATA + 1 }, (_, value) =>
  isRain(value) ? Infinity : 0,
);

/** Returns the columns that `edge` crosses in one step of `rowStep`. It is infinite if the edge goes the other way. */
function getSlope(edge: CellPosition, rowStep: number): number {
  return edge.row * rowStep > 0 ? edge.column / Math.abs(edge.row) : edge.column * Infinity;
}

/** Updates `table` from the part of the wedge that is north (`rowStep` -1) or south (1) of its apex. */
function scanRows(
  grid: RainGrid,
  { apex, firstEdge, secondEdge }: Wedge,
  rowStep: number,
  table: NearestCellTable,
): void {
  if (firstEdge.row * rowStep <= 0 && secondEdge.row * rowStep <= 0) return;
  const slopes = [getSlope(firstEdge, rowStep), getSlope(secondEdge, rowStep)];
  const leftSlope = Math.min(...slopes);
  const rightSlope = Math.max(...slopes);
  const firstRow =
    rowStep > 0 ? Math.max(0, Math.floor(apex.row)) : Math.min(GRID_SIZE, Math.ceil(apex.row)) - 1;

  // Each read of an import calls a getter, so the loops read a local copy.
  const gridSize = GRID_SIZE;
  const { indexes, squaredDistances } = table;
  for (let row = firstRow; row >= 0 && row < gridSize; row += rowStep) {
    // Within one row the wedge is a convex polygon, so its corners give its first and last column.
    const rowOffset = (row + 0.5 - apex.row) * rowStep;
    const nearOffset = rowOffset > 0.5 ? rowOffset - 0.5 : 0;
    const farOffset = rowOffset + 0.5;
    const startColumn = Math.max(
      0,
      Math.floor(apex.column + leftSlope * (leftSlope < 0 ? farOffset : nearOffset)),
    );
    const endColumn = Math.min(
      gridSize,
      Math.ceil(apex.column + rightSlope * (rightSlope > 0 ? farOffset : nearOffset)),
    );
    if (startColumn >= endColumn) continue;

    // Rows are scanned outward, so this lower bound rules out most cells.
    const minColumnOffset = Math.max(0, startColumn - apex.column, apex.column - endColumn);
    const minSquaredDistance = rowOffset * rowOffset + minColumnOffset * minColumnOffset;
    const rowIndex = row * gridSize;
    for (let column = startColumn; column < endColumn; column++) {
      const level = grid[rowIndex + column];
      if (squaredDistances[level] <= minSquaredDistance) continue;
      const columnOffset = column + 0.5 - apex.column;
      const squaredDistance = rowOffset * rowOffset + columnOffset * columnOffset;
      if (squaredDistance < squaredDistances[level]) {
        squaredDistances[level] = squaredDistance;
        indexes[level] = rowIndex + column;
      }
    }
  }
}

/** Returns the nearest cell of each level that `wedge` touches. */
function findNearestCells(sampler: RainSampler, wedge: Wedge): IndexedCell[] {
  const table = {
    indexes: Array<number>(MAX_LEVEL + 1).fill(-1),
    squaredDistances: INITIAL_SQUARED_DISTANCES.slice(),
  };
  scanRows(sampler.grid, wedge, -1, table);
  scanRows(sampler.grid, wedge, 1, table);

  const cellSizeKm = getCellSizeKm(sampler);
  return RAIN_LEVELS.filter((level) => table.indexes[level] >= 0).map((level) => ({
    level,
    index: table.indexes[level],
    distanceKm: Math.sqrt(table.squaredDistances[level]) * cellSizeKm,
  }));
}

function locateSectorCell(sampler: RainSampler, { level, index }: IndexedCell): SectorCell {
  const centre = { column: (index % GRID_SIZE) + 0.5, row: Math.floor(index / GRID_SIZE) + 0.5 };
  return { level, centre, ...locateCell(sampler, centre) };
}

function findSector(sampler: RainSampler, wedge: Wedge): RainSector | null {
  const cells = findNearestCells(sampler, wedge);
  if (cells.length === 0) return null;
  const nearestCell = cells.reduce((nearest, cell) =>
    cell.distanceKm < nearest.distanceKm ? cell : nearest,
  );
  return {
    nearest: locateSectorCell(sampler, nearestCell),
    dominant: locateSectorCell(sampler, selectHighestPriority(cells)),
  };
}

/** Sector `i` starts at bearing `i * SECTOR_WIDTH_DEG`, and is null if it is dry. */
export function findRainSectors(sampler: RainSampler): (RainSector | null)[] {
  const apex = getVantageCell(sampler);
  const isOnOppositeHemisphere = !Number.isFinite(apex.column);
  if (isOnOppositeHemisphere) return Array<null>(SECTOR_COUNT).fill(null);

  const edges = Array.from({ length: SECTOR_COUNT + 1 }, (_, index) => {
    const { column, row } = createGroundRay(sampler, index * SECTOR_WIDTH_DEG)(1);
    return { column: column - apex.column, row: row - apex.row };
  });
  return Array.from({ length: SECTOR_COUNT }, (_, index) =>
    findSector(sampler, { apex, firstEdge: edges[index], secondEdge: edges[index + 1] }),
  );
}
