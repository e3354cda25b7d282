import { toByteArray } from 'base64-js';

import type { RadarSource } from './radarSource';
import sampleFrames from './sampleFrames.json';

export const SAMPLE_RADAR_ID = 'IDR66';
export const SAMPLE_RANGE_KM = 128;

/** Serves the frames that `npm run generate:sample` writes. Every product id gets the same images. */
export const sampleRadarSource: RadarSource = {
  async listFrames(productId) {
    const frames = sampleFrames.map(({ timestamp }) => ({ productId, timestamp, isSample: true }));
    return { frames, serverTimeMs: null };
  },

  async fetchFrame(frame) {
    const sampleFrame = sampleFrames.find(({ timestamp }) => timestamp === frame.timestamp);
    if (!sampleFrame) throw new Error(`No sample frame has timestamp ${frame.timestamp}`);
    return toByteArray(sampleFrame.pngBase64);
  },
};
