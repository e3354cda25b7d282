import type { RadarSource } from '@/lib/source/radarSource';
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
export function createFakeRadarSource({ frameAgeMinutes, framesByProductId }: FakeOptions): RadarSource {
  const newestDate = subMinutes(startOfMinute(new Date()), frameAgeMinutes);

  function getPngsByTimestamp(productId: string): Map<string, Uint8Array> {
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
      return timestamps.map((timestamp) => ({ productId, timestamp, isSample: false }));
    },
    async fetchFrame({ productId, timestamp }) {
      const png = getPngsByTimestamp(productId).get(timestamp);
      if (!png) throw new Error(`productId ${productId} has no frame at ${timestamp}`);
      return png;
    },
  };
}

/** Makes each request of `source` slow, failing or refused. */
export function applyNetworkConditions(
  source: RadarSource,
  { latencyMs, networkError, httpStatus }: FakeOptions,
): RadarSource {
  async function simulateRequest(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (networkError) throw new TypeError('Network request failed');
    if (httpStatus !== 200) throw new Error(`The request returned HTTP ${httpStatus}`);
  }

  return {
    listFrames: (productId) => simulateRequest().then(() => source.listFrames(productId)),
    fetchFrame: (frame) => simulateRequest().then(() => source.fetchFrame(frame)),
  };
}
