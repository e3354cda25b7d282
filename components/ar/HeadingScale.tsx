import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors } from '@/constants/theme';
import { getCompassPoint, wrapDegrees } from '@/lib/geo/angles';
import { formatCssColor, getLevelColor } from '@/lib/rain/palette';
import { DRY } from '@/lib/rain/rainGrid';
import { SECTOR_WIDTH_DEG } from '@/lib/rain/sectorLevels';
import { useSettingsStore } from '@/lib/stores/settingsStore';

export const POINTS_PER_DEGREE = 3;

/** The scale repeats this far past each end, so that the widest strip is full when it faces north. */
const OVERLAP_DEG = 135;
const TICK_INTERVAL_DEG = 15;
const TICK_WIDTH = TICK_INTERVAL_DEG * POINTS_PER_DEGREE;

function listBearings(intervalDeg: number): number[] {
  const bearingCount = (360 + 2 * OVERLAP_DEG) / intervalDeg;
  return Array.from({ length: bearingCount }, (_, index) => index * intervalDeg - OVERLAP_DEG);
}

/** Ticks and names, positioned with north at x = 0. */
export const HeadingScale = memo(function HeadingScale(): ReactNode {
  return listBearings(TICK_INTERVAL_DEG).map((bearingDeg) => (
    <View key={bearingDeg} style={[styles.tick, { left: bearingDeg * POINTS_PER_DEGREE - TICK_WIDTH / 2 }]}>
      {bearingDeg % 45 === 0 ? (
        <AppText variant="smallLabel">{getCompassPoint(bearingDeg)}</AppText>
      ) : (
        <AppText variant="footnote" color="muted">
          {wrapDegrees(bearingDeg)}
        </AppText>
      )}
      <View style={styles.tickMark} />
    </View>
  ));
});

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
  tick: {
    position: 'absolute',
    top: 0,
    bottom: 8,
    width: TICK_WIDTH,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  tickMark: { width: 1, height: 5, backgroundColor: colors.muted },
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
