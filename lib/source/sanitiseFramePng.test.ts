import * as fc from 'fast-check';
import { PNG } from 'pngjs';

import { GRID_SIZE } from '@/lib/rain/rainGrid';
import { encodeFramePng } from '@/scripts/support/encodeFramePng';
import { buildChunk, buildPng, splitChunks } from '@/tests/support/pngChunks';

import { sanitiseFramePng } from './sanitiseFramePng';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const FRAME_PNG = encodeFramePng(new Uint8Array(GRID_SIZE ** 2).fill(5));
const { IHDR, IDAT, IEND } = splitChunks(FRAME_PNG);

const byteIndexArbitrary = fc.nat({ max: FRAME_PNG.length - 1 });

function flipBits(bytes, byteIndex, mask) {
  return bytes.with(byteIndex, bytes[byteIndex] ^ mask);
}

test.each(['gAMA', 'cHRM', 'iCCP', 'zTXt', 'iTXt'])('removes a %s chunk', (type) => {
  const png = buildPng(IHDR, buildChunk(type, Buffer.alloc(4)), IDAT, IEND);

  expect(sanitiseFramePng(png)).toEqual(FRAME_PNG);
});

test('keeps the palette, its transparency and every IDAT chunk, in order', () => {
  const png = buildPng(
    IHDR,
    buildChunk('PLTE', Buffer.alloc(3)),
    buildChunk('tRNS', Buffer.alloc(1)),
    IDAT,
    IDAT,
    IEND,
  );

  expect(sanitiseFramePng(png)).toEqual(png);
});

test('accepts a frame that is a view into a larger buffer', () => {
  const png = Uint8Array.from([1, 2, 3, ...FRAME_PNG, 4]).subarray(3, -1);

  expect(() => sanitiseFramePng(png)).not.toThrow();
});

test.each(['<!DOCTYPE html><title>Sign in</title>', '\uFEFF\r\n <HTML></HTML>'])(
  'names HTML as the cause for %j',
  (html) => {
    expect(() => sanitiseFramePng(Buffer.from(html))).toThrow('received an HTML page');
  },
);

test('rejects an empty body', () => {
  expect(() => sanitiseFramePng(new Uint8Array())).toThrow('0 bytes without a PNG signature');
});

test.each([
  [524, 512],
  [512, 564],
])('rejects an image of %i x %i pixels', (width, height) => {
  const png = PNG.sync.write(new PNG({ width, height }), { filterType: 0 });

  expect(() => sanitiseFramePng(png)).toThrow(`PNG is ${width} x ${height} pixels, expected 512 x 512`);
});

test.each([
  ['no IHDR', [IDAT, IEND], 'does not start with an IHDR chunk'],
  ['a short IHDR', [buildChunk('IHDR', Buffer.alloc(4)), IDAT, IEND], 'does not start with an IHDR chunk'],
  ['no IDAT', [IHDR, IEND], 'no IDAT data'],
  ['an empty IDAT', [IHDR, buildChunk('IDAT'), IEND], 'no IDAT data'],
  ['no IEND', [IHDR, IDAT], 'truncated'],
])('rejects a PNG with %s', (_description, chunks, expectedMessage) => {
  expect(() => sanitiseFramePng(buildPng(...chunks))).toThrow(expectedMessage);
});

test('names the chunk that fails its CRC check', () => {
  expect(() => sanitiseFramePng(flipBits(FRAME_PNG, 100, 1))).toThrow(
    'IDAT at offset 33 fails its CRC check',
  );
});

test('rejects a frame truncated at any length', () => {
  fc.assert(
    fc.property(byteIndexArbitrary, (length) => {
      expect(() => sanitiseFramePng(FRAME_PNG.subarray(0, length))).toThrow(/truncated|signature/);
    }),
  );
});

test('rejects a frame with any one byte changed', () => {
  fc.assert(
    fc.property(byteIndexArbitrary, fc.integer({ min: 1, max: 255 }), (byteIndex, mask) => {
      expect(() => sanitiseFramePng(flipBits(FRAME_PNG, byteIndex, mask))).toThrow('PNG');
    }),
  );
});

test('rejects arbitrary bytes after a valid header', () => {
  fc.assert(
    fc.property(fc.uint8Array({ size: 'medium' }), (bytes) => {
      expect(() => sanitiseFramePng(buildPng(IHDR, bytes))).toThrow(/truncated|CRC/);
    }),
  );
});
