import { Skia } from '@shopify/react-native-skia';

import { classifyPixels } from '@/lib/rain/classifyPixels';
import type { RainGrid } from '@/lib/rain/rainGrid';
import { validateFramePng } from '@/lib/source/validateFramePng';

import { readRgbaBytes } from './rgbaPixels';

/** Throws unless `pngBytes` is a complete PNG in the Bureau's layout. */
export function decodeFrame(pngBytes: Uint8Array): RainGrid {
  // Skia decodes a damaged file without an error, and the lost rows would read as dry.
  validateFramePng(pngBytes);

  // Native Data.fromBytes copies the whole backing buffer, so it needs an array that owns its buffer.
  const data = Skia.Data.fromBytes(new Uint8Array(pngBytes));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error('Skia could not decode the PNG');
  try {
    return classifyPixels(readRgbaBytes(image));
  } finally {
    image.dispose();
  }
}
