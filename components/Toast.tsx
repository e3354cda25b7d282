import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useToastStore } from '@/lib/stores/toastStore';

interface ToastProps {
  position: { top: number } | { bottom: number };
}

/** A native sheet covers every other view, so the tabs and each sheet hold a toast, and the focused one shows. */
export function Toast({ position }: ToastProps): ReactNode {
  const message = useToastStore((state) => state.message);
  const isFocused = useIsFocused();
  if (!message || !isFocused) return null;

  return (
    <View collapsable={false} style={[styles.container, position]}>
      <View style={styles.toast}>
        <AppText variant="smallLabel" color="background" isCentred>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: 56,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.text,
  },
});
