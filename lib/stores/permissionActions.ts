import type { Permissions } from '@/lib/dependencies';

import { useDeviceStore } from './deviceStore';
import { dispatchLocationEvent, syncLocationAccess } from './locationActions';
import { useOnboardingStore } from './onboardingStore';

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

export async function syncPermissions(permissions: Permissions): Promise<void> {
  await syncLocationAccess(permissions);
  await syncCameraAccess(permissions);
}

export async function completePermissionsGate(permissions: Permissions): Promise<void> {
  recordCameraAccess(await permissions.requestCameraAccess());
  const { isGranted } = await permissions.requestLocationAccess();
  dispatchLocationEvent({ type: 'gateCompleted', isGranted });
  useOnboardingStore.setState({ hasCompletedGate: true });
}
