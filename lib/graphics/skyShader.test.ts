import { getPoseQuaternion } from '@/dev/fakes/pose';
import { getCameraAttitude } from '@/lib/attitude/cameraAttitude';
import { MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildGrid, buildSampler } from '@/tests/support/grids';
import { drawSkyPixel } from '@/tests/support/skyPixels';

import { createRainTexture } from './rainTexture';
import { getSkyUniforms, SKY_SHADER, SKY_TEXTURE_SAMPLING } from './skyShader';

/** Returns the alpha at the centre of the view, over a grid that is wet everywhere. */
function drawCentreAlpha({ pitchDeg, vantage, virtualHeightM = 1000, opacityPct = 100 }) {
  const { grid, groundToCell } = buildSampler(buildGrid().fill(8), { vantage });
  const deviceToMagneticEnu = getPoseQuaternion({ headingDeg: 90, pitchDeg, rollDeg: 0 });
  const uniforms = {
    ...getSkyUniforms({ groundToCell, viewport: { width: 101, height: 101 }, virtualHeightM, opacityPct }),
    screenToEnu: getCameraAttitude({ deviceToMagneticEnu, interfaceRotationDeg: 0 }, 0).screenToEnu,
  };
  const image = createRainTexture(grid, false);
  return drawSkyPixel(
    { source: SKY_SHADER, uniforms, image, sampling: SKY_TEXTURE_SAMPLING },
    { x: 50, y: 50 },
  )[3];
}

test('rain is drawn only above 1° of elevation', () => {
  expect([-30, 0.99, 1.01].map((pitchDeg) => drawCentreAlpha({ pitchDeg }))).toEqual([0, 0, 255]);
});

test('rain is drawn at the zenith', () => {
  expect(drawCentreAlpha({ pitchDeg: 90 })).toBe(255);
});

test('a point outside the image is transparent', () => {
  expect(drawCentreAlpha({ pitchDeg: 4, virtualHeightM: 10_000 })).toBe(0);
});

test('the opacity setting scales the alpha', () => {
  expect(drawCentreAlpha({ pitchDeg: 30, opacityPct: 20 })).toBe(51);
});

test('nothing is drawn from the antipode of the radar', () => {
  const vantage = { lat: -MELBOURNE_RADAR.lat, lon: MELBOURNE_RADAR.lon - 180 };

  expect(drawCentreAlpha({ pitchDeg: 30, vantage })).toBe(0);
});
