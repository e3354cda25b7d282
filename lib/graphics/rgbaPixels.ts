import { AlphaType, ColorType, type SkImage, Skia } from '@shopify/react-native-skia';

export const BYTES_PER_PIXEL = 4;

/** Returns unpremultiplied RGBA bytes in row-major order. */
export function readRgbaBytes(image: SkImage): Uint8Array {
  const pixels = image.readPixels(0, 0, {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!pixels) throw new Error('Skia could not read the pixels of the image');
  return new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
}

/** Creates a square image from premultiplied RGBA pixels. The caller disposes it. */
export function createRgbaImage(rgbaBuffer: ArrayBuffer, sizePx: number): SkImage {
  const data = Skia.Data.fromBytes(new Uint8Array(rgbaBuffer));
  const image = Skia.Image.MakeImage(
    { width: sizePx, height: sizePx, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul },
    data,
    sizePx * BYTES_PER_PIXEL,
  );
  data.dispose();
  if (!image) throw new Error(`Skia could not create an image with sizePx=${sizePx}`);
  return image;
}
