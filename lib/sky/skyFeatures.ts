import type { RainSampler } from '@/lib/rain/rainSampler';
import { findRainSectors, type SectorCell, type RainSector } from '@/lib/rain/rainSectors';

import { selectCalloutCells } from './calloutCells';

/** What the compass band and the callouts show. Neither depends on where the camera points. */
interface SkyFeatures {
  sectors: (RainSector | null)[];
  calloutCells: SectorCell[];
}

const featuresBySampler = new WeakMap<RainSampler, SkyFeatures>();

function findSkyFeatures(sampler: RainSampler): SkyFeatures {
  const sectors = findRainSectors(sampler);
  return { sectors, calloutCells: selectCalloutCells(sampler, sectors) };
}

/** They are found once for each `sampler`, so that playback does not delay the sensor samples. */
export function getSkyFeatures(sampler: RainSampler): SkyFeatures {
  const features = featuresBySampler.get(sampler) ?? findSkyFeatures(sampler);
  featuresBySampler.set(sampler, features);
  return features;
}
