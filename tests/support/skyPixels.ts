import { processUniforms, Skia, TileMode } from '@shopify/react-native-skia';

import { readRgbaBytes } from '@/lib/graphics/rgbaPixels';

/** Runs a sky shader offscreen for one pixel, and returns its unpremultiplied `[red, green, blue, alpha]`. */
export function drawSkyPixel({ source, uniforms, image, sampling }, { x, y }) {
  const texture = image.makeShaderOptions(TileMode.Decal, TileMode.Decal, sampling.filter, sampling.mipmap);
  const paint = Skia.Paint();
  paint.setShader(source.makeShaderWithChildren(processUniforms(source, uniforms), [texture]));

  const surface = Skia.Surface.Make(1, 1);
  const canvas = surface.getCanvas();
  canvas.translate(-x, -y);
  canvas.drawPaint(paint);
  return [...readRgbaBytes(surface.makeImageSnapshot())];
}
