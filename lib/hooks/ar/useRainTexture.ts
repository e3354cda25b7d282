import type { SkImage } from '@shopify/react-native-skia';
import { useId, useLayoutEffect } from 'react';

import type { DecodedFrame } from '@/lib/feed/radarFeed';
import { createRainTextureCache } from '@/lib/graphics/rainTextureCache';
import type { RainGrid } from '@/lib/rain/rainGrid';

const standardCache = createRainTextureCache(false);
const normalisedCache = createRainTextureCache(true);

/** Returns the texture of `grid`. Every canvas shares it, and it is kept while its frame is in `loopFrames`. */
export function useRainTexture(grid: RainGrid, loopFrames: DecodedFrame[], normalise: boolean): SkImage {
  const cache = normalise ? normalisedCache : standardCache;
  const ownerId = useId();

  // Layout effects, so that no other canvas can release a texture before this one has retained it.
  // The previous native recording holds its own reference to a texture that is disposed here.
  useLayoutEffect(
    () => cache.retainTextures(ownerId, [grid, ...loopFrames.map((frame) => frame.grid)]),
    [cache, grid, loopFrames, ownerId],
  );
  useLayoutEffect(() => () => cache.retainTextures(ownerId, []), [cache, ownerId]);

  return cache.getTexture(grid);
}
