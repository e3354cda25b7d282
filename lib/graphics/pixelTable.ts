import type { LevelColor } from '@/lib/rain/palette';

import { BYTES_PER_PIXEL } from './rgbaPixels';

const PIXEL_TABLE_SIZE = 256;

/** Returns the RGBA pixel for each byte value. A value without a color is transparent. */
export function createPixelTable(getColor: (value: number) => LevelColor | undefined): Uint32Array {
  const bytes = new Uint8Array(PIXEL_TABLE_SIZE * BYTES_PER_PIXEL);
  for (let value = 0; value < PIXEL_TABLE_SIZE; value++) {
    const color = getColor(value);
    if (!color) continue;
    // Unpremultiplied, linear filtering would blend in the black of dry cells and darken the edges of rain.
    const premultipliedRgba = [...color.rgb, 255].map((channel) => Math.round(channel * color.alpha));
    bytes.set(premultipliedRgba, value * BYTES_PER_PIXEL);
  }
  return new Uint32Array(bytes.buffer);
}
