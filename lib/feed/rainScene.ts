import type { LatLon } from '@/lib/geo/sphere';
import { isCovered } from '@/lib/radar/coverage';
import { createRainSampler, type RainSampler } from '@/lib/rain/rainSampler';
import { type RainSummary, computeRainSummary } from '@/lib/rain/rainSummary';

import type { DecodedFrame } from './radarFeed';

/** Everything about one frame and vantage point that does not depend on where the camera points. */
export interface RainScene extends RainSummary {
  frame: DecodedFrame;
  sampler: RainSampler;
  isCovered: boolean;
}

function createRainScene(frame: DecodedFrame, vantage: LatLon): RainScene {
  const sampler = createRainSampler(frame.grid, frame.product, vantage);
  return { frame, sampler, isCovered: isCovered(vantage, frame.product), ...computeRainSummary(sampler) };
}

/** Returns a function that summarises each frame once, so that playback does not delay the sensor samples. */
export function createRainSceneCache(vantage: LatLon): (frame: DecodedFrame) => RainScene {
  const sceneByFrame = new WeakMap<DecodedFrame, RainScene>();
  return (frame) => {
    const scene = sceneByFrame.get(frame) ?? createRainScene(frame, vantage);
    sceneByFrame.set(frame, scene);
    return scene;
  };
}
