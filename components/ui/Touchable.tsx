import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY, sizes } from '@/constants/theme';

import { playSelectionHaptic } from './playSelectionHaptic';

interface TouchableProps extends Pick<
  PressableProps,
  'role' | 'disabled' | 'aria-checked' | 'accessibilityHint'
> {
  accessibilityLabel: string;
  onPress: () => void;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: labelled, at least 44 pt in each direction, and dimmed while pressed. */
export function Touchable({
  role = 'button',
  onPress,
  hasHaptic,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  function handlePress(): void {
    if (hasHaptic) playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
