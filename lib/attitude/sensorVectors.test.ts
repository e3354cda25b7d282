import { quat } from 'gl-matrix';

import { getAngleDifferenceDeg, toDegrees } from '@/lib/geo/angles';
import { conventions, vectors } from '@/tests/data/attitude-vectors.json';
import { getRotationErrorDeg } from '@/tests/support/attitude';

import { addHeadingOffset, getCameraAttitude } from './cameraAttitude';
import { getCompassQuaternion, getTiltQuaternion } from './sensorVectors';

const toVector = ({ x, y, z }) => [x, y, z];

describe('getCompassQuaternion', () => {
  test.each(vectors)('matches vector $name', ({ androidAccelerometer, magnetometer, deviceToEnu }) => {
    const rotation = getCompassQuaternion(toVector(androidAccelerometer), toVector(magnetometer));

    expect(getRotationErrorDeg(rotation, deviceToEnu)).toBeLessThan(conventions.toleranceDeg);
  });

  test.each([
    ['zero acceleration', [0, 0, 0], [0, 22, 55]],
    ['a zero field', [0, 0, 1], [0, 0, 0]],
    ['a vertical field', [0, 0, 1], [0, 0, 55]],
    ['NaN acceleration', [NaN, 0, 1], [0, 22, 55]],
    ['an infinite field', [0, 0, 1], [0, Infinity, 55]],
  ])('returns null for %s', (_description, up, magneticField) => {
    expect(getCompassQuaternion(up, magneticField)).toBeNull();
  });
});

describe('getTiltQuaternion', () => {
  test.each(vectors)('differs from vector $name only by its heading', (vector) => {
    const tilt = getTiltQuaternion(toVector(vector.androidAccelerometer), vector.interfaceOrientation);

    const rotation = addHeadingOffset(tilt, vector.pose.headingDeg);

    expect(getRotationErrorDeg(rotation, vector.deviceToEnu)).toBeLessThan(conventions.toleranceDeg);
  });

  test.each([0, 90, 180, -90])(
    'has heading 0 at the zenith with the interface at %d°',
    (interfaceRotationDeg) => {
      const deviceToMagneticEnu = getTiltQuaternion([0, 0, -1], interfaceRotationDeg);

      const { headingDeg } = getCameraAttitude({ deviceToMagneticEnu, interfaceRotationDeg }, 0);

      expect(getAngleDifferenceDeg(0, headingDeg)).toBeCloseTo(0);
    },
  );

  test('does not amplify noise at the zenith', () => {
    const tiltedLeft = getTiltQuaternion([0.005, 0, -1], 0);
    const tiltedRight = getTiltQuaternion([-0.005, 0, -1], 0);

    expect(toDegrees(quat.getAngle(tiltedLeft, tiltedRight))).toBeLessThan(1);
  });

  test.each([
    [0, 0, 0],
    [0, NaN, 1],
  ])('returns null for the acceleration %d, %d, %d', (x, y, z) => {
    expect(getTiltQuaternion([x, y, z], 0)).toBeNull();
  });
});
