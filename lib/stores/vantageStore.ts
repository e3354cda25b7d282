import type { DeviceLocationSource, LocationSource, Position } from '@/lib/geo/position';
import type { LatLon } from '@/lib/geo/sphere';

import { createPersistedStore } from './createPersistedStore';
import { patchSettings, useSettingsStore } from './settingsStore';
import { vantageSchema, type VantageState } from './storedSchemas';

export const useVantageStore = createPersistedStore('rainward.vantage', vantageSchema);

export function selectSavedVantage(state: VantageState, locationSource: LocationSource): Position | null {
  return locationSource === 'manual' ? state.manualPosition : state.lastDevicePosition;
}

/** Returns the user's own vantage point, whether or not sample data is on. */
export function getSavedVantage(): Position | null {
  return selectSavedVantage(useVantageStore.getState(), useSettingsStore.getState().locationSource);
}

function saveManualPosition({ lat, lon }: LatLon): void {
  useVantageStore.setState({
    manualPosition: { lat, lon, accuracyM: null, updatedAt: new Date().toISOString() },
  });
}

/** Choosing a position ends sample mode. */
export function setManualVantage(point: LatLon): void {
  saveManualPosition(point);
  patchSettings({ locationSource: 'manual', sampleData: false });
}

/** Keeps the current vantage point. */
export function switchToManual({ isAwaitingPermission }: { isAwaitingPermission: boolean }): void {
  const vantage = getSavedVantage();
  if (vantage) saveManualPosition(vantage);
  useVantageStore.setState({ isAwaitingPermission });
  patchSettings({ locationSource: 'manual' });
}

/** Unless `isAvailable`, the mode is Manual until `source` can be used. */
export function switchToDeviceSource(
  source: DeviceLocationSource,
  { isAvailable }: { isAvailable: boolean },
): void {
  useVantageStore.setState({ lastDeviceLocationSource: source, isAwaitingPermission: false });
  if (isAvailable) patchSettings({ locationSource: source });
  else switchToManual({ isAwaitingPermission: true });
}

/** Ignores a position older than the saved one, unless a clock change has put the saved one in the future. */
export function recordDevicePosition(position: Position): void {
  const { lastDevicePosition } = useVantageStore.getState();
  const savedAtMs = lastDevicePosition ? Date.parse(lastDevicePosition.updatedAt) : -Infinity;
  if (Date.parse(position.updatedAt) >= savedAtMs || savedAtMs > Date.now()) {
    useVantageStore.setState({ lastDevicePosition: position });
  }
}
