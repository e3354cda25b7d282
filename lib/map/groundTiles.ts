import type { DecodedFrame, RadarFeed } from '@/lib/feed/radarFeed';

import type { Mosaic, MosaicSource } from './mosaic';
import { getGroundView, isProductInView } from './mosaicViews';

export interface GroundSource extends MosaicSource {
  frame: DecodedFrame;
}

/** The part of the mosaic that one radar's ground overlay draws. */
export interface GroundTile extends Mosaic {
  owner: GroundSource;
}

/** A tile that has been rendered. */
export interface GroundImage extends GroundSource {
  fileName: string;
  uri: string;
}

export function getGroundSources(feeds: RadarFeed[]): GroundSource[] {
  return feeds.flatMap(({ product, latestFrame, isStale }) =>
    latestFrame ? { product, frame: latestFrame, isStale } : [],
  );
}

/** The shorter range has the finer pixels. The id breaks a tie. */
function compareByPrecedence({ product: first }: GroundSource, { product: second }: GroundSource): number {
  return first.rangeKm - second.rangeKm || first.productId.localeCompare(second.productId);
}

/** Returns one tile for each source. Where tiles overlap, the first of them draws the mosaic of them all. */
export function planGroundTiles(sources: GroundSource[]): GroundTile[] {
  const sortedSources = [...sources].sort(compareByPrecedence);
  return sortedSources.map((owner) => {
    const view = getGroundView(owner.product);
    const overlappingSources = sortedSources.filter(({ product }) => isProductInView(product, view));
    const ownerIndex = overlappingSources.indexOf(owner);
    const excludedExtents = overlappingSources
      .slice(0, ownerIndex)
      .map(({ product }) => getGroundView(product).extent);
    return { owner, view, sources: overlappingSources.slice(ownerIndex), excludedExtents };
  });
}
