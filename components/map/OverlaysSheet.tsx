import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import { TextButton } from '@/components/ui/TextButton';
import { useDoubleTapGuard } from '@/lib/hooks/map/useDoubleTapGuard';
import { useMapLayers } from '@/lib/hooks/map/useMapLayers';
import { countUsedSlots, MAX_OVERLAY_COUNT } from '@/lib/map/overlays';
import type { RadarProduct } from '@/lib/radar/selectRadar';
import { focusMapOnProduct } from '@/lib/stores/mapCameraStore';
import { addNearbyOverlays, clearOverlays, removeRadarOverlay } from '@/lib/stores/overlayStore';
import { describeUsedSlots } from '@/lib/text/mapLabels';

import { OverlayRow } from './OverlayRow';
import { Sheet } from './Sheet';

export function OverlaysSheet(): ReactNode {
  const router = useRouter();
  // The map under the sheet makes the requests.
  const { layers } = useMapLayers('observe');
  // A removal moves the next row's button under the finger.
  const removeOverlay = useDoubleTapGuard(removeRadarOverlay);
  const slotCount = countUsedSlots(layers);
  const hasActiveRadar = layers.some(({ state }) => state === 'active');
  const hasInactiveOverlays = layers.some(({ state }) => state !== 'active');

  function showOnMap(product: RadarProduct): void {
    focusMapOnProduct(product);
    router.dismissTo('/map');
  }

  return (
    <Sheet
      title="Overlays"
      subtitle={describeUsedSlots(slotCount)}
      headerAction={hasInactiveOverlays && <TextButton label="Clear all" onPress={clearOverlays} />}
      buttons={
        <>
          <Button label="Add radar" onPress={() => router.replace('/add-radar')} style={styles.button} />
          <Button
            label="Add nearby radars"
            variant="secondary"
            disabled={!hasActiveRadar || slotCount === MAX_OVERLAY_COUNT}
            onPress={addNearbyOverlays}
            style={styles.button}
          />
        </>
      }
    >
      <Section>
        {layers.map((layer) => (
          <OverlayRow
            key={layer.radarId}
            layer={layer}
            onPress={() => showOnMap(layer.feed.product)}
            onRemove={() => removeOverlay(layer.radarId)}
          />
        ))}
      </Section>
      {!hasInactiveOverlays && (
        <StateMessage
          icon="layers-outline"
          title="No radars added"
          description="Add radars here, or tap one on the map, to see rain over a wider area."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
