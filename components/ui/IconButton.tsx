import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, colors, radii } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
  disabled?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  color = 'accent',
  backgroundColor,
  isBusy,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, backgroundColor && { backgroundColor: colors[backgroundColor] }]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} size={22} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.pill },
});
