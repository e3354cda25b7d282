import { GRID_CENTRE } from '@/lib/rain/gridProjection';
import { STRIP_ROW_COUNT } from '@/lib/rain/imageLayout';

import { compileShader } from './compileShader';
import { SKY_PRELUDE } from './skyUniforms';

/** `isCellCovered` in SkSL, and the grey hatching that marks an area without coverage. */
export const UNKNOWN_AREA_SOURCE = `
const float GRID_CENTRE = ${GRID_CENTRE}.0;
const float HATCH_PERIOD = 9.0;

bool isCellCovered(float2 cell) {
  return cell.y >= ${STRIP_ROW_COUNT}.0 && length(cell - GRID_CENTRE) <= GRID_CENTRE;
}

half4 getUnknownColor(float2 pixel) {
  float stripeDistance = abs(mod(pixel.x + pixel.y, HATCH_PERIOD) - HATCH_PERIOD / 2.0);
  return half4(0.45, 0.5, 0.57, 1.0) * mix(0.65, 0.25, smoothstep(0.5, 1.5, stripeDistance));
}
`;

/** Hatches the sky over everything outside coverage. */
export const UNKNOWN_AREA_SHADER = compileShader(`
${SKY_PRELUDE}
${UNKNOWN_AREA_SOURCE}

half4 main(float2 pixel) {
  float3 ray = getRay(pixel);
  return hasCell(ray) && !isCellCovered(getCell(ray)) ? getUnknownColor(pixel) : half4(0.0);
}
`);
