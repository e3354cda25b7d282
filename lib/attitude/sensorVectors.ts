import { quat, vec3 } from 'gl-matrix';

import { addHeadingOffset, getCameraAttitude } from './cameraAttitude';
import { createQuaternion } from './quaternion';
import type { Quaternion } from './types';

/** A vector in device axes, in any unit. */
export type DeviceVector = [number, number, number];

/**
 * Returns the rotation from device axes to magnetic East-North-Up, or null if `up` and `magneticField` are
 * parallel, or either is zero or not finite.
 */
export function getCompassQuaternion(up: DeviceVector, magneticField: DeviceVector): Quaternion | null {
  const unitUp = normaliseVector(up);
  const east = normaliseVector(vec3.cross([0, 0, 0], magneticField, up));
  if (!unitUp || !east) return null;
  const north = vec3.cross([0, 0, 0], unitUp, east);

  // As columns, the three axes form the inverse rotation, from East-North-Up to device axes.
  const rotation = createQuaternion();
  quat.fromMat3(rotation, [...east, ...north, ...unitUp]);
  quat.conjugate(rotation, rotation);
  return rotation;
}

/**
 * Returns the rotation from device axes to East-North-Up that has the pitch and roll of `up` and a camera
 * heading of 0, or null if `up` is zero or not finite.
 */
export function getTiltQuaternion(up: DeviceVector, interfaceRotationDeg: number): Quaternion | null {
  const unitUp = normaliseVector(up);
  if (!unitUp) return null;

  const tilt = createQuaternion();
  quat.rotationTo(tilt, unitUp, [0, 0, 1]);
  const { headingDeg } = getCameraAttitude({ deviceToMagneticEnu: tilt, interfaceRotationDeg }, 0);
  return addHeadingOffset(tilt, -headingDeg);
}

function normaliseVector(vector: vec3): vec3 | null {
  const length = vec3.length(vector);
  return Number.isFinite(length) && length > 0 ? vec3.normalize([0, 0, 0], vector) : null;
}
