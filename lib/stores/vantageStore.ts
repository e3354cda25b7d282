import type { Position } from '@/lib/geo/position';
import { selectSavedVantage } from '@/lib/location/vantage';

import { createPersistedStore } from './createPersistedStore';
import { useSettingsStore } from './settingsStore';
import { vantageSchema } from './storedSchemas';

/** Only `dispatchLocationEvent` writes it. */
export const useVantageStore = createPersistedStore('rainward.vantage', vantageSchema);

/** Returns the user's own vantage point, whether or not sample data is on. */
export function getSavedVantage(): Position | null {
  return selectSavedVantage(useVantageStore.getState(), useSettingsStore.getState().locationSource);
}
