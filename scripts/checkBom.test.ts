import { execFile } from 'node:child_process';
import path from 'node:path';

import { PNG } from 'pngjs';

import { GRID_SIZE } from '@/lib/rain/rainGrid';
import { version } from '@/package.json';

import { encodeFramePng } from './support/encodeFramePng';
import { buildListingPage } from './support/listingPage';
import { startRadarServer } from './support/radarServer';

const FRAME_PNG = encodeFramePng(new Uint8Array(GRID_SIZE ** 2).fill(8, 5000, 5012));
const FRAMES = [24, 29, 34, 39, 44, 49, 54].map((minute) => ({
  productId: 'IDR663',
  timestamp: `2026-10-19T11:${minute}:00.000Z`,
  isSample: false,
}));

let server;

beforeEach(async () => {
  server = await startRadarServer({ frames: FRAMES, getFramePng: () => FRAME_PNG });
});

afterEach(() => server.close());

/** Always passes the loopback server's URL, so that no test reaches the Bureau. */
function runCheck(...args) {
  const nodeArgs = ['--import', 'tsx', 'scripts/checkBom.ts', '--base-url', server.baseUrl, ...args];
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArgs, { cwd: path.join(__dirname, '..') }, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

function buildFailure(cause) {
  return { exitCode: 1, stderr: expect.stringContaining(cause) };
}

function formatFrameLines(frames) {
  return frames.map(({ timestamp }) => `${timestamp}  ${FRAME_PNG.length} bytes  12 rain cells\n`).join('');
}

test('prints the timestamp, size and rain cell count of the newest six frames', async () => {
  expect(await runCheck('IDR663')).toMatchObject({ exitCode: 0, stdout: formatFrameLines(FRAMES.slice(1)) });
});

test('accepts a lower-case product id', async () => {
  expect(await runCheck('idr663')).toMatchObject({ exitCode: 0 });
});

test('sends the package version in the user agent', async () => {
  await runCheck('IDR663');

  expect(server.requests[0].headers['user-agent']).toBe(`Rainward/${version}`);
});

test.each([
  ['no product id', [], 'Usage:'],
  ['two product ids', ['IDR663', 'IDR662'], 'Usage:'],
  ['an unknown product id', ['IDR66'], '"IDR66" is not in the catalogue'],
  ['an unknown option', ['IDR663', '--verbose'], "Unknown option '--verbose'"],
])('exits 1 without a request for %s', async (_description, args, expectedCause) => {
  expect(await runCheck(...args)).toMatchObject(buildFailure(expectedCause));
  expect(server.requests).toHaveLength(0);
});

test.each([
  ['is refused', (response) => response.writeHead(403).end(), 'HTTP status 403'],
  ['is reset', (response) => response.socket.resetAndDestroy(), 'ECONNRESET'],
  ['has no frames', (response) => response.end(buildListingPage([])), 'IDR663 has no frames'],
])('exits 1 with the cause when the listing %s', async (_description, handler, expectedCause) => {
  server.setListingHandler('IDR663', handler);

  expect(await runCheck('IDR663')).toMatchObject(buildFailure(expectedCause));
});

test('exits 1 with the timestamp of a truncated frame', async () => {
  server.setFrameHandler(FRAMES[3], (response) => response.end(FRAME_PNG.subarray(0, 100)));

  expect(await runCheck('IDR663')).toMatchObject(buildFailure(`${FRAMES[3].timestamp}  PNG is truncated`));
});

test('exits 1 with the position of a color that is not in the palette', async () => {
  const image = PNG.sync.read(Buffer.from(FRAME_PNG));
  image.data.set([0, 200, 0, 255], (200 * image.width + 100) * 4);
  server.setFrameHandler(FRAMES[3], (response) => response.end(PNG.sync.write(image)));

  expect(await runCheck('IDR663')).toMatchObject(buildFailure('x=100, y=200'));
});

test('checks the remaining frames after one fails', async () => {
  server.setFrameHandler(FRAMES[1], (response) => response.writeHead(404).end());

  expect(await runCheck('IDR663')).toMatchObject({ exitCode: 1, stdout: formatFrameLines(FRAMES.slice(2)) });
});
