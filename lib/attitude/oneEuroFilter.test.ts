import * as fc from 'fast-check';

import { getPoseQuaternion } from '@/dev/fakes/pose';
import { getAngleDifferenceDeg } from '@/lib/geo/angles';
import { measureJitterDeg, measureLagDeg } from '@/scripts/bench/filterSimulation';

import { getCameraAttitude } from './cameraAttitude';
import { createOneEuroFilter } from './oneEuroFilter';

const getRotation = (headingDeg) => getPoseQuaternion({ headingDeg, pitchDeg: 30, rollDeg: 0 });

/** Returns the filtered heading after two samples that are `intervalMs` apart. */
function getStepResponseDeg(firstRotation, secondRotation, intervalMs) {
  const filterRotation = createOneEuroFilter();
  filterRotation(firstRotation, 1000);
  const deviceToMagneticEnu = filterRotation(secondRotation, 1000 + intervalMs);
  return getCameraAttitude({ deviceToMagneticEnu, interfaceRotationDeg: 0 }, 0).headingDeg;
}

test.each([
  [30, 0.9],
  [5, 1.5],
])('lag at %d°/s is at most %d°', (speedDegPerSecond, maxLagDeg) => {
  expect(Math.abs(measureLagDeg(createOneEuroFilter, speedDegPerSecond))).toBeLessThanOrEqual(maxLagDeg);
});

test('jitter from 0.5° of noise is at most 0.12°', () => {
  expect(measureJitterDeg(createOneEuroFilter)).toBeLessThanOrEqual(0.12);
});

test('the simulation measures 0.5° of jitter without a filter', () => {
  expect(measureJitterDeg(() => (rotation) => rotation)).toBeCloseTo(0.5, 1);
});

test('the first sample is returned unchanged', () => {
  expect(createOneEuroFilter()(getRotation(200), 1000)).toEqual(getRotation(200));
});

test('a step from 359° to 1° passes through north', () => {
  const headingDeg = getStepResponseDeg(getRotation(359), getRotation(1), 20);

  expect(Math.abs(getAngleDifferenceDeg(0, headingDeg))).toBeLessThan(1);
});

test('a negated quaternion is filtered as the same rotation', () => {
  const negatedRotation = getRotation(11).map((component) => -component);

  expect(getStepResponseDeg(getRotation(10), negatedRotation, 20)).toBeCloseTo(
    getStepResponseDeg(getRotation(10), getRotation(11), 20),
  );
});

test('a sample has more weight after a longer interval', () => {
  expect(getStepResponseDeg(getRotation(10), getRotation(11), 200)).toBeGreaterThan(
    getStepResponseDeg(getRotation(10), getRotation(11), 20),
  );
});

test.each([0, -500, NaN])('an interval of %d ms restarts the filter', (intervalMs) => {
  expect(getStepResponseDeg(getRotation(10), getRotation(50), intervalMs)).toBeCloseTo(50);
});

test('the output is a unit quaternion for any sequence of samples', () => {
  const angleDeg = fc.oneof(fc.constantFrom(0, 90, 180), fc.double({ min: -360, max: 360, noNaN: true }));
  const poseSequences = fc.array(fc.record({ headingDeg: angleDeg, pitchDeg: angleDeg, rollDeg: angleDeg }));

  fc.assert(
    fc.property(poseSequences, (poses) => {
      const filterRotation = createOneEuroFilter();

      poses.forEach((pose, index) => {
        expect(Math.hypot(...filterRotation(getPoseQuaternion(pose), index * 20))).toBeCloseTo(1, 9);
      });
    }),
    { seed: 1 },
  );
});
