import { getSquareBounds } from '@/lib/geo/bounds';
import { projectMercator } from '@/lib/geo/mercator';
import { getBoundingRect, intersectRects, roundRectOutward, type Size, uniteRects } from '@/lib/geo/rect';
import { EARTH_RADIUS_KM } from '@/lib/geo/sphere';
import { GRID_CENTRE, type GridGeometry } from '@/lib/rain/gridProjection';

import type { MercatorView } from './mercatorView';

/** At the equator. Web Mercator stretches it to 2 at Brisbane and 2.4 at Hobart. */
const PIXELS_PER_CELL = 1.75;

/** Every product's range divides it. */
const MAX_RANGE_KM = 512;

/** Keeps the task that draws a playback step close to the one that draws and encodes a ground image. */
export const MAX_PLAYBACK_PIXEL_COUNT = 500_000;

function getGroundScale(rangeKm: number): number {
  return (PIXELS_PER_CELL * GRID_CENTRE * EARTH_RADIUS_KM) / rangeKm;
}

/**
 * Returns the view of a product's ground image, which encloses its grid. Its edges lie between the pixels of
 * every other ground image, so that the images meet without a gap or an overlap.
 */
export function getGroundView({ radar, rangeKm }: GridGeometry): MercatorView {
  const { boundsNE, boundsSW } = getSquareBounds(radar, rangeKm);
  const extent = getBoundingRect([boundsNE, boundsSW].map(projectMercator));
  return {
    extent: roundRectOutward(extent, 1 / getGroundScale(MAX_RANGE_KM)),
    scale: getGroundScale(rangeKm),
  };
}

export function isProductInView(product: GridGeometry, view: MercatorView): boolean {
  return intersectRects(getGroundView(product).extent, view.extent) !== null;
}

function getArea({ width, height }: Size): number {
  return width * height;
}

/** Returns the view of one image for the parts of `products` on the screen, or null if there are none. */
export function getPlaybackView(products: GridGeometry[], screenView: MercatorView): MercatorView | null {
  const groundViews = products.map(getGroundView);
  const visibleExtents = groundViews.flatMap((view) => intersectRects(view.extent, screenView.extent) ?? []);
  if (visibleExtents.length === 0) return null;

  const extent = uniteRects(visibleExtents);
  const groundScale = Math.max(...groundViews.map(({ scale }) => scale));
  // A pixel is drawn once for each radar that overlaps it.
  const drawnArea = visibleExtents.reduce((sum, visibleExtent) => sum + getArea(visibleExtent), 0);
  const maxScale = Math.sqrt(MAX_PLAYBACK_PIXEL_COUNT / Math.max(drawnArea, getArea(extent)));
  const scale = Math.min(groundScale, maxScale);
  return { extent: roundRectOutward(extent, 1 / scale), scale };
}
