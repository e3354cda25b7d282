import { mat3 } from 'gl-matrix';
import { Platform } from 'react-native';

import { getPoseQuaternion } from '@/dev/fakes/pose';
import { wrapDegrees } from '@/lib/geo/angles';
import { createMatrix3 } from '@/lib/geo/matrix';

/** A southern-hemisphere field, in microtesla. */
const MAGNETIC_FIELD = { north: 22, up: 55 };

/** Replaces a pitch of exactly 0 in portrait: that is the Euler singularity, where the app drops samples. */
const UPRIGHT_PITCH_DEG = 0.03;

const Orientation = { UNKNOWN: 0, PORTRAIT_UP: 1, PORTRAIT_DOWN: 2, LANDSCAPE_LEFT: 3, LANDSCAPE_RIGHT: 4 };

/** What each platform reports for an interface rotation in [0, 360). */
const REPORTED_ORIENTATIONS = {
  0: { ios: Orientation.PORTRAIT_UP, android: 0 },
  90: { ios: Orientation.LANDSCAPE_RIGHT, android: 90 },
  180: { ios: Orientation.PORTRAIT_DOWN, android: 180 },
  270: { ios: Orientation.LANDSCAPE_LEFT, android: -90 },
};

const DEFAULT_DEVICE = {
  hasGyroscope: true,
  hasMagnetometer: true,
  hasLocationPermission: true,
  orientation: REPORTED_ORIENTATIONS[0],
};

const device = { ...DEFAULT_DEVICE };

function createEventSource() {
  const listeners = new Set();
  return {
    listeners,
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
  };
}

const eventSources = {
  deviceMotion: createEventSource(),
  accelerometer: createEventSource(),
  magnetometer: createEventSource(),
  orientation: createEventSource(),
  heading: createEventSource(),
  headingError: createEventSource(),
};

function createSensorMock(eventSource, isAvailable) {
  return {
    addListener: eventSource.addListener,
    isAvailableAsync: async () => isAvailable(),
    setUpdateInterval: jest.fn(),
  };
}

function hasDeviceMotion() {
  return device.hasGyroscope && device.hasMagnetometer;
}

/** iOS reads the magnetic field through device motion. */
function hasMagneticField() {
  return Platform.OS === 'ios' ? hasDeviceMotion() : device.hasMagnetometer;
}

/** Returns east, north and up in device axes. */
function getWorldAxes({ headingDeg, pitchDeg, rollDeg = 0 }) {
  const isUpright = pitchDeg === 0 && rollDeg % 180 === 0;
  const pose = { headingDeg, pitchDeg: isUpright ? UPRIGHT_PITCH_DEG : pitchDeg, rollDeg };
  const matrix = mat3.fromQuat(createMatrix3(), getPoseQuaternion(pose));
  const [east, north, up] = [0, 1, 2].map((row) => ({
    x: matrix[row],
    y: matrix[row + 3],
    z: matrix[row + 6],
  }));
  return { east, north, up };
}

function getEulerAngles({ east, north, up }) {
  const alpha = Platform.OS === 'ios' ? Math.atan2(-north.y, -east.y) : Math.atan2(-east.y, north.y);
  return { alpha, beta: Math.asin(up.y), gamma: Math.atan2(-up.x, up.z) };
}

/** −90 has the top edge to the left. A flat device reports 0. */
function getIosPhysicalOrientation(up) {
  if (Math.abs(up.x) > Math.SQRT1_2) return -90 * Math.sign(up.x);
  return up.y < -Math.SQRT1_2 ? 180 : 0;
}

function buildMeasurement(getComponent, timestamp) {
  return { x: getComponent('x'), y: getComponent('y'), z: getComponent('z'), timestamp };
}

function setOrientation(orientation) {
  device.orientation = orientation;
  eventSources.orientation.emitEvent({ orientationInfo: { orientation: orientation.ios } });
}

export const expoSensorsMock = {
  DeviceMotion: createSensorMock(eventSources.deviceMotion, hasDeviceMotion),
  Accelerometer: createSensorMock(eventSources.accelerometer, () => true),
  Magnetometer: createSensorMock(eventSources.magnetometer, hasMagneticField),
};

/** Models iOS. The app does not call this module on Android. */
export const expoScreenOrientationMock = {
  Orientation,
  getOrientationAsync: async () => device.orientation.ios,
  addOrientationChangeListener: eventSources.orientation.addListener,
};

export const expoLocationHeadingMock = {
  async watchHeadingAsync(onHeading, onError) {
    if (Platform.OS === 'ios' && !device.hasLocationPermission) {
      throw new Error('Location permission is required to watch the heading.');
    }
    const subscriptions = [
      eventSources.heading.addListener(onHeading),
      eventSources.headingError.addListener(onError),
    ];
    return { remove: () => subscriptions.forEach((subscription) => subscription.remove()) };
  },
};

/** Controls the simulated device. */
export const sensors = {
  reset() {
    Object.assign(device, DEFAULT_DEVICE);
    Object.values(eventSources).forEach(({ listeners }) => listeners.clear());
    Object.values(expoSensorsMock).forEach((sensor) => sensor.setUpdateInterval.mockClear());
  },

  /** Call it before the app starts the sensors. */
  setHardware({ hasGyroscope = true, hasMagnetometer = true }) {
    Object.assign(device, { hasGyroscope, hasMagnetometer });
  },

  /** Affects only the heading watch. */
  setLocationPermission(isGranted) {
    device.hasLocationPermission = isGranted;
  },

  /** `rotationDeg` is a multiple of 90; +90 has the top edge to the left. */
  setInterfaceRotation(rotationDeg) {
    setOrientation(REPORTED_ORIENTATIONS[wrapDegrees(rotationDeg)]);
  },

  setUnknownIosOrientation() {
    setOrientation({ ...device.orientation, ios: Orientation.UNKNOWN });
  },

  /**
   * Emits one reading from each sensor, for `{ headingDeg, pitchDeg, rollDeg? }` with a magnetic heading.
   * Advance the clock between calls: the app ignores a repeated timestamp.
   */
  emitPose(pose) {
    const timestamp = Date.now() / 1000;
    const { east, north, up } = getWorldAxes(pose);
    const isIos = Platform.OS === 'ios';

    const orientation = isIos ? getIosPhysicalOrientation(up) : device.orientation.android;
    if (hasDeviceMotion()) {
      const rotation = { ...getEulerAngles({ east, north, up }), timestamp };
      eventSources.deviceMotion.emitEvent({ rotation, orientation });
    } else if (!isIos) {
      eventSources.deviceMotion.emitEvent({ orientation });
    }

    const getAcceleration = (axis) => (isIos ? -up[axis] : up[axis]);
    eventSources.accelerometer.emitEvent(buildMeasurement(getAcceleration, timestamp));

    if (hasMagneticField()) {
      const getField = (axis) => MAGNETIC_FIELD.north * north[axis] + MAGNETIC_FIELD.up * up[axis];
      eventSources.magnetometer.emitEvent(buildMeasurement(getField, timestamp));
    }
  },

  emitDeviceMotion: eventSources.deviceMotion.emitEvent,
  emitAccelerometer: eventSources.accelerometer.emitEvent,
  emitMagnetometer: eventSources.magnetometer.emitEvent,

  /** `accuracy` is from 0 (unreliable) to 3 (high). */
  emitCompassAccuracy(accuracy) {
    if (device.hasLocationPermission) {
      eventSources.heading.emitEvent({ accuracy, magHeading: 0, trueHeading: -1 });
    }
  },

  emitCompassError() {
    eventSources.headingError.emitEvent('Heading is not available.');
  },

  getSubscriptionCount() {
    return Object.values(eventSources).reduce((count, { listeners }) => count + listeners.size, 0);
  },
};
