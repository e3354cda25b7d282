import { mat3, vec3 } from 'gl-matrix';

import { toDegrees, toRadians } from './angles';
import { createMatrix3, type Matrix3 } from './matrix';
import { EARTH_RADIUS_KM, type LatLon } from './sphere';

/** Returns the East, North and Up unit vectors at `point`, in Earth-centred axes, as columns. */
function getEnuBasis(point: LatLon): Matrix3 {
  const sinLat = Math.sin(toRadians(point.lat));
  const cosLat = Math.cos(toRadians(point.lat));
  const sinLon = Math.sin(toRadians(point.lon));
  const cosLon = Math.cos(toRadians(point.lon));
  const east = [-sinLon, cosLon, 0] as const;
  const north = [-sinLat * cosLon, -sinLat * sinLon, cosLat] as const;
  const up = [cosLat * cosLon, cosLat * sinLon, sinLat] as const;
  return [...east, ...north, ...up];
}

/** Returns the rotation from East-North-Up coordinates at `from` to East-North-Up coordinates at `to`. */
export function getEnuRotation(from: LatLon, to: LatLon): Matrix3 {
  const rotation = createMatrix3();
  mat3.transpose(rotation, getEnuBasis(to));
  mat3.multiply(rotation, rotation, getEnuBasis(from));
  return rotation;
}

/** Returns the point that lies at (`eastKm`, `northKm`) on the plane tangent to the Earth at `centre`. */
export function unprojectGnomonic(centre: LatLon, eastKm: number, northKm: number): LatLon {
  const [x, y, z] = vec3.transformMat3([0, 0, 0], [eastKm, northKm, EARTH_RADIUS_KM], getEnuBasis(centre));
  return { lat: toDegrees(Math.atan2(z, Math.hypot(x, y))), lon: toDegrees(Math.atan2(y, x)) };
}

/** Returns the distance on the tangent plane at which a great-circle distance from its centre appears. */
export function getTangentDistanceKm(groundDistanceKm: number): number {
  return EARTH_RADIUS_KM * Math.tan(groundDistanceKm / EARTH_RADIUS_KM);
}

/** The inverse of `getTangentDistanceKm`. */
export function getGroundDistanceKm(tangentDistanceKm: number): number {
  return EARTH_RADIUS_KM * Math.atan(tangentDistanceKm / EARTH_RADIUS_KM);
}
