import { create } from 'zustand';

import { getSquareBounds } from '@/lib/geo/bounds';
import { getRegionAround, type MapRegion } from '@/lib/geo/mapRegion';
import type { LatLon } from '@/lib/geo/sphere';
import type { RadarProduct } from '@/lib/radar/selectRadar';

interface MapCameraState {
  /** What the map last showed. The map is unmounted while hidden, and reopens here. */
  lastRegion: MapRegion | null;
  /** The vantage point that the map last saw, to within 5 km. */
  lastVantage: LatLon | null;
  /** The active product that the map last saw. */
  lastProductId: string | undefined;
  /** Lets a sheet move the map that lies under it. */
  focusedRegion: MapRegion | null;
}

export const useMapCameraStore = create<MapCameraState>(() => ({
  lastRegion: null,
  lastVantage: null,
  lastProductId: undefined,
  focusedRegion: null,
}));

export function focusMapOnProduct({ radar, rangeKm }: RadarProduct): void {
  useMapCameraStore.setState({ focusedRegion: getRegionAround(radar, getSquareBounds(radar, rangeKm)) });
}
