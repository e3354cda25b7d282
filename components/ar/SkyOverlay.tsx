import { Canvas, Fill, ImageShader, Shader } from '@shopify/react-native-skia';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import type { CameraAttitude } from '@/lib/attitude/types';
import type { DecodedFrame } from '@/lib/feed/radarFeed';
import { createMatrix3 } from '@/lib/geo/matrix';
import { getSkyUniforms, SKY_SHADER, SKY_TEXTURE_SAMPLING } from '@/lib/graphics/skyShader';
import { useRainTexture } from '@/lib/hooks/ar/useRainTexture';
import type { RainGrid } from '@/lib/rain/rainGrid';
import type { RainSampler } from '@/lib/rain/rainSampler';
import type { Viewport } from '@/lib/rain/skyProjection';
import { useSettingsStore } from '@/lib/stores/settingsStore';

/** The camera points at the ground, so nothing is drawn while the attitude is unknown. */
const CAMERA_DOWN_MATRIX = createMatrix3();

interface SkyOverlayProps {
  sampler: RainSampler;
  /** The frames whose textures are kept for playback. */
  loopFrames: DecodedFrame[];
  attitude: SharedValue<CameraAttitude | null>;
  viewport: Viewport;
}

interface RainTextureProps {
  grid: RainGrid;
  loopFrames: DecodedFrame[];
  normalise: boolean;
}

/** The canvas commits its children later than their parent, so only a child knows when a texture is unused. */
function RainTexture({ grid, loopFrames, normalise }: RainTextureProps): ReactNode {
  const texture = useRainTexture(grid, loopFrames, normalise);
  return <ImageShader image={texture} tx="decal" ty="decal" sampling={SKY_TEXTURE_SAMPLING} />;
}

export const SkyOverlay = memo(function SkyOverlay({
  sampler,
  loopFrames,
  attitude,
  viewport,
}: SkyOverlayProps): ReactNode {
  const { virtualHeightM, opacityPct, normalise } = useSettingsStore();
  const sceneUniforms = useMemo(
    () => getSkyUniforms({ groundToCell: sampler.groundToCell, viewport, virtualHeightM, opacityPct }),
    [opacityPct, sampler, viewport, virtualHeightM],
  );
  const uniforms = useDerivedValue(() => ({
    ...sceneUniforms,
    screenToEnu: attitude.get()?.screenToEnu ?? CAMERA_DOWN_MATRIX,
  }));

  return (
    <Canvas testID="sky-overlay" colorSpace="srgb" pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Fill>
        <Shader source={SKY_SHADER} uniforms={uniforms}>
          <RainTexture grid={sampler.grid} loopFrames={loopFrames} normalise={normalise} />
        </Shader>
      </Fill>
    </Canvas>
  );
});
