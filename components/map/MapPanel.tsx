import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DataCredit } from '@/components/DataCredit';
import { PlaybackBar } from '@/components/PlaybackBar';
import { AppText } from '@/components/ui/AppText';
import { FreshnessPill } from '@/components/ui/FreshnessPill';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { colors, spacing } from '@/constants/theme';
import type { RadarFeed } from '@/lib/feed/radarFeed';
import type { MapPlayback } from '@/lib/hooks/map/useMapPlayback';
import { useNowcast } from '@/lib/hooks/useNowcast';
import type { MapLayer } from '@/lib/map/mapLayer';
import type { MapTime } from '@/lib/map/mapTimeline';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { formatMapTime } from '@/lib/text/mapLabels';
import { describeStatement } from '@/lib/text/outlookLabels';

import { LoadProgressBar } from './LoadProgressBar';
import { MapLegend } from './MapLegend';

interface MapPanelProps {
  layers: MapLayer[];
  mapPlayback: MapPlayback;
}

/** It describes the present, also while an older step is shown. */
function NowcastHeadline({ feed }: { feed: RadarFeed | null }): ReactNode {
  const nowcast = useNowcast(feed);
  if (!nowcast) return null;

  return (
    <View style={styles.headline}>
      <Icon name="location" size={16} color="mapBlue" />
      <AppText variant="smallLabel">
        {describeStatement(nowcast.statements[0], nowcast.asOfTimestamp)}
      </AppText>
    </View>
  );
}

function TimePill({ time, nowMs }: { time: MapTime | null; nowMs: number }): ReactNode {
  const isSample = useSettingsStore((settings) => settings.sampleData);
  if (!time) return <FreshnessPill label="No image yet" color="muted" />;
  if (isSample) return <FreshnessPill label={formatMapTime(time, null)} color="muted" />;
  return <FreshnessPill label={formatMapTime(time, nowMs)} color={time.isStale ? 'warning' : 'success'} />;
}

/** `layers` are the ones on the map, and there is at least one. */
export function MapPanel({ layers, mapPlayback }: MapPanelProps): ReactNode {
  const { playback, time, progress } = mapPlayback;

  return (
    <Panel>
      <NowcastHeadline feed={layers.find(({ state }) => state === 'active')?.feed ?? null} />
      <View style={styles.timeLine}>
        <TimePill time={time} nowMs={layers[0].feed.nowMs} />
        <DataCredit />
      </View>
      <PlaybackBar playback={playback} isRefreshing={layers.some(({ feed }) => feed.isRefreshing)} />
      <View style={styles.footer}>{progress ? <LoadProgressBar progress={progress} /> : <MapLegend />}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  timeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
