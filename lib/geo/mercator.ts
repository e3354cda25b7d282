import { toDegrees, toRadians, wrapDegrees } from './angles';
import type { Point } from './rect';
import type { LatLon } from './sphere';

/**
 * Returns Web Mercator coordinates in radians, with y southward as on a screen.
 * x runs from 0 to 2π, so that it is continuous across the antimeridian east of Norfolk Island.
 */
export function projectMercator({ lat, lon }: LatLon): Point {
  return { x: toRadians(wrapDegrees(lon)), y: -Math.asinh(Math.tan(toRadians(lat))) };
}

/** The inverse of `projectMercator`. The longitude is in [-180, 180). */
export function unprojectMercator({ x, y }: Point): LatLon {
  return { lat: toDegrees(Math.atan(Math.sinh(-y))), lon: wrapDegrees(toDegrees(x) + 180) - 180 };
}
