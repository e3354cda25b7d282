import { mat3, vec3 } from 'gl-matrix';

import { toDegrees, toRadians, wrapDegrees } from '@/lib/geo/angles';
import { getGroundDistanceKm, getTangentDistanceKm } from '@/lib/geo/gnomonic';
import { createMatrix3, type Matrix3 } from '@/lib/geo/matrix';
import type { LatLon } from '@/lib/geo/sphere';

import { type CellPosition, getGroundToCellMatrix, type GridGeometry, projectToCell } from './gridProjection';
import { GRID_SIZE, NO_DATA, type RainGrid } from './rainGrid';

/** One grid as seen from one vantage point. */
export interface RainSampler {
  grid: RainGrid;
  rangeKm: number;
  groundToCell: Matrix3;
}

/** A point as seen from the vantage point. */
export interface GroundLocation {
  distanceKm: number;
  /** From true north. */
  bearingDeg: number;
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

/** The inverse of `createGroundRay`. */
export function locateCell(sampler: RainSampler, { column, row }: CellPosition): GroundLocation {
  const cellToGround = createMatrix3();
  mat3.invert(cellToGround, sampler.groundToCell);
  const [east, north, divisor] = vec3.transformMat3([0, 0, 0], [column, row, 1], cellToGround);
  return {
    distanceKm: getGroundDistanceKm(Math.hypot(east / divisor, north / divisor)),
    bearingDeg: wrapDegrees(toDegrees(Math.atan2(east, north))),
  };
}

/** The coordinates are infinite on the hemisphere opposite the radar. */
export function getVantageCell(sampler: RainSampler): CellPosition {
  return projectToCell(sampler.groundToCell, 0, 0);
}

export function getCellSizeKm({ rangeKm }: RainSampler): number {
  return (2 * rangeKm) / GRID_SIZE;
}

export function isInGrid({ column, row }: CellPosition): boolean {
  return column >= 0 && column < GRID_SIZE && row >= 0 && row < GRID_SIZE;
}

/** Returns the cell value at `position`, or `NO_DATA` outside the grid. */
export function readCell(grid: RainGrid, position: CellPosition): number {
  return isInGrid(position)
    ? grid[Math.floor(position.row) * GRID_SIZE + Math.floor(position.column)]
    : NO_DATA;
}
