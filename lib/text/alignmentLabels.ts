import type { SunDirection } from '@/lib/attitude/sunDirection';
import { getCompassPoint, wrapDegrees } from '@/lib/geo/angles';

/** Returns "245° SW". */
export function formatBearing(bearingDeg: number): string {
  return `${wrapDegrees(Math.round(bearingDeg))}° ${getCompassPoint(bearingDeg)}`;
}

/** Returns "Heading +12°", or null for an offset that rounds to zero. */
export function describeHeadingOffset(offsetDeg: number): string | null {
  const magnitudeDeg = Math.round(Math.abs(offsetDeg));
  return magnitudeDeg === 0 ? null : `Heading ${offsetDeg < 0 ? '−' : '+'}${magnitudeDeg}°`;
}

export function describeAlignmentSteps(sun: SunDirection | null): string {
  if (!sun) return 'Aim at a landmark, then drag sideways until the compass shows its true direction.';
  const direction = `${getCompassPoint(sun.bearingDeg)}, ${Math.round(sun.elevationDeg)}° up`;
  return `Drag sideways to put the ring on the sun (${direction}), or to match a landmark’s direction.`;
}
