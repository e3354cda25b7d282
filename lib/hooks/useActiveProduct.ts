import { useMemo } from 'react';

import { getRadar } from '@/lib/radar/catalogue';
import { type RadarProduct, selectProduct } from '@/lib/radar/selectRadar';
import { SAMPLE_RADAR_ID, SAMPLE_RANGE_KM } from '@/lib/source/sampleRadarSource';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { useRadarSelection } from './useRadarSelection';

const SAMPLE_PRODUCT = selectProduct(getRadar(SAMPLE_RADAR_ID), SAMPLE_RANGE_KM);

/** Returns the active product of the live radars, whether or not sample data is on. */
export function useLiveProduct(): RadarProduct | null {
  const { radar, rangeKm } = useRadarSelection().activeProduct ?? {};
  // The product keeps its identity when a new selection has the same result.
  return useMemo(() => (radar && rangeKm ? selectProduct(radar, rangeKm) : null), [radar, rangeKm]);
}

/** Returns the product that the AR View shows. */
export function useActiveProduct(): RadarProduct | null {
  const liveProduct = useLiveProduct();
  const isSample = useSettingsStore((settings) => settings.sampleData);
  return isSample ? SAMPLE_PRODUCT : liveProduct;
}
