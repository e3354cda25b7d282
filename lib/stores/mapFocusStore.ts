import { create } from 'zustand';

import { getSquareBounds } from '@/lib/geo/bounds';
import { getRegionAround, type MapRegion } from '@/lib/geo/mapRegion';
import type { RadarProduct } from '@/lib/radar/selectRadar';

/** Lets a sheet move the map that lies under it. */
export const useMapFocusStore = create<{ region: MapRegion | null }>(() => ({ region: null }));

export function focusMapOnProduct({ radar, rangeKm }: RadarProduct): void {
  useMapFocusStore.setState({ region: getRegionAround(radar, getSquareBounds(radar, rangeKm)) });
}
