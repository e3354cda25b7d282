import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';

import { createRainTexture } from '@/lib/graphics/rainTexture';
import type { RainGrid } from '@/lib/rain/rainGrid';

export function useRainTexture(grid: RainGrid, normalise: boolean): SkImage {
  const texture = useMemo(() => createRainTexture(grid, normalise), [grid, normalise]);

  // The cleanup runs after the commit that replaced the prop; the native recording holds its own reference.
  useEffect(() => () => texture.dispose(), [texture]);

  return texture;
}
