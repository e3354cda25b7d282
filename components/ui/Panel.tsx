import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii } from '@/constants/theme';

/** A translucent background that keeps text legible over the camera or the map. */
export function Panel({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.panel, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.panel,
  },
});
