import { mat3, vec3 } from 'gl-matrix';

import { toDegrees, wrapDegrees } from '@/lib/geo/angles';
import { getGroundDistanceKm } from '@/lib/geo/gnomonic';
import { createMatrix3 } from '@/lib/geo/matrix';

import type { CellPosition } from './gridProjection';
import { DISTANCE_STEP_KM } from './rainDistance';
import { DRY, GRID_SIZE, NO_DATA, type RainGrid } from './rainGrid';
import type { RainSampler } from './rainSampler';

export interface NearestRain {
  /** To the near edge of the cell, rounded up to the centre label's step. 0 only when the rain is overhead. */
  distanceKm: number;
  /** To the centre of the cell. */
  bearingDeg: number;
}

/** Returns the coordinate within column or row `index` that is nearest to `coordinate`. */
function clampToCell(coordinate: number, index: number): number {
  return Math.min(Math.max(coordinate, index), index + 1);
}

function getSquaredEdgeDistances(coordinate: number): number[] {
  return Array.from({ length: GRID_SIZE }, (_, index) => (clampToCell(coordinate, index) - coordinate) ** 2);
}

function findNearestWetCell(grid: RainGrid, vantage: CellPosition): CellPosition | null {
  const squaredColumnDistances = getSquaredEdgeDistances(vantage.column);
  const squaredRowDistances = getSquaredEdgeDistances(vantage.row);
  let nearestCell: CellPosition | null = null;
  let minSquaredDistance = Infinity;

  // Each read of an import calls a getter, which would cost more than the rest of the inner loop.
  const gridSize = GRID_SIZE;
  const dry = DRY;
  const noData = NO_DATA;
  for (let row = 0; row < gridSize; row++) {
    if (squaredRowDistances[row] >= minSquaredDistance) continue;
    const rowIndex = row * gridSize;
    for (let column = 0; column < gridSize; column++) {
      const level = grid[rowIndex + column];
      if (level === dry || level === noData) continue;
      const squaredDistance = squaredColumnDistances[column] + squaredRowDistances[row];
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
        nearestCell = { column, row };
      }
    }
  }
  return nearestCell;
}

/** Returns null when the grid holds no rain. */
export function findNearestRain(
  { grid, groundToCell }: RainSampler,
  vantage: CellPosition,
): NearestRain | null {
  const cell = findNearestWetCell(grid, vantage);
  if (!cell) return null;
  const edgeColumn = clampToCell(vantage.column, cell.column);
  const edgeRow = clampToCell(vantage.row, cell.row);
  if (edgeColumn === vantage.column && edgeRow === vantage.row) return { distanceKm: 0, bearingDeg: 0 };

  const cellToGround = createMatrix3();
  mat3.invert(cellToGround, groundToCell);
  const [edgeEast, edgeNorth, edgeDivisor] = vec3.transformMat3(
    [0, 0, 0],
    [edgeColumn, edgeRow, 1],
    cellToGround,
  );
  const [centreEast, centreNorth] = vec3.transformMat3(
    [0, 0, 0],
    [cell.column + 0.5, cell.row + 0.5, 1],
    cellToGround,
  );
  const distanceKm = getGroundDistanceKm(Math.hypot(edgeEast / edgeDivisor, edgeNorth / edgeDivisor));
  return {
    distanceKm: Math.ceil(distanceKm / DISTANCE_STEP_KM) * DISTANCE_STEP_KM,
    bearingDeg: wrapDegrees(toDegrees(Math.atan2(centreEast, centreNorth))),
  };
}
