import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';

interface ScrollScreenProps {
  /** For a screen with no header: centres the content, and clears the status bar. */
  isStandalone?: boolean;
  children: ReactNode;
}

export function ScrollScreen({ isStandalone, children }: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  // On iOS, contentInsetAdjustmentBehavior applies the vertical insets.
  const verticalPadding = Platform.OS !== 'ios' && {
    paddingTop: isStandalone ? insets.top : 0,
    paddingBottom: insets.bottom,
  };

  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      nestedScrollEnabled
      style={styles.screen}
      contentContainerStyle={[
        { paddingLeft: insets.left, paddingRight: insets.right },
        verticalPadding,
        isStandalone && styles.centred,
      ]}
    >
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  centred: { flexGrow: 1, justifyContent: 'center' },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
});
