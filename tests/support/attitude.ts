import { vec3 } from 'gl-matrix';

import { getPoseQuaternion } from '@/dev/fakes/pose';
import { getCameraAttitude } from '@/lib/attitude/cameraAttitude';
import type { Quaternion } from '@/lib/attitude/types';
import { toDegrees } from '@/lib/geo/angles';

const DEVICE_AXES = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/** Returns the largest angle between a device axis rotated by `quaternion` and by the matrix `expectedRows`. */
export function getRotationErrorDeg(quaternion: Quaternion, expectedRows: number[][]): number {
  const errorsRad = DEVICE_AXES.map((axis, column) =>
    vec3.angle(
      vec3.transformQuat([0, 0, 0], axis, quaternion),
      expectedRows.map((row) => row[column]),
    ),
  );
  return toDegrees(Math.max(...errorsRad));
}

/** `headingDeg` is from true north. */
export function buildAttitude({ headingDeg = 0, pitchDeg = 0, rollDeg = 0 }) {
  const deviceToMagneticEnu = getPoseQuaternion({ headingDeg, pitchDeg, rollDeg });
  return getCameraAttitude({ deviceToMagneticEnu, interfaceRotationDeg: 0 }, 0);
}
