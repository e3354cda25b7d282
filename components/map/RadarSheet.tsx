import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useSavedVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { useMapLayers } from '@/lib/hooks/map/useMapLayers';
import type { MapLayer } from '@/lib/map/mapLayer';
import { isOnMap } from '@/lib/map/overlays';
import { type Radar, STATE_NAMES } from '@/lib/radar/catalogue';
import { activateRadar, hideRadarOverlay, showRadarOverlay } from '@/lib/stores/overlayStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { joinDetails } from '@/lib/text/format';
import { describeLayerImage, LAYER_STATUS_LABELS, OVERLAY_STATE_LABELS } from '@/lib/text/mapLabels';
import { describeRadarDistance } from '@/lib/text/radarLabels';

import { Sheet } from './Sheet';

/** "Shown on the map" would be untrue of a radar without a current image; the status row describes it instead. */
function getStateLabel(layer: MapLayer | undefined): string | null {
  if (!layer) return 'Not on the map';
  return layer.state === 'shown' && layer.status !== 'current' ? null : OVERLAY_STATE_LABELS[layer.state];
}

export function RadarSheet({ radar }: { radar: Radar }): ReactNode {
  const vantage = useSavedVantagePoint();
  const { layers } = useMapLayers('observe');
  const { sampleData, radarOverrideId } = useSettingsStore();
  // In sample mode the map shows no live radar, and either button ends it.
  const layer = sampleData ? undefined : layers.find(({ radarId }) => radarId === radar.id);
  const isActive = layer?.state === 'active';
  const isShown = layer !== undefined && isOnMap(layer);
  const activeNote =
    radarOverrideId === null
      ? 'This radar was chosen for your location. Make it active to keep it when you move.'
      : 'The active radar is always shown on the map.';

  return (
    <Sheet
      title={radar.name}
      subtitle={joinDetails(STATE_NAMES[radar.state], getStateLabel(layer))}
      buttons={
        <>
          <Button
            label="Make active"
            disabled={isActive && radarOverrideId === radar.id}
            onPress={() => activateRadar(radar.id)}
            style={styles.button}
          />
          <Button
            label={isShown ? 'Hide on map' : 'Show on map'}
            variant="secondary"
            disabled={isActive}
            onPress={() => (isShown ? hideRadarOverlay(radar.id) : showRadarOverlay(radar.id))}
            style={styles.button}
          />
        </>
      }
    >
      <Section footer={isActive ? activeNote : undefined}>
        <Row
          icon="radio-outline"
          label={describeRadarDistance(radar, vantage)}
          description={`Ranges: ${radar.ranges.join(', ')} km`}
        />
        {isShown && (
          <Row
            icon="time-outline"
            label={LAYER_STATUS_LABELS[layer.status]}
            description={describeLayerImage(layer)}
          />
        )}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
