const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function toRadians(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function wrapDegrees(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shorter rotation from `fromDeg` to `toDeg`, in [-180, 180). Clockwise is positive. */
export function getAngleDifferenceDeg(fromDeg: number, toDeg: number): number {
  'worklet';
  return wrapDegrees(toDeg - fromDeg + 180) - 180;
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(wrapDegrees(bearingDeg) / 45) % COMPASS_POINTS.length];
}
