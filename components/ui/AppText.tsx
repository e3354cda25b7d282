import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, colors, typography } from '@/constants/theme';

/** The largest system font scale that text below the provider follows. 0 is no limit. */
export const MaxFontScaleContext = createContext(0);

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentred?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentred,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
      style={[styles.text, typography[variant], { color: colors[color] }, isCentred && styles.centred, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
