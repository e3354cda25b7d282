import { type FilterMode, ImageShader, MipmapMode } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import type { DecodedFrame } from '@/lib/feed/radarFeed';
import { useRainTexture } from '@/lib/hooks/ar/useRainTexture';
import type { RainGrid } from '@/lib/rain/rainGrid';
import { useSettingsStore } from '@/lib/stores/settingsStore';

interface RainTextureProps {
  grid: RainGrid;
  /** The frames whose textures are kept for playback. */
  loopFrames: DecodedFrame[];
  filter: FilterMode;
}

/** A canvas commits its children later than their parent, so a child must retain and release the texture. */
export function RainTexture({ grid, loopFrames, filter }: RainTextureProps): ReactNode {
  const normalise = useSettingsStore((settings) => settings.normalise);
  const texture = useRainTexture(grid, loopFrames, normalise);
  return <ImageShader image={texture} tx="decal" ty="decal" sampling={{ filter, mipmap: MipmapMode.None }} />;
}
