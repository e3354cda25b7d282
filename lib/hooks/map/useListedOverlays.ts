import { type ListedOverlay, listOverlays } from '@/lib/radar/overlays';
import { useActiveRadarStore } from '@/lib/stores/activeRadarStore';
import { useOverlayStore } from '@/lib/stores/overlayStore';

/** Returns the user's own overlays, whether or not sample data is on. */
export function useListedOverlays(): ListedOverlay[] {
  const overlays = useOverlayStore((state) => state.overlays);
  const activeRadarId = useActiveRadarStore((state) => state.radar?.id ?? null);
  return listOverlays(overlays, activeRadarId);
}
