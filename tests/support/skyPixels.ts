import { FilterMode, MipmapMode, processUniforms, Skia, TileMode } from '@shopify/react-native-skia';

import { createRainTexture } from '@/lib/graphics/rainTexture';
import { readRgbaBytes } from '@/lib/graphics/rgbaPixels';
import { RAIN_LAYER_SHADER } from '@/lib/graphics/shaders/rainLayerShader';
import { getSkyUniforms } from '@/lib/graphics/shaders/skyUniforms';

import { buildAttitude } from './attitude';
import { buildGrid, buildSampler } from './grids';

/** Odd, so that the centre of `CENTRE_PIXEL` is on the camera's axis. */
const VIEWPORT = { width: 391, height: 845 };
export const CENTRE_PIXEL = { x: 195, y: 422 };
export const FOCAL_LENGTH = 0.75 * VIEWPORT.height;

export function buildSkyUniforms({
  sampler = buildSampler(buildGrid()),
  pose,
  viewport = VIEWPORT,
  virtualHeightM = 3000,
  opacityPct = 100,
}) {
  return {
    ...getSkyUniforms({ sampler, viewport, virtualHeightM, opacityPct }),
    screenToEnu: buildAttitude(pose).screenToEnu,
  };
}

export function buildRainLayer(view) {
  const image = createRainTexture(view.sampler.grid, false);
  return { source: RAIN_LAYER_SHADER, uniforms: buildSkyUniforms(view), image };
}

/** Runs one shader offscreen for one pixel, and returns its unpremultiplied `[red, green, blue, alpha]`. */
export function drawSkyPixel(
  { source, uniforms, image, filter = FilterMode.Nearest, tileMode = TileMode.Decal },
  { x, y } = CENTRE_PIXEL,
  backgroundColor = 'transparent',
) {
  const textures = image ? [image.makeShaderOptions(tileMode, tileMode, filter, MipmapMode.None)] : [];
  const paint = Skia.Paint();
  paint.setShader(source.makeShaderWithChildren(processUniforms(source, uniforms), textures));

  const surface = Skia.Surface.Make(1, 1);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(backgroundColor));
  canvas.translate(-x, -y);
  canvas.drawPaint(paint);
  return [...readRgbaBytes(surface.makeImageSnapshot())];
}
