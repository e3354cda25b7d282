import { PNG } from 'pngjs';

import { NO_DATA } from '@/lib/rain/rainGrid';
import { encodeFramePng } from '@/scripts/support/encodeFramePng';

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

/** Each entry is a name, the expected `FailureCause` and a handler for a listing or a frame. */
export const REQUEST_FAULTS = [
  ['a stall before the headers', 'timeout', stallRequest],
  ['a stall in the body', 'timeout', () => createPartialResponse(() => undefined)],
  ['a reset before the headers', 'network', () => Promise.reject(new TypeError('Connection reset'))],
  [
    'a reset in the body',
    'network',
    () => createPartialResponse((controller) => controller.error(new TypeError('Connection reset'))),
  ],
  ['HTTP 403', 'refused', () => createErrorResponse(403)],
  ['HTTP 404', 'notFound', () => createErrorResponse(404)],
  ['HTTP 429', 'refused', () => createErrorResponse(429)],
  ['HTTP 500', 'serverError', () => createErrorResponse(500)],
  ['a Wi-Fi login page', 'unreadable', () => new Response(LOGIN_PAGE)],
];

export const IMAGE_FAULTS = [
  ['a truncated PNG', 'unreadable', () => new Response(DRY_PNG.slice(0, DRY_PNG.length / 2))],
  ['a corrupted PNG', 'unreadable', () => new Response(corruptImageData(DRY_PNG))],
  ['a PNG of the wrong size', 'unreadable', () => new Response(TALL_PNG)],
  [
    'a PNG padded to over 1 MB',
    'unreadable',
    () => new Response(Buffer.concat([DRY_PNG, Buffer.alloc(1_000_000)])),
  ],
  ['a PNG without the copyright strip', 'unreadable', () => new Response(BLANK_PNG)],
  ['a PNG with an outage notice', 'unreadable', () => new Response(NOTICE_PNG)],
];
