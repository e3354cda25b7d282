import { mat3 } from 'gl-matrix';

import { createMatrix3, type Matrix3 } from '@/lib/geo/matrix';

import { compileShader } from './compileShader';
import { UNKNOWN_AREA_SOURCE } from './unknownAreaShader';

/** Draws the rain from above, with the vantage point at the origin and true north up. */
export const PLAN_SHADER = compileShader(`
uniform shader rainTexture;
uniform float3x3 pixelToCell;
${UNKNOWN_AREA_SOURCE}

half4 main(float2 pixel) {
  float3 projected = pixelToCell * float3(pixel, 1.0);
  // The point is on the hemisphere opposite the radar.
  if (projected.z <= 0.0) return getUnknownColor(pixel);

  float2 cell = projected.xy / projected.z;
  half4 rain = rainTexture.eval(cell);
  return isCellCovered(cell) ? rain : rain + getUnknownColor(pixel) * (1.0 - rain.a);
}
`);

export function getPlanUniforms(groundToCell: Matrix3, kmPerPoint: number): { pixelToCell: Matrix3 } {
  const pixelToCell = createMatrix3();
  mat3.scale(pixelToCell, groundToCell, [kmPerPoint, -kmPerPoint]);
  return { pixelToCell };
}
