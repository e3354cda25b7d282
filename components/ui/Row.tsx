import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface RowProps {
  icon?: IconName;
  label: string;
  description: string;
  /** The control at the end of the row. */
  children?: ReactNode;
}

interface ButtonRowProps extends RowProps {
  onPress: () => void;
}

interface OptionRowProps extends RowProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function Row({ icon, label, description, children }: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && (
        <View style={styles.tile}>
          <Icon name={icon} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function ButtonRow({ onPress, ...rowProps }: ButtonRowProps): ReactNode {
  return (
    <Touchable accessibilityLabel={`${rowProps.label}. ${rowProps.description}`} onPress={onPress}>
      <Row {...rowProps} />
    </Touchable>
  );
}

export function OptionRow({ isSelected, onSelect, ...rowProps }: OptionRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${rowProps.label}. ${rowProps.description}`}
      onPress={onSelect}
      hasHaptic
    >
      <Row {...rowProps}>
        <View style={styles.checkmark}>{isSelected && <Icon name="checkmark" size={22} />}</View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.md,
  },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
  text: { flex: 1, gap: 2 },
  checkmark: { width: 22 },
});
