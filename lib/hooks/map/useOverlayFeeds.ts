import type { RadarFeed } from '@/lib/feed/radarFeed';
import { REUSABLE_LISTING_AGE_MS } from '@/lib/feed/refreshSchedule';
import { useActiveProduct } from '@/lib/hooks/useActiveProduct';
import { useRadarFailover } from '@/lib/hooks/useRadarFailover';
import { useRadarFeeds } from '@/lib/hooks/useRadarFeeds';
import { getLayerFrameCount } from '@/lib/map/mapLayer';
import type { MercatorView } from '@/lib/map/mercatorView';
import { getOverlayProduct, type ListedOverlay, listOverlays } from '@/lib/map/overlays';
import { SAMPLE_RADAR_ID } from '@/lib/source/sampleRadarSource';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { useListedOverlays } from './useListedOverlays';

interface OverlayFeed extends ListedOverlay {
  feed: RadarFeed;
}

export function useOverlayFeeds(isEnabled: boolean, screenView: MercatorView | null): OverlayFeed[] {
  const liveOverlays = useListedOverlays();
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const rangeKm = useSettingsStore((settings) => settings.rangePreference);
  const activeProduct = useActiveProduct();

  const overlays = isSample ? listOverlays([], SAMPLE_RADAR_ID) : liveOverlays;
  const requests = overlays.map((overlay) => {
    const product = getOverlayProduct(overlay, activeProduct, rangeKm);
    return {
      product,
      frameCount: getLayerFrameCount(overlay, product, screenView),
      isMapOnly: overlay.state !== 'active',
    };
  });
  const feeds = useRadarFeeds(requests, { isEnabled, maxListingAgeMs: REUSABLE_LISTING_AGE_MS });
  const overlayFeeds = overlays.map((overlay, index) => ({ ...overlay, feed: feeds[index] }));
  useRadarFailover(overlayFeeds.find(({ state }) => state === 'active')?.feed ?? null, isEnabled);
  return overlayFeeds;
}
