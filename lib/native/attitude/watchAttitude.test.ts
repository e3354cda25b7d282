import { DeviceMotion } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import { getCameraAttitude } from '@/lib/attitude/cameraAttitude';
import { getAngleDifferenceDeg } from '@/lib/geo/angles';
import { conventions, vectors } from '@/tests/data/attitude-vectors.json';
import { sensors } from '@/tests/mocks/sensors';
import { getRotationErrorDeg } from '@/tests/support/attitude';

import { watchAttitude } from './watchAttitude';
import { POOR_ACCURACY_DELAY_MS } from './watchCompassCalibration';

const POSE = { headingDeg: 120, pitchDeg: 30 };
const ROTATION = { alpha: 1, beta: 1, gamma: 1, timestamp: 5 };
const HARDWARE_CASES = [
  { hasGyroscope: true, hasMagnetometer: true },
  { hasGyroscope: false, hasMagnetometer: true },
  { hasGyroscope: true, hasMagnetometer: false },
];

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startWatch() {
  const samples = [];
  const onCompassStatus = jest.fn();
  const stopWatch = watchAttitude({ onSample: (sample) => samples.push(sample), onCompassStatus });
  await flushPromises();
  return { samples, onCompassStatus, stopWatch };
}

beforeEach(() => {
  jest.useFakeTimers();
  sensors.reset();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('device motion', () => {
  test.each(vectors.filter(({ singular }) => !singular))('matches vector $name', async (vector) => {
    const { samples } = await startWatch();

    sensors.emitDeviceMotion({ rotation: { ...vector[Platform.OS], timestamp: 1 }, orientation: 0 });

    const errorDeg = getRotationErrorDeg(samples[0].deviceToMagneticEnu, vector.deviceToEnu);
    expect(errorDeg).toBeLessThan(conventions.toleranceDeg);
  });

  test.each([-20, 0, 30, 90])('gives the heading of a pose with a pitch of %d°', async (pitchDeg) => {
    const { samples } = await startWatch();

    sensors.emitPose({ headingDeg: 120, pitchDeg });

    expect(getCameraAttitude(samples[0], 0).headingDeg).toBeCloseTo(120);
  });

  test('is requested at a 10 ms interval', async () => {
    await startWatch();

    expect(DeviceMotion.setUpdateInterval).toHaveBeenLastCalledWith(10);
  });

  test('a sample has the sensor timestamp in milliseconds', async () => {
    const { samples } = await startWatch();

    sensors.emitDeviceMotion({ rotation: { ...ROTATION, timestamp: 1.5 }, orientation: 0 });

    expect(samples[0].timestampMs).toBe(1500);
  });

  test.each([
    ['missing', undefined],
    ['NaN', { ...ROTATION, beta: NaN }],
    ['singular', { ...ROTATION, beta: Math.PI / 2 }],
  ])('a %s rotation is dropped', async (_description, rotation) => {
    const { samples } = await startWatch();

    sensors.emitDeviceMotion({ rotation, orientation: 0 });

    expect(samples).toEqual([]);
  });

  test('a repeated reading is dropped', async () => {
    const { samples } = await startWatch();

    sensors.emitDeviceMotion({ rotation: ROTATION, orientation: 0 });
    sensors.emitDeviceMotion({ rotation: ROTATION, orientation: 0 });

    expect(samples).toHaveLength(1);
  });

  test('needs no location permission', async () => {
    sensors.setLocationPermission(false);
    const { samples } = await startWatch();

    sensors.emitPose(POSE);

    expect(samples).toHaveLength(1);
  });
});

describe('interface rotation', () => {
  test.each(HARDWARE_CASES)('the first sample has the initial rotation with %j', async (hardware) => {
    sensors.setHardware(hardware);
    sensors.setInterfaceRotation(90);
    const { samples } = await startWatch();

    sensors.emitPose({ ...POSE, rollDeg: -90 });

    expect(samples[0].interfaceRotationDeg).toBe(90);
  });

  test.each([90, -90, 180])('a change to %d° applies to the next sample', async (rotationDeg) => {
    const { samples } = await startWatch();

    sensors.setInterfaceRotation(rotationDeg);
    sensors.emitPose({ ...POSE, rollDeg: -rotationDeg });

    expect(samples[0].interfaceRotationDeg).toBe(rotationDeg);
  });

  test('a locked interface does not follow the device into landscape', async () => {
    const { samples } = await startWatch();

    sensors.emitPose({ ...POSE, rollDeg: -90 });

    expect(samples[0].interfaceRotationDeg).toBe(0);
  });
});

describe('unknown interface orientation on iOS', () => {
  const PORTRAIT_SIZE = { width: 820, height: 1180 };
  const LANDSCAPE_SIZE = { width: 1180, height: 820 };

  function startWatchOnScreen({ screen, window = screen, isPad = true }) {
    jest.replaceProperty(Platform, 'OS', 'ios');
    Object.defineProperty(Platform, 'isPad', { value: isPad, configurable: true });
    jest.spyOn(Dimensions, 'get').mockImplementation((name) => ({ screen, window })[name]);
    sensors.setUnknownIosOrientation();
    return startWatch();
  }

  /** The first accelerometer reading arrives after the first rotation sample. */
  function emitPoseTwice(pose) {
    for (let index = 0; index < 2; index++) {
      jest.advanceTimersByTime(10);
      sensors.emitPose(pose);
    }
  }

  test('a portrait iPhone has a rotation of 0, even while it is flat', async () => {
    const { samples } = await startWatchOnScreen({ screen: PORTRAIT_SIZE, isPad: false });

    sensors.emitPose({ headingDeg: 120, pitchDeg: 85 });

    expect(samples[0].interfaceRotationDeg).toBe(0);
  });

  test.each([
    [0, PORTRAIT_SIZE],
    [180, PORTRAIT_SIZE],
    [90, LANDSCAPE_SIZE],
    [-90, LANDSCAPE_SIZE],
  ])('an iPad launched at %d° has that rotation', async (rotationDeg, screen) => {
    const { samples } = await startWatchOnScreen({ screen });

    emitPoseTwice({ ...POSE, rollDeg: -rotationDeg });

    expect(samples[0].interfaceRotationDeg).toBe(rotationDeg);
  });

  test('a tall window on a landscape screen has the rotation of the screen', async () => {
    const { samples } = await startWatchOnScreen({
      screen: LANDSCAPE_SIZE,
      window: { width: 375, height: 820 },
    });

    emitPoseTwice({ ...POSE, rollDeg: -90 });

    expect(samples[0].interfaceRotationDeg).toBe(90);
  });

  test('a flat device gives no sample', async () => {
    const { samples } = await startWatchOnScreen({ screen: LANDSCAPE_SIZE });

    emitPoseTwice({ headingDeg: 120, pitchDeg: 85, rollDeg: -90 });

    expect(samples).toEqual([]);
  });

  test('the inferred rotation persists when the device turns over without an orientation event', async () => {
    const { samples } = await startWatchOnScreen({ screen: PORTRAIT_SIZE });
    emitPoseTwice(POSE);

    emitPoseTwice({ ...POSE, rollDeg: 180 });

    expect(samples.at(-1).interfaceRotationDeg).toBe(0);
  });

  test('an orientation event cancels a pending inference', async () => {
    const { samples } = await startWatchOnScreen({ screen: PORTRAIT_SIZE });

    sensors.setInterfaceRotation(180);
    emitPoseTwice(POSE);

    expect(samples.at(-1).interfaceRotationDeg).toBe(180);
  });

  test('stopping the watch cancels a pending inference', async () => {
    const { stopWatch } = await startWatchOnScreen({ screen: PORTRAIT_SIZE });

    stopWatch();
    await flushPromises();

    expect(sensors.getSubscriptionCount()).toBe(0);
  });
});

describe('no gyroscope on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    sensors.setHardware({ hasGyroscope: false });
  });

  test('the accelerometer and magnetometer give heading and pitch', async () => {
    const { samples } = await startWatch();

    sensors.emitPose({ headingDeg: 120, pitchDeg: 30 });

    expect(getCameraAttitude(samples[0], 0)).toMatchObject({
      headingDeg: expect.closeTo(120),
      pitchDeg: expect.closeTo(30),
    });
  });

  test.each([
    ['accelerometer', sensors.emitAccelerometer],
    ['magnetometer', sensors.emitMagnetometer],
  ])('samples stop when only the %s continues', async (_sensorName, emitMeasurement) => {
    const { samples } = await startWatch();
    sensors.emitPose(POSE);

    emitMeasurement({ x: 1, y: 2, z: 3, timestamp: Date.now() / 1000 + 1 });

    expect(samples).toHaveLength(1);
  });
});

describe('no magnetometer', () => {
  beforeEach(() => sensors.setHardware({ hasMagnetometer: false }));

  test('the compass is unavailable', async () => {
    const { onCompassStatus } = await startWatch();

    expect(onCompassStatus.mock.calls).toEqual([['unavailable']]);
  });

  test('the accelerometer gives the pitch at a heading of 0', async () => {
    const { samples } = await startWatch();

    sensors.emitPose({ headingDeg: 120, pitchDeg: 30 });

    const { headingDeg, pitchDeg } = getCameraAttitude(samples[0], 0);
    expect(pitchDeg).toBeCloseTo(30);
    expect(getAngleDifferenceDeg(0, headingDeg)).toBeCloseTo(0);
  });
});

describe('calibration', () => {
  test('the compass is uncalibrated once its accuracy has stayed poor', async () => {
    const { onCompassStatus } = await startWatch();

    sensors.emitCompassAccuracy(0);
    jest.advanceTimersByTime(POOR_ACCURACY_DELAY_MS / 2);
    sensors.emitCompassAccuracy(1);
    jest.advanceTimersByTime(POOR_ACCURACY_DELAY_MS / 2);

    expect(onCompassStatus).toHaveBeenLastCalledWith('uncalibrated');
  });

  test('briefly poor accuracy is ignored', async () => {
    const { onCompassStatus } = await startWatch();

    sensors.emitCompassAccuracy(0);
    jest.advanceTimersByTime(POOR_ACCURACY_DELAY_MS - 1);
    sensors.emitCompassAccuracy(2);
    jest.advanceTimersByTime(POOR_ACCURACY_DELAY_MS);

    expect(onCompassStatus).not.toHaveBeenCalledWith('uncalibrated');
  });

  test('good accuracy makes an uncalibrated compass available', async () => {
    const { onCompassStatus } = await startWatch();
    sensors.emitCompassAccuracy(0);
    jest.advanceTimersByTime(POOR_ACCURACY_DELAY_MS);

    sensors.emitCompassAccuracy(2);

    expect(onCompassStatus).toHaveBeenLastCalledWith('available');
  });

  test('a heading error counts as poor accuracy', async () => {
    const { onCompassStatus } = await startWatch();

    sensors.emitCompassError();
    jest.advanceTimersByTime(POOR_ACCURACY_DELAY_MS);

    expect(onCompassStatus).toHaveBeenLastCalledWith('uncalibrated');
  });

  test('the compass stays available without location permission', async () => {
    sensors.setLocationPermission(false);
    const { onCompassStatus } = await startWatch();

    jest.advanceTimersByTime(POOR_ACCURACY_DELAY_MS);

    expect(onCompassStatus.mock.calls).toEqual([['available']]);
  });
});

describe('stopping', () => {
  test.each(HARDWARE_CASES)('removes every subscription with %j', async (hardware) => {
    sensors.setHardware(hardware);
    const { stopWatch } = await startWatch();

    stopWatch();
    await flushPromises();

    expect(sensors.getSubscriptionCount()).toBe(0);
  });

  test('before the availability check resolves leaves no subscription', async () => {
    const stopWatch = watchAttitude({ onSample: jest.fn(), onCompassStatus: jest.fn() });

    stopWatch();
    await flushPromises();

    expect(sensors.getSubscriptionCount()).toBe(0);
  });

  test('before the heading watch resolves leaves no subscription', async () => {
    // The first status is reported in the same task that requests the heading watch.
    const stopWatch = watchAttitude({
      onSample: jest.fn(),
      onCompassStatus: () => Promise.resolve().then(stopWatch),
    });

    await flushPromises();

    expect(sensors.getSubscriptionCount()).toBe(0);
  });

  test('clears the calibration timer', async () => {
    const { stopWatch } = await startWatch();
    sensors.emitCompassAccuracy(0);

    stopWatch();

    expect(jest.getTimerCount()).toBe(0);
  });
});
