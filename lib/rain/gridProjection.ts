import { mat3 } from 'gl-matrix';

import { getEnuRotation, unprojectGnomonic } from '@/lib/geo/gnomonic';
import { createMatrix3, type Matrix3 } from '@/lib/geo/matrix';
import { EARTH_RADIUS_KM, type LatLon } from '@/lib/geo/sphere';

import { STRIP_ROW_COUNT } from './imageLayout';
import { GRID_SIZE } from './rainGrid';

/** A grid spans ± `rangeKm` on the plane tangent to the Earth at `radar`. */
export interface GridGeometry {
  radar: LatLon;
  rangeKm: number;
}

/** Fractional grid coordinates; their floor is the cell. */
export interface CellPosition {
  column: number;
  row: number;
}

export const GRID_CENTRE = GRID_SIZE / 2;

/** Further from the radar, its beam passes over shallow rain. */
export const SHALLOW_RAIN_RANGE_KM = 128;

/** Coverage is the circle of the product's range, less the part under the copyright strip. */
export function isCellCovered({ column, row }: CellPosition): boolean {
  return row >= STRIP_ROW_COUNT && Math.hypot(column - GRID_CENTRE, row - GRID_CENTRE) <= GRID_CENTRE;
}

/**
 * Returns the homography from (eastKm, northKm, 1) on the plane tangent at `origin` to (column, row, 1).
 * Both planes are gnomonic projections, so they differ only by a rotation of the sphere.
 */
export function getGroundToCellMatrix(origin: LatLon, { radar, rangeKm }: GridGeometry): Matrix3 {
  const cellsPerEarthRadius = (GRID_CENTRE * EARTH_RADIUS_KM) / rangeKm;
  const matrix = createMatrix3();
  mat3.translate(matrix, matrix, [GRID_CENTRE, GRID_CENTRE]);
  mat3.scale(matrix, matrix, [cellsPerEarthRadius, -cellsPerEarthRadius]);
  mat3.multiply(matrix, matrix, getEnuRotation(origin, radar));
  mat3.scale(matrix, matrix, [1 / EARTH_RADIUS_KM, 1 / EARTH_RADIUS_KM]);
  return matrix;
}

/** The coordinates are infinite for a point on the hemisphere opposite the radar. */
export function projectToCell(groundToCell: Matrix3, eastKm: number, northKm: number): CellPosition {
  const divisor = Math.max(0, groundToCell[2] * eastKm + groundToCell[5] * northKm + groundToCell[8]);
  return {
    column: (groundToCell[0] * eastKm + groundToCell[3] * northKm + groundToCell[6]) / divisor,
    row: (groundToCell[1] * eastKm + groundToCell[4] * northKm + groundToCell[7]) / divisor,
  };
}

export function unprojectCell({ radar, rangeKm }: GridGeometry, { column, row }: CellPosition): LatLon {
  return unprojectGnomonic(radar, (column / GRID_CENTRE - 1) * rangeKm, (1 - row / GRID_CENTRE) * rangeKm);
}
