import { getRadar } from '@/lib/radar/catalogue';
import { addOverlay, removeOverlay, setOverlayVisibility } from '@/lib/radar/overlays';

import { getRadarSelection } from './activeRadarStore';
import { createPersistedStore } from './createPersistedStore';
import { chooseRadar, patchSettings } from './settingsStore';
import { overlaysSchema } from './storedSchemas';
import { showToast } from './toastStore';

export const useOverlayStore = createPersistedStore('rainward.overlays', overlaysSchema);

function getActiveRadarId(): string | null {
  return getRadarSelection().activeProduct?.radar.id ?? null;
}

export function showRadarOverlay(radarId: string): void {
  const { overlays, evictedOverlay } = addOverlay(
    useOverlayStore.getState().overlays,
    { radarId, addedAt: new Date().toISOString(), visible: true },
    getActiveRadarId(),
  );
  useOverlayStore.setState({ overlays });
  patchSettings({ sampleData: false });
  if (evictedOverlay) {
    showToast(`Removed ${getRadar(evictedOverlay.radarId).name} to make room.`);
  }
}

export function activateRadar(radarId: string): void {
  chooseRadar(radarId);
  showRadarOverlay(radarId);
}

export function hideRadarOverlay(radarId: string): void {
  useOverlayStore.setState(({ overlays }) => ({ overlays: setOverlayVisibility(overlays, radarId, false) }));
}

export function removeRadarOverlay(radarId: string): void {
  useOverlayStore.setState(({ overlays }) => ({ overlays: removeOverlay(overlays, radarId) }));
}

export function clearInactiveOverlays(): void {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.filter((overlay) => overlay.radarId === getActiveRadarId()),
  }));
}
