import { mat3, quat } from 'gl-matrix';

import { toDegrees, toRadians, wrapDegrees } from '@/lib/geo/angles';
import { clamp } from '@/lib/geo/clamp';
import { createMatrix3, type Matrix3 } from '@/lib/geo/matrix';

import { createQuaternion } from './quaternion';
import type { AttitudeSample, CameraAttitude, Quaternion } from './types';

/** Above this pitch, a small tilt changes the camera's azimuth by tens of degrees. */
const ZENITH_BLEND_START_DEG = 80;

/** A lowered device shows the plan view and no crosshair, so this blend can start far from the vertical. */
const LOWERED_BLEND_START_DEG = -30;
const LOWERED_BLEND_END_DEG = -60;

/** Returns `deviceToEnu` rotated about the vertical, so that its heading increases by `offsetDeg`. */
export function addHeadingOffset(deviceToEnu: Quaternion, offsetDeg: number): Quaternion {
  const result = createQuaternion();
  quat.rotateZ(result, result, -toRadians(offsetDeg));
  quat.multiply(result, result, deviceToEnu);
  return result;
}

/** `headingOffsetDeg` converts the sample's heading to a true one: the declination plus the user's correction. */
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
 * The camera has no azimuth when it is vertical, so the heading blends into the direction that the user faces:
 * that of the screen's bottom edge (−y) when looking up, and of its top edge when looking down.
 */
function getHeadingDeg(screenToEnu: Matrix3, pitchDeg: number): number {
  const [yEast, yNorth] = screenToEnu.slice(3);
  const [zEast, zNorth] = screenToEnu.slice(6);
  const bottomEdgeWeight = getBlendWeight(pitchDeg, ZENITH_BLEND_START_DEG, 90);
  const topEdgeWeight = getBlendWeight(pitchDeg, LOWERED_BLEND_START_DEG, LOWERED_BLEND_END_DEG);
  const cameraWeight = 1 - topEdgeWeight;
  const east = (topEdgeWeight - bottomEdgeWeight) * yEast - cameraWeight * zEast;
  const north = (topEdgeWeight - bottomEdgeWeight) * yNorth - cameraWeight * zNorth;
  return wrapDegrees(toDegrees(Math.atan2(east, north)));
}

/** Rises from 0 at `startDeg` to 1 at `endDeg`. */
function getBlendWeight(pitchDeg: number, startDeg: number, endDeg: number): number {
  return clamp((pitchDeg - startDeg) / (endDeg - startDeg), 0, 1);
}
