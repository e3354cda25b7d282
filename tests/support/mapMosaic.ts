import { renderMosaicPng } from '@/lib/graphics/mosaic/renderMosaic';
import { readRgbaBytes } from '@/lib/graphics/rgbaPixels';
import { planGroundTiles } from '@/lib/map/groundTiles';
import { getExtentBounds } from '@/lib/map/mercatorView';

import { decodePng, readImagePixel } from './mapPixels';
import { projectToScreen } from './mapProjection';

export const OPAQUE_APPEARANCE = { normalise: false, opacityPct: 100 };

/** Returns `{ image, bounds }` for the ground overlay of each of `sources`. */
export function renderGroundOverlays(sources, appearance) {
  return planGroundTiles(sources).map((tile) => ({
    image: decodePng(renderMosaicPng(tile, { ...OPAQUE_APPEARANCE, ...appearance })),
    bounds: getExtentBounds(tile.view.extent),
  }));
}

/** Returns a function from a position to its pixel, for a canvas that draws `image` in `rect` over `region`. */
export function createCanvasReader({ image, rect }, region, size) {
  const bitmap = { width: image.width(), height: image.height(), data: readRgbaBytes(image) };
  return (point) => {
    const { x, y } = projectToScreen(region, point, size);
    return readImagePixel(bitmap, (x - rect.x) / rect.width, (y - rect.y) / rect.height);
  };
}
