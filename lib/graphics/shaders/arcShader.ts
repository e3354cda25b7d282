import { ARC_DISTANCES_KM } from '@/lib/sky/distanceArcs';

import { compileShader } from './compileShader';
import { SKY_PRELUDE } from './skyUniforms';

const LINE_SOURCE = `
// Returns the distance in points from the pixel to the circle of directions whose elevation has the given sine.
float getLineDistance(float2 pixel, float elevationSine) {
  float sine = normalize(getRay(pixel)).z;
  float2 gradient = float2(
    normalize(getRay(pixel + float2(1.0, 0.0))).z,
    normalize(getRay(pixel + float2(0.0, 1.0))).z) - sine;
  return abs(sine - elevationSine) / max(length(gradient), 1e-9);
}

// A light line with a dark edge shows on a white sky and on a night sky.
half4 getLineColor(float lineDistance) {
  half4 core = half4(1.0) * 0.75 * (1.0 - smoothstep(0.25, 0.75, lineDistance));
  half4 edge = half4(0.04, 0.06, 0.1, 1.0) * 0.3 * (1.0 - smoothstep(0.75, 1.5, lineDistance));
  return core + edge * (1.0 - core.a);
}
`;

/** Draws a dashed line where the rain layer is at each of `ARC_DISTANCES_KM`. */
export const ARC_SHADER = compileShader(`
${SKY_PRELUDE}
${LINE_SOURCE}

const float4 ARC_DISTANCES_KM = float4(${ARC_DISTANCES_KM.join(', ')});
const float DASHES_PER_TURN = 480.0;

half4 main(float2 pixel) {
  float3 ray = getRay(pixel);
  if (!hasCell(ray)) return half4(0.0);

  float sine = normalize(ray).z;
  float nearestArcSine = -1.0;
  for (int index = 0; index < 4; index++) {
    float arcSine = normalize(float2(ARC_DISTANCES_KM[index], virtualHeightKm)).y;
    if (abs(arcSine - sine) < abs(nearestArcSine - sine)) nearestArcSine = arcSine;
  }
  float dash = smoothstep(0.15, 0.25, abs(fract(getBearingTurns(ray) * DASHES_PER_TURN) - 0.5));
  return getLineColor(getLineDistance(pixel, nearestArcSine)) * dash;
}
`);

/** Draws the horizon and darkens the ground, for a view without a camera image. */
export const HORIZON_SHADER = compileShader(`
${SKY_PRELUDE}
${LINE_SOURCE}

const half4 GROUND_COLOR = half4(0.04, 0.06, 0.1, 1.0) * 0.7;

half4 main(float2 pixel) {
  half4 line = getLineColor(getLineDistance(pixel, 0.0));
  return getRay(pixel).z < 0.0 ? line + GROUND_COLOR * (1.0 - line.a) : line;
}
`);
