import { toRadians } from '@/lib/geo/angles';
import type { LatLon } from '@/lib/geo/sphere';
import { GRID_CENTRE, type GridGeometry, unprojectCell } from '@/lib/rain/gridProjection';
import { STRIP_ROW_COUNT } from '@/lib/rain/imageLayout';

/** A chord of this angle lies within 0.1 cell of the circle. */
const VERTEX_SPACING_DEG = 4;

/** Returns the boundary of `isCellCovered`: the circle of the range, cut flat by the copyright strip. */
export function getCoverageOutline(geometry: GridGeometry): LatLon[] {
  return Array.from({ length: 360 / VERTEX_SPACING_DEG }, (_, index) => {
    const bearingRad = toRadians(index * VERTEX_SPACING_DEG);
    return unprojectCell(geometry, {
      column: GRID_CENTRE * (1 + Math.sin(bearingRad)),
      row: Math.max(STRIP_ROW_COUNT, GRID_CENTRE * (1 - Math.cos(bearingRad))),
    });
  });
}
