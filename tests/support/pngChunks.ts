import { buf as computeCrc32 } from 'crc-32';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

export function buildChunk(type, data = Buffer.alloc(0)) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeInt32BE(computeCrc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

export function buildPng(...chunks) {
  return new Uint8Array(Buffer.concat([PNG_SIGNATURE, ...chunks]));
}

/** Splits a PNG from `encodeFramePng`, which has exactly these three chunks. */
export function splitChunks(png) {
  return { IHDR: png.subarray(8, 33), IDAT: png.subarray(33, -12), IEND: png.subarray(-12) };
}
