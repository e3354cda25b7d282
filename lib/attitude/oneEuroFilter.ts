import { quat, vec3 } from 'gl-matrix';

import { toDegrees } from '@/lib/geo/angles';

import { createQuaternion } from './quaternion';
import type { Quaternion } from './types';

/** Takes each sample in order, and returns the filtered rotation. */
export type QuaternionFilter = (rotation: Quaternion, timestampMs: number) => Quaternion;

interface FilterState {
  rotation: Quaternion;
  velocityDegPerSecond: vec3;
  timestampMs: number;
}

/** The cutoff at rest. A lower value reduces jitter. */
const MIN_CUTOFF_HZ = 0.2;
/** The paper's beta: the cutoff added for each degree per second. A higher value reduces lag. */
const CUTOFF_SLOPE = 0.08;
const VELOCITY_CUTOFF_HZ = 0.5;

/**
 * Returns a low-pass filter whose cutoff rises with angular speed: the 1€ filter of Casiez, Roussel and
 * Vogel (CHI 2012), with spherical interpolation in place of linear.
 */
export function createOneEuroFilter(): QuaternionFilter {
  let state: FilterState | null = null;

  return (rotation, timestampMs) => {
    // A timestamp that does not increase restarts the filter, so that a clock fault cannot freeze it.
    state =
      state && timestampMs > state.timestampMs
        ? getNextState(state, rotation, timestampMs)
        : { rotation, velocityDegPerSecond: [0, 0, 0], timestampMs };
    return state.rotation;
  };
}

function getNextState(state: FilterState, rawRotation: Quaternion, timestampMs: number): FilterState {
  const intervalSeconds = (timestampMs - state.timestampMs) / 1000;

  // The velocity is filtered as a vector, in which noise cancels. In its magnitude, noise accumulates.
  const velocityDegPerSecond = vec3.lerp(
    [0, 0, 0],
    state.velocityDegPerSecond,
    getVelocityDegPerSecond(state.rotation, rawRotation, intervalSeconds),
    getSmoothingFactor(VELOCITY_CUTOFF_HZ, intervalSeconds),
  );
  const cutoffHz = MIN_CUTOFF_HZ + CUTOFF_SLOPE * vec3.length(velocityDegPerSecond);

  const rotation = createQuaternion();
  quat.slerp(rotation, state.rotation, rawRotation, getSmoothingFactor(cutoffHz, intervalSeconds));
  quat.normalize(rotation, rotation);
  return { rotation, velocityDegPerSecond, timestampMs };
}

function getSmoothingFactor(cutoffHz: number, intervalSeconds: number): number {
  const timeConstantSeconds = 1 / (2 * Math.PI * cutoffHz);
  return 1 / (1 + timeConstantSeconds / intervalSeconds);
}

/** Returns the angular velocity of the shorter rotation between `from` and `to`. */
function getVelocityDegPerSecond(from: Quaternion, to: Quaternion, intervalSeconds: number): vec3 {
  const difference = createQuaternion();
  quat.conjugate(difference, from);
  quat.multiply(difference, to, difference);

  // quat.getAxisAngle returns NaN when w rounds above 1, and the longer rotation when w is negative.
  const [x, y, z, w] = difference;
  const angleDeg = toDegrees(2 * Math.atan(Math.hypot(x, y, z) / w));
  const axis = vec3.normalize([0, 0, 0], [x, y, z]);
  return vec3.scale(axis, axis, angleDeg / intervalSeconds);
}
