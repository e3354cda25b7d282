import {
  type AnimatedProp,
  Fill,
  FilterMode,
  ImageShader,
  MipmapMode,
  Shader,
  type Uniforms,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import { SHAFT_SHADER } from '@/lib/graphics/shaders/shaftShader';
import { getShaftTexture } from '@/lib/graphics/shaftTexture';
import type { RainSampler } from '@/lib/rain/rainSampler';

const SHAFT_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

interface RainShaftsProps {
  sampler: RainSampler;
  uniforms: AnimatedProp<Uniforms>;
}

export function RainShafts({ sampler, uniforms }: RainShaftsProps): ReactNode {
  return (
    <Fill>
      <Shader source={SHAFT_SHADER} uniforms={uniforms}>
        <ImageShader image={getShaftTexture(sampler)} tx="repeat" ty="clamp" sampling={SHAFT_SAMPLING} />
      </Shader>
    </Fill>
  );
}
