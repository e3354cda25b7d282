import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LocationChip } from '@/components/LocationChip';
import { NoticeBanner } from '@/components/NoticeBanner';
import { SampleBadge } from '@/components/SampleBadge';
import { Toast } from '@/components/Toast';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FloatingControls } from '@/components/ui/FloatingControls';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { sizes, spacing } from '@/constants/theme';
import { useChooseLocationSource } from '@/lib/hooks/location/useChooseLocationSource';
import { useVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { useMapNotice } from '@/lib/hooks/map/useMapNotice';
import type { MapPlayback } from '@/lib/hooks/map/useMapPlayback';
import type { MapLayer } from '@/lib/map/mapLayer';
import { countUsedSlots, isOnMap, MAX_OVERLAY_COUNT } from '@/lib/map/overlays';
import { followVantage } from '@/lib/stores/mapCameraStore';
import { chooseRadar, useSettingsStore } from '@/lib/stores/settingsStore';
import { useVantageStore } from '@/lib/stores/vantageStore';

import { MapPanel } from './MapPanel';

/** Apple's and Google's terms require their logo, at the bottom left, to stay visible. */
const PROVIDER_LOGO_HEIGHT = 28;

/** It leaves the centre of a landscape phone, where the pin is, uncovered. */
const WIDE_PANEL_WIDTH = 320;

interface MapControlsProps {
  layers: MapLayer[];
  mapPlayback: MapPlayback;
}

function MapChips({ overlayCount }: { overlayCount: number }): ReactNode {
  const router = useRouter();
  const radarOverrideId = useSettingsStore((settings) => settings.radarOverrideId);

  return (
    <>
      <Chip
        icon="layers"
        label="Overlays"
        badge={`${overlayCount}/${MAX_OVERLAY_COUNT}`}
        onPress={() => router.navigate('/overlays')}
      />
      <LocationChip />
      {radarOverrideId !== null && (
        <Chip icon="radio-outline" label="Use nearest radar" onPress={() => chooseRadar(null)} />
      )}
    </>
  );
}

function PinHint(): ReactNode {
  const vantage = useVantagePoint();
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const hasPlacedPin = useVantageStore((state) => state.manualPosition !== null);
  if (!vantage || isSample || hasPlacedPin) return null;

  return (
    <Panel style={styles.hint}>
      <AppText variant="caption">Touch and hold to move your pin</AppText>
    </Panel>
  );
}

function LocateButton(): ReactNode {
  const lastDeviceLocationSource = useVantageStore((state) => state.lastDeviceLocationSource);
  const chooseLocationSource = useChooseLocationSource();

  function returnToDeviceLocation(): void {
    followVantage();
    void chooseLocationSource(lastDeviceLocationSource);
  }

  return (
    <IconButton
      icon="navigate"
      accessibilityLabel="Use my location"
      backgroundColor="panel"
      onPress={returnToDeviceLocation}
    />
  );
}

export function MapControls({ layers, mapPlayback }: MapControlsProps): ReactNode {
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const isWide = useWindowDimensions().width > sizes.maxContentWidth;
  const shownLayers = layers.filter(isOnMap);
  const notice = useMapNotice(shownLayers);

  return (
    <FloatingControls>
      <View style={[styles.top, isWide && styles.wideTop]}>
        <View style={[styles.group, isWide && styles.wideGroup]}>
          <ChipRow>
            {isSample ? (
              <SampleBadge onTurnOff={followVantage} />
            ) : (
              <MapChips overlayCount={countUsedSlots(layers)} />
            )}
          </ChipRow>
        </View>
        {notice && (
          <View style={isWide && styles.widePanel}>
            <NoticeBanner notice={notice} />
          </View>
        )}
      </View>
      <View style={[styles.bottom, isWide && styles.wideBottom]}>
        <View style={[styles.group, isWide && styles.wideGroup]}>
          <Toast />
          <View style={styles.buttonLine}>
            {!notice && !mapPlayback.canvasSources && <PinHint />}
            <LocateButton />
          </View>
        </View>
        {shownLayers.length > 0 && (
          <View style={isWide && styles.widePanel}>
            <MapPanel layers={shownLayers} mapPlayback={mapPlayback} />
          </View>
        )}
      </View>
    </FloatingControls>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.xs, pointerEvents: 'box-none' },
  wideTop: { flexDirection: 'row', alignItems: 'flex-start' },
  bottom: { gap: spacing.sm, marginBottom: PROVIDER_LOGO_HEIGHT, pointerEvents: 'box-none' },
  wideBottom: { flexDirection: 'row-reverse', alignItems: 'flex-end' },
  widePanel: { width: WIDE_PANEL_WIDTH },
  group: { gap: spacing.sm, pointerEvents: 'box-none' },
  wideGroup: { flex: 1 },
  buttonLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: { flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm, pointerEvents: 'none' },
});
