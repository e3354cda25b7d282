import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useDependencies } from '@/lib/dependencies';
import { getMapImageFileName, getMapImageQuery, pruneMapImages } from '@/lib/frames/mapImageCache';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { type OverlayFeed, useOverlayFeeds } from './useOverlayFeeds';

export interface MapLayer extends OverlayFeed {
  /** Null while there is no frame, or its image is being rendered. */
  imageUri: string | null;
}

/** Loads and renders each overlay's newest frame while the map is visible, and deletes superseded images. */
export function useMapLayers(isMapVisible: boolean): MapLayer[] {
  const { mapImageStore } = useDependencies();
  const appearance = useSettingsStore(useShallow(({ normalise, opacityPct }) => ({ normalise, opacityPct })));
  const overlays = useOverlayFeeds({ isEnabled: isMapVisible });

  const requests = overlays.flatMap((overlay) => overlay.feed.frames.map((frame) => ({ overlay, frame })));
  const imageQueries = useQueries({
    queries: requests.map(({ overlay, frame }) => ({
      ...getMapImageQuery(mapImageStore, frame, appearance),
      enabled: isMapVisible && overlay.visible,
    })),
  });

  const canPrune =
    isMapVisible &&
    imageQueries.every((query) => !query.isFetching) &&
    overlays.every(({ feed }) => feed.status !== 'loading');
  // One string, so that the effect compares the names by value.
  const joinedFileNames = requests.map(({ frame }) => getMapImageFileName(frame, appearance)).join('/');
  useEffect(() => {
    if (canPrune) pruneMapImages(mapImageStore, joinedFileNames.split('/'));
  }, [canPrune, joinedFileNames, mapImageStore]);

  const imageQueryByRadarId = new Map(
    requests.map(({ overlay }, index) => [overlay.radarId, imageQueries[index]]),
  );
  return overlays.map((overlay) => {
    const imageQuery = imageQueryByRadarId.get(overlay.radarId);
    // A frame that could not be drawn must not look like a dry one.
    if (imageQuery?.isError)
      return { ...overlay, feed: { ...overlay.feed, frames: [], status: 'noData' }, imageUri: null };
    return { ...overlay, imageUri: imageQuery?.data ?? null };
  });
}
