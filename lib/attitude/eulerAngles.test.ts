import { vec3 } from 'gl-matrix';

import { toRadians } from '@/lib/geo/angles';
import { conventions, realIosSample, vectors } from '@/tests/data/attitude-vectors.json';
import { getRotationErrorDeg } from '@/tests/support/attitude';

import { convertEulerAngles, isReliableRotation } from './eulerAngles';

describe.each(['ios', 'android'] as const)('%s', (platform) => {
  test.each(vectors)('convertEulerAngles matches vector $name', (vector) => {
    const rotation = convertEulerAngles(vector[platform], platform);

    expect(getRotationErrorDeg(rotation, vector.deviceToEnu)).toBeLessThan(conventions.toleranceDeg);
  });

  test('isReliableRotation rejects exactly the singular vectors', () => {
    const rejectedVectors = vectors.filter((vector) => !isReliableRotation(vector[platform]));

    expect(rejectedVectors).toEqual(vectors.filter((vector) => vector.singular));
  });
});

test('convertEulerAngles matches the Core Motion matrix of a real iOS sample', () => {
  const deviceAxes = [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ];
  // Each row is a device axis in Core Motion's North-West-Up frame.
  const expectedAxes = realIosSample.coreMotionRotationMatrix.map(([north, west, up]) =>
    [-west, north, up].map((component) => expect.closeTo(component, 4)),
  );

  const rotation = convertEulerAngles(realIosSample, 'ios');

  expect(deviceAxes.map((axis) => vec3.transformQuat([0, 0, 0], axis, rotation))).toEqual(expectedAxes);
});

test.each([
  { alpha: NaN, beta: 0, gamma: 0 },
  { alpha: 0, beta: NaN, gamma: 0 },
  { alpha: 0, beta: 0, gamma: Infinity },
])('isReliableRotation rejects the non-finite angles $alpha, $beta, $gamma', (angles) => {
  expect(isReliableRotation(angles)).toBe(false);
});

test.each([
  [89.97, true],
  [89.99, false],
  [-89.97, true],
  [-89.99, false],
])('isReliableRotation at a beta of %d° is %s', (betaDeg, expected) => {
  expect(isReliableRotation({ alpha: 0, beta: toRadians(betaDeg), gamma: 0 })).toBe(expected);
});
