import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  icon: IconName;
  label: string;
  detail?: string;
  badge?: string;
  isHighlighted?: boolean;
  /** Without it, the chip only reports a state. */
  onPress?: () => void;
  accessibilityHint?: string;
}

export function Chip({
  icon,
  label,
  detail,
  badge,
  isHighlighted,
  onPress,
  accessibilityHint,
}: ChipProps): ReactNode {
  const iconColor = onPress ? 'accent' : 'muted';
  const pill = (
    <View style={[styles.pill, isHighlighted && styles.highlighted]}>
      <Icon name={icon} size={16} color={isHighlighted ? 'onAccent' : iconColor} />
      <AppText variant="smallLabel" color={isHighlighted ? 'onAccent' : 'text'}>
        {label}
      </AppText>
      {detail && (
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      )}
      {badge && (
        <View style={styles.badge}>
          <AppText variant="section" color="onAccent">
            {badge}
          </AppText>
        </View>
      )}
    </View>
  );
  if (!onPress) return pill;

  return (
    <Touchable
      accessibilityLabel={badge ? `${label} ${badge}` : label}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      hasHaptic
    >
      {pill}
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
  },
  highlighted: { backgroundColor: colors.accent },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
