import { useQueries, type UseQueryResult } from '@tanstack/react-query';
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

/** A frame that is not drawn must not look like a dry one, so a layer without an image is never `current`. */
function buildMapLayer(overlay: OverlayFeed, imageQuery: UseQueryResult<string> | undefined): MapLayer {
  const { feed } = overlay;
  const layer = { ...overlay, imageUri: null };
  if (!imageQuery || !overlay.visible) return layer;
  if (imageQuery.isSuccess) return { ...layer, imageUri: imageQuery.data };
  if (imageQuery.isError)
    return { ...layer, feed: { ...feed, frames: [], latestFrame: null, status: 'noData' } };
  return feed.status === 'current' ? { ...layer, feed: { ...feed, status: 'loading' } } : layer;
}

/**
 * In `load` mode, loads and renders each overlay's newest frame, and deletes superseded images.
 * `observe` follows the caller that loads. `idle` holds no image, because the system can delete its file.
 */
export function useMapLayers(mode: 'load' | 'observe' | 'idle'): MapLayer[] {
  const { mapImageStore } = useDependencies();
  const appearance = useSettingsStore(useShallow(({ normalise, opacityPct }) => ({ normalise, opacityPct })));
  const overlays = useOverlayFeeds({ isEnabled: mode === 'load' });

  const requests = (mode === 'idle' ? [] : overlays).flatMap((overlay) =>
    overlay.feed.frames.map((frame) => ({ overlay, frame })),
  );
  const imageQueries = useQueries({
    queries: requests.map(({ overlay, frame }) => ({
      ...getMapImageQuery(mapImageStore, frame, appearance),
      enabled: mode === 'load' && overlay.visible,
    })),
  });

  const canPrune =
    mode === 'load' &&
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
  return overlays.map((overlay) => buildMapLayer(overlay, imageQueryByRadarId.get(overlay.radarId)));
}
