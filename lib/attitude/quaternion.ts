import type { Quaternion } from './types';

/** Returns an identity quaternion, for use as the `out` parameter of a gl-matrix function. */
export function createQuaternion(): Quaternion {
  return [0, 0, 0, 1];
}
