import { once } from 'node:events';
import { gzipSync } from 'node:zlib';

import { GRID_SIZE } from '@/lib/rain/rainGrid';
import { encodeFramePng } from '@/scripts/support/encodeFramePng';
import { buildListingPage } from '@/scripts/support/listingPage';
import { startRadarServer } from '@/scripts/support/radarServer';

import { createBomRadarSource } from './bomRadarSource';

const USER_AGENT = 'Rainward/1.2.3';
const FRAME = { productId: 'IDR663', timestamp: '2026-10-19T11:54:00.000Z', isSample: false };
const FRAMES = [{ ...FRAME, timestamp: '2026-10-19T11:49:00.000Z' }, FRAME];
const FRAME_PNG = encodeFramePng(new Uint8Array(GRID_SIZE ** 2));

let server;
let source;

beforeEach(async () => {
  server = await startRadarServer({ frames: FRAMES, getFramePng: () => FRAME_PNG });
  source = createBomRadarSource({ baseUrl: server.baseUrl, userAgent: USER_AGENT });
  jest.useFakeTimers();
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await server.close();
});

test('ignores spaces and trailing slashes in baseUrl', async () => {
  source = createBomRadarSource({ baseUrl: ` ${server.baseUrl}// \n`, userAgent: USER_AGENT });

  await expect(source.listFrames('IDR663')).resolves.toMatchObject({ frames: FRAMES });
});

describe('listFrames', () => {
  test('returns the frames of the loop page', async () => {
    await expect(source.listFrames('IDR663')).resolves.toMatchObject({ frames: FRAMES });
  });

  test.each([
    ['Mon, 19 Oct 2026 11:56:30 GMT', Date.parse('2026-10-19T11:56:30Z')],
    ['invalid', null],
  ])('returns the Date header "%s" as serverTimeMs %s', async (date, serverTimeMs) => {
    server.setListingHandler('IDR663', (response) =>
      response.setHeader('Date', date).end(buildListingPage(FRAMES)),
    );

    await expect(source.listFrames('IDR663')).resolves.toMatchObject({ serverTimeMs });
  });

  test('requests the loop page', async () => {
    await source.listFrames('IDR663');

    expect(server.requests[0].url).toBe('/products/IDR663.loop.shtml');
  });

  test('disallows a cached response', async () => {
    await source.listFrames('IDR663');

    expect(server.requests[0].headers['cache-control']).toBe('no-cache');
  });

  test('reads a page that is not valid UTF-8', async () => {
    server.setListingHandler('IDR663', (response) => response.end(`© ${buildListingPage(FRAMES)}`, 'latin1'));

    await expect(source.listFrames('IDR663')).resolves.toMatchObject({ frames: FRAMES });
  });

  test('returns no frames for an empty listing', async () => {
    server.setListingHandler('IDR663', (response) => response.end(buildListingPage([])));

    await expect(source.listFrames('IDR663')).resolves.toMatchObject({ frames: [] });
  });

  test('rejects a Wi-Fi login page', async () => {
    server.setListingHandler('IDR663', (response) => response.end('<html>Sign in to continue</html>'));

    await expect(source.listFrames('IDR663')).rejects.toThrow('not a radar loop page');
  });
});

describe('fetchFrame', () => {
  test('returns the bytes of the frame', async () => {
    await expect(source.fetchFrame(FRAME)).resolves.toEqual(FRAME_PNG);
  });

  test('requests the frame file', async () => {
    await source.fetchFrame(FRAME);

    expect(server.requests[0].url).toBe('/radar/IDR663.T.202610191154.png');
  });

  test('returns an array that spans its whole buffer, as Skia requires', async () => {
    const bytes = await source.fetchFrame(FRAME);

    expect(bytes.buffer.byteLength).toBe(FRAME_PNG.length);
  });

  test('returns a body of exactly 1 MB intact', async () => {
    const body = Buffer.alloc(1_000_000, 'abcdefg');
    server.setFrameHandler(FRAME, (response) => response.end(body));

    expect(body.equals(await source.fetchFrame(FRAME))).toBe(true);
  });
});

describe.each([
  {
    method: 'listFrames',
    sendRequest: (signal) => source.listFrames('IDR663', signal),
    setHandler: (handler) => server.setListingHandler('IDR663', handler),
  },
  {
    method: 'fetchFrame',
    sendRequest: (signal) => source.fetchFrame(FRAME, signal),
    setHandler: (handler) => server.setFrameHandler(FRAME, handler),
  },
])('a request by $method', ({ sendRequest, setHandler }) => {
  async function stallBeforeHeaders(signal) {
    const result = sendRequest(signal);
    const serverResponse = await new Promise(setHandler);
    return { result, serverResponse };
  }

  async function stallInBody(signal) {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const { result, serverResponse } = await stallBeforeHeaders(signal);
    serverResponse.write(buildListingPage(FRAMES));
    await fetchSpy.mock.results[0].value;
    return { result, serverResponse };
  }

  test('sends the user agent', async () => {
    await sendRequest();

    expect(server.requests[0].headers['user-agent']).toBe(USER_AGENT);
  });

  test.each([403, 404, 429, 500])('rejects HTTP status %i after one attempt', async (status) => {
    setHandler((response) => response.writeHead(status).end(buildListingPage(FRAMES)));

    await expect(sendRequest()).rejects.toThrow(`HTTP status ${status}`);
    expect(server.requests).toHaveLength(1);
  });

  test('rejects a response without a body', async () => {
    setHandler((response) => response.writeHead(204).end());

    await expect(sendRequest()).rejects.toThrow('returned no body');
  });

  describe.each([
    ['before the headers', stallBeforeHeaders],
    ['in the body', stallInBody],
  ])('that stalls %s', (_description, stallRequest) => {
    test('times out after 15 s', async () => {
      const { result } = await stallRequest();

      jest.advanceTimersByTime(15_000);

      await expect(result).rejects.toThrow('timed out after 15000 ms');
    });

    test('succeeds if it ends just before the timeout', async () => {
      const { result, serverResponse } = await stallRequest();

      jest.advanceTimersByTime(14_999);
      serverResponse.end(buildListingPage(FRAMES));

      await expect(result).resolves.toBeDefined();
    });

    test('rejects when the connection is reset', async () => {
      const { result, serverResponse } = await stallRequest();

      serverResponse.socket.resetAndDestroy();

      await expect(result).rejects.toMatchObject({
        failureCause: 'network',
        cause: { cause: { code: 'ECONNRESET' } },
      });
    });

    test("rejects with the reason of the caller's abort", async () => {
      const controller = new AbortController();
      const { result } = await stallRequest(controller.signal);

      controller.abort(new Error('Query cancelled'));

      await expect(result).rejects.toThrow('Query cancelled');
    });

    test("closes the connection on the caller's abort", async () => {
      const controller = new AbortController();
      const { result, serverResponse } = await stallRequest(controller.signal);

      controller.abort();
      await Promise.allSettled([result, once(serverResponse, 'close')]);

      expect(serverResponse.destroyed).toBe(true);
    });
  });

  test('times out even if fetch ignores its signal', async () => {
    jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
    const result = sendRequest();

    jest.advanceTimersByTime(15_000);

    await expect(result).rejects.toThrow('timed out');
  });

  test('is not sent if the signal is already aborted', async () => {
    await expect(sendRequest(AbortSignal.abort(new Error('Query cancelled')))).rejects.toThrow(
      'Query cancelled',
    );
    expect(server.requests).toHaveLength(0);
  });

  test('rejects a Content-Length over 1 MB without waiting for the body', async () => {
    setHandler((response) => response.writeHead(200, { 'Content-Length': 1_000_001 }).flushHeaders());

    await expect(sendRequest()).rejects.toThrow('more than 1000000 bytes');
  });

  test('rejects a chunked body over 1 MB without waiting for its end', async () => {
    setHandler((response) => response.write(Buffer.alloc(1_000_001)));

    await expect(sendRequest()).rejects.toThrow('more than 1000000 bytes');
  });

  test('rejects a body that decompresses to over 1 MB', async () => {
    setHandler((response) =>
      response.setHeader('Content-Encoding', 'gzip').end(gzipSync(Buffer.alloc(1_000_001))),
    );

    await expect(sendRequest()).rejects.toThrow('more than 1000000 bytes');
  });

  test('closes the connection of an oversize response', async () => {
    const { result, serverResponse } = await stallBeforeHeaders();

    serverResponse.write(Buffer.alloc(1_000_001));
    await Promise.allSettled([result, once(serverResponse, 'close')]);

    expect(serverResponse.destroyed).toBe(true);
  });

  test('clears its timer after a success', async () => {
    await sendRequest();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('clears its timer after a failure', async () => {
    setHandler((response) => response.writeHead(500).end());

    await expect(sendRequest()).rejects.toThrow();

    expect(jest.getTimerCount()).toBe(0);
  });
});
