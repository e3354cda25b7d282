import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PillButtonProps {
  label: string;
  accessibilityHint?: string;
  onPress: () => void;
}

/** A compact action on a panel. */
export function PillButton({ label, accessibilityHint, onPress }: PillButtonProps): ReactNode {
  return (
    <Touchable accessibilityLabel={label} accessibilityHint={accessibilityHint} onPress={onPress} hasHaptic>
      <View style={styles.pill}>
        <AppText variant="smallLabel" color="accent">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
});
