import { toRadians } from '@/lib/geo/angles';
import type { Matrix3 } from '@/lib/geo/matrix';
import type { Point, Size } from '@/lib/geo/rect';
import { getFocalLength } from '@/lib/rain/skyProjection';

export interface SkyCamera {
  screenToEnu: Matrix3;
  viewport: Size;
}

/** Returns where a direction appears, which may be outside the viewport, or null if it is behind the camera. */
export function projectToScreen(
  { screenToEnu, viewport }: SkyCamera,
  bearingDeg: number,
  elevationDeg: number,
): Point | null {
  'worklet';
  const horizontalLength = Math.cos(toRadians(elevationDeg));
  const east = horizontalLength * Math.sin(toRadians(bearingDeg));
  const north = horizontalLength * Math.cos(toRadians(bearingDeg));
  const up = Math.sin(toRadians(elevationDeg));

  // The inverse of a rotation is its transpose. gl-matrix cannot be called from a worklet.
  const x = screenToEnu[0] * east + screenToEnu[1] * north + screenToEnu[2] * up;
  const y = screenToEnu[3] * east + screenToEnu[4] * north + screenToEnu[5] * up;
  const depth = -(screenToEnu[6] * east + screenToEnu[7] * north + screenToEnu[8] * up);
  if (depth <= 0) return null;

  const scale = getFocalLength(viewport) / depth;
  return { x: viewport.width / 2 + x * scale, y: viewport.height / 2 - y * scale };
}

/** Returns the clockwise rotation of the horizon on the screen. */
export function getHorizonRotationRad({ screenToEnu }: SkyCamera): number {
  'worklet';
  return Math.atan2(screenToEnu[2], screenToEnu[5]);
}
