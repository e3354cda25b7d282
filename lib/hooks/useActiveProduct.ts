import { useMemo } from 'react';

import { getRadar } from '@/lib/radar/catalogue';
import { type RadarProduct, selectProduct } from '@/lib/radar/selectRadar';
import { SAMPLE_RADAR_ID, SAMPLE_RANGE_KM } from '@/lib/source/sampleRadarSource';
import { useActiveRadarStore } from '@/lib/stores/activeRadarStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';

const SAMPLE_PRODUCT = selectProduct(getRadar(SAMPLE_RADAR_ID), SAMPLE_RANGE_KM);

/** Returns the product of the user's own radar, whether or not sample data is on. */
export function useLiveProduct(): RadarProduct | null {
  const radar = useActiveRadarStore((state) => state.radar);
  const rangePreference = useSettingsStore((settings) => settings.rangePreference);
  return useMemo(() => radar && selectProduct(radar, rangePreference), [radar, rangePreference]);
}

/** Returns the product that the AR View shows. */
export function useActiveProduct(): RadarProduct | null {
  const liveProduct = useLiveProduct();
  const isSample = useSettingsStore((settings) => settings.sampleData);
  return isSample ? SAMPLE_PRODUCT : liveProduct;
}
