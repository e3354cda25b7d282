import { REQUEST_TIMEOUT_MS } from '@/lib/source/bomRadarSource';
import { getFrameFileName } from '@/lib/source/frameFileName';
import type { RadarSource } from '@/lib/source/radarSource';
import { createHttpError, createNetworkError, createTimeoutError } from '@/lib/source/requestError';
import sampleFrames from '@/lib/source/sampleFrames.json';
import { toByteArray } from 'base64-js';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subMinutes } from 'date-fns/subMinutes';

import type { FakeFrame, FakeOptions } from './fakeOptions';

const SAMPLE_FRAMES: FakeFrame[] = sampleFrames.map(({ timestamp, pngBase64 }) => ({
  offsetMinutes: differenceInMinutes(sampleFrames[sampleFrames.length - 1].timestamp, timestamp),
  pngBase64,
}));

/** Serves the sample images, or `framesByProductId`, as live frames that end `frameAgeMinutes` before its creation. */
export function createFakeRadarSource(options: FakeOptions): RadarSource {
  const { frameAgeMinutes, framesByProductId, hasTruncatedFrames, stoppedRadarIds, clockErrorMinutes } =
    options;
  const getServerDate = (): Date => subMinutes(new Date(), clockErrorMinutes);
  const newestDate = subMinutes(startOfMinute(getServerDate()), frameAgeMinutes);

  function getPngsByTimestamp(productId: string): Map<string, Uint8Array> {
    if (stoppedRadarIds.includes(productId.slice(0, -1))) return new Map();
    const frames = framesByProductId ? (framesByProductId[productId] ?? []) : SAMPLE_FRAMES;
    return new Map(
      frames.map(({ offsetMinutes, pngBase64 }) => [
        subMinutes(newestDate, offsetMinutes).toISOString(),
        toByteArray(pngBase64),
      ]),
    );
  }

  return {
    async listFrames(productId) {
      const timestamps = [...getPngsByTimestamp(productId).keys()];
      const frames = timestamps.map((timestamp) => ({ productId, timestamp, isSample: false }));
      return { frames, serverTimeMs: getServerDate().getTime() };
    },
    async fetchFrame(frame) {
      const png = getPngsByTimestamp(frame.productId).get(frame.timestamp);
      if (!png) throw createHttpError(getFrameFileName(frame), 404);
      return hasTruncatedFrames ? png.slice(0, png.length / 2) : png;
    },
  };
}

/** Makes each request of `source` slow, failing or refused, with the errors of the Bureau's source. */
export function applyNetworkConditions(
  source: RadarSource,
  { latencyMs, networkError, httpStatus }: FakeOptions,
): RadarSource {
  async function simulateRequest(url: string): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, Math.min(latencyMs, REQUEST_TIMEOUT_MS)));
    if (latencyMs >= REQUEST_TIMEOUT_MS) throw createTimeoutError(url, REQUEST_TIMEOUT_MS);
    if (networkError) throw createNetworkError(url, new TypeError('Network request failed'));
    if (httpStatus !== 200) throw createHttpError(url, httpStatus);
  }

  return {
    listFrames: (productId) => simulateRequest(productId).then(() => source.listFrames(productId)),
    fetchFrame: (frame) => simulateRequest(getFrameFileName(frame)).then(() => source.fetchFrame(frame)),
  };
}
