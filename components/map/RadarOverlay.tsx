import { type ReactNode, useState } from 'react';
import { PixelRatio, Platform } from 'react-native';

import { type ColorName, colors } from '@/constants/theme';
import type { MapComponents } from '@/lib/dependencies';
import type { DecodedFrame, FeedStatus } from '@/lib/feed/radarFeed';
import { toMapCoordinate } from '@/lib/geo/mapRegion';
import type { MapLayer } from '@/lib/hooks/map/useMapLayers';

import { GroundOverlay } from './GroundOverlay';

/** Only a light circle means that its empty parts are dry. */
const CIRCLE_COLOR_BY_STATUS: Record<FeedStatus, ColorName> = {
  current: 'text',
  loading: 'track',
  stale: 'warning',
  offline: 'warning',
  noData: 'danger',
};

/** 1 pt. Android takes `strokeWidth` in physical pixels. */
const CIRCLE_STROKE_WIDTH = Platform.OS === 'android' ? PixelRatio.get() : 1;

interface RadarOverlayProps {
  map: MapComponents;
  layer: MapLayer;
  isShown: boolean;
}

/** Keeps a product's previous image while `imageUri` is being rendered, so that the radar does not flash dry. */
function useShownImageUri(frame: DecodedFrame | undefined, imageUri: string | null): string | null {
  const productKey = frame && `${frame.productId}-${frame.isSample}`;
  const [previous, setPrevious] = useState({ productKey, uri: imageUri });

  const retainedUri = productKey === previous.productKey ? previous.uri : null;
  const uri = frame ? (imageUri ?? retainedUri) : null;
  if (productKey !== previous.productKey || uri !== previous.uri) setPrevious({ productKey, uri });
  return uri;
}

/** One radar's image and range circle. It adds no view, so both are direct children of the native map. */
export function RadarOverlay({ map, layer, isShown }: RadarOverlayProps): ReactNode {
  const { product, frames, status } = layer.feed;
  const imageUri = useShownImageUri(isShown ? frames.at(-1) : undefined, layer.imageUri);

  return (
    <>
      <GroundOverlay map={map} product={product} imageUri={imageUri} />
      {isShown && (
        <map.Circle
          center={toMapCoordinate(product.radar)}
          radius={product.rangeKm * 1000}
          strokeWidth={CIRCLE_STROKE_WIDTH}
          strokeColor={colors[CIRCLE_COLOR_BY_STATUS[status]]}
          fillColor="transparent"
        />
      )}
    </>
  );
}
