import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { MapComponents } from '@/lib/dependencies';
import { getSquareBounds } from '@/lib/geo/bounds';
import type { RadarProduct } from '@/lib/radar/selectRadar';

/** A PNG of one transparent pixel. */
export const TRANSPARENT_IMAGE_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAACklEQVR4AWMAAQAABQABNtCI3QAAAABJRU5ErkJggg==';

interface GroundOverlayProps {
  map: MapComponents;
  product: RadarProduct;
  /** Null draws nothing. */
  imageUri: string | null;
}

/**
 * iOS leaks the image of an unmounted overlay, so one view serves a product and its image changes.
 * Android does not cancel an image load, so an older load could finish last: each image has its own view.
 */
export function GroundOverlay({ map, product, imageUri }: GroundOverlayProps): ReactNode {
  const isViewReused = Platform.OS === 'ios';
  if (imageUri === null && !isViewReused) return null;

  const { boundsNE, boundsSW } = getSquareBounds(product.radar, product.rangeKm);
  return (
    <map.Overlay
      key={isViewReused ? product.productId : imageUri}
      image={{ uri: imageUri ?? TRANSPARENT_IMAGE_URI }}
      bounds={[
        [boundsNE.lat, boundsNE.lon],
        [boundsSW.lat, boundsSW.lon],
      ]}
    />
  );
}
