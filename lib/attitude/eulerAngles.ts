import { quat } from 'gl-matrix';

import { toDegrees } from '@/lib/geo/angles';

import { createQuaternion } from './quaternion';
import type { Quaternion } from './types';

/** `DeviceMotion.rotation`: intrinsic rotations about z, x and y, in radians. */
interface EulerAngles {
  alpha: number;
  beta: number;
  gamma: number;
}

/** At alpha = 0, magnetic north is along the device's y axis on Android and its x axis on iOS. */
const ALPHA_OFFSET_RAD = { android: 0, ios: Math.PI / 2 };

/** This close to beta = ±90° (upright portrait), rounding error dominates alpha and gamma. */
const SINGULARITY_MARGIN_DEG = 0.02;

/** Returns false if an angle is not finite or beta is at the Euler singularity. */
export function isReliableRotation({ alpha, beta, gamma }: EulerAngles): boolean {
  return (
    [alpha, beta, gamma].every(Number.isFinite) && 90 - Math.abs(toDegrees(beta)) > SINGULARITY_MARGIN_DEG
  );
}

/** Returns the rotation from device axes to magnetic East-North-Up. */
export function convertEulerAngles(
  { alpha, beta, gamma }: EulerAngles,
  platform: 'android' | 'ios',
): Quaternion {
  const deviceToEnu = createQuaternion();
  quat.rotateZ(deviceToEnu, deviceToEnu, alpha + ALPHA_OFFSET_RAD[platform]);
  quat.rotateX(deviceToEnu, deviceToEnu, beta);
  quat.rotateY(deviceToEnu, deviceToEnu, gamma);
  return deviceToEnu;
}
