import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { wrapDegrees } from '@/lib/geo/angles';
import { formatCssColor, getLevelColor } from '@/lib/rain/palette';
import { DRY } from '@/lib/rain/rainGrid';
import { SECTOR_WIDTH_DEG } from '@/lib/rain/sectorLevels';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { listBearings, POINTS_PER_DEGREE } from './headingAxis';

/** The heaviest rain in each sector, on the same axis as `HeadingScale`. */
export function RainBand({ sectorLevels }: { sectorLevels: Uint8Array }): ReactNode {
  const normalise = useSettingsStore((settings) => settings.normalise);

  return listBearings(SECTOR_WIDTH_DEG).map((bearingDeg) => {
    const level = sectorLevels[wrapDegrees(bearingDeg) / SECTOR_WIDTH_DEG];
    if (level === DRY) return null;
    const backgroundColor = formatCssColor(getLevelColor(level, normalise));
    return (
      <View
        key={bearingDeg}
        testID="rain-sector"
        style={[styles.sector, { left: bearingDeg * POINTS_PER_DEGREE, backgroundColor }]}
      />
    );
  });
}

const styles = StyleSheet.create({
  // The heaviest levels are nearly black, and without the light edge would read as a dry gap.
  sector: {
    position: 'absolute',
    bottom: 1,
    width: SECTOR_WIDTH_DEG * POINTS_PER_DEGREE,
    height: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.text,
  },
});
