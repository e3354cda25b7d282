import { Platform } from 'react-native';

import { createPermissionMock } from './permission';

export const locationPermission = createPermissionMock();

/** A fix is `{ lat, lon, accuracyM?, ageMs? }`. */
function toLocationObject({ lat, lon, accuracyM = 10, ageMs = 0 }) {
  return { coords: { latitude: lat, longitude: lon, accuracy: accuracyM }, timestamp: Date.now() - ageMs };
}

export const location = {
  /** The fix that a new watch delivers first, or null for none. */
  firstFix: null,
  lastKnownFix: null,
  areServicesEnabled: true,
  isApproximate: false,
  /** The running watches: `{ options, onLocation, onError }`. */
  watches: [],

  reset(firstFix) {
    Object.assign(location, {
      firstFix,
      lastKnownFix: null,
      areServicesEnabled: true,
      isApproximate: false,
      watches: [],
    });
    locationPermission.reset();
  },

  emitFix(fix, watches = location.watches) {
    watches.forEach((watch) => watch.onLocation(toLocationObject(fix)));
  },
};

function addPlatformDetails(response) {
  if (Platform.OS === 'android')
    return { ...response, android: { accuracy: location.isApproximate ? 'coarse' : 'fine' } };
  // iOS denies every app while location services are off.
  if (!location.areServicesEnabled) return { granted: false, canAskAgain: false };
  return { ...response, ios: { accuracy: location.isApproximate ? 'reduced' : 'full' } };
}

function assertPermission() {
  if (locationPermission.status !== 'granted') throw new Error('Location permission is required');
}

export const expoLocationMock = {
  getForegroundPermissionsAsync: () => locationPermission.getResponse().then(addPlatformDetails),
  requestForegroundPermissionsAsync: () => locationPermission.request().then(addPlatformDetails),
  hasServicesEnabledAsync: async () => location.areServicesEnabled,

  async getLastKnownPositionAsync() {
    assertPermission();
    return location.lastKnownFix && toLocationObject(location.lastKnownFix);
  },

  async watchPositionAsync(options, onLocation, onError) {
    assertPermission();
    const watch = { options, onLocation, onError };
    location.watches = [...location.watches, watch];
    const { firstFix, areServicesEnabled } = location;
    if (firstFix && areServicesEnabled) setTimeout(() => location.emitFix(firstFix, [watch]));
    return {
      remove() {
        location.watches = location.watches.filter((candidate) => candidate !== watch);
      },
    };
  },
};
