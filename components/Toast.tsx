import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useToastStore } from '@/lib/stores/toastStore';

/**
 * A native sheet covers every other view, so each screen that needs a toast holds one, and the focused one shows.
 * It takes up space in the layout, unless `style` positions it.
 */
export function Toast({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const message = useToastStore((state) => state.message);
  const isFocused = useIsFocused();
  if (!message || !isFocused) return null;

  return (
    <View testID="toast" collapsable={false} style={[styles.container, style]}>
      <View style={styles.toast}>
        <AppText variant="smallLabel" color="background" isCentred>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.text,
  },
});
