import { type ReactNode, useState } from 'react';

import { type ColorName, colors } from '@/constants/theme';
import type { MapComponents } from '@/lib/dependencies';
import type { FeedStatus } from '@/lib/feed/radarFeed';
import { getSquareBounds } from '@/lib/geo/bounds';
import { toMapCoordinate } from '@/lib/geo/mapRegion';
import type { MapLayer } from '@/lib/hooks/map/useMapLayers';
import type { RadarProduct } from '@/lib/radar/selectRadar';

/** Only a light circle means that its empty parts are dry. */
const CIRCLE_COLOR_BY_STATUS: Record<FeedStatus, ColorName> = {
  current: 'text',
  loading: 'track',
  stale: 'warning',
  offline: 'warning',
  noData: 'danger',
};

interface RainImageProps {
  map: MapComponents;
  product: RadarProduct;
  imageUri: string | null;
}

function RainImage({ map, product, imageUri }: RainImageProps): ReactNode {
  // The previous image stays while the next is rendered, so that the radar does not flash dry.
  const [shownUri, setShownUri] = useState(imageUri);
  if (imageUri !== null && imageUri !== shownUri) setShownUri(imageUri);
  if (shownUri === null) return null;

  const { boundsNE, boundsSW } = getSquareBounds(product.radar, product.rangeKm);
  return (
    <map.Overlay
      // Neither platform cancels an image load, so an older load could finish last on a reused view.
      key={shownUri}
      image={{ uri: shownUri }}
      bounds={[
        [boundsNE.lat, boundsNE.lon],
        [boundsSW.lat, boundsSW.lon],
      ]}
    />
  );
}

/** One radar's image and range circle. It adds no view, so both are direct children of the native map. */
export function RadarLayer({ map, layer }: { map: MapComponents; layer: MapLayer }): ReactNode {
  const { product, frames, status } = layer.feed;
  const frame = frames.at(-1);

  return (
    <>
      {frame && (
        <RainImage
          key={`${frame.productId}-${frame.isSample}`}
          map={map}
          product={frame.product}
          imageUri={layer.imageUri}
        />
      )}
      <map.Circle
        center={toMapCoordinate(product.radar)}
        radius={product.rangeKm * 1000}
        strokeWidth={1}
        strokeColor={colors[CIRCLE_COLOR_BY_STATUS[status]]}
        fillColor="transparent"
      />
    </>
  );
}
