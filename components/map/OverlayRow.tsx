import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FreshnessPill } from '@/components/ui/FreshnessPill';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, spacing } from '@/constants/theme';
import type { FeedStatus } from '@/lib/feed/radarFeed';
import type { OverlayFeed } from '@/lib/hooks/map/useOverlayFeeds';
import { hideRadarOverlay, removeRadarOverlay, showRadarOverlay } from '@/lib/stores/overlayStore';
import { formatFrameTime, formatWholeKm, joinDetails } from '@/lib/text/format';

const PILL_BY_STATUS: Record<FeedStatus, { label: string; color: ColorName }> = {
  loading: { label: 'Loading', color: 'muted' },
  current: { label: 'Current', color: 'success' },
  stale: { label: 'Out of date', color: 'warning' },
  offline: { label: 'Offline', color: 'warning' },
  noData: { label: 'No data', color: 'danger' },
};

interface OverlayRowProps {
  overlay: OverlayFeed;
  onPress: () => void;
}

export function OverlayRow({ overlay, onPress }: OverlayRowProps): ReactNode {
  const { radarId, visible, isActive, feed } = overlay;
  const { name } = feed.product.radar;
  const { latestFrame: frame, nowMs } = feed;
  const pill = PILL_BY_STATUS[feed.status];
  const details = joinDetails(formatWholeKm(feed.product.rangeKm), frame && formatFrameTime(frame, nowMs));

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${name}, ${details}, ${pill.label}`}
        accessibilityHint="Moves the map to this radar"
        onPress={onPress}
        style={styles.summary}
      >
        <AppText variant="label" color={visible ? 'text' : 'muted'}>
          {name}
        </AppText>
        <View style={styles.details}>
          <FreshnessPill {...pill} />
          <AppText variant="caption" color="muted">
            {details}
          </AppText>
        </View>
      </Touchable>
      {isActive ? (
        <AppText variant="section" color="success" style={styles.activeLabel}>
          Active
        </AppText>
      ) : (
        <>
          <IconButton
            icon={visible ? 'eye-outline' : 'eye-off-outline'}
            color={visible ? 'accent' : 'muted'}
            accessibilityLabel={`${visible ? 'Hide' : 'Show'} ${name}`}
            onPress={() => (visible ? hideRadarOverlay(radarId) : showRadarOverlay(radarId))}
          />
          <IconButton
            icon="trash-outline"
            accessibilityLabel={`Remove ${name}`}
            onPress={() => removeRadarOverlay(radarId)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: spacing.xs, paddingLeft: spacing.md, paddingVertical: spacing.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  activeLabel: { paddingHorizontal: spacing.md },
});
