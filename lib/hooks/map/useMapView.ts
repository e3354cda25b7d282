import { type RefObject, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import type { MapViewProps } from 'react-native-maps';

import type { MapHandle } from '@/lib/dependencies';
import type { MercatorView } from '@/lib/map/mercatorView';
import { dispatchMapCameraAction, releaseMapCamera } from '@/lib/stores/mapCameraStore';

import { useMapCamera } from './useMapCamera';
import { useScreenView } from './useScreenView';

interface MapViewBinding {
  /** For a view that has the same frame as the map. */
  containerProps: ViewProps;
  mapProps: MapViewProps & { ref: RefObject<MapHandle | null> };
  screenView: MercatorView | null;
  hasPlaybackStarted: boolean;
}

/** Connects the native map to the camera store and to playback, which ends when the map moves. */
export function useMapView(isVisible: boolean): MapViewBinding {
  const mapRef = useRef<MapHandle>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const isMapShown = isMapReady && isVisible;
  const initialRegion = useMapCamera(mapRef, isMapShown);
  const { screenView, isMeasuring, endPlayback, setMapSize } = useScreenView(mapRef, isMapShown);

  function handleMovement(): void {
    if (screenView) endPlayback();
  }

  return {
    containerProps: {
      onLayout: ({ nativeEvent }) => setMapSize(nativeEvent.layout),
      // A touch precedes a gesture's movement, so the canvas is removed before it can be misaligned.
      onTouchStart() {
        releaseMapCamera();
        endPlayback();
      },
    },
    mapProps: {
      ref: mapRef,
      initialRegion,
      onMapReady: () => setIsMapReady(true),
      onRegionChangeStart: handleMovement,
      onRegionChange: handleMovement,
      onRegionChangeComplete(region) {
        handleMovement();
        dispatchMapCameraAction({ type: 'updateRegion', region });
      },
    },
    screenView,
    hasPlaybackStarted: isMeasuring || screenView !== null,
  };
}
