import { clamp } from '@/lib/geo/clamp';

import type { EchoPatch } from './echoPatches';
import type { CellPosition } from './gridProjection';
import { DISTANCE_STEP_KM } from './rainDistance';
import { getVantageCell, type GroundLocation, locateCell, type RainSampler } from './rainSampler';

/** One cell as seen from the vantage point. */
export interface RainCell extends GroundLocation {
  /** To the near edge of the cell, rounded up to the centre label's step. 0 only when the rain is overhead. */
  distanceKm: number;
  /** To the centre of the cell. */
  bearingDeg: number;
  /** Integer coordinates. */
  cell: CellPosition;
}

function findNearestCell(patches: readonly EchoPatch[], vantage: CellPosition): CellPosition | null {
  let nearestCell: CellPosition | null = null;
  let minSquaredDistance = Infinity;
  for (const { runs } of patches) {
    for (const { row, startColumn, endColumn } of runs) {
      const columnOffset = clamp(vantage.column, startColumn, endColumn) - vantage.column;
      const rowOffset = clamp(vantage.row, row, row + 1) - vantage.row;
      const squaredDistance = columnOffset * columnOffset + rowOffset * rowOffset;
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
        nearestCell = { column: clamp(Math.floor(vantage.column), startColumn, endColumn - 1), row };
      }
    }
  }
  return nearestCell;
}

export function locateRainCell(sampler: RainSampler, cell: CellPosition): RainCell {
  const vantage = getVantageCell(sampler);
  const edge = {
    column: clamp(vantage.column, cell.column, cell.column + 1),
    row: clamp(vantage.row, cell.row, cell.row + 1),
  };
  if (edge.column === vantage.column && edge.row === vantage.row)
    return { distanceKm: 0, bearingDeg: 0, cell };
  return {
    distanceKm: Math.ceil(locateCell(sampler, edge).distanceKm / DISTANCE_STEP_KM) * DISTANCE_STEP_KM,
    bearingDeg: locateCell(sampler, { column: cell.column + 0.5, row: cell.row + 0.5 }).bearingDeg,
    cell,
  };
}

/** Returns the cell of `patches` that is nearest to the vantage point, or null if there is none. */
export function findNearestRain(sampler: RainSampler, patches: readonly EchoPatch[]): RainCell | null {
  const cell = findNearestCell(patches, getVantageCell(sampler));
  return cell && locateRainCell(sampler, cell);
}
