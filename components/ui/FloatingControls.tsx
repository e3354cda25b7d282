import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, STATUS_BAR_GRADIENT } from '@/constants/theme';

import { FontScaleLimitProvider } from './FontScaleLimitProvider';

/** Spreads its children from the top to the bottom of a full-screen tab, inside the safe area. */
export function FloatingControls({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  // An iOS screen extends under the native tab bar. An Android screen ends above its tab bar.
  const bottom = Platform.OS === 'ios' ? insets.bottom : 0;

  return (
    <FontScaleLimitProvider>
      <LinearGradient
        colors={STATUS_BAR_GRADIENT}
        style={[styles.scrim, { height: insets.top + spacing.xl }]}
      />
      <View style={[styles.layer, { ...insets, bottom }]}>{children}</View>
    </FontScaleLimitProvider>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  layer: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
});
