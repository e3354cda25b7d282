import type { SkImage } from '@shopify/react-native-skia';

import type { RainGrid } from '@/lib/rain/rainGrid';

import { createRainTexture } from './rainTexture';

export interface RainTextureCache {
  /** Creates the texture on first use. */
  getTexture: (grid: RainGrid) => SkImage;
  /** Disposes the texture of every grid that is not in `grids`. */
  retainTextures: (grids: RainGrid[]) => void;
}

export function createRainTextureCache(normalise: boolean): RainTextureCache {
  const textureByGrid = new Map<RainGrid, SkImage>();

  return {
    getTexture(grid) {
      const texture = textureByGrid.get(grid) ?? createRainTexture(grid, normalise);
      textureByGrid.set(grid, texture);
      return texture;
    },

    retainTextures(grids) {
      for (const [grid, texture] of textureByGrid) {
        if (grids.includes(grid)) continue;
        texture.dispose();
        textureByGrid.delete(grid);
      }
    },
  };
}
