import { useLiveProduct } from '@/lib/hooks/useActiveProduct';
import { type ListedOverlay, listOverlays } from '@/lib/map/overlays';
import { useOverlayStore } from '@/lib/stores/overlayStore';

/** Returns the user's own overlays, whether or not sample data is on. */
export function useListedOverlays(): ListedOverlay[] {
  const overlays = useOverlayStore((state) => state.overlays);
  const activeRadarId = useLiveProduct()?.radar.id ?? null;
  return listOverlays(overlays, activeRadarId);
}
