import type { CellPosition } from './gridProjection';
import { MAX_LEVEL, RAIN_LEVELS } from './palette';
import { DRY, GRID_SIZE, NO_DATA } from './rainGrid';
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

/** Returns the column offset of `edge` at `rowOffset`. It is infinite if the edge never reaches that row. */
function getColumnOffset(edge: CellPosition, rowOffset: number): number {
  if (rowOffset === 0) return 0;
  const edgeLength = rowOffset / edge.row;
  return edge.column * (edgeLength > 0 ? edgeLength : Infinity);
}

/** Returns the nearest cell of each level that `wedge` touches. */
function findNearestCells(sampler: RainSampler, { apex, firstEdge, secondEdge }: Wedge): IndexedCell[] {
  const { column: apexColumn, row: apexRow } = apex;
  const top = firstEdge.row < 0 || secondEdge.row < 0 ? 0 : Math.max(0, apexRow);
  const bottom = firstEdge.row > 0 || secondEdge.row > 0 ? GRID_SIZE : Math.min(GRID_SIZE, apexRow);
  let firstTop = getColumnOffset(firstEdge, top - apexRow);
  let secondTop = getColumnOffset(secondEdge, top - apexRow);
  const nearestIndexes = Array<number>(MAX_LEVEL + 1).fill(-1);
  const minSquaredDistances = Array<number>(MAX_LEVEL + 1).fill(Infinity);

  // Each read of an import calls a getter, so the loops read local copies.
  const { grid } = sampler;
  const gridSize = GRID_SIZE;
  const dry = DRY;
  const noData = NO_DATA;
  for (let row = Math.floor(top); row < bottom; row++) {
    // Within one row the wedge is a convex polygon, so its corners give its first and last column.
    const bottomOffset = (row + 1 < bottom ? row + 1 : bottom) - apexRow;
    const firstBottom = getColumnOffset(firstEdge, bottomOffset);
    const secondBottom = getColumnOffset(secondEdge, bottomOffset);
    const apexCorner = row <= apexRow && apexRow < row + 1 ? 0 : firstTop;
    const left = apexColumn + Math.min(firstTop, secondTop, firstBottom, secondBottom, apexCorner);
    const right = apexColumn + Math.max(firstTop, secondTop, firstBottom, secondBottom, apexCorner);
    firstTop = firstBottom;
    secondTop = secondBottom;

    const rowIndex = row * gridSize;
    const apexIndex = rowIndex + apexColumn - 0.5;
    const squaredRowOffset = (row + 0.5 - apexRow) ** 2;
    const endIndex = rowIndex + Math.min(gridSize, Math.ceil(right));
    for (let index = rowIndex + Math.max(0, Math.floor(left)); index < endIndex; index++) {
      const level = grid[index];
      if (level === dry || level === noData) continue;
      const squaredDistance = (index - apexIndex) * (index - apexIndex) + squaredRowOffset;
      if (squaredDistance < minSquaredDistances[level]) {
        minSquaredDistances[level] = squaredDistance;
        nearestIndexes[level] = index;
      }
    }
  }

  const cellSizeKm = getCellSizeKm(sampler);
  return RAIN_LEVELS.filter((level) => nearestIndexes[level] >= 0).map((level) => ({
    level,
    index: nearestIndexes[level],
    distanceKm: Math.sqrt(minSquaredDistances[level]) * cellSizeKm,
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
