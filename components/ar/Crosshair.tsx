import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';
import { CROSSHAIR_SIZE } from '@/lib/sky/centreLabelPlacement';

const ARM_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

/** Light marks with a dark outline, which show on a white sky and on a night sky. */
export function Crosshair(): ReactNode {
  return (
    <View style={styles.crosshair}>
      {ARM_ROTATIONS.map((rotate) => (
        <View key={rotate} style={[styles.armFrame, { transform: [{ rotate }] }]}>
          <View style={[styles.mark, styles.arm]} />
        </View>
      ))}
      <View style={[styles.mark, styles.dot]} />
    </View>
  );
}

const styles = StyleSheet.create({
  crosshair: {
    width: CROSSHAIR_SIZE,
    height: CROSSHAIR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  armFrame: { position: 'absolute', width: CROSSHAIR_SIZE, height: CROSSHAIR_SIZE, alignItems: 'center' },
  mark: { borderWidth: 1, borderColor: colors.panel, borderRadius: radii.pill, backgroundColor: colors.text },
  arm: { width: 4, height: 14 },
  dot: { width: 6, height: 6 },
});
