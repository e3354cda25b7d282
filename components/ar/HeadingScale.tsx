import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { getCompassPoint, wrapDegrees } from '@/lib/geo/angles';

import { BAND_HEIGHT, listBearings, POINTS_PER_DEGREE } from './headingAxis';

const TICK_INTERVAL_DEG = 15;
const TICK_WIDTH = TICK_INTERVAL_DEG * POINTS_PER_DEGREE;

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

const styles = StyleSheet.create({
  tick: {
    position: 'absolute',
    top: 0,
    bottom: BAND_HEIGHT + 1,
    width: TICK_WIDTH,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  tickMark: { width: 1, height: 3, backgroundColor: colors.muted },
});
