import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import { TextButton } from '@/components/ui/TextButton';
import { useMapLayers } from '@/lib/hooks/map/useMapLayers';
import { MAX_OVERLAY_COUNT } from '@/lib/radar/overlays';
import type { RadarProduct } from '@/lib/radar/selectRadar';
import { focusMapOnProduct } from '@/lib/stores/mapCameraStore';
import { clearInactiveOverlays } from '@/lib/stores/overlayStore';

import { OverlayRow } from './OverlayRow';
import { Sheet } from './Sheet';

export function OverlaysSheet(): ReactNode {
  const router = useRouter();
  // The map under the sheet makes the requests.
  const overlays = useMapLayers('observe');
  const hasInactiveOverlays = overlays.some((overlay) => !overlay.isActive);

  function showOnMap(product: RadarProduct): void {
    focusMapOnProduct(product);
    router.dismissTo('/map');
  }

  return (
    <Sheet
      title="Overlays"
      subtitle={`${overlays.length} of ${MAX_OVERLAY_COUNT} radars`}
      headerAction={hasInactiveOverlays && <TextButton label="Clear all" onPress={clearInactiveOverlays} />}
    >
      <Section>
        {overlays.map((overlay) => (
          <OverlayRow
            key={overlay.radarId}
            overlay={overlay}
            onPress={() => showOnMap(overlay.feed.product)}
          />
        ))}
      </Section>
      {!hasInactiveOverlays && (
        <StateMessage
          icon="layers-outline"
          title="No radars added"
          description="Tap a radar on the map and choose “Show on map” to see rain over a wider area."
        />
      )}
    </Sheet>
  );
}
