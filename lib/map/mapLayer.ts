import { LOOP_FRAME_COUNT } from '@/lib/feed/frameLoop';
import type { FeedStatus, RadarFeed } from '@/lib/feed/radarFeed';
import { TRACKED_FRAME_COUNT } from '@/lib/nowcast/motionTracking';
import type { RadarProduct } from '@/lib/radar/selectRadar';

import type { MercatorView } from './mercatorView';
import type { MosaicSource } from './mosaic';
import { isProductInView } from './mosaicViews';
import { isOnMap, type ListedOverlay } from './overlays';

/** A listed overlay with its data. */
export interface MapLayer extends ListedOverlay {
  feed: RadarFeed;
  /** It has no meaning while the overlay is off the map. */
  status: FeedStatus;
}

export interface LoadProgress {
  loadedCount: number;
  totalCount: number;
}

/** `screenView` is null unless the map is playing. The active radar's forecast needs more than one frame. */
export function getLayerFrameCount(
  overlay: ListedOverlay,
  product: RadarProduct,
  screenView: MercatorView | null,
): number {
  if (!isOnMap(overlay)) return 0;
  if (screenView && isProductInView(product, screenView)) return LOOP_FRAME_COUNT;
  return overlay.state === 'active' ? TRACKED_FRAME_COUNT : 1;
}

/** An empty area inside a `current` outline means dry, so the status is `loading` until a current frame is drawn. */
export function getOutlineStatus(status: FeedStatus, drawnSource: MosaicSource | undefined): FeedStatus {
  const isCurrentFrameDrawn = drawnSource?.frame && !drawnSource.isStale;
  return status === 'current' && !isCurrentFrameDrawn ? 'loading' : status;
}

/** Counts frames during playback, and otherwise radars. Returns null when nothing is loading. */
export function getLoadProgress(layers: MapLayer[], isPlayback: boolean): LoadProgress | null {
  let loadedCount = 0;
  let pendingCount = 0;
  for (const { feed, status } of layers) {
    loadedCount += isPlayback ? feed.frames.length : Number(status !== 'loading');
    pendingCount += isPlayback ? feed.pendingFrameCount : Number(status === 'loading');
  }
  return pendingCount > 0 ? { loadedCount, totalCount: loadedCount + pendingCount } : null;
}
