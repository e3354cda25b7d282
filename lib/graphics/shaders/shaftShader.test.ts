import { FilterMode, TileMode } from '@shopify/react-native-skia';

import { buildGrid, buildSampler, HEAVY_RAIN_NORTH } from '@/tests/support/grids';
import { buildSkyUniforms, CENTRE_PIXEL, drawSkyPixel } from '@/tests/support/skyPixels';

import { SHAFT_SHADER } from './shaftShader';
import { getShaftTexture } from '../shaftTexture';

/** The rain is drawn from 5.8° to 12.3° of elevation, and up to 20° either side of north. */
function buildShaftLayer(pose) {
  const sampler = buildSampler(buildGrid(HEAVY_RAIN_NORTH));
  const image = getShaftTexture(sampler);
  return {
    source: SHAFT_SHADER,
    uniforms: buildSkyUniforms({ sampler, pose }),
    image,
    filter: FilterMode.Linear,
    tileMode: TileMode.Repeat,
  };
}

const hasShaft = (pose) => drawSkyPixel(buildShaftLayer(pose))[3] > 0;

test('a shaft reaches from the rain down to 1° of elevation', () => {
  expect([12.5, 5.5, 1.01, 0.99].map((pitchDeg) => hasShaft({ pitchDeg }))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('a shaft is drawn only on the bearings of the rain', () => {
  expect([338, 341, 17, 20, 180].map((headingDeg) => hasShaft({ headingDeg, pitchDeg: 3 }))).toEqual([
    false,
    true,
    true,
    false,
    false,
  ]);
});

test('the streaks are vertical', () => {
  const layer = buildShaftLayer({ pitchDeg: 3 });
  const measureAlphaRange = (axis) => {
    const alphas = Array.from(
      { length: 12 },
      (_, offset) => drawSkyPixel(layer, { ...CENTRE_PIXEL, [axis]: CENTRE_PIXEL[axis] + offset })[3],
    );
    return Math.max(...alphas) - Math.min(...alphas);
  };

  expect(measureAlphaRange('x')).toBeGreaterThan(5 * measureAlphaRange('y'));
});
