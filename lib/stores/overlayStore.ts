import {
  addOverlay,
  findRemovedRadarIds,
  getOverlayProduct,
  isOnMap,
  type ListedOverlay,
  listOverlays,
  type MapOverlay,
  removeOverlay,
  selectNearbyRadars,
  setOverlayVisibility,
} from '@/lib/map/overlays';
import { describeRemovals } from '@/lib/text/mapLabels';

import { getRadarSelection } from './activeRadarStore';
import { createPersistedStore } from './createPersistedStore';
import { fitMapToProducts } from './mapCameraStore';
import { chooseRadar, endSampleMode, useSettingsStore } from './settingsStore';
import { overlaysSchema } from './storedSchemas';
import { showToast } from './toastStore';
import { getSavedVantage } from './vantageStore';

export const useOverlayStore = createPersistedStore('rainward.overlays', overlaysSchema);

function getActiveRadarId(): string | null {
  return getRadarSelection().activeProduct?.radar.id ?? null;
}

export function getListedOverlays(): ListedOverlay[] {
  return listOverlays(useOverlayStore.getState().overlays, getActiveRadarId());
}

function createOverlay(radarId: string): MapOverlay {
  return { radarId, addedAt: new Date().toISOString(), visible: true };
}

/** Stores the overlay, and names in a toast each radar of `previousOverlays` that is no longer on the map. */
function storeOverlay(radarId: string, previousOverlays: ListedOverlay[]): void {
  const { overlays, evictedOverlay } = addOverlay(
    useOverlayStore.getState().overlays,
    createOverlay(radarId),
    getActiveRadarId(),
  );
  useOverlayStore.setState({ overlays });

  const message = describeRemovals(
    evictedOverlay?.radarId,
    findRemovedRadarIds(previousOverlays, getListedOverlays()),
  );
  if (message) showToast(message);
}

export function showRadarOverlay(radarId: string): void {
  endSampleMode();
  storeOverlay(radarId, getListedOverlays());
}

export function activateRadar(radarId: string): void {
  const previousOverlays = getListedOverlays();
  chooseRadar(radarId);
  storeOverlay(radarId, previousOverlays);
}

export function fitMapToOverlays(): void {
  const rangeKm = useSettingsStore.getState().rangePreference;
  const overlays = getListedOverlays().filter(isOnMap);
  const { activeProduct } = getRadarSelection();
  fitMapToProducts(overlays.map((overlay) => getOverlayProduct(overlay, activeProduct, rangeKm)));
}

/** Fills the free slots with the radars nearest to the vantage point, or without one to the active radar. */
export function addNearbyOverlays(): void {
  const point = getSavedVantage() ?? getRadarSelection().activeProduct?.radar;
  if (!point) return;

  endSampleMode();
  // The nearest is added last, so that it is the last of them to be evicted.
  const nearbyOverlays = selectNearbyRadars(getListedOverlays(), point)
    .map(({ id }) => createOverlay(id))
    .reverse();
  useOverlayStore.setState(({ overlays }) => ({ overlays: [...overlays, ...nearbyOverlays] }));
  fitMapToOverlays();
}

export function hideRadarOverlay(radarId: string): void {
  useOverlayStore.setState(({ overlays }) => ({ overlays: setOverlayVisibility(overlays, radarId, false) }));
}

export function removeRadarOverlay(radarId: string): void {
  useOverlayStore.setState(({ overlays }) => ({ overlays: removeOverlay(overlays, radarId) }));
}

/** The active radar stays on the map for as long as it is active. */
export function clearOverlays(): void {
  useOverlayStore.setState({ overlays: [] });
}
