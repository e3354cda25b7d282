import { useDeferredValue } from 'react';

import type { RainSampler } from '@/lib/rain/rainSampler';
import { getSkyFeatures, type SkyFeatures } from '@/lib/sky/skyFeatures';

/**
 * Scans the grid in a later render than the one that draws it, so that sensor samples pass in between.
 * Until then it returns the features of the previous sampler, or null.
 */
export function useSkyFeatures(sampler: RainSampler): SkyFeatures | null {
  const deferredSampler = useDeferredValue<RainSampler | null>(sampler, null);
  return deferredSampler && getSkyFeatures(deferredSampler);
}
