import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { POINTS_PER_DEGREE } from './headingAxis';

const MARK_SIZE = 13;

/** Marks the bearing of the turn arrow's target, on the same axis as `HeadingScale`. */
export function TargetMark({ bearingDeg }: { bearingDeg: number }): ReactNode {
  return [-360, 0, 360].map((turnDeg) => (
    <View
      key={turnDeg}
      testID="target-mark"
      style={[styles.mark, { left: (bearingDeg + turnDeg) * POINTS_PER_DEGREE }]}
    />
  ));
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    bottom: 0,
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginLeft: -MARK_SIZE / 2,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
});
