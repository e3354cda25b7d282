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

/** Creates an image from rows of premultiplied RGBA pixels. The caller disposes it. */
export function createRgbaImage(rgbaBuffer: ArrayBuffer, widthPx: number): SkImage {
  const height = rgbaBuffer.byteLength / BYTES_PER_PIXEL / widthPx;
  const data = Skia.Data.fromBytes(new Uint8Array(rgbaBuffer));
  const image = Skia.Image.MakeImage(
    { width: widthPx, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul },
    data,
    widthPx * BYTES_PER_PIXEL,
  );
  data.dispose();
  if (!image) throw new Error(`Skia could not create an image with widthPx=${widthPx}`);
  return image;
}
