import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';

import type { DecodedFrame } from '@/lib/feed/radarFeed';
import { createRainTextureCache } from '@/lib/graphics/rainTextureCache';
import type { RainGrid } from '@/lib/rain/rainGrid';

/** Returns the texture of `grid`, and keeps it while its frame is in `loopFrames`, so that playback reuses it. */
export function useRainTexture(grid: RainGrid, loopFrames: DecodedFrame[], normalise: boolean): SkImage {
  const cache = useMemo(() => createRainTextureCache(normalise), [normalise]);

  // Both run after the commit that replaced the prop; the native recording holds its own reference.
  useEffect(
    () => cache.retainTextures([grid, ...loopFrames.map((frame) => frame.grid)]),
    [cache, grid, loopFrames],
  );
  useEffect(() => () => cache.retainTextures([]), [cache]);

  return cache.getTexture(grid);
}
