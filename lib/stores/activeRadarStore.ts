import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Failover } from '@/lib/feed/failover';
import { type RadarSelection, selectActiveRadar } from '@/lib/feed/radarSelection';
import type { LatLon } from '@/lib/geo/sphere';
import { getSelectionPoint } from '@/lib/radar/selectRadar';

import { useSettingsStore } from './settingsStore';
import { getSavedVantage } from './vantageStore';

interface ActiveRadarState {
  /** Where the vantage point was when the radar was last selected. */
  selectionPoint: LatLon | null;
  failover: Failover | null;
}

/** The history that the active radar depends on, besides the vantage point and the settings. It is not persisted. */
export const useActiveRadarStore = create<ActiveRadarState>(() => ({ selectionPoint: null, failover: null }));

export function setFailover(failover: Failover | null): void {
  if (!shallow(failover, useActiveRadarStore.getState().failover)) useActiveRadarStore.setState({ failover });
}

/** The equivalent of `useRadarSelection` for store actions. */
export function getRadarSelection(): RadarSelection {
  const { selectionPoint, failover } = useActiveRadarStore.getState();
  const point = getSelectionPoint(selectionPoint, getSavedVantage());
  return selectActiveRadar(point, useSettingsStore.getState(), failover);
}
