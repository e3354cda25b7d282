import { type RefObject, useEffect } from 'react';

import type { MapHandle } from '@/lib/dependencies';
import type { MapRegion } from '@/lib/map/mapRegion';
import { useMapCameraStore } from '@/lib/stores/mapCameraStore';

/**
 * Moves the map to the camera store's region, and returns that region for `initialRegion`.
 * Until the map is ready, Android drops `animateToRegion`, and both platforms take the latest `initialRegion`.
 */
export function useMapCamera(mapRef: RefObject<MapHandle | null>, isMapShown: boolean): MapRegion {
  const { mode, region } = useMapCameraStore();

  useEffect(() => {
    if (isMapShown && mode !== 'free') mapRef.current?.animateToRegion(region);
  }, [isMapShown, mapRef, mode, region]);

  return region;
}
