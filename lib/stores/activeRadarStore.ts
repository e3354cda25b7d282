import { create } from 'zustand';

import type { LatLon } from '@/lib/geo/sphere';
import { type Radar, RADARS } from '@/lib/radar/catalogue';
import { getSelectionPoint, selectRadar } from '@/lib/radar/selectRadar';

import { useSettingsStore } from './settingsStore';
import { getSavedVantage, useVantageStore } from './vantageStore';

interface ActiveRadarState {
  /** Where the vantage point was when the radar was last selected. */
  selectionPoint: LatLon | null;
  /** The user's own radar, whether or not sample data is on. */
  radar: Radar | null;
}

function selectActiveRadar(previousPoint: LatLon | null): ActiveRadarState {
  const selectionPoint = getSelectionPoint(previousPoint, getSavedVantage());
  return { selectionPoint, radar: selectRadar(RADARS, selectionPoint, useSettingsStore.getState()) };
}

export const useActiveRadarStore = create<ActiveRadarState>(() => selectActiveRadar(null));

function updateActiveRadar(): void {
  useActiveRadarStore.setState(({ selectionPoint }) => selectActiveRadar(selectionPoint));
}

useSettingsStore.subscribe(updateActiveRadar);
useVantageStore.subscribe(updateActiveRadar);
