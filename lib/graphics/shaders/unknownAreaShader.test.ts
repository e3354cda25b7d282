import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildGrid, buildSampler } from '@/tests/support/grids';
import { buildSkyUniforms, drawSkyPixel } from '@/tests/support/skyPixels';

import { UNKNOWN_AREA_SHADER } from './unknownAreaShader';

/** Looks away from the radar, from 110 km out, at the point that is `radarDistanceKm` from it. */
function isHatched(bearingDeg, radarDistanceKm) {
  const sampler = buildSampler(buildGrid(), { vantage: getDestination(MELBOURNE_RADAR, bearingDeg, 110) });
  const pose = { headingDeg: bearingDeg, pitchDeg: (Math.atan(3 / (radarDistanceKm - 110)) * 180) / Math.PI };
  return drawSkyPixel({ source: UNKNOWN_AREA_SHADER, uniforms: buildSkyUniforms({ sampler, pose }) })[3] > 0;
}

test('the hatching starts at the range circle', () => {
  expect([127.5, 128.5].map((distanceKm) => isHatched(135, distanceKm))).toEqual([false, true]);
});

test('in the north, the hatching starts at the copyright strip', () => {
  expect([119.5, 120.5].map((distanceKm) => isHatched(0, distanceKm))).toEqual([false, true]);
});
