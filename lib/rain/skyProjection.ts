import { mat3 } from 'gl-matrix';

import { toDegrees, toRadians } from '@/lib/geo/angles';
import { createMatrix3, type Matrix3 } from '@/lib/geo/matrix';
import type { Size } from '@/lib/geo/rect';

/** Nothing is drawn at or below this elevation. */
export const MIN_ELEVATION_DEG = 1;

/** The focal length of a 26 mm-equivalent lens, as a fraction of the long side of its 4:3 image. */
const FOCAL_LENGTH_RATIO = 0.75;
const CAMERA_ASPECT_RATIO = 4 / 3;

/** Returns the focal length, in layout units, of a camera preview that is centre-cropped to `viewport`. */
export function getFocalLength({ width, height }: Size): number {
  'worklet';
  return FOCAL_LENGTH_RATIO * Math.max(width, height, Math.min(width, height) * CAMERA_ASPECT_RATIO);
}

/** Returns the ground distance of the rain that is drawn at `elevationDeg`: H / tan E. */
export function getProjectedDistanceKm(virtualHeightM: number, elevationDeg: number): number {
  return virtualHeightM / 1000 / Math.tan(toRadians(elevationDeg));
}

/** The inverse of `getProjectedDistanceKm`. */
export function getProjectedElevationDeg(virtualHeightM: number, distanceKm: number): number {
  return toDegrees(Math.atan2(virtualHeightM / 1000, distanceKm));
}

/** Returns the homography from an East-North-Up ray to the cell where it reaches the virtual height. */
export function getRayToCellMatrix(groundToCell: Matrix3, virtualHeightM: number): Matrix3 {
  const virtualHeightKm = virtualHeightM / 1000;
  const matrix = createMatrix3();
  mat3.scale(matrix, groundToCell, [virtualHeightKm, virtualHeightKm]);
  return matrix;
}
