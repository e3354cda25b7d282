import type { Permissions } from '@/lib/dependencies';
import type { DeviceLocationSource } from '@/lib/geo/position';

import { useDeviceStore } from './deviceStore';
import { useOnboardingStore } from './onboardingStore';
import { patchSettings, useSettingsStore } from './settingsStore';
import { showToast } from './toastStore';
import { switchToDeviceSource, useVantageStore } from './vantageStore';

function recordCameraAccess(isCameraGranted: boolean): void {
  useDeviceStore.setState({ isCameraGranted });
  if (isCameraGranted !== useOnboardingStore.getState().wasCameraGranted) {
    useOnboardingStore.setState({ wasCameraGranted: isCameraGranted });
  }
}

async function syncCameraAccess(permissions: Permissions): Promise<void> {
  const isGranted = await permissions.getCameraAccess();
  const hasGrantExpired = !isGranted && useOnboardingStore.getState().wasCameraGranted;
  recordCameraAccess(hasGrantExpired ? await permissions.requestCameraAccess() : isGranted);
}

async function syncLocationAccess(permissions: Permissions): Promise<void> {
  let locationAccess = await permissions.getLocationAccess();
  const { locationSource } = useSettingsStore.getState();
  const { isAwaitingPermission, lastDeviceLocationSource } = useVantageStore.getState();

  // iOS reports a denial while location services are off, which is no refusal of this app.
  if (locationSource !== 'manual' && !locationAccess.isGranted && locationAccess.areServicesEnabled) {
    // Android reports an expired "Only this time" with canAskAgain false, so only a request can tell.
    locationAccess = await permissions.requestLocationAccess();
    switchToDeviceSource(locationSource, { isAvailable: locationAccess.isGranted });
    if (!locationAccess.isGranted) showToast('Location access is off, so your location is now Manual.');
  } else if (isAwaitingPermission && locationAccess.isGranted && locationAccess.areServicesEnabled) {
    switchToDeviceSource(lastDeviceLocationSource, { isAvailable: true });
  }
  useDeviceStore.setState({ locationAccess });
}

/** Follows the changes that were made in system settings, and asks again for a one-time grant that expired. */
export async function syncPermissions(permissions: Permissions): Promise<void> {
  await syncLocationAccess(permissions);
  await syncCameraAccess(permissions);
}

export async function completePermissionsGate(permissions: Permissions): Promise<void> {
  recordCameraAccess(await permissions.requestCameraAccess());
  const { isGranted } = await permissions.requestLocationAccess();
  switchToDeviceSource('gps', { isAvailable: isGranted });
  useOnboardingStore.setState({ hasCompletedGate: true });
}

/** Asks for location access if it is missing, or opens system settings if the system will not ask. */
export async function chooseDeviceSource(
  permissions: Permissions,
  source: DeviceLocationSource,
): Promise<void> {
  const previousAccess = await permissions.getLocationAccess();
  if (!previousAccess.areServicesEnabled) {
    // The permission is unknown until the services are on, so a device mode is kept and Manual waits.
    switchToDeviceSource(source, { isAvailable: useSettingsStore.getState().locationSource !== 'manual' });
    return permissions.openLocationSettings();
  }

  const locationAccess = previousAccess.isGranted
    ? previousAccess
    : await permissions.requestLocationAccess();
  useDeviceStore.setState({ locationAccess });
  switchToDeviceSource(source, { isAvailable: locationAccess.isGranted });

  if (locationAccess.isGranted) patchSettings({ sampleData: false });
  else if (!previousAccess.canAskAgain && !locationAccess.canAskAgain) await permissions.openAppSettings();
}
