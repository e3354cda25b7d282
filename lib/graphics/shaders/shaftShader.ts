import { SHAFT_BEARING_COUNT } from '@/lib/sky/rainShafts';

import { compileShader } from './compileShader';
import { SKY_PRELUDE } from './skyUniforms';

/** Draws vertical streaks below the rain that the texture from `getShaftTexture` lists. */
export const SHAFT_SHADER = compileShader(`
uniform shader shaftTexture;
${SKY_PRELUDE}

// A mid-tone, which is darker than cloud and lighter than a night sky.
const half3 SHAFT_RGB = half3(0.27, 0.38, 0.64);
const float MIN_ALPHA = 0.2;
const float MAX_ALPHA = 0.7;

// Whole numbers, so that the pattern has no seam at north.
const float3 STREAKS_PER_TURN = float3(347.0, 719.0, 1153.0);

half4 main(float2 pixel) {
  float3 ray = getRay(pixel);
  if (!hasCell(ray)) return half4(0.0);

  float bearingTurns = getBearingTurns(ray);
  float4 shaft = shaftTexture.eval(float2(bearingTurns * ${SHAFT_BEARING_COUNT}.0, 0.5));
  float startKm = shaft.r * 255.0 * cellSizeKm;
  float distanceKm = getDistanceKm(ray);
  float fadeIn = smoothstep(startKm, startKm * 1.3, distanceKm);
  // startKm / distanceKm falls from 1 at the top of the shaft to 0 at the horizon.
  float fadeOut = mix(0.5, 1.0, saturate(startKm / distanceKm));

  float streak = 0.5 + dot(sin(TWO_PI * fract(bearingTurns * STREAKS_PER_TURN)), float3(1.0 / 6.0));
  float alpha = mix(MIN_ALPHA, MAX_ALPHA, streak * streak) * shaft.g * fadeIn * fadeOut * opacity;
  return half4(SHAFT_RGB, 1.0) * alpha;
}
`);
