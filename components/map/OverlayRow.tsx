import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FreshnessPill } from '@/components/ui/FreshnessPill';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, spacing } from '@/constants/theme';
import type { MapLayer } from '@/lib/map/mapLayer';
import { isOnMap } from '@/lib/map/overlays';
import { hideRadarOverlay, showRadarOverlay } from '@/lib/stores/overlayStore';
import { formatFrameTime, formatWholeKm, joinDetails } from '@/lib/text/format';
import { LAYER_STATUS_LABELS, OVERLAY_STATE_LABELS } from '@/lib/text/mapLabels';

import { COLOR_BY_LAYER_STATUS } from './layerStatusColors';

interface OverlayRowProps {
  layer: MapLayer;
  onPress: () => void;
  onRemove: () => void;
}

function getPill(layer: MapLayer): { label: string; color: ColorName } {
  return isOnMap(layer)
    ? { label: LAYER_STATUS_LABELS[layer.status], color: COLOR_BY_LAYER_STATUS[layer.status] }
    : { label: OVERLAY_STATE_LABELS[layer.state], color: 'muted' };
}

export function OverlayRow({ layer, onPress, onRemove }: OverlayRowProps): ReactNode {
  const { radarId, state, feed } = layer;
  const { name } = feed.product.radar;
  const { latestFrame: frame, nowMs } = feed;
  const isShown = isOnMap(layer);
  const pill = getPill(layer);
  const details = joinDetails(formatWholeKm(feed.product.rangeKm), frame && formatFrameTime(frame, nowMs));

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${name}, ${details}, ${pill.label}`}
        accessibilityHint="Moves the map to this radar"
        onPress={onPress}
        style={styles.summary}
      >
        <AppText variant="label" color={isShown ? 'text' : 'muted'}>
          {name}
        </AppText>
        <View style={styles.details}>
          <FreshnessPill {...pill} />
          <AppText variant="caption" color="muted">
            {details}
          </AppText>
        </View>
      </Touchable>
      {(state === 'shown' || state === 'hidden') && (
        <IconButton
          icon={isShown ? 'eye-outline' : 'eye-off-outline'}
          color={isShown ? 'accent' : 'muted'}
          accessibilityLabel={`${isShown ? 'Hide' : 'Show'} ${name}`}
          onPress={() => (isShown ? hideRadarOverlay(radarId) : showRadarOverlay(radarId))}
        />
      )}
      {state === 'active' ? (
        <AppText variant="section" color="success" style={styles.activeLabel}>
          Active
        </AppText>
      ) : (
        <IconButton icon="trash-outline" accessibilityLabel={`Remove ${name}`} onPress={onRemove} />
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
