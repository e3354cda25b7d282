import type { WatchAttitude } from '@/lib/attitude/types';
import type { Permissions, WatchPosition } from '@/lib/dependencies';
import type { LocationAccess } from '@/lib/location/locationState';
import { showToast } from '@/lib/stores/toastStore';
import { subMinutes } from 'date-fns/subMinutes';

import type { FakeOptions } from './fakeOptions';
import type { FakePoseStore } from './fakePoseStore';
import { getPoseQuaternion } from './pose';

const FIX_DELAY_MS = 200;
const SAMPLE_INTERVAL_MS = 20;
/** A stationary fake needs only enough samples not to count as stalled. */
const STATIONARY_SAMPLE_INTERVAL_MS = 250;

export function createFakeWatchPosition({
  position,
  positionAccuracyM,
  positionAgeMinutes,
}: FakeOptions): WatchPosition {
  return (_source, listener) => {
    const timer = setTimeout(() => {
      const updatedAt = subMinutes(new Date(), positionAgeMinutes).toISOString();
      if (position) listener.onPosition({ ...position, accuracyM: positionAccuracyM, updatedAt });
    }, FIX_DELAY_MS);
    return () => clearTimeout(timer);
  };
}

export function createFakeWatchAttitude(
  { turnRateDegPerS, compass }: FakeOptions,
  poseStore: FakePoseStore,
): WatchAttitude {
  return (listener) => {
    const startMs = Date.now();

    function emitSample(): void {
      if (compass === 'stalled') return;
      const timestampMs = Date.now() - startMs;
      const pose = poseStore.getState();
      const headingDeg = pose.headingDeg + (turnRateDegPerS * timestampMs) / 1000;
      const deviceToMagneticEnu = getPoseQuaternion({ ...pose, headingDeg, rollDeg: 0 });
      listener.onCompassStatus(compass);
      listener.onSample({ deviceToMagneticEnu, interfaceRotationDeg: 0, timestampMs });
    }

    const timer = setInterval(
      emitSample,
      turnRateDegPerS === 0 ? STATIONARY_SAMPLE_INTERVAL_MS : SAMPLE_INTERVAL_MS,
    );
    const unsubscribe = poseStore.subscribe(emitSample);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  };
}

export function createFakePermissions({ camera, locationAccess }: FakeOptions): Permissions {
  const getCameraAccess = async (): Promise<boolean> => camera !== 'denied';
  const getLocationAccess = async (): Promise<LocationAccess> => ({
    isGranted: locationAccess !== 'denied',
    canAskAgain: false,
    isApproximate: locationAccess === 'approximate',
    areServicesEnabled: locationAccess !== 'servicesOff',
  });
  const openSettings = async (): Promise<void> => showToast('A real device opens its system settings here.');

  return {
    getCameraAccess,
    requestCameraAccess: getCameraAccess,
    getLocationAccess,
    requestLocationAccess: getLocationAccess,
    openAppSettings: openSettings,
    openLocationSettings: openSettings,
  };
}
