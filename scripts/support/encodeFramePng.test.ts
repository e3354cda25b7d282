import { PNG } from 'pngjs';

import { FIRST_CAPTION_ROW } from '@/lib/rain/imageLayout';
import { GRID_SIZE, NO_DATA } from '@/lib/rain/rainGrid';

import { encodeFramePng } from './encodeFramePng';

const TRANSPARENT = [0, 0, 0, 0];
const BLACK = [0, 0, 0, 255];
const GREY = [192, 192, 192, 255];
const YELLOW = [255, 255, 0, 255];

function drawCell(row, column, cellValue) {
  const grid = new Uint8Array(GRID_SIZE ** 2);
  grid[row * GRID_SIZE + column] = cellValue;
  return PNG.sync.read(Buffer.from(encodeFramePng(grid)));
}

function getPixel(image, x, y) {
  const offset = (y * image.width + x) * 4;
  return [...image.data.subarray(offset, offset + 4)];
}

test('draws a cell as a 2 x 2 block in the color of its level', () => {
  const image = drawCell(20, 30, 8);

  const expectedPixels = [TRANSPARENT, YELLOW, YELLOW, TRANSPARENT];
  expect([59, 60, 61, 62].map((x) => getPixel(image, x, 40))).toEqual(expectedPixels);
  expect([39, 40, 41, 42].map((y) => getPixel(image, 61, y))).toEqual(expectedPixels);
});

test('covers pixel rows 0 to 15 with the grey strip', () => {
  const image = drawCell(7, 0, 8);

  expect([0, 15, 16].map((y) => getPixel(image, 0, y))).toEqual([GREY, GREY, TRANSPARENT]);
});

test('draws a caption cell without data in black', () => {
  const image = drawCell(FIRST_CAPTION_ROW, 0, NO_DATA);

  expect(getPixel(image, 1, 496)).toEqual(BLACK);
});
