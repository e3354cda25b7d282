import type { SkImage } from '@shopify/react-native-skia';

import { getMosaicKey, type Mosaic } from '@/lib/map/mosaic';
import type { RainAppearance } from '@/lib/map/mosaicRanks';

import { renderMosaic } from './renderMosaic';

interface MosaicCache {
  /** Renders the mosaic on first use. */
  getImage: (mosaic: Mosaic) => SkImage;
  /** Disposes every other image. */
  retainImages: (mosaics: Mosaic[]) => void;
}

export function createMosaicCache(appearance: RainAppearance): MosaicCache {
  const imageByKey = new Map<string, SkImage>();

  return {
    getImage(mosaic) {
      const key = getMosaicKey(mosaic, appearance);
      const image = imageByKey.get(key) ?? renderMosaic(mosaic, appearance);
      imageByKey.set(key, image);
      return image;
    },

    retainImages(mosaics) {
      const retainedKeys = mosaics.map((mosaic) => getMosaicKey(mosaic, appearance));
      for (const [key, image] of imageByKey) {
        if (retainedKeys.includes(key)) continue;
        image.dispose();
        imageByKey.delete(key);
      }
    },
  };
}
