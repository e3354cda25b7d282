import { concatenateBytes } from './concatenateBytes';
import { getFrameFileName } from './frameFileName';
import { parseFrameListing } from './frameListing';
import type { RadarSource } from './radarSource';

export const DEFAULT_RADAR_BASE_URL = 'https://reg.bom.gov.au';

/** From the start of a request to the last byte of its body. */
const REQUEST_TIMEOUT_MS = 15_000;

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

export function createBomRadarSource({ baseUrl, userAgent }: BomRadarSourceOptions): RadarSource {
  const rootUrl = baseUrl.trim().replace(/\/+$/, '');

  return {
    async listFrames(productId, signal) {
      const body = await fetchBodyWithTimeout(`${rootUrl}/products/${productId}.loop.shtml`, {
        headers: { 'User-Agent': userAgent, 'Cache-Control': 'no-cache' },
        signal,
      });
      return parseFrameListing(new TextDecoder().decode(body), productId);
    },

    fetchFrame(frame, signal) {
      return fetchBodyWithTimeout(`${rootUrl}/radar/${getFrameFileName(frame)}`, {
        headers: { 'User-Agent': userAgent },
        signal,
      });
    },
  };
}

async function fetchBodyWithTimeout(url: string, { headers, signal }: RequestOptions): Promise<Uint8Array> {
  signal?.throwIfAborted();

  const controller = new AbortController();
  const requestSignal = signal ? AbortSignal.any([signal, controller.signal]) : controller.signal;
  const timer = setTimeout(
    () => controller.abort(new Error(`GET ${url} timed out after ${REQUEST_TIMEOUT_MS} ms`)),
    REQUEST_TIMEOUT_MS,
  );

  try {
    // Aborted before the headers, expo/fetch waits for the native side and then rejects without the reason.
    return await Promise.race([
      rejectOnAbort(requestSignal),
      fetchBody(url, { headers, signal: requestSignal }),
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

async function fetchBody(url: string, options: RequestOptions): Promise<Uint8Array> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`GET ${url} returned HTTP status ${response.status}`);
  if (!response.body) throw new Error(`GET ${url} returned no body`);
  validateResponseSize(url, Number(response.headers.get('Content-Length')));

  // `arrayBuffer` would buffer a body of any size natively, so the body is streamed and counted.
  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    byteCount += result.value.length;
    validateResponseSize(url, byteCount);
    chunks.push(result.value);
  }
  return concatenateBytes(chunks);
}

function validateResponseSize(url: string, byteCount: number): void {
  if (byteCount > MAX_RESPONSE_BYTES) {
    throw new Error(`GET ${url} returned more than ${MAX_RESPONSE_BYTES} bytes`);
  }
}
