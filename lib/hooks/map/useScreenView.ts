import { type RefObject, useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Size } from '@/lib/geo/rect';
import { type MapProjection, measureScreenView } from '@/lib/map/measureScreenView';
import type { MercatorView } from '@/lib/map/mercatorView';
import { releaseMapCamera, useMapCameraStore } from '@/lib/stores/mapCameraStore';
import { resetPlayback, usePlaybackStore } from '@/lib/stores/playbackStore';
import { showToast } from '@/lib/stores/toastStore';

const MEASUREMENT_INTERVAL_MS = 80;

interface ScreenViewState {
  /** Set from the start of playback until the map moves, also while paused on the newest step. */
  screenView: MercatorView | null;
  /** Playback has started, but the map has not yet been measured while stationary. */
  isMeasuring: boolean;
  endPlayback: () => void;
  setMapSize: (size: Size) => void;
}

/** Polls until two measurements are equal, because iOS omits the region events during an animation. */
async function measureStationaryView(
  map: MapProjection,
  size: Size,
  signal: AbortSignal,
): Promise<MercatorView | null> {
  const { region } = useMapCameraStore.getState();
  let previousView = await measureScreenView(map, region, size);
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, MEASUREMENT_INTERVAL_MS));
    const view = await measureScreenView(map, region, size);
    if (signal.aborted) return null;
    if (shallow(view.extent, previousView.extent)) return view;
    previousView = view;
  }
}

/** Measures the map when playback starts, so that a canvas can be aligned with it. */
export function useScreenView(mapRef: RefObject<MapProjection | null>, isMapShown: boolean): ScreenViewState {
  const isRequested = usePlaybackStore(({ isPlaying, cursorMs }) => isPlaying || cursorMs !== null);
  const [size, setSize] = useState<Size | null>(null);
  const [screenView, setScreenView] = useState<MercatorView | null>(null);
  if (screenView && !isMapShown) setScreenView(null);
  const isMeasuring = isMapShown && isRequested && !screenView;

  useEffect(() => {
    if (!isMeasuring || !mapRef.current || !size) return;
    const controller = new AbortController();
    // A following camera would move the map, and so end playback, when the user travels.
    releaseMapCamera();
    measureStationaryView(mapRef.current, size, controller.signal).then(
      (view) => view && setScreenView(view),
      (error) => {
        if (controller.signal.aborted) return;
        console.warn('measureScreenView failed:', error);
        resetPlayback();
        showToast('Couldn’t play on the map. Try again.');
      },
    );
    return () => controller.abort();
  }, [isMeasuring, mapRef, size]);

  return {
    screenView,
    isMeasuring,
    endPlayback() {
      resetPlayback();
      setScreenView(null);
    },
    setMapSize(nextSize) {
      setSize(nextSize);
      setScreenView(null);
    },
  };
}
