import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DataCredit } from '@/components/DataCredit';
import { LocationChip } from '@/components/LocationChip';
import { NoticeBanner } from '@/components/NoticeBanner';
import { SampleBadge } from '@/components/SampleBadge';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FloatingControls } from '@/components/ui/FloatingControls';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { sizes, spacing } from '@/constants/theme';
import { useChooseLocationSource } from '@/lib/hooks/location/useChooseLocationSource';
import { useLocationConditions } from '@/lib/hooks/location/useLocationConditions';
import { useVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import type { MapLayer } from '@/lib/hooks/map/useMapLayers';
import { useRefreshFeeds } from '@/lib/hooks/useRefreshFeeds';
import { getMapNotice } from '@/lib/notices/mapNotice';
import { MAX_OVERLAY_COUNT } from '@/lib/radar/overlays';
import { useDismissedNoticeStore } from '@/lib/stores/dismissedNoticeStore';
import { followVantage } from '@/lib/stores/mapCameraStore';
import { chooseRadar, useSettingsStore } from '@/lib/stores/settingsStore';
import { useVantageStore } from '@/lib/stores/vantageStore';

import { MapLegend } from './MapLegend';

/** Apple's and Google's terms require their logo, at the bottom left, to stay visible. */
const PROVIDER_LOGO_HEIGHT = 28;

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

export function MapControls({ layers }: { layers: MapLayer[] }): ReactNode {
  const vantage = useVantagePoint();
  const location = useLocationConditions();
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const lastDeviceLocationSource = useVantageStore((state) => state.lastDeviceLocationSource);
  const dismissedMessages = useDismissedNoticeStore((state) => state.messages);
  const chooseLocationSource = useChooseLocationSource();
  const refreshFeeds = useRefreshFeeds();
  const feeds = layers.filter((layer) => layer.visible).map((layer) => layer.feed);
  const notice = isSample ? null : getMapNotice(location, feeds, dismissedMessages);

  function returnToDeviceLocation(): void {
    followVantage();
    void chooseLocationSource(lastDeviceLocationSource);
  }

  return (
    <FloatingControls>
      <View style={styles.top}>
        <ChipRow>
          {isSample ? <SampleBadge onTurnOff={followVantage} /> : <MapChips overlayCount={layers.length} />}
        </ChipRow>
        {notice && <NoticeBanner notice={notice} />}
      </View>
      <View style={styles.bottom}>
        <Panel style={styles.legend}>
          {vantage && !isSample && <AppText variant="caption">Touch and hold to move your pin</AppText>}
          <MapLegend />
          <DataCredit />
        </Panel>
        <View style={styles.buttons}>
          <IconButton
            icon="refresh"
            accessibilityLabel="Refresh"
            backgroundColor="panel"
            isBusy={feeds.some((feed) => feed.isRefreshing)}
            onPress={refreshFeeds}
          />
          <IconButton
            icon="navigate"
            accessibilityLabel="Use my location"
            backgroundColor="panel"
            onPress={returnToDeviceLocation}
          />
        </View>
      </View>
    </FloatingControls>
  );
}

const styles = StyleSheet.create({
  top: { maxWidth: sizes.maxContentWidth, gap: spacing.xs, pointerEvents: 'box-none' },
  bottom: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: PROVIDER_LOGO_HEIGHT,
    pointerEvents: 'box-none',
  },
  legend: {
    flexShrink: 1,
    minWidth: 180,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  buttons: { gap: spacing.sm },
});
