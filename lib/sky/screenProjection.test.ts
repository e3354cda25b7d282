import { buildAttitude } from '@/tests/support/attitude';

import { getHorizonRotationRad, projectToScreen } from './screenProjection';

/** The focal length is 600. */
const buildCamera = (pose) => ({ ...buildAttitude(pose), viewport: { width: 400, height: 800 } });
const matchPoint = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

test('the direction of the camera is at the centre', () => {
  expect(projectToScreen(buildCamera({ headingDeg: 200, pitchDeg: 25 }), 200, 25)).toEqual(
    matchPoint(200, 400),
  );
});

test('45° clockwise is one focal length to the right', () => {
  expect(projectToScreen(buildCamera({ headingDeg: 350 }), 35, 0)).toEqual(matchPoint(800, 400));
});

test('45° higher is one focal length up', () => {
  expect(projectToScreen(buildCamera({ pitchDeg: 10 }), 0, 55)).toEqual(matchPoint(200, -200));
});

test('a direction behind the camera has no position', () => {
  expect(projectToScreen(buildCamera({}), 170, 0)).toBeNull();
});

test('the horizon rotates against the roll', () => {
  expect(getHorizonRotationRad(buildCamera({ pitchDeg: 20, rollDeg: 30 }))).toBeCloseTo(-Math.PI / 6);
});
