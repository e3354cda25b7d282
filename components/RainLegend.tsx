import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { formatCssColor, getIntensityName, getLevelColor, MAX_LEVEL, RAIN_LEVELS } from '@/lib/rain/palette';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { AppText } from './AppText';

const INTENSITY_NAMES = [...new Set(RAIN_LEVELS.map(getIntensityName))];
const END_NAMES = [getIntensityName(1), getIntensityName(MAX_LEVEL)];

interface RainLegendProps {
  /** Names only the two ends of the scale. */
  isCompact?: boolean;
}

export function RainLegend({ isCompact }: RainLegendProps): ReactNode {
  const normalise = useSettingsStore((settings) => settings.normalise);

  return (
    <View
      accessible
      role="img"
      accessibilityLabel="Rain colours, from light to very heavy"
      style={styles.legend}
    >
      <View style={styles.scale}>
        {INTENSITY_NAMES.map((name) => (
          <View key={name} style={styles.band}>
            {RAIN_LEVELS.filter((level) => getIntensityName(level) === name).map((level) => (
              <View
                key={level}
                style={[styles.fill, { backgroundColor: formatCssColor(getLevelColor(level, normalise)) }]}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.names}>
        {(isCompact ? END_NAMES : INTENSITY_NAMES).map((name) => (
          <AppText
            key={name}
            variant={isCompact ? 'footnote' : 'caption'}
            isCentred
            style={!isCompact && styles.bandName}
          >
            {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs },
  scale: {
    flexDirection: 'row',
    gap: 2,
    height: 12,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.pill,
  },
  band: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  names: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  bandName: { minWidth: '24%', paddingHorizontal: 2 },
});
