import { toRadians } from '@/lib/geo/angles';

import type { DeviceVector } from './sensorVectors';

/** With less tilt than this, the raised edge of the device is not reliably the top of the interface. */
const MIN_TILT_DEG = 20;

/**
 * Returns the interface rotation that is upright, of the two that fit `screenShape`, or null if `up` does not
 * distinguish them. +90° has the device's top edge to the left.
 */
export function inferInterfaceRotationDeg(
  screenShape: 'portrait' | 'landscape',
  up: DeviceVector,
): number | null {
  const [upX, upY] = up;
  const threshold = Math.hypot(...up) * Math.sin(toRadians(MIN_TILT_DEG));

  if (screenShape === 'landscape') return Math.abs(upX) > threshold ? 90 * Math.sign(upX) : null;
  if (upY > threshold) return 0;
  return upY < -threshold ? 180 : null;
}
