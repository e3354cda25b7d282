import { toRadians } from '@/lib/geo/angles';
import { getTangentDistanceKm } from '@/lib/geo/gnomonic';
import type { Matrix3 } from '@/lib/geo/matrix';
import type { LatLon } from '@/lib/geo/sphere';

import { type CellPosition, getGroundToCellMatrix, type GridGeometry, projectToCell } from './gridProjection';
import { GRID_SIZE, NO_DATA, type RainGrid } from './rainGrid';

/** One grid as seen from one vantage point. */
export interface RainSampler {
  grid: RainGrid;
  rangeKm: number;
  groundToCell: Matrix3;
}

export function createRainSampler(grid: RainGrid, geometry: GridGeometry, vantage: LatLon): RainSampler {
  return { grid, rangeKm: geometry.rangeKm, groundToCell: getGroundToCellMatrix(vantage, geometry) };
}

/** Returns a function from a ground distance along `bearingDeg` to the position there. */
export function createGroundRay(
  sampler: RainSampler,
  bearingDeg: number,
): (distanceKm: number) => CellPosition {
  const east = Math.sin(toRadians(bearingDeg));
  const north = Math.cos(toRadians(bearingDeg));
  return (distanceKm) => {
    const tangentDistanceKm = getTangentDistanceKm(distanceKm);
    return projectToCell(sampler.groundToCell, east * tangentDistanceKm, north * tangentDistanceKm);
  };
}

/** Returns the cell value at a position, or `NO_DATA` outside the grid. */
export function readCell(grid: RainGrid, { column, row }: CellPosition): number {
  const isInside = column >= 0 && column < GRID_SIZE && row >= 0 && row < GRID_SIZE;
  return isInside ? grid[Math.floor(row) * GRID_SIZE + Math.floor(column)] : NO_DATA;
}
