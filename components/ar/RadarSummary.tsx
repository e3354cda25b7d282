import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DataCredit } from '@/components/DataCredit';
import { AppText } from '@/components/ui/AppText';
import { FreshnessPill } from '@/components/ui/FreshnessPill';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, spacing } from '@/constants/theme';
import type { DecodedFrame, RadarFeed } from '@/lib/feed/radarFeed';
import { focusMapOnProduct } from '@/lib/stores/mapCameraStore';
import { formatFrameTime, formatLead, formatWholeKm } from '@/lib/text/format';

import { EstimateBadge } from './EstimateBadge';

interface RadarSummaryProps {
  feed: RadarFeed;
  frame: DecodedFrame | null;
  /** Replaces the frame's time while an estimate is shown. */
  estimateLeadMin?: number;
}

function getFreshnessColor({ latestFrame, isStale }: RadarFeed): ColorName {
  if (!latestFrame || latestFrame.isSample) return 'muted';
  return isStale ? 'warning' : 'success';
}

export function RadarSummary({ feed, frame, estimateLeadMin }: RadarSummaryProps): ReactNode {
  const router = useRouter();
  const { radar, rangeKm } = feed.product;
  const range = formatWholeKm(rangeKm);
  const frameTime = frame ? formatFrameTime(frame, feed.nowMs) : 'No image yet';
  const shownTime = estimateLeadMin ? `estimate ${formatLead(estimateLeadMin)}` : frameTime;

  function openMap(): void {
    focusMapOnProduct(feed.product);
    router.navigate('/map');
  }

  return (
    <Touchable
      accessibilityLabel={`${radar.name} radar, ${range}, ${shownTime}`}
      accessibilityHint="Opens the map"
      onPress={openMap}
      style={styles.summary}
    >
      <View style={styles.titleLine}>
        <AppText variant="label">{radar.name}</AppText>
        <Icon name="chevron-forward" size={16} />
        <AppText variant="smallLabel" color="muted" style={styles.range}>
          {range}
        </AppText>
      </View>
      <View style={styles.detailLine}>
        {estimateLeadMin ? (
          <EstimateBadge leadMin={estimateLeadMin} />
        ) : (
          <FreshnessPill label={frameTime} color={getFreshnessColor(feed)} />
        )}
        <DataCredit />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  range: { flexShrink: 0, marginLeft: 'auto' },
  detailLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
