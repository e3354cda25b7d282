import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { getIntensityName } from '@/lib/rain/intensity';
import { formatCssColor, getLevelColor, RAIN_LEVELS } from '@/lib/rain/palette';
import { useSettingsStore } from '@/lib/stores/settingsStore';

/** The colors of the levels that share one intensity name. */
export function IntensityBand({ name }: { name: string }): ReactNode {
  const normalise = useSettingsStore((settings) => settings.normalise);

  return (
    <View style={styles.band}>
      {RAIN_LEVELS.filter((level) => getIntensityName(level) === name).map((level) => (
        <View
          key={level}
          style={[styles.swatch, { backgroundColor: formatCssColor(getLevelColor(level, normalise)) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flex: 1,
    flexDirection: 'row',
    height: 12,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 3,
    borderColor: colors.track,
  },
  swatch: { flex: 1 },
});
