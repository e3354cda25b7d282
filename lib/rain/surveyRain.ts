import { mat3 } from 'gl-matrix';

import { toDegrees, wrapDegrees } from '@/lib/geo/angles';
import { getGroundDistanceKm } from '@/lib/geo/gnomonic';
import { createMatrix3 } from '@/lib/geo/matrix';

import { projectToCell } from './gridProjection';
import { DISTANCE_STEP_KM } from './rainDistance';
import { DRY, GRID_SIZE, NO_DATA } from './rainGrid';
import type { RainSampler } from './rainSampler';

export const SECTOR_WIDTH_DEG = 5;
export const SECTOR_COUNT = 360 / SECTOR_WIDTH_DEG;
const SECTORS_PER_RADIAN = SECTOR_COUNT / (2 * Math.PI);

export interface NearestRain {
  /** To the near edge of the cell, rounded up to the centre label's step. 0 only when the rain is overhead. */
  distanceKm: number;
  /** To the centre of the cell. */
  bearingDeg: number;
}

export interface RainSurvey {
  /** Null when the grid holds no rain. */
  nearestRain: NearestRain | null;
  /** The highest level in each sector; sector `i` starts at bearing `i * SECTOR_WIDTH_DEG`. */
  sectorLevels: Uint8Array;
}

/** Returns, for each column or row, the squared distance in cells from `coordinate` to its near edge. */
function getSquaredEdgeDistances(coordinate: number): number[] {
  return Array.from(
    { length: GRID_SIZE },
    (_, index) => Math.max(0, index - coordinate, coordinate - index - 1) ** 2,
  );
}

/** Finds the nearest rain, and the heaviest rain in each direction, in one pass over the grid. */
export function surveyRain({ grid, groundToCell, rangeKm }: RainSampler): RainSurvey {
  const sectorLevels = new Uint8Array(SECTOR_COUNT);
  const vantage = projectToCell(groundToCell, 0, 0);
  if (!Number.isFinite(vantage.column)) return { nearestRain: null, sectorLevels };

  const cellToGround = createMatrix3();
  mat3.invert(cellToGround, groundToCell);
  const [eastPerColumn, northPerColumn, , eastPerRow, northPerRow] = cellToGround;
  const halfCellKm = rangeKm / GRID_SIZE;
  const squaredColumnDistances = getSquaredEdgeDistances(vantage.column);
  const squaredRowDistances = getSquaredEdgeDistances(vantage.row);
  let nearest = { squaredDistance: Infinity, bearingRad: 0 };

  for (let row = 0; row < GRID_SIZE; row++) {
    const rowOffset = row + 0.5 - vantage.row;
    for (let column = 0; column < GRID_SIZE; column++) {
      const level = grid[row * GRID_SIZE + column];
      if (level === DRY || level === NO_DATA) continue;

      const columnOffset = column + 0.5 - vantage.column;
      const east = eastPerColumn * columnOffset + eastPerRow * rowOffset;
      const north = northPerColumn * columnOffset + northPerRow * rowOffset;
      const bearingRad = Math.atan2(east, north) + 2 * Math.PI;
      const squaredDistance = squaredColumnDistances[column] + squaredRowDistances[row];
      if (squaredDistance < nearest.squaredDistance) nearest = { squaredDistance, bearingRad };

      // A near cell spans several sectors, and the cell overhead spans all of them.
      const halfWidthRad =
        squaredDistance === 0
          ? Math.PI
          : (halfCellKm * (Math.abs(east) + Math.abs(north))) / (east * east + north * north);
      const sectorEnd = (bearingRad + halfWidthRad) * SECTORS_PER_RADIAN;
      for (
        let sector = Math.floor((bearingRad - halfWidthRad) * SECTORS_PER_RADIAN);
        sector < sectorEnd;
        sector++
      ) {
        if (level > sectorLevels[sector % SECTOR_COUNT]) sectorLevels[sector % SECTOR_COUNT] = level;
      }
    }
  }
  if (nearest.squaredDistance === Infinity) return { nearestRain: null, sectorLevels };

  const distanceKm = getGroundDistanceKm(Math.sqrt(nearest.squaredDistance) * 2 * halfCellKm);
  return {
    nearestRain: {
      distanceKm: Math.ceil(distanceKm / DISTANCE_STEP_KM) * DISTANCE_STEP_KM,
      bearingDeg: wrapDegrees(toDegrees(nearest.bearingRad)),
    },
    sectorLevels,
  };
}
