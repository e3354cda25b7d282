import { type RefObject, useEffect, useRef, useState } from 'react';

import type { MapHandle } from '@/lib/dependencies';
import type { MapRegion } from '@/lib/geo/mapRegion';
import { dispatchMapCameraAction, useMapCameraStore } from '@/lib/stores/mapCameraStore';

interface MapCameraProps {
  ref: RefObject<MapHandle | null>;
  initialRegion: MapRegion;
  onMapReady: () => void;
  onRegionChangeComplete: (region: MapRegion) => void;
}

/** Returns the `MapView` props that connect it to the camera store. */
export function useMapCamera(isVisible: boolean): MapCameraProps {
  const { mode, region } = useMapCameraStore();
  const mapRef = useRef<MapHandle>(null);
  const [isMapReady, setIsMapReady] = useState(false);

  // Until the map is ready, Android drops `animateToRegion`, and both platforms take the latest `initialRegion`.
  useEffect(() => {
    if (isMapReady && isVisible && mode !== 'free') mapRef.current?.animateToRegion(region);
  }, [isMapReady, isVisible, mode, region]);

  return {
    ref: mapRef,
    initialRegion: region,
    onMapReady: () => setIsMapReady(true),
    onRegionChangeComplete: (shownRegion) =>
      dispatchMapCameraAction({ type: 'updateRegion', region: shownRegion }),
  };
}
