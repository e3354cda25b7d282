import { getEchoPatches } from './echoPatches';
import { projectToCell } from './gridProjection';
import { findNearestRain, type NearestRain } from './nearestRain';
import type { RainSampler } from './rainSampler';

export interface RainSummary {
  nearestRain: NearestRain | null;
}

/** Finds the nearest rain over the whole grid. */
export function computeRainSummary(sampler: RainSampler): RainSummary {
  const vantage = projectToCell(sampler.groundToCell, 0, 0);
  const isOnOppositeHemisphere = !Number.isFinite(vantage.column);
  if (isOnOppositeHemisphere) return { nearestRain: null };
  return {
    nearestRain: findNearestRain(sampler, getEchoPatches(sampler.grid)),
  };
}
