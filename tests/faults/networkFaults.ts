import { PNG } from 'pngjs';

import { NO_DATA } from '@/lib/rain/rainGrid';
import { encodeFramePng } from '@/scripts/support/encodeFramePng';

import { advanceTime } from '../support/app';
import { buildGrid } from '../support/grids';

const LOGIN_PAGE = '<!DOCTYPE html><html><body><form>Sign in to use this Wi-Fi</form></body></html>';

/** The damaged frames are dry, so that accepting one would show "No rain". */
const DRY_PNG = encodeFramePng(buildGrid());
const TALL_PNG = encodeTallPng();
const BLANK_PNG = PNG.sync.write(new PNG({ width: 512, height: 512 }));
/** A black bar across the centre, like the text of an outage notice. */
const NOTICE_PNG = encodeFramePng(buildGrid({ level: NO_DATA, east: [-60, 60], north: [-4, 4] }));

/** Sends the start of a body, then passes the stream's controller to `onSent`. */
function createPartialResponse(onSent) {
  const start = (controller) => controller.enqueue(DRY_PNG.slice(0, 100));
  return new Response(new ReadableStream({ start, pull: onSent }));
}

function corruptImageData(png) {
  return png.map((byte, index) => (index === Math.floor(png.length / 2) ? ~byte : byte));
}

/** Returns the dry frame with its height doubled, so that only its size is wrong. */
function encodeTallPng() {
  const image = new PNG({ width: 512, height: 1024 });
  image.data.set(PNG.sync.read(Buffer.from(DRY_PNG)).data);
  return PNG.sync.write(image);
}

export const stallRequest = () => new Promise(() => undefined);
export const createErrorResponse = (status) => new Response('Refused', { status });

/** Each entry is a name and a request handler for `radarServerMock`. These apply to a listing and to a frame. */
export const REQUEST_FAULTS = [
  ['a stall before the headers', stallRequest],
  ['a stall in the body', () => createPartialResponse(() => undefined)],
  ['a reset before the headers', () => Promise.reject(new TypeError('Connection reset'))],
  [
    'a reset in the body',
    () => createPartialResponse((controller) => controller.error(new TypeError('Connection reset'))),
  ],
  ...[403, 404, 429, 500].map((status) => [`HTTP ${status}`, () => createErrorResponse(status)]),
  ['a Wi-Fi login page', () => new Response(LOGIN_PAGE)],
];

export const IMAGE_FAULTS = [
  ['a truncated PNG', () => new Response(DRY_PNG.slice(0, DRY_PNG.length / 2))],
  ['a corrupted PNG', () => new Response(corruptImageData(DRY_PNG))],
  ['a PNG of the wrong size', () => new Response(TALL_PNG)],
  ['a PNG padded to over 1 MB', () => new Response(Buffer.concat([DRY_PNG, Buffer.alloc(1_000_000)]))],
  ['a PNG without the copyright strip', () => new Response(BLANK_PNG)],
  ['a PNG with an outage notice', () => new Response(NOTICE_PNG)],
];

/** Outlasts three timeouts of 15 s and the delays of 2 s and 5 s between them. */
export function exhaustRetries() {
  return advanceTime(53_000, 10_000);
}
