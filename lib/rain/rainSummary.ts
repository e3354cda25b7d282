import { getEchoPatches } from './echoPatches';
import { projectToCell } from './gridProjection';
import { findNearestRain, type NearestRain } from './nearestRain';
import type { RainSampler } from './rainSampler';
import { getSectorLevels, SECTOR_COUNT } from './sectorLevels';

export interface RainSummary {
  nearestRain: NearestRain | null;
  sectorLevels: Uint8Array;
}

/** Finds the nearest rain, and the heaviest rain in each direction, over the whole grid. */
export function computeRainSummary(sampler: RainSampler): RainSummary {
  const vantage = projectToCell(sampler.groundToCell, 0, 0);
  const isOnOppositeHemisphere = !Number.isFinite(vantage.column);
  if (isOnOppositeHemisphere) return { nearestRain: null, sectorLevels: new Uint8Array(SECTOR_COUNT) };
  return {
    nearestRain: findNearestRain(sampler, getEchoPatches(sampler.grid)),
    sectorLevels: getSectorLevels(sampler, vantage),
  };
}
