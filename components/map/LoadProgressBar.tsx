import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import type { LoadProgress } from '@/lib/map/mapLayer';
import { describeLoadProgress } from '@/lib/text/mapLabels';

export function LoadProgressBar({ progress }: { progress: LoadProgress }): ReactNode {
  const label = describeLoadProgress(progress);

  return (
    <View accessible role="progressbar" accessibilityLabel={label} style={styles.row}>
      <AppText variant="footnote">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * progress.loadedCount) / progress.totalCount}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, height: 4, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', backgroundColor: colors.text },
});
