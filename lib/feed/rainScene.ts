import type { LatLon } from '@/lib/geo/sphere';
import { ESTIMATE_LEADS_MIN, shiftSampler } from '@/lib/nowcast/estimate';
import { isCovered } from '@/lib/radar/coverage';
import { createRainSampler, type RainSampler } from '@/lib/rain/rainSampler';

import type { Nowcast } from './feedNowcast';
import type { DecodedFrame } from './radarFeed';

/** Everything about one frame and vantage point that does not depend on where the camera points. */
interface Scene {
  frame: DecodedFrame;
  sampler: RainSampler;
  isCovered: boolean;
}

export interface ObservedScene extends Scene {
  isEstimate: false;
}

/** The latest frame, moved along its trajectory. It is not an observation, and is always labelled. */
export interface EstimatedScene extends Scene {
  isEstimate: true;
  /** From now. */
  leadMin: number;
}

export type RainScene = ObservedScene | EstimatedScene;

function createObservedScene(frame: DecodedFrame, vantage: LatLon): ObservedScene {
  const sampler = createRainSampler(frame.grid, frame.product, vantage);
  return { isEstimate: false, frame, sampler, isCovered: isCovered(vantage, frame.product) };
}

/** Returns a function that creates each frame's scene once, because the sky's features are cached by sampler. */
export function createRainSceneCache(vantage: LatLon): (frame: DecodedFrame) => ObservedScene {
  const sceneByFrame = new WeakMap<DecodedFrame, ObservedScene>();
  return (frame) => {
    const scene = sceneByFrame.get(frame) ?? createObservedScene(frame, vantage);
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
