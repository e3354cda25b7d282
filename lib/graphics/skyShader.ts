import { FilterMode, MipmapMode, Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';

import { toRadians } from '@/lib/geo/angles';
import type { Matrix3 } from '@/lib/geo/matrix';
import {
  getFocalLength,
  getRayToCellMatrix,
  MIN_ELEVATION_DEG,
  type Viewport,
} from '@/lib/rain/skyProjection';

// Geometry is `float` throughout: `half` has 16 bits on a phone's GPU.
const SKY_SHADER_SOURCE = `
uniform shader rainTexture;
uniform float3x3 screenToEnu;
uniform float3x3 rayToCell;
uniform float2 viewportCentre;
uniform float focalLength;
uniform float opacity;

const float MIN_ELEVATION_TANGENT = ${Math.tan(toRadians(MIN_ELEVATION_DEG))};

half4 main(float2 pixel) {
  float3 ray = screenToEnu * float3(pixel.x - viewportCentre.x, viewportCentre.y - pixel.y, -focalLength);
  float3 cell = rayToCell * ray;
  if (ray.z <= MIN_ELEVATION_TANGENT * length(ray.xy) || cell.z <= 0.0) return half4(0.0);
  return rainTexture.eval(cell.xy / cell.z) * opacity;
}
`;

/** Every uniform except `screenToEnu`, which changes with each sensor sample. */
export interface SkyUniforms {
  rayToCell: Matrix3;
  viewportCentre: number[];
  focalLength: number;
  opacity: number;
}

export interface SkyParameters {
  groundToCell: Matrix3;
  viewport: Viewport;
  virtualHeightM: number;
  opacityPct: number;
}

function compileSkyShader(): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(SKY_SHADER_SOURCE);
  if (!effect) throw new Error('Skia could not compile SKY_SHADER_SOURCE');
  return effect;
}

export const SKY_SHADER = compileSkyShader();

/** Nearest filtering would draw kilometre-wide tiles overhead. */
export const SKY_TEXTURE_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

export function getSkyUniforms({
  groundToCell,
  viewport,
  virtualHeightM,
  opacityPct,
}: SkyParameters): SkyUniforms {
  return {
    rayToCell: getRayToCellMatrix(groundToCell, virtualHeightM),
    viewportCentre: [viewport.width / 2, viewport.height / 2],
    focalLength: getFocalLength(viewport),
    opacity: opacityPct / 100,
  };
}
