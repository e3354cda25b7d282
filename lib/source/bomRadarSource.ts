import { concatenateBytes } from './concatenateBytes';
import { getFrameFileName } from './frameFileName';
import { parseFrameListing } from './frameListing';
import type { RadarSource } from './radarSource';
import { createHttpError, createNetworkError, createTimeoutError } from './requestError';

export const DEFAULT_RADAR_BASE_URL = 'https://reg.bom.gov.au';

/** From the start of a request to the last byte of its body. */
export const REQUEST_TIMEOUT_MS = 15_000;

/** A listing is about 70 kB, and a frame under 20 kB. */
const MAX_RESPONSE_BYTES = 1_000_000;

interface BomRadarSourceOptions {
  baseUrl: string;
  userAgent: string;
}

interface RequestOptions {
  headers: Record<string, string>;
  signal?: AbortSignal;
}

interface CompleteResponse {
  headers: Headers;
  body: Uint8Array;
}

export function createBomRadarSource({ baseUrl, userAgent }: BomRadarSourceOptions): RadarSource {
  const rootUrl = baseUrl.trim().replace(/\/+$/, '');

  return {
    async listFrames(productId, signal) {
      const { headers, body } = await fetchWithTimeout(`${rootUrl}/products/${productId}.loop.shtml`, {
        headers: { 'User-Agent': userAgent, 'Cache-Control': 'no-cache' },
        signal,
      });
      return {
        frames: parseFrameListing(new TextDecoder().decode(body), productId),
        serverTimeMs: Date.parse(headers.get('Date') ?? '') || null,
      };
    },

    async fetchFrame(frame, signal) {
      const { body } = await fetchWithTimeout(`${rootUrl}/radar/${getFrameFileName(frame)}`, {
        headers: { 'User-Agent': userAgent },
        signal,
      });
      return body;
    },
  };
}

async function fetchWithTimeout(url: string, { headers, signal }: RequestOptions): Promise<CompleteResponse> {
  signal?.throwIfAborted();

  const controller = new AbortController();
  const requestSignal = signal ? AbortSignal.any([signal, controller.signal]) : controller.signal;
  const timer = setTimeout(
    () => controller.abort(createTimeoutError(url, REQUEST_TIMEOUT_MS)),
    REQUEST_TIMEOUT_MS,
  );

  try {
    // Aborted before the headers, expo/fetch waits for the native side and then rejects without the reason.
    return await Promise.race([
      rejectOnAbort(requestSignal),
      fetchCompleteResponse(url, { headers, signal: requestSignal }),
    ]);
  } finally {
    clearTimeout(timer);
    // Stops the download of a refused response, which cancelling its stream does not do on iOS.
    controller.abort();
  }
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

async function fetchCompleteResponse(url: string, options: RequestOptions): Promise<CompleteResponse> {
  function throwNetworkError(cause: unknown): never {
    throw createNetworkError(url, cause);
  }

  const response = await fetch(url, options).catch(throwNetworkError);
  if (!response.ok) throw createHttpError(url, response.status);
  if (!response.body) throw new Error(`GET ${url} returned no body`);
  validateResponseSize(url, Number(response.headers.get('Content-Length')));

  // `arrayBuffer` would buffer a body of any size natively, so the body is streamed and counted.
  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  while (true) {
    const result = await reader.read().catch(throwNetworkError);
    if (result.done) return { headers: response.headers, body: concatenateBytes(chunks) };
    byteCount += result.value.length;
    validateResponseSize(url, byteCount);
    chunks.push(result.value);
  }
}

function validateResponseSize(url: string, byteCount: number): void {
  if (byteCount > MAX_RESPONSE_BYTES) {
    throw new Error(`GET ${url} returned more than ${MAX_RESPONSE_BYTES} bytes`);
  }
}
