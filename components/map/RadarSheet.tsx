import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import { useSavedVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { useListedOverlays } from '@/lib/hooks/map/useListedOverlays';
import { type Radar, STATE_NAMES } from '@/lib/radar/catalogue';
import { getRadarDisplayState } from '@/lib/radar/overlays';
import { activateRadar, hideRadarOverlay, showRadarOverlay } from '@/lib/stores/overlayStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { joinDetails } from '@/lib/text/format';
import { describeRadarDistance, RADAR_STATE_LABELS } from '@/lib/text/radarLabels';

import { Sheet } from './Sheet';

export function RadarSheet({ radar }: { radar: Radar }): ReactNode {
  const vantage = useSavedVantagePoint();
  const overlays = useListedOverlays();
  const { sampleData, radarOverrideId } = useSettingsStore();
  // In sample mode the map shows no live radar, and either button ends it.
  const state = sampleData ? 'idle' : getRadarDisplayState(overlays, radar.id);
  const isShown = state !== 'idle';

  return (
    <Sheet title={radar.name} subtitle={joinDetails(STATE_NAMES[radar.state], RADAR_STATE_LABELS[state])}>
      <Section>
        <Row
          icon="radio-outline"
          label={describeRadarDistance(radar, vantage)}
          description={`Ranges: ${radar.ranges.join(', ')} km`}
        />
      </Section>
      <View style={styles.actions}>
        <Button
          label="Make active"
          disabled={state === 'active' && radarOverrideId === radar.id}
          onPress={() => activateRadar(radar.id)}
          style={styles.action}
        />
        <Button
          label={isShown ? 'Hide on map' : 'Show on map'}
          variant="secondary"
          disabled={state === 'active'}
          onPress={() => (isShown ? hideRadarOverlay(radar.id) : showRadarOverlay(radar.id))}
          style={styles.action}
        />
        {state === 'active' && (
          <AppText variant="caption" color="muted" isCentred style={styles.note}>
            {radarOverrideId === null
              ? 'This is your nearest radar. Make it active to keep it when you move.'
              : 'The active radar is always shown on the map.'}
          </AppText>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1 },
  note: { width: '100%' },
});
