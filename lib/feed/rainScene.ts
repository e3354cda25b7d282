import type { LatLon } from '@/lib/geo/sphere';
import { ESTIMATE_LEADS_MIN, shiftSampler } from '@/lib/nowcast/estimate';
import { isCovered } from '@/lib/radar/coverage';
import { createRainSampler, type RainSampler } from '@/lib/rain/rainSampler';
import { type RainSummary, computeRainSummary } from '@/lib/rain/rainSummary';

import type { Nowcast } from './feedNowcast';
import type { DecodedFrame } from './radarFeed';

/** Everything about one frame and vantage point that does not depend on where the camera points. */
export interface RainScene extends RainSummary {
  frame: DecodedFrame;
  sampler: RainSampler;
  isCovered: boolean;
}

/** The latest frame, moved along its trajectory. It is not an observation, and is always labelled. */
export interface EstimatedScene extends Pick<RainScene, 'frame' | 'sampler' | 'isCovered'> {
  isEstimate: true;
  /** From now. */
  leadMin: number;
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

/** Returns one scene for each of `ESTIMATE_LEADS_MIN`, or null if there is no forecast. */
export function createEstimatedScenes({ frame, forecast, ageMin }: Nowcast): EstimatedScene[] | null {
  if (!forecast) return null;
  return ESTIMATE_LEADS_MIN.map((leadMin) => ({
    isEstimate: true,
    leadMin,
    frame,
    sampler: shiftSampler(forecast, ageMin + leadMin),
    // Only a covered vantage point has a forecast, and the shift moves the rain, not the vantage point.
    isCovered: true,
  }));
}
