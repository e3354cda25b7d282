import type { SkImage } from '@shopify/react-native-skia';

import type { RainGrid } from '@/lib/rain/rainGrid';

import { createRainTexture } from './rainTexture';

export interface RainTextureCache {
  /** Creates the texture on first use. */
  getTexture: (grid: RainGrid) => SkImage;
  /** Replaces the grids that `ownerId` retains, and disposes each texture that loses its last owner. */
  retainTextures: (ownerId: string, grids: RainGrid[]) => void;
}

export function createRainTextureCache(normalise: boolean): RainTextureCache {
  const textureByGrid = new WeakMap<RainGrid, SkImage>();
  const gridsByOwnerId = new Map<string, RainGrid[]>();

  return {
    getTexture(grid) {
      const texture = textureByGrid.get(grid) ?? createRainTexture(grid, normalise);
      textureByGrid.set(grid, texture);
      return texture;
    },

    retainTextures(ownerId, grids) {
      const previousGrids = gridsByOwnerId.get(ownerId) ?? [];
      if (grids.length > 0) gridsByOwnerId.set(ownerId, grids);
      else gridsByOwnerId.delete(ownerId);

      const retainedGrids = [...gridsByOwnerId.values()].flat();
      for (const grid of previousGrids) {
        if (retainedGrids.includes(grid)) continue;
        textureByGrid.get(grid)?.dispose();
        textureByGrid.delete(grid);
      }
    },
  };
}
