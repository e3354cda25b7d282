import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  TileMode,
} from '@shopify/react-native-skia';

import { createPixelTable } from '@/lib/graphics/pixelTable';
import { BYTES_PER_PIXEL, createRgbaImage, readRgbaBytes } from '@/lib/graphics/rgbaPixels';
import { type MercatorView, toViewRect } from '@/lib/map/mercatorView';
import type { Mosaic, MosaicSource } from '@/lib/map/mosaic';
import { getRankColors, type RainAppearance } from '@/lib/map/mosaicRanks';

import { createMercatorMesh } from './mercatorMesh';
import { createRankTexture } from './rankTexture';

/** Between opaque colors, the lighten blend keeps the higher value of each channel. */
function drawHigherRanks(canvas: SkCanvas, source: MosaicSource, view: MercatorView): void {
  const mesh = createMercatorMesh(source.product, view);
  const texture = createRankTexture(source);
  const shader = texture.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Nearest,
    MipmapMode.None,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setBlendMode(BlendMode.Lighten);
  canvas.drawVertices(mesh, BlendMode.Src, paint);
  for (const resource of [paint, shader, texture, mesh]) resource.dispose();
}

function renderRanks({ sources, view, excludedExtents = [] }: Mosaic): SkImage {
  const { width, height } = toViewRect(view, view.extent);
  const surface = Skia.Surface.Make(Math.round(width), Math.round(height));
  if (!surface) throw new Error(`Skia could not create a surface with width=${width}, height=${height}`);

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('black'));
  for (const extent of excludedExtents) canvas.clipRect(toViewRect(view, extent), ClipOp.Difference, false);
  for (const source of sources) drawHigherRanks(canvas, source, view);
  const rankImage = surface.makeImageSnapshot();
  surface.dispose();
  return rankImage;
}

function applyPalette(rankImage: SkImage, appearance: RainAppearance): SkImage {
  const rankColors = getRankColors(appearance);
  const pixelTable = createPixelTable((rank) => rankColors.at(rank));
  const rankBytes = readRgbaBytes(rankImage);
  const stride = BYTES_PER_PIXEL;
  const pixelCount = rankBytes.length / stride;
  const pixels = new Uint32Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) pixels[index] = pixelTable[rankBytes[index * stride]];
  return createRgbaImage(pixels.buffer, rankImage.width());
}

/** Returns an image of `mosaic.view` in which each point is drawn once. The caller disposes it. */
export function renderMosaic(mosaic: Mosaic, appearance: RainAppearance): SkImage {
  const rankImage = renderRanks(mosaic);
  const image = applyPalette(rankImage, appearance);
  rankImage.dispose();
  return image;
}

/** The opacity is in the alpha channel, because the native map overlays ignore their `opacity` prop. */
export function renderMosaicPng(mosaic: Mosaic, appearance: RainAppearance): Uint8Array {
  const image = renderMosaic(mosaic, appearance);
  const pngBytes = image.encodeToBytes();
  image.dispose();
  return pngBytes;
}
