import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IntensityBand } from '@/components/IntensityBand';
import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';
import { UNKNOWN_COLOR } from '@/lib/map/mosaicRanks';
import { INTENSITY_NAMES } from '@/lib/rain/intensity';
import { formatCssColor } from '@/lib/rain/palette';

export function MapLegend(): ReactNode {
  return (
    <View
      accessible
      role="img"
      accessibilityLabel="Rain colours, from light to very heavy. Grey means unknown."
      style={styles.legend}
    >
      <AppText variant="footnote">{INTENSITY_NAMES.at(0)}</AppText>
      <View style={styles.bands}>
        {INTENSITY_NAMES.map((name) => (
          <IntensityBand key={name} name={name} />
        ))}
      </View>
      <AppText variant="footnote">{INTENSITY_NAMES.at(-1)}</AppText>
      <View style={styles.unknownSwatch} />
      <AppText variant="footnote">Unknown</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bands: { flex: 1, flexDirection: 'row', gap: 2 },
  unknownSwatch: {
    width: 12,
    height: 12,
    marginLeft: spacing.xs,
    borderWidth: 1,
    borderRadius: 3,
    borderColor: colors.track,
    backgroundColor: formatCssColor(UNKNOWN_COLOR),
  },
});
