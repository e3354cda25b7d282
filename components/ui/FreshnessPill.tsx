import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface FreshnessPillProps {
  label: string;
  color: ColorName;
}

export function FreshnessPill({ label, color }: FreshnessPillProps): ReactNode {
  return (
    <View style={styles.pill}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText variant="caption" color={color === 'success' ? 'text' : color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
