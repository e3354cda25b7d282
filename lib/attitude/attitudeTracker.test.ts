import { getPoseQuaternion } from '@/dev/fakes/pose';

import { createAttitudeTracker, FIRST_SAMPLE_TIMEOUT_MS, STALL_TIMEOUT_MS } from './attitudeTracker';

function startTracker() {
  const onAttitude = jest.fn();
  const onStatusChange = jest.fn();
  const watchAttitude = jest.fn(() => () => {});
  const tracker = createAttitudeTracker({ onAttitude, onStatusChange });
  const stopSensors = tracker.startSensors(watchAttitude);
  const [listener] = watchAttitude.mock.lastCall;

  function emitHeading(headingDeg) {
    jest.advanceTimersByTime(20);
    listener.onSample({
      deviceToMagneticEnu: getPoseQuaternion({ headingDeg, pitchDeg: 30, rollDeg: 0 }),
      interfaceRotationDeg: 0,
      timestampMs: Date.now(),
    });
  }

  return {
    tracker,
    onAttitude,
    onStatusChange,
    stopSensors,
    emitHeading,
    emitStatus: listener.onCompassStatus,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('samples are filtered', () => {
  const { tracker, emitHeading } = startTracker();

  emitHeading(90);
  emitHeading(91);

  expect(tracker.getAttitude().headingDeg).toBeGreaterThan(90);
  expect(tracker.getAttitude().headingDeg).toBeLessThan(90.5);
});

test('a stream that never starts is stalled', () => {
  const { onStatusChange } = startTracker();

  jest.advanceTimersByTime(FIRST_SAMPLE_TIMEOUT_MS);

  expect(onStatusChange.mock.calls).toEqual([['stalled']]);
});

test('a stream that stops sets the attitude to null', () => {
  const { onAttitude, emitHeading } = startTracker();
  emitHeading(90);

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(onAttitude).toHaveBeenLastCalledWith(null);
});

test('a stationary device at 5 Hz is not stalled', () => {
  const { onStatusChange, emitHeading } = startTracker();

  for (let index = 0; index < 50; index++) {
    emitHeading(90);
    jest.advanceTimersByTime(180);
  }

  expect(onStatusChange).not.toHaveBeenCalled();
});

test('the first sample after a stall is not blended with earlier samples', () => {
  const { tracker, emitHeading } = startTracker();
  emitHeading(90);
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  emitHeading(200);

  expect(tracker.getAttitude().headingDeg).toBeCloseTo(200);
});

test('a compass status does not end a stall', () => {
  const { onStatusChange, emitStatus } = startTracker();
  jest.advanceTimersByTime(FIRST_SAMPLE_TIMEOUT_MS);

  emitStatus('uncalibrated');

  expect(onStatusChange).toHaveBeenLastCalledWith('stalled');
});

test('a sample ends a stall with the latest compass status', () => {
  const { onStatusChange, emitHeading, emitStatus } = startTracker();
  jest.advanceTimersByTime(FIRST_SAMPLE_TIMEOUT_MS);
  emitStatus('uncalibrated');

  emitHeading(90);

  expect(onStatusChange).toHaveBeenLastCalledWith('uncalibrated');
});

test('a heading offset does not restore a stalled attitude', () => {
  const { tracker, emitHeading } = startTracker();
  emitHeading(90);
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  tracker.setDeclination(12);
  tracker.setHeadingOffset(30);

  expect(tracker.getAttitude()).toBeNull();
});

test('the heading offset adds to the declination', () => {
  const { tracker, emitHeading } = startTracker();
  emitHeading(90);

  tracker.setDeclination(12);
  tracker.setHeadingOffset(30);

  expect(tracker.getAttitude().headingDeg).toBeCloseTo(132);
});

test('the declination has no effect without a compass', () => {
  const { tracker, emitHeading, emitStatus } = startTracker();
  emitStatus('unavailable');
  emitHeading(90);

  tracker.setDeclination(12);

  expect(tracker.getAttitude().headingDeg).toBeCloseTo(90);
});

test('stopping the sensors clears the stall timer', () => {
  const { stopSensors, emitHeading } = startTracker();
  emitHeading(90);

  stopSensors();

  expect(jest.getTimerCount()).toBe(0);
});
