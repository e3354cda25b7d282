import { buf as computeCrc32 } from 'crc-32';
import * as fc from 'fast-check';
import { PNG } from 'pngjs';

import { GRID_SIZE } from '@/lib/rain/rainGrid';
import { encodeFramePng } from '@/scripts/support/encodeFramePng';

import { validateFramePng } from './validateFramePng';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const FRAME_PNG = encodeFramePng(new Uint8Array(GRID_SIZE ** 2).fill(5));
const SIGNATURE = FRAME_PNG.subarray(0, 8);
const IHDR_CHUNK = FRAME_PNG.subarray(8, 33);
const IDAT_CHUNK = FRAME_PNG.subarray(33, -12);
const IEND_CHUNK = FRAME_PNG.subarray(-12);

const byteIndexArbitrary = fc.nat({ max: FRAME_PNG.length - 1 });

function buildChunk(type, dataLength) {
  const chunk = Buffer.alloc(12 + dataLength);
  chunk.writeUInt32BE(dataLength);
  chunk.write(type, 4);
  chunk.writeInt32BE(computeCrc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

function buildPng(...chunks) {
  return Buffer.concat([SIGNATURE, ...chunks]);
}

function flipBits(bytes, byteIndex, mask) {
  return bytes.with(byteIndex, bytes[byteIndex] ^ mask);
}

test('accepts a complete frame', () => {
  expect(() => validateFramePng(FRAME_PNG)).not.toThrow();
});

test('accepts ancillary chunks', () => {
  const png = buildPng(IHDR_CHUNK, buildChunk('gAMA', 4), IDAT_CHUNK, buildChunk('tIME', 7), IEND_CHUNK);

  expect(() => validateFramePng(png)).not.toThrow();
});

test('accepts a frame that is a view into a larger buffer', () => {
  const png = Uint8Array.from([1, 2, 3, ...FRAME_PNG, 4]).subarray(3, -1);

  expect(() => validateFramePng(png)).not.toThrow();
});

test.each(['<!DOCTYPE html><title>Sign in</title>', '\uFEFF\r\n <HTML></HTML>'])(
  'names HTML as the cause for %j',
  (html) => {
    expect(() => validateFramePng(Buffer.from(html))).toThrow('received an HTML page');
  },
);

test('rejects an empty body', () => {
  expect(() => validateFramePng(new Uint8Array())).toThrow('0 bytes without a PNG signature');
});

test.each([
  [524, 512],
  [512, 564],
])('rejects an image of %i x %i pixels', (width, height) => {
  const png = PNG.sync.write(new PNG({ width, height }), { filterType: 0 });

  expect(() => validateFramePng(png)).toThrow(`PNG is ${width} x ${height} pixels, expected 512 x 512`);
});

test.each([
  ['no IHDR', [IDAT_CHUNK, IEND_CHUNK], 'does not start with an IHDR chunk'],
  ['a short IHDR', [buildChunk('IHDR', 4), IDAT_CHUNK, IEND_CHUNK], 'does not start with an IHDR chunk'],
  ['no IDAT', [IHDR_CHUNK, IEND_CHUNK], 'no IDAT data'],
  ['an empty IDAT', [IHDR_CHUNK, buildChunk('IDAT', 0), IEND_CHUNK], 'no IDAT data'],
  ['no IEND', [IHDR_CHUNK, IDAT_CHUNK], 'truncated'],
])('rejects a PNG with %s', (_description, chunks, expectedMessage) => {
  expect(() => validateFramePng(buildPng(...chunks))).toThrow(expectedMessage);
});

test('names the chunk that fails its CRC check', () => {
  expect(() => validateFramePng(flipBits(FRAME_PNG, 100, 1))).toThrow(
    'IDAT at offset 33 fails its CRC check',
  );
});

test('rejects a frame truncated at any length', () => {
  fc.assert(
    fc.property(byteIndexArbitrary, (length) => {
      expect(() => validateFramePng(FRAME_PNG.subarray(0, length))).toThrow(/truncated|signature/);
    }),
  );
});

test('rejects a frame with any one byte changed', () => {
  fc.assert(
    fc.property(byteIndexArbitrary, fc.integer({ min: 1, max: 255 }), (byteIndex, mask) => {
      expect(() => validateFramePng(flipBits(FRAME_PNG, byteIndex, mask))).toThrow('PNG');
    }),
  );
});

test('rejects arbitrary bytes after a valid header', () => {
  fc.assert(
    fc.property(fc.uint8Array({ size: 'medium' }), (bytes) => {
      expect(() => validateFramePng(buildPng(IHDR_CHUNK, bytes))).toThrow(/truncated|CRC/);
    }),
  );
});
