import { createQuaternion } from '@/lib/attitude/quaternion';
import type { Quaternion } from '@/lib/attitude/types';
import { toRadians } from '@/lib/geo/angles';
import { quat } from 'gl-matrix';

interface Pose {
  /** Camera azimuth, clockwise from north. */
  headingDeg: number;
  /** Camera elevation; up is positive. */
  pitchDeg: number;
  /** Clockwise as the user sees it: 0 is portrait, and +90 has the top edge to the right. */
  rollDeg: number;
}

/** Returns the rotation from device axes to East-North-Up. */
export function getPoseQuaternion({ headingDeg, pitchDeg, rollDeg }: Pose): Quaternion {
  const deviceToEnu = createQuaternion();
  quat.rotateZ(deviceToEnu, deviceToEnu, -toRadians(headingDeg));
  // The identity rotation has the screen facing up, and so a camera pitch of −90°.
  quat.rotateX(deviceToEnu, deviceToEnu, toRadians(pitchDeg + 90));
  quat.rotateZ(deviceToEnu, deviceToEnu, -toRadians(rollDeg));
  return deviceToEnu;
}
