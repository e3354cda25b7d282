import type { RadarSource } from '@/lib/source/radarSource';
import { sampleRadarSource } from '@/lib/source/sampleRadarSource';
import { toByteArray } from 'base64-js';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subMinutes } from 'date-fns/subMinutes';

import type { FakeOptions } from './fakeOptions';

const FRAME_INTERVAL_MINUTES = 5;

/** Serves the sample images, or `pngsByProductId`, as live frames that end `frameAgeMinutes` before its creation. */
export function createFakeRadarSource({ frameAgeMinutes, pngsByProductId }: FakeOptions): RadarSource {
  const newestDate = subMinutes(startOfMinute(new Date()), frameAgeMinutes);

  async function loadPngsByTimestamp(productId: string): Promise<Map<string, Uint8Array>> {
    const pngs = pngsByProductId
      ? (pngsByProductId[productId] ?? []).map(toByteArray)
      : await Promise.all(
          (await sampleRadarSource.listFrames(productId)).map((frame) => sampleRadarSource.fetchFrame(frame)),
        );
    return new Map(
      pngs.map((png, index) => [
        subMinutes(newestDate, (pngs.length - 1 - index) * FRAME_INTERVAL_MINUTES).toISOString(),
        png,
      ]),
    );
  }

  return {
    async listFrames(productId) {
      const timestamps = [...(await loadPngsByTimestamp(productId)).keys()];
      return timestamps.map((timestamp) => ({ productId, timestamp, isSample: false }));
    },
    async fetchFrame({ productId, timestamp }) {
      const png = (await loadPngsByTimestamp(productId)).get(timestamp);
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
