import { useEffect, useState } from 'react';

import type { GroundImage } from '@/lib/map/groundTiles';

/** A native overlay sends no event when its file has loaded. */
export const IMAGE_LOAD_DELAY_MS = 250;

/** Returns the latest `images` that the native overlays have had time to load. Null takes effect at once. */
export function useLoadedImages(images: GroundImage[] | null): GroundImage[] {
  const [loadedImages, setLoadedImages] = useState<GroundImage[] | null>(null);
  if (!images && loadedImages) setLoadedImages(null);

  useEffect(() => {
    const timer = setTimeout(() => setLoadedImages(images), IMAGE_LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [images]);

  return loadedImages ?? [];
}
