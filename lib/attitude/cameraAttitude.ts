import { mat3, quat } from 'gl-matrix';

import { toDegrees, toRadians, wrapDegrees } from '@/lib/geo/angles';
import { createMatrix3, type Matrix3 } from '@/lib/geo/matrix';

import { createQuaternion } from './quaternion';
import type { AttitudeSample, CameraAttitude, Quaternion } from './types';

/** Beyond this pitch, up or down, a small tilt changes the camera's azimuth by tens of degrees. */
const HEADING_BLEND_START_DEG = 80;

/** Returns `deviceToEnu` rotated about the vertical, so that its heading increases by `offsetDeg`. */
export function addHeadingOffset(deviceToEnu: Quaternion, offsetDeg: number): Quaternion {
  const result = createQuaternion();
  quat.rotateZ(result, result, -toRadians(offsetDeg));
  quat.multiply(result, result, deviceToEnu);
  return result;
}

/** `headingOffsetDeg` converts the sample's heading to a true one: the declination, or the user's drag. */
export function getCameraAttitude(
  sample: Omit<AttitudeSample, 'timestampMs'>,
  headingOffsetDeg: number,
): CameraAttitude {
  const rotation = addHeadingOffset(sample.deviceToMagneticEnu, headingOffsetDeg);
  quat.rotateZ(rotation, rotation, -toRadians(sample.interfaceRotationDeg));
  const screenToEnu = createMatrix3();
  mat3.fromQuat(screenToEnu, rotation);

  const pitchDeg = getPitchDeg(screenToEnu);
  return { screenToEnu, headingDeg: getHeadingDeg(screenToEnu, pitchDeg), pitchDeg };
}

/** The camera looks along the screen's −z axis. */
function getPitchDeg(screenToEnu: Matrix3): number {
  const [zEast, zNorth, zUp] = screenToEnu.slice(6);
  return toDegrees(Math.atan2(-zUp, Math.hypot(zEast, zNorth)));
}

/**
 * The camera has no azimuth at the zenith, so the heading blends into the direction that the user faces:
 * that of the screen's bottom edge (−y) when looking up, and of its top edge when looking down.
 */
function getHeadingDeg(screenToEnu: Matrix3, pitchDeg: number): number {
  const [yEast, yNorth] = screenToEnu.slice(3);
  const [zEast, zNorth] = screenToEnu.slice(6);
  const blend = Math.max(0, Math.abs(pitchDeg) - HEADING_BLEND_START_DEG) / (90 - HEADING_BLEND_START_DEG);
  const bottomEdgeWeight = Math.sign(pitchDeg) * blend;
  const east = -zEast - bottomEdgeWeight * yEast;
  const north = -zNorth - bottomEdgeWeight * yNorth;
  return wrapDegrees(toDegrees(Math.atan2(east, north)));
}
