import { buf as computeCrc32 } from 'crc-32';

import { IMAGE_SIZE_PX } from '@/lib/rain/imageLayout';

import { concatenateBytes } from './concatenateBytes';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

/** Skia would inflate text chunks of any size, and `gAMA` and `cHRM` make it convert every pixel's color. */
const PIXEL_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];

/** A chunk is its data length, its type, its data and a CRC of the type and data. */
const LENGTH_BYTES = 4;
const TYPE_BYTES = 4;
const CRC_BYTES = 4;

const IHDR_DATA_BYTES = 13;

const HTML_PATTERN = /<(!doctype html|html|head|body)/i;
const HTML_SEARCH_BYTES = 512;

interface PngChunk {
  type: string;
  data: Uint8Array;
  /** The whole chunk, from its length to its CRC. */
  bytes: Uint8Array;
  endOffset: number;
}

/**
 * Returns a copy of `bytes` with only the chunks that define pixels. Throws unless it is a complete,
 * uncorrupted PNG of the Bureau's image size: Skia decodes a damaged file without an error, and the lost rows
 * would read as dry.
 */
export function sanitiseFramePng(bytes: Uint8Array): Uint8Array {
  validateSignature(bytes);

  let chunk = readChunk(bytes, PNG_SIGNATURE.length);
  validateHeader(chunk);

  const pixelChunks = [chunk];
  while (chunk.type !== 'IEND') {
    chunk = readChunk(bytes, chunk.endOffset);
    if (PIXEL_CHUNK_TYPES.includes(chunk.type)) pixelChunks.push(chunk);
  }
  if (!pixelChunks.some(({ type, data }) => type === 'IDAT' && data.length > 0)) {
    throw new Error('PNG has no IDAT data');
  }
  return concatenateBytes([PNG_SIGNATURE, ...pixelChunks.map((pixelChunk) => pixelChunk.bytes)]);
}

function validateSignature(bytes: Uint8Array): void {
  if (PNG_SIGNATURE.every((byte, index) => bytes[index] === byte)) return;

  if (HTML_PATTERN.test(String.fromCharCode(...bytes.subarray(0, HTML_SEARCH_BYTES)))) {
    throw new Error('Expected a PNG, received an HTML page');
  }
  throw new Error(`Expected a PNG, received ${bytes.length} bytes without a PNG signature`);
}

function validateHeader({ type, data }: PngChunk): void {
  if (type !== 'IHDR' || data.length !== IHDR_DATA_BYTES) {
    throw new Error(`PNG does not start with an IHDR chunk of ${IHDR_DATA_BYTES} bytes`);
  }

  const view = createDataView(data);
  const width = view.getUint32(0);
  const height = view.getUint32(4);
  if (width !== IMAGE_SIZE_PX || height !== IMAGE_SIZE_PX) {
    throw new Error(`PNG is ${width} x ${height} pixels, expected ${IMAGE_SIZE_PX} x ${IMAGE_SIZE_PX}`);
  }
}

/** Returns the chunk that starts at `offset`. Throws if it is incomplete or fails its CRC. */
function readChunk(bytes: Uint8Array, offset: number): PngChunk {
  const view = createDataView(bytes);
  const typeOffset = offset + LENGTH_BYTES;
  const dataOffset = typeOffset + TYPE_BYTES;
  validateLength(bytes, dataOffset);

  const crcOffset = dataOffset + view.getUint32(offset);
  const endOffset = crcOffset + CRC_BYTES;
  validateLength(bytes, endOffset);

  const type = String.fromCharCode(...bytes.subarray(typeOffset, dataOffset));
  // crc-32 returns a signed integer.
  if (computeCrc32(bytes.subarray(typeOffset, crcOffset)) !== view.getInt32(crcOffset)) {
    throw new Error(`PNG chunk ${type} at offset ${offset} fails its CRC check`);
  }
  return {
    type,
    data: bytes.subarray(dataOffset, crcOffset),
    bytes: bytes.subarray(offset, endOffset),
    endOffset,
  };
}

function validateLength(bytes: Uint8Array, minLength: number): void {
  if (bytes.length < minLength) {
    throw new Error(`PNG is truncated: ${bytes.length} bytes, expected at least ${minLength}`);
  }
}

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
