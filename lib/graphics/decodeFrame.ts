import { Skia } from '@shopify/react-native-skia';

import { classifyPixels } from '@/lib/rain/classifyPixels';
import type { RainGrid } from '@/lib/rain/rainGrid';
import { sanitiseFramePng } from '@/lib/source/sanitiseFramePng';

import { readRgbaBytes } from './rgbaPixels';

/** Gives `pngBytes` to Skia as they are. The app must use `decodeFrame`, because Skia accepts damaged files. */
export function decodeUncheckedPng(pngBytes: Uint8Array): RainGrid {
  const data = Skia.Data.fromBytes(pngBytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error('Skia could not decode the PNG');
  try {
    return classifyPixels(readRgbaBytes(image));
  } finally {
    image.dispose();
  }
}

/** Throws unless `pngBytes` is a complete PNG in the Bureau's layout. */
export function decodeFrame(pngBytes: Uint8Array): RainGrid {
  return decodeUncheckedPng(sanitiseFramePng(pngBytes));
}
