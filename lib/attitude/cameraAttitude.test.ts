import * as fc from 'fast-check';
import { quat } from 'gl-matrix';

import { getPoseQuaternion } from '@/dev/fakes/pose';
import { getAngleDifferenceDeg, toRadians } from '@/lib/geo/angles';

import { getCameraAttitude } from './cameraAttitude';

function getPoseAttitude({ headingDeg, pitchDeg, rollDeg = 0, interfaceRotationDeg = 0, offsetDeg = 0 }) {
  const deviceToMagneticEnu = getPoseQuaternion({ headingDeg, pitchDeg, rollDeg });
  return getCameraAttitude({ deviceToMagneticEnu, interfaceRotationDeg }, offsetDeg);
}

const matchMatrix = (matrix) => matrix.map((value) => expect.closeTo(value, 9));

test('heading and pitch are those of the camera, at any roll and interface rotation', () => {
  const poses = fc.record({
    headingDeg: fc.integer({ min: 0, max: 359 }),
    pitchDeg: fc.integer({ min: -30, max: 80 }),
    rollDeg: fc.integer({ min: -180, max: 180 }),
    interfaceRotationDeg: fc.constantFrom(0, 90, 180, -90),
  });

  fc.assert(
    fc.property(poses, (pose) => {
      const { headingDeg, pitchDeg } = getPoseAttitude(pose);

      expect(getAngleDifferenceDeg(pose.headingDeg, headingDeg)).toBeCloseTo(0, 6);
      expect(pitchDeg).toBeCloseTo(pose.pitchDeg, 6);
    }),
    { seed: 1 },
  );
});

test('screenToEnu is a plain array whose columns are the screen axes', () => {
  const [south, up, west] = [
    [0, -1, 0],
    [0, 0, 1],
    [-1, 0, 0],
  ];

  const { screenToEnu } = getPoseAttitude({ headingDeg: 90, pitchDeg: 0 });

  expect(screenToEnu).toStrictEqual(matchMatrix([...south, ...up, ...west]));
});

test.each([90, -90, 180])(
  'an interface rotation of %d° cancels the opposite roll',
  (interfaceRotationDeg) => {
    const pose = { headingDeg: 225, pitchDeg: 30 };

    const { screenToEnu } = getPoseAttitude({
      ...pose,
      rollDeg: -interfaceRotationDeg,
      interfaceRotationDeg,
    });

    expect(screenToEnu).toEqual(matchMatrix(getPoseAttitude(pose).screenToEnu));
  },
);

test('a positive heading offset rotates screenToEnu clockwise', () => {
  const { screenToEnu } = getPoseAttitude({ headingDeg: 100, pitchDeg: 30, offsetDeg: 12 });

  expect(screenToEnu).toEqual(matchMatrix(getPoseAttitude({ headingDeg: 112, pitchDeg: 30 }).screenToEnu));
});

test.each([
  [355, 12, 7],
  [1, -1.5, 359.5],
])('heading %d° with offset %d° wraps to %d°', (headingDeg, offsetDeg, expectedDeg) => {
  expect(getPoseAttitude({ headingDeg, pitchDeg: 30, offsetDeg }).headingDeg).toBeCloseTo(expectedDeg);
});

test.each([85, 90, 95, -90])(
  'at a pitch of %d° the heading is the direction that the user faces',
  (pitchDeg) => {
    expect(getPoseAttitude({ headingDeg: 120, pitchDeg }).headingDeg).toBeCloseTo(120);
  },
);

test('at the zenith in landscape the heading is the direction that the user faces', () => {
  const attitude = getPoseAttitude({ headingDeg: 120, pitchDeg: 90, rollDeg: -90, interfaceRotationDeg: 90 });

  expect(attitude).toMatchObject({ headingDeg: expect.closeTo(120), pitchDeg: expect.closeTo(90) });
});

test.each([-25, -10, 3, 10, 25])(
  'a sideways tilt of %d° does not change the heading of a flat device',
  (tiltDeg) => {
    const flatPose = getPoseQuaternion({ headingDeg: 120, pitchDeg: -90, rollDeg: 0 });
    const deviceToMagneticEnu = quat.rotateY([], flatPose, toRadians(tiltDeg));

    const { headingDeg } = getCameraAttitude({ deviceToMagneticEnu, interfaceRotationDeg: 0 }, 0);

    expect(headingDeg).toBeCloseTo(120);
  },
);
