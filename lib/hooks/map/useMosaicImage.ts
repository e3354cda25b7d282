import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';

import { createMosaicCache } from '@/lib/graphics/mosaic/mosaicCache';
import type { Mosaic } from '@/lib/map/mosaic';

import { useRainAppearance } from './useRainAppearance';

/** Returns the image of the step at `stepIndex`. A step is drawn when first shown, and kept while it is in `steps`. */
export function useMosaicImage(steps: Mosaic[], stepIndex: number): SkImage | null {
  const appearance = useRainAppearance();
  const cache = useMemo(() => createMosaicCache(appearance), [appearance]);

  // Both run after the canvas has received its new children; the native recording holds its own reference.
  useEffect(() => cache.retainImages(steps), [cache, steps]);
  useEffect(() => () => cache.retainImages([]), [cache]);

  return steps.length > 0 ? cache.getImage(steps[stepIndex]) : null;
}
