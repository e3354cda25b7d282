import { act, renderHook } from '@testing-library/react-native';

import { STALL_TIMEOUT_MS } from '@/lib/attitude/attitudeTracker';
import { watchAttitude } from '@/lib/native/attitude/watchAttitude';
import { resetHeadingOffset, rotateHeading } from '@/lib/stores/headingOffsetStore';
import { sensors } from '@/tests/mocks/sensors';

import { useCameraAttitude } from './useCameraAttitude';

const SAMPLE_INTERVAL_MS = 20;
const THROTTLE_INTERVAL_MS = 200;

async function renderAttitude(declinationDeg = 0) {
  const watchSpy = jest.fn(watchAttitude);
  const onRender = jest.fn();
  const view = await renderHook(
    (props) => {
      onRender();
      return useCameraAttitude(watchSpy, props.declinationDeg);
    },
    { initialProps: { declinationDeg } },
  );
  await advanceTime(0);
  return { ...view, watchSpy, onRender };
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function emitHeadings(headingsDeg) {
  await act(() => {
    for (const headingDeg of headingsDeg) {
      jest.advanceTimersByTime(SAMPLE_INTERVAL_MS);
      sensors.emitPose({ headingDeg, pitchDeg: 30 });
    }
  });
}

const buildPan = (sampleCount) => Array.from({ length: sampleCount }, (_, index) => index / 2);

beforeEach(() => {
  jest.useFakeTimers();
  sensors.reset();
  resetHeadingOffset();
});

afterEach(() => jest.useRealTimers());

test('the attitude is null before the first sample', async () => {
  const { result } = await renderAttitude();

  expect(result.current.sharedAttitude.get()).toBeNull();
  expect(result.current.throttledAttitudeStore.getState().attitude).toBeNull();
});

test('a sample reaches the shared value at once, with the declination added', async () => {
  const { result } = await renderAttitude(12);

  await emitHeadings([90]);

  expect(result.current.sharedAttitude.get().headingDeg).toBeCloseTo(102);
});

test('600 samples cause no render', async () => {
  const { onRender } = await renderAttitude();

  await emitHeadings(buildPan(600));

  expect(onRender).toHaveBeenCalledTimes(1);
});

test('the throttled store updates five times in a second of samples', async () => {
  const { result } = await renderAttitude();
  const onAttitudeChange = jest.fn();
  result.current.throttledAttitudeStore.subscribe(onAttitudeChange);

  await emitHeadings(buildPan(1000 / SAMPLE_INTERVAL_MS));

  expect(onAttitudeChange).toHaveBeenCalledTimes(5);
});

test('the throttled store ends on the latest attitude', async () => {
  const { result } = await renderAttitude();
  await emitHeadings(buildPan(13));

  await advanceTime(THROTTLE_INTERVAL_MS);

  expect(result.current.throttledAttitudeStore.getState().attitude).toEqual(
    result.current.sharedAttitude.get(),
  );
});

test('a new declination applies to the current attitude', async () => {
  const { result, rerender } = await renderAttitude(12);
  await emitHeadings([90]);

  await rerender({ declinationDeg: -1.5 });

  expect(result.current.sharedAttitude.get().headingDeg).toBeCloseTo(88.5);
});

test('a new declination does not restart the sensors', async () => {
  const { rerender, watchSpy } = await renderAttitude(12);

  await rerender({ declinationDeg: -1.5 });

  expect(watchSpy).toHaveBeenCalledTimes(1);
});

test('a stream that stops is stalled, with a null attitude', async () => {
  const { result } = await renderAttitude();
  await emitHeadings([90]);

  await advanceTime(STALL_TIMEOUT_MS + THROTTLE_INTERVAL_MS);

  expect(result.current.status).toBe('stalled');
  expect(result.current.sharedAttitude.get()).toBeNull();
  expect(result.current.throttledAttitudeStore.getState().attitude).toBeNull();
});

test('a stream that repeats one reading is stalled', async () => {
  const { result } = await renderAttitude();

  for (let elapsedMs = 0; elapsedMs < STALL_TIMEOUT_MS; elapsedMs += SAMPLE_INTERVAL_MS) {
    sensors.emitDeviceMotion({ rotation: { alpha: 1, beta: 1, gamma: 1, timestamp: 5 }, orientation: 0 });
    await advanceTime(SAMPLE_INTERVAL_MS);
  }

  expect(result.current.status).toBe('stalled');
});

test('a stalled stream recovers with its next sample', async () => {
  const { result } = await renderAttitude();
  await emitHeadings([90]);
  await advanceTime(STALL_TIMEOUT_MS);

  await emitHeadings([200]);

  expect(result.current.status).toBe('available');
  expect(result.current.sharedAttitude.get().headingDeg).toBeCloseTo(200);
});

describe('no magnetometer', () => {
  beforeEach(() => sensors.setHardware({ hasMagnetometer: false }));

  test('the status is unavailable', async () => {
    const { result } = await renderAttitude();

    expect(result.current.status).toBe('unavailable');
  });

  test('rotateHeading adds to the heading at once', async () => {
    const { result } = await renderAttitude();
    await emitHeadings([90]);

    rotateHeading(20);
    rotateHeading(-50);

    expect(result.current.sharedAttitude.get().headingDeg).toBeCloseTo(330);
  });

  test('later samples keep the rotated heading', async () => {
    const { result } = await renderAttitude();
    rotateHeading(20);

    await emitHeadings(buildPan(10));

    expect(result.current.sharedAttitude.get().headingDeg).toBeCloseTo(20);
  });
});

test.each([
  ['subscription', () => sensors.getSubscriptionCount()],
  ['timer', () => jest.getTimerCount()],
])('unmounting leaves no %s', async (_resource, getCount) => {
  const { unmount } = await renderAttitude();
  await emitHeadings([90]);

  await unmount();
  await jest.advanceTimersByTimeAsync(0);

  expect(getCount()).toBe(0);
});
