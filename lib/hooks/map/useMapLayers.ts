import type { GroundImage } from '@/lib/map/groundTiles';
import type { MapLayer } from '@/lib/map/mapLayer';
import type { MercatorView } from '@/lib/map/mercatorView';
import { isOnMap } from '@/lib/map/overlays';

import { type LoadMode, useGroundImages } from './useGroundImages';
import { useOverlayFeeds } from './useOverlayFeeds';

interface MapLayers {
  /** One for each listed overlay, on the map or not. */
  layers: MapLayer[];
  groundImages: GroundImage[] | null;
}

/** With `screenView`, the radars in it load a whole loop, and the playback canvas replaces the ground images. */
export function useMapLayers(mode: LoadMode, screenView: MercatorView | null = null): MapLayers {
  const overlays = useOverlayFeeds(mode === 'load', screenView);
  const drawnFeeds = overlays.filter(isOnMap).map(({ feed }) => feed);
  const { groundImages, hasRenderingFailed } = useGroundImages(drawnFeeds, screenView ? 'idle' : mode);

  const layers = overlays.map<MapLayer>((overlay) => ({
    ...overlay,
    status: hasRenderingFailed ? 'noData' : overlay.feed.status,
  }));
  return { layers, groundImages };
}
