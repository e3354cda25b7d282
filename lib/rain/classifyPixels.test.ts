import { classifyPixels } from './classifyPixels';
import { LEVEL_RGBS } from './palette';
import { DRY, NO_DATA } from './rainGrid';

const BLACK = [0, 0, 0, 255];
const GREY = [192, 192, 192, 255];
const YELLOW = [255, 255, 0, 255];

/** Returns a dry frame with one stroke of a caption, and the given `[x, y, rgba]` pixels set. */
function buildPixels(...pixels) {
  const bytes = new Uint8Array(512 * 512 * 4);
  for (let index = 0; index < 512 * 16; index++) bytes.set(GREY, index * 4);
  for (let y = 496; y <= 508; y++) bytes.set(BLACK, (y * 512 + 300) * 4);
  for (const [x, y, rgba] of pixels) bytes.set(rgba, (y * 512 + x) * 4);
  return bytes;
}

const getCell = (grid, x, y) => grid[(y / 2) * 256 + x / 2];

test.each(LEVEL_RGBS.map((rgb, index) => [index + 1, rgb]))(
  'level %d is read from its color',
  (level, rgb) => {
    expect(getCell(classifyPixels(buildPixels([100, 200, [...rgb, 255]])), 100, 200)).toBe(level);
  },
);

test('a color shifted by 12 per channel keeps its level', () => {
  expect(getCell(classifyPixels(buildPixels([100, 200, [243, 243, 12, 255]])), 100, 200)).toBe(8);
});

test('a transparent pixel is dry whatever its color channels hold', () => {
  expect(getCell(classifyPixels(buildPixels([100, 200, [255, 255, 0, 0]])), 100, 200)).toBe(DRY);
});

test('the copyright strip has no data', () => {
  const grid = classifyPixels(buildPixels());

  expect([getCell(grid, 0, 14), getCell(grid, 0, 16)]).toEqual([NO_DATA, DRY]);
});

test('a caption cell takes the level of a pixel that is not black', () => {
  const pixels = buildPixels([10, 500, BLACK], [11, 500, BLACK], [10, 501, BLACK], [11, 501, YELLOW]);

  expect(getCell(classifyPixels(pixels), 10, 500)).toBe(8);
});

test('a caption cell with four black pixels has no data', () => {
  const pixels = buildPixels([10, 500, BLACK], [11, 500, BLACK], [10, 501, BLACK], [11, 501, BLACK]);

  expect(getCell(classifyPixels(pixels), 10, 500)).toBe(NO_DATA);
});

test.each([
  ['white in the strip', 4, [255, 255, 255, 255]],
  ['transparency in the strip', 4, [0, 0, 0, 0]],
  ['black above the caption', 494, BLACK],
  ['grey below the strip', 16, GREY],
  ['a color outside the palette', 200, [0, 200, 0, 255]],
  ['partial transparency', 200, [255, 255, 0, 128]],
])('%s is rejected with its position', (_description, y, rgba) => {
  expect(() => classifyPixels(buildPixels([100, y, rgba]))).toThrow(`x=100, y=${y}`);
});

test('a frame without a caption is rejected', () => {
  expect(() => classifyPixels(buildPixels().fill(0, 496 * 512 * 4))).toThrow('caption spans 0 cell rows');
});
