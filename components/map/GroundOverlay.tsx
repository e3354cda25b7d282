import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { MapComponents } from '@/lib/dependencies';
import { useDelayedRemoval } from '@/lib/hooks/map/useDelayedRemoval';
import { assignImageBuffers, EMPTY_IMAGE_BUFFERS } from '@/lib/map/imageBuffers';
import { getExtentBounds } from '@/lib/map/mercatorView';
import { getGroundView } from '@/lib/map/mosaicViews';
import type { RadarProduct } from '@/lib/radar/selectRadar';

/** A PNG of one transparent pixel. */
export const TRANSPARENT_IMAGE_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAACklEQVR4AWMAAQAABQABNtCI3QAAAABJRU5ErkJggg==';

/**
 * iOS never frees an unmounted overlay, so a view stays mounted and its image changes.
 * Android does not cancel an image load, so an older load could finish last: each image has its own view.
 */
const IS_VIEW_REUSED = Platform.OS === 'ios';

interface GroundOverlayProps {
  map: MapComponents;
  product: RadarProduct;
  /** Null draws nothing. */
  imageUri: string | null;
  /** The previous image, which stays until `imageUri` has loaded. */
  loadedUri: string | null;
}

/** A native overlay is blank while its image changes, which would look dry, so a product alternates between two. */
export function GroundOverlay({ map, product, imageUri, loadedUri }: GroundOverlayProps): ReactNode {
  const [previousBuffers, setPreviousBuffers] = useState(EMPTY_IMAGE_BUFFERS);
  const buffers = assignImageBuffers(previousBuffers, imageUri, loadedUri, {
    canReuseBuffer: IS_VIEW_REUSED,
  });
  if (!shallow(buffers, previousBuffers)) setPreviousBuffers(buffers);

  const usedIndexes = buffers.flatMap((uri, index) => (IS_VIEW_REUSED || uri !== null ? index : []));
  const mountedIndexes = useDelayedRemoval(usedIndexes, String);

  const { boundsNE, boundsSW } = getExtentBounds(getGroundView(product).extent);
  return mountedIndexes.map((index) => (
    <map.Overlay
      key={index}
      image={{ uri: buffers[index] ?? TRANSPARENT_IMAGE_URI }}
      bounds={[
        [boundsNE.lat, boundsNE.lon],
        [boundsSW.lat, boundsSW.lon],
      ]}
    />
  ));
}
