import { getRadar } from '@/lib/radar/catalogue';
import { type ListedOverlay, listOverlays } from '@/lib/radar/overlays';
import type { RadarFeed } from '@/lib/radar/radarFeed';
import { SAMPLE_RADAR_ID, SAMPLE_RANGE_KM } from '@/lib/radar/sampleRadarSource';
import { selectProduct } from '@/lib/radar/selectRadar';
import { useActiveRadarStore } from '@/lib/stores/activeRadarStore';
import { useOverlayStore } from '@/lib/stores/overlayStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { useRadarFeeds } from './useRadarFeeds';

export interface OverlayFeed extends ListedOverlay {
  /** Holds at most the newest frame. */
  feed: RadarFeed;
}

/** Returns the user's own overlays, whether or not sample data is on. */
export function useListedOverlays(): ListedOverlay[] {
  const overlays = useOverlayStore((state) => state.overlays);
  const activeRadarId = useActiveRadarStore((state) => state.radar?.id ?? null);
  return listOverlays(overlays, activeRadarId);
}

export function useOverlayFeeds({ isEnabled }: { isEnabled: boolean }): OverlayFeed[] {
  const liveOverlays = useListedOverlays();
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const rangeKm = useSettingsStore((settings) =>
    settings.sampleData ? SAMPLE_RANGE_KM : settings.rangePreference,
  );

  const overlays = isSample ? listOverlays([], SAMPLE_RADAR_ID) : liveOverlays;
  const products = overlays.map(({ radarId }) => selectProduct(getRadar(radarId), rangeKm));
  const feeds = useRadarFeeds(products, { frameCount: 1, isEnabled });
  return overlays.map((overlay, index) => ({ ...overlay, feed: feeds[index] }));
}
