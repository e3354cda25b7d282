import type { DecodedFrame } from '@/lib/feed/radarFeed';
import type { Rect } from '@/lib/geo/rect';
import type { RadarProduct } from '@/lib/radar/selectRadar';
import { getFrameKey } from '@/lib/source/frameKey';

import type { MercatorView } from './mercatorView';
import type { RainAppearance } from './mosaicRanks';

/** What one radar contributes to a mosaic. */
export interface MosaicSource {
  product: RadarProduct;
  /** Null draws the product's coverage as unknown. */
  frame: DecodedFrame | null;
  /** A stale frame is faded, and is not drawn where a current one has coverage. */
  isStale: boolean;
}

/** Several radars as one image. */
export interface Mosaic {
  sources: MosaicSource[];
  view: MercatorView;
  /** These areas stay transparent. */
  excludedExtents?: Rect[];
}

export function getSourcesKey(sources: MosaicSource[], { normalise, opacityPct }: RainAppearance): string {
  const sourceKeys = sources.map(({ product, frame, isStale }) =>
    [product.productId, frame && getFrameKey(frame), isStale].join(),
  );
  return [normalise, opacityPct, ...sourceKeys.sort()].join('/');
}

/** Returns a key that changes whenever the pixels of `mosaic` would. */
export function getMosaicKey({ sources, view, excludedExtents }: Mosaic, appearance: RainAppearance): string {
  return JSON.stringify([getSourcesKey(sources, appearance), view, excludedExtents]);
}
