// The preset's `jest.fn` records every call, and React makes several for each component that it renders.
performance.now = Date.now;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({ __esModule: true, default: {} }));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
  getUISchedulerHolder: () => ({}),
  // In order, as on a phone. The library's Jest path sets a timer for each job, and fake timers can reorder those.
  scheduleOnUI: (worklet, ...args) => queueMicrotask(() => worklet(...args)),
}));
jest.mock('expo-sensors', () => require('../mocks/sensors').expoSensorsMock);
jest.mock('expo-screen-orientation', () => require('../mocks/sensors').expoScreenOrientationMock);
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  ...require('../mocks/sensors').expoLocationHeadingMock,
  ...require('../mocks/location').expoLocationMock,
}));
jest.mock('expo-camera', () => require('../mocks/camera').expoCameraMock);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'standalone',
    expoConfig: { scheme: 'rainward', extra: { hasGoogleMapsKey: true } },
  },
}));
