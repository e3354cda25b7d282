import {
  type AnimatedProp,
  Fill,
  FilterMode,
  ImageShader,
  MipmapMode,
  Shader,
  type Uniforms,
} from '@shopify/react-native-skia';
import { type ReactNode, useEffect, useMemo } from 'react';

import { SHAFT_SHADER } from '@/lib/graphics/shaders/shaftShader';
import { createShaftTexture } from '@/lib/graphics/shaftTexture';
import type { RainSampler } from '@/lib/rain/rainSampler';
import { getSkyFeatures } from '@/lib/sky/skyFeatures';

const SHAFT_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

interface RainShaftsProps {
  sampler: RainSampler;
  uniforms: AnimatedProp<Uniforms>;
}

export function RainShafts({ sampler, uniforms }: RainShaftsProps): ReactNode {
  const texture = useMemo(() => createShaftTexture(getSkyFeatures(sampler).shaftDistances), [sampler]);

  // The cleanup runs after the commit that replaced the prop; the native recording holds its own reference.
  useEffect(() => () => texture.dispose(), [texture]);

  return (
    <Fill>
      <Shader source={SHAFT_SHADER} uniforms={uniforms}>
        <ImageShader image={texture} tx="repeat" ty="clamp" sampling={SHAFT_SAMPLING} />
      </Shader>
    </Fill>
  );
}
