import { ARC_DISTANCES_KM } from '@/lib/sky/distanceArcs';

import { compileShader } from './compileShader';
import { SKY_PRELUDE } from './skyUniforms';

const LINE_SOURCE = `
const half3 DARK_RGB = half3(0.04, 0.06, 0.1);

// Returns how much of the pixel is on a line, one point wide, at the elevation whose sine is elevationSine.
float getLineCoverage(float2 pixel, float elevationSine) {
  float sine = normalize(getRay(pixel)).z;
  // The sine changes by at most 1 / focalLength a point, so most pixels need no gradient.
  if (abs(sine - elevationSine) * focalLength > 1.0) return 0.0;
  float2 gradient = float2(
    normalize(getRay(pixel + float2(1.0, 0.0))).z,
    normalize(getRay(pixel + float2(0.0, 1.0))).z) - sine;
  return 1.0 - smoothstep(0.25, 0.75, abs(sine - elevationSine) / max(length(gradient), 1e-9));
}
`;

/** Draws a dashed line where the rain layer is at each of `ARC_DISTANCES_KM`. */
export const ARC_SHADER = compileShader(`
${SKY_PRELUDE}
${LINE_SOURCE}

const float4 ARC_DISTANCES_KM = float4(${ARC_DISTANCES_KM.join(', ')});
const float DASHES_PER_TURN = 480.0;

// They alternate, so that one shows on a white sky and the other on a night sky.
const half4 DARK_DASH_COLOR = half4(DARK_RGB, 1.0) * 0.42;
const half4 LIGHT_DASH_COLOR = half4(0.5);

half4 main(float2 pixel) {
  float3 ray = getRay(pixel);
  if (!hasCell(ray)) return half4(0.0);

  float sine = normalize(ray).z;
  float nearestArcSine = -1.0;
  for (int index = 0; index < 4; index++) {
    float arcSine = normalize(float2(ARC_DISTANCES_KM[index], virtualHeightKm)).y;
    if (abs(arcSine - sine) < abs(nearestArcSine - sine)) nearestArcSine = arcSine;
  }
  float coverage = getLineCoverage(pixel, nearestArcSine);
  if (coverage == 0.0) return half4(0.0);

  float dashPhase = abs(fract(getBearingTurns(ray) * DASHES_PER_TURN) - 0.5);
  return mix(DARK_DASH_COLOR, LIGHT_DASH_COLOR, smoothstep(0.22, 0.28, dashPhase)) * coverage;
}
`);

/** Draws the horizon and darkens the ground, for a view without a camera image. */
export const HORIZON_SHADER = compileShader(`
${SKY_PRELUDE}
${LINE_SOURCE}

const half4 HORIZON_COLOR = half4(0.7);
const half4 GROUND_COLOR = half4(DARK_RGB, 1.0) * 0.7;

half4 main(float2 pixel) {
  half4 ground = getRay(pixel).z < 0.0 ? GROUND_COLOR : half4(0.0);
  return mix(ground, HORIZON_COLOR, getLineCoverage(pixel, 0.0));
}
`);
