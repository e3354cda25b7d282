import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IntensityBand } from '@/components/IntensityBand';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { INTENSITY_NAMES } from '@/lib/rain/palette';

export function MapLegend(): ReactNode {
  return (
    <View
      accessible
      role="img"
      accessibilityLabel="Rain colours, from light to very heavy"
      style={styles.legend}
    >
      <View style={styles.row}>
        {INTENSITY_NAMES.map((name) => (
          <IntensityBand key={name} name={name} />
        ))}
      </View>
      <View style={styles.row}>
        <AppText variant="footnote">{INTENSITY_NAMES.at(0)}</AppText>
        <AppText variant="footnote">{INTENSITY_NAMES.at(-1)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 2 },
});
