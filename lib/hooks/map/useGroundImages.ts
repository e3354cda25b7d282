import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '@/lib/dependencies';
import type { RadarFeed } from '@/lib/feed/radarFeed';
import { getGroundImagesQuery, pruneMapImages } from '@/lib/frames/mapImageCache';
import { getGroundSources, type GroundImage } from '@/lib/map/groundTiles';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { useRainAppearance } from './useRainAppearance';

/**
 * `load` makes the requests and renders the images, and `observe` follows the caller that does.
 * `idle` holds no image, because the system can delete its file.
 */
export type LoadMode = 'load' | 'observe' | 'idle';

interface GroundImagesState {
  /** The previous set stays until every image of the next is ready. Null if there are none. */
  groundImages: GroundImage[] | null;
  hasRenderingFailed: boolean;
}

/** Renders the latest frames of `feeds` and deletes superseded files. */
export function useGroundImages(feeds: RadarFeed[], mode: LoadMode): GroundImagesState {
  const { mapImageStore } = useDependencies();
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const sources = mode === 'idle' ? [] : getGroundSources(feeds);
  const { data, isFetching, isError } = useQuery({
    ...getGroundImagesQuery(mapImageStore, sources, useRainAppearance()),
    // When idle it resolves with no images, so that the next visit has no old ones as its placeholder.
    enabled: mode !== 'observe',
    placeholderData: (images) =>
      images?.every(({ frame }) => frame.isSample === isSample) ? images : undefined,
  });

  // A feed without its first frame may reuse a file from the previous launch.
  const canPrune = mode === 'load' && !isFetching && !feeds.some((feed) => feed.isAwaitingFirstFrame);
  useEffect(() => {
    if (canPrune && data) pruneMapImages(mapImageStore, data);
  }, [canPrune, data, mapImageStore]);

  return { groundImages: data?.length ? data : null, hasRenderingFailed: isError };
}
