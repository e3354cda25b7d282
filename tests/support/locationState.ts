import { transitionLocation } from '@/lib/location/transitionLocation';

import { getTown } from './geography';

export const NOW_MS = Date.parse('2027-01-15T03:02:00Z');

export const GRANTED = { isGranted: true, canAskAgain: true, isApproximate: false, areServicesEnabled: true };
export const DENIED = { ...GRANTED, isGranted: false };
export const ANDROID_SERVICES_OFF = { ...GRANTED, areServicesEnabled: false };
export const IOS_SERVICES_OFF = { ...DENIED, areServicesEnabled: false };

export function buildPosition(townName, { ageMs = 0, accuracyM = 10 } = {}) {
  return { ...getTown(townName), accuracyM, updatedAt: new Date(NOW_MS - ageMs).toISOString() };
}

export const MELBOURNE_FIX = buildPosition('Melbourne', { ageMs: 5000 });
export const SYDNEY_PIN = buildPosition('Sydney', { ageMs: 600_000, accuracyM: null });

/** The default is GPS mode with a fresh fix in Melbourne, and no pin. */
export function buildLocationState(fields = {}) {
  return {
    locationSource: 'gps',
    manualPosition: null,
    lastDevicePosition: MELBOURNE_FIX,
    lastDeviceLocationSource: 'gps',
    isAwaitingPermission: false,
    locationAccess: GRANTED,
    fixStatus: 'fresh',
    fixSource: 'gps',
    sampleData: false,
    ...fields,
  };
}

/** Returns the transition of the last event. */
export function applyEvents(initialState, ...events) {
  return events.reduce(({ state }, event) => transitionLocation(state, event, NOW_MS), {
    state: initialState,
  });
}
