import { deflateSync, inflateSync } from 'node:zlib';

import { Skia } from '@shopify/react-native-skia';
import { PNG } from 'pngjs';

import { encodeFramePng } from '@/scripts/support/encodeFramePng';
import { buildGrid, HEAVY_RAIN_NORTH, LIGHT_RAIN_EAST } from '@/tests/support/grids';
import { buildChunk, buildPng, splitChunks } from '@/tests/support/pngChunks';

import { decodeFrame } from './decodeFrame';

const STRIP_CELL_COUNT = 8 * 256;
const grid = buildGrid(HEAVY_RAIN_NORTH, LIGHT_RAIN_EAST);
const pngBytes = encodeFramePng(grid);
const { IHDR, IDAT, IEND } = splitChunks(pngBytes);

const reencodePng = (bytes, options) => PNG.sync.write(PNG.sync.read(Buffer.from(bytes)), options);

test('a frame decodes to the grid that it was drawn from', () => {
  expect(decodeFrame(pngBytes).slice(STRIP_CELL_COUNT)).toEqual(grid.slice(STRIP_CELL_COUNT));
});

test('the PNG filter type does not change the grid', () => {
  expect(decodeFrame(reencodePng(pngBytes, { filterType: 4 }))).toEqual(decodeFrame(pngBytes));
});

test('a dry frame decodes the same as greyscale with alpha', () => {
  const dryPngBytes = encodeFramePng(buildGrid());

  expect(decodeFrame(reencodePng(dryPngBytes, { colorType: 4 }))).toEqual(decodeFrame(dryPngBytes));
});

test('a truncated frame is rejected, not read as dry', () => {
  expect(() => decodeFrame(pngBytes.slice(0, pngBytes.length / 2))).toThrow(/truncated/i);
});

test('a white notice is rejected, though white is close to level 1', () => {
  const notice = new PNG({ width: 512, height: 512 });
  notice.data.fill(255);

  expect(() => decodeFrame(PNG.sync.write(notice))).toThrow('layout');
});

test.each([128, 496, 500])('a frame with valid CRCs and only %d of its rows is rejected', (rowCount) => {
  const scanlines = inflateSync(IDAT.subarray(8, -4));
  const partialData = deflateSync(scanlines.subarray(0, (scanlines.length * rowCount) / 512));

  expect(() => decodeFrame(buildPng(IHDR, buildChunk('IDAT', partialData), IEND))).toThrow('caption');
});

test('compressed text chunks are not passed to Skia', () => {
  const textChunk = buildChunk('zTXt', Buffer.concat([Buffer.from('Comment\0\0'), deflateSync('text')]));
  const fromBytes = jest.spyOn(Skia.Data, 'fromBytes');

  decodeFrame(buildPng(IHDR, ...Array(120).fill(textChunk), IDAT, IEND));

  expect(fromBytes.mock.lastCall[0]).toHaveLength(pngBytes.length);
});
