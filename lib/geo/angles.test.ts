import { getAngleDifferenceDeg, getCompassPoint, wrapDegrees } from './angles';

test.each([
  [-1, 359],
  [360, 0],
  [725, 5],
])('wrapDegrees maps %d to %d', (angleDeg, expectedDeg) => {
  expect(wrapDegrees(angleDeg)).toBe(expectedDeg);
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [90, 200, 110],
])('the shorter rotation from %d° to %d° is %d°', (fromDeg, toDeg, expectedDeg) => {
  expect(getAngleDifferenceDeg(fromDeg, toDeg)).toBe(expectedDeg);
});

test.each([
  [359, 'N'],
  [22, 'N'],
  [23, 'NE'],
  [225, 'SW'],
  [-90, 'W'],
])('the compass point of %d° is %s', (bearingDeg, expectedPoint) => {
  expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
});
