import {
  CELL_SIZE_PX,
  FIRST_CAPTION_ROW,
  IMAGE_SIZE_PX,
  STRIP_RGB,
  STRIP_ROW_COUNT,
  TEXT_RGB,
} from './imageLayout';
import { LEVEL_RGBS, MAX_LEVEL } from './palette';
import { DRY, GRID_SIZE, NO_DATA, type RainGrid } from './rainGrid';

/** A re-encoder that applies the files' gAMA and cHRM chunks shifts a channel by up to 8. */
const CHANNEL_TOLERANCE = 12;

/** The caption's capital letters span seven cell rows. */
const MIN_CAPTION_ROW_COUNT = 6;

/** A pixel class is `DRY`, a level from 1 to 15, or one of these. */
const TEXT = MAX_LEVEL + 1;
const STRIP = MAX_LEVEL + 2;
const UNKNOWN = MAX_LEVEL + 3;
const OPAQUE_RGBS = [...LEVEL_RGBS, TEXT_RGB, STRIP_RGB];

const BLOCK_OFFSETS = [0, 1, IMAGE_SIZE_PX, IMAGE_SIZE_PX + 1];

type PixelClassifier = (pixel: number) => number;

/** `pixel` holds the RGBA bytes in little-endian order: red is the low byte. */
function matchPalette(pixel: number): number {
  const alpha = pixel >>> 24;
  if (alpha === 0) return DRY;
  const rgb = [pixel & 0xff, (pixel >>> 8) & 0xff, (pixel >>> 16) & 0xff];
  const index = OPAQUE_RGBS.findIndex((paletteRgb) =>
    paletteRgb.every((value, channel) => Math.abs(value - rgb[channel]) <= CHANNEL_TOLERANCE),
  );
  return alpha === 255 && index >= 0 ? index + 1 : UNKNOWN;
}

/** A frame has at most 18 colors, so each is matched once. */
function createPixelClassifier(): PixelClassifier {
  const classByPixel = new Map<number, number>();
  return (pixel) => {
    let pixelClass = classByPixel.get(pixel);
    if (pixelClass === undefined) {
      pixelClass = matchPalette(pixel);
      classByPixel.set(pixel, pixelClass);
    }
    return pixelClass;
  };
}

function getPixelIndex(row: number, column: number): number {
  return (row * IMAGE_SIZE_PX + column) * CELL_SIZE_PX;
}

function createLayoutError(pixelIndex: number): Error {
  const position = `x=${pixelIndex % IMAGE_SIZE_PX}, y=${Math.floor(pixelIndex / IMAGE_SIZE_PX)}`;
  return new Error(`The pixel at ${position} has a color that the radar image layout does not allow there`);
}

function validateStrip(pixels: Uint32Array, classifyPixel: PixelClassifier): void {
  for (let row = 0; row < STRIP_ROW_COUNT; row++) {
    for (let column = 0; column < GRID_SIZE; column++) {
      const pixelIndex = getPixelIndex(row, column);
      const pixelClass = classifyPixel(pixels[pixelIndex]);
      if (pixelClass !== STRIP && pixelClass !== TEXT) throw createLayoutError(pixelIndex);
    }
  }
}

function hasText(pixels: Uint32Array, row: number, classifyPixel: PixelClassifier): boolean {
  const rowIndex = getPixelIndex(row, 0);
  return pixels.subarray(rowIndex, rowIndex + IMAGE_SIZE_PX).some((pixel) => classifyPixel(pixel) === TEXT);
}

/** A file with valid CRCs can lack rows, and Skia leaves missing rows transparent, like dry ones. */
function validateCaption(pixels: Uint32Array, classifyPixel: PixelClassifier): void {
  let textRowCount = 0;
  for (let row = FIRST_CAPTION_ROW; row < GRID_SIZE; row++) {
    if (hasText(pixels, row, classifyPixel)) textRowCount++;
  }
  if (textRowCount < MIN_CAPTION_ROW_COUNT) {
    throw new Error(
      `The image is incomplete: its caption spans ${textRowCount} cell rows, expected at least ${MIN_CAPTION_ROW_COUNT}`,
    );
  }
}

/** Returns the value of a cell whose first pixel is caption text, from the rest of its block. */
function readCaptionCell(pixels: Uint32Array, pixelIndex: number, classifyPixel: PixelClassifier): number {
  for (const offset of BLOCK_OFFSETS) {
    const pixelClass = classifyPixel(pixels[pixelIndex + offset]);
    if (pixelClass <= MAX_LEVEL) return pixelClass;
    if (pixelClass !== TEXT) throw createLayoutError(pixelIndex + offset);
  }
  return NO_DATA;
}

/**
 * Converts a frame's 512 × 512 unpremultiplied RGBA pixels to a grid.
 * Throws if they break the Bureau's layout, as an outage notice does.
 */
export function classifyPixels(rgbaBytes: Uint8Array): RainGrid {
  const pixels = new Uint32Array(rgbaBytes.buffer, rgbaBytes.byteOffset, IMAGE_SIZE_PX ** 2);
  const classifyPixel = createPixelClassifier();
  validateStrip(pixels, classifyPixel);
  validateCaption(pixels, classifyPixel);

  const grid = new Uint8Array(GRID_SIZE ** 2).fill(NO_DATA, 0, STRIP_ROW_COUNT * GRID_SIZE);
  // Each read of an import calls a getter, which would cost more than the rest of the inner loop.
  const gridSize = GRID_SIZE;
  const cellSizePx = CELL_SIZE_PX;
  const maxLevel = MAX_LEVEL;
  let previousPixel = 0;
  let pixelClass = DRY;
  for (let row = STRIP_ROW_COUNT; row < gridSize; row++) {
    const rowPixelIndex = getPixelIndex(row, 0);
    for (let column = 0; column < gridSize; column++) {
      const pixelIndex = rowPixelIndex + column * cellSizePx;
      const pixel = pixels[pixelIndex];
      if (pixel === 0) continue;

      if (pixel !== previousPixel) pixelClass = classifyPixel(pixel);
      previousPixel = pixel;
      if (pixelClass <= maxLevel) {
        grid[row * gridSize + column] = pixelClass;
      } else if (pixelClass === TEXT && row >= FIRST_CAPTION_ROW) {
        grid[row * gridSize + column] = readCaptionCell(pixels, pixelIndex, classifyPixel);
      } else {
        throw createLayoutError(pixelIndex);
      }
    }
  }
  return grid;
}
