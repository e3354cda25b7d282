import { compileShader } from './compileShader';
import { SKY_PRELUDE } from './skyUniforms';

/**
 * Draws the rain's colors and the outline of its edge. It interpolates four cells itself, because the GPU's
 * linear filter would fade a small shower into the dry cells around it, and gives no gradient for the outline.
 * Give `rainTexture` nearest filtering.
 */
export const RAIN_LAYER_SHADER = compileShader(`
uniform shader rainTexture;
${SKY_PRELUDE}

// Under 0.5, so that cells which touch at a corner are joined.
const float EDGE_WET_FRACTION = 0.4;

const half3 OUTLINE_RGB = half3(0.05, 0.16, 0.62);
const float OUTLINE_WIDTH = 1.25;
const float OUTLINE_FADE_START_KM = 12.0;
const float OUTLINE_FADE_END_KM = 30.0;

half4 main(float2 pixel) {
  float3 ray = getRay(pixel);
  if (!hasCell(ray)) return half4(0.0);

  float2 cell = getCell(ray);
  float2 firstCentre = floor(cell - 0.5) + 0.5;
  half4x4 colors = half4x4(
    rainTexture.eval(firstCentre),
    rainTexture.eval(firstCentre + float2(1.0, 0.0)),
    rainTexture.eval(firstCentre + float2(0.0, 1.0)),
    rainTexture.eval(firstCentre + float2(1.0, 1.0)));
  float4 isWet = step(0.1, float4(colors[0].a, colors[1].a, colors[2].a, colors[3].a));

  float2 weight = cell - firstCentre;
  float4 wetWeights = isWet * float4(
    (1.0 - weight.x) * (1.0 - weight.y), weight.x * (1.0 - weight.y),
    (1.0 - weight.x) * weight.y, weight.x * weight.y);
  float wetFraction = dot(wetWeights, float4(1.0));
  if (wetFraction < 0.001) return half4(0.0);
  half4 color = colors * half4(wetWeights / wetFraction);

  float2 gradientPerCell = float2(
    mix(isWet[1] - isWet[0], isWet[3] - isWet[2], weight.y),
    mix(isWet[2] - isWet[0], isWet[3] - isWet[1], weight.x));
  float2 gradientPerPoint = float2(
    dot(gradientPerCell, getCell(getRay(pixel + float2(1.0, 0.0))) - cell),
    dot(gradientPerCell, getCell(getRay(pixel + float2(0.0, 1.0))) - cell));
  // In points, positive inside the rain. The upper bound keeps a distant cell, thinner than a point, at full alpha.
  float edgeDistance = (wetFraction - EDGE_WET_FRACTION) / clamp(length(gradientPerPoint), 1e-6, 0.8);

  float outlineAlpha = saturate(OUTLINE_WIDTH + 0.5 - edgeDistance)
    * (1.0 - smoothstep(OUTLINE_FADE_START_KM, OUTLINE_FADE_END_KM, getDistanceKm(ray)));
  return mix(color, half4(OUTLINE_RGB, 1.0), outlineAlpha) * saturate(edgeDistance + 0.5) * opacity;
}
`);
