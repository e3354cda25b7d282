import type { Position } from '@/lib/geo/position';
import type { LatLon } from '@/lib/geo/sphere';
import { selectSavedVantage } from '@/lib/location/vantage';
import { getRadar } from '@/lib/radar/catalogue';
import { SAMPLE_RADAR_ID } from '@/lib/source/sampleRadarSource';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { useVantageStore } from '@/lib/stores/vantageStore';

/** Returns the user's own vantage point, whether or not sample data is on. */
export function useSavedVantagePoint(): Position | null {
  const locationSource = useSettingsStore((settings) => settings.locationSource);
  return useVantageStore((state) => selectSavedVantage(state, locationSource));
}

/** Returns the point that the rain is seen from. */
export function useVantagePoint(): LatLon | null {
  const savedVantage = useSavedVantagePoint();
  const isSample = useSettingsStore((settings) => settings.sampleData);
  return isSample ? getRadar(SAMPLE_RADAR_ID) : savedVantage;
}
