import type { SkImage } from '@shopify/react-native-skia';

import { SHAFT_BEARING_COUNT, type ShaftDistances } from '@/lib/sky/rainShafts';

import { createRgbaImage } from './rgbaPixels';

const NO_SHAFT_PIXEL = [255, 0, 0, 255];

/**
 * Returns one row of pixels, clockwise from north. Red is the distance in cells at which the shaft starts, and
 * green is 255 where there is one. The caller disposes the image.
 */
export function createShaftTexture(distances: ShaftDistances): SkImage {
  const bytes = distances.flatMap((distance) =>
    distance === null ? NO_SHAFT_PIXEL : [distance, 255, 0, 255],
  );
  return createRgbaImage(new Uint8Array(bytes).buffer, SHAFT_BEARING_COUNT);
}
