import { Canvas, Fill, FilterMode, Group, Shader } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import type { RainCanvasProps } from '@/components/ar/rainCanvasProps';
import { RainTexture } from '@/components/ar/RainTexture';
import { createMatrix3 } from '@/lib/geo/matrix';
import { ARC_SHADER, HORIZON_SHADER } from '@/lib/graphics/shaders/lineShaders';
import { RAIN_LAYER_SHADER } from '@/lib/graphics/shaders/rainLayerShader';
import { getSkyUniforms } from '@/lib/graphics/shaders/skyUniforms';
import { UNKNOWN_AREA_SHADER } from '@/lib/graphics/shaders/unknownAreaShader';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { RainShafts } from './RainShafts';
import { SkyLabels } from './SkyLabels';

const IDENTITY_MATRIX = createMatrix3();

interface SkyCanvasProps extends RainCanvasProps {
  hasCameraImage: boolean;
  /** Nothing may then cover the landmark or the sun marker. */
  isAligning: boolean;
}

/** Everything that is fixed to the sky. It is hidden while the attitude is unknown. */
export function SkyCanvas({
  rain,
  attitude,
  geometry,
  font,
  hasCameraImage,
  isAligning,
}: SkyCanvasProps): ReactNode {
  const { sampler, isEstimate } = rain.scene;
  // Callouts would move with each step of playback, and have no "as of" for a stale frame.
  const hasCallouts = !rain.isPlaying && !rain.isStale && !isAligning;
  const { viewport } = geometry;
  const { virtualHeightM, opacityPct } = useSettingsStore();
  const sceneUniforms = useMemo(
    () => getSkyUniforms({ sampler, viewport, virtualHeightM, opacityPct }),
    [opacityPct, sampler, viewport, virtualHeightM],
  );
  const uniforms = useDerivedValue(() => ({
    ...sceneUniforms,
    screenToEnu: attitude.get()?.screenToEnu ?? IDENTITY_MATRIX,
  }));
  const opacity = useDerivedValue(() => (attitude.get() ? 1 : 0));

  return (
    <Canvas testID="sky-canvas" colorSpace="srgb" pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Group opacity={opacity}>
        {!hasCameraImage && (
          <Fill>
            <Shader source={HORIZON_SHADER} uniforms={uniforms} />
          </Fill>
        )}
        {/* An estimate moves areas without coverage across the sky. */}
        {isEstimate && (
          <Fill>
            <Shader source={UNKNOWN_AREA_SHADER} uniforms={uniforms} />
          </Fill>
        )}
        <RainShafts sampler={sampler} uniforms={uniforms} />
        <Fill>
          <Shader source={RAIN_LAYER_SHADER} uniforms={uniforms}>
            <RainTexture grid={sampler.grid} loopFrames={rain.loopFrames} filter={FilterMode.Nearest} />
          </Shader>
        </Fill>
        <Fill>
          <Shader source={ARC_SHADER} uniforms={uniforms} />
        </Fill>
        {font && (
          <SkyLabels
            sampler={sampler}
            hasCallouts={hasCallouts}
            attitude={attitude}
            geometry={geometry}
            font={font}
          />
        )}
      </Group>
    </Canvas>
  );
}
