import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
}

/** An action at the end of a row of text. */
export function TextButton({ label, onPress }: TextButtonProps): ReactNode {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.button}>
      <AppText variant="smallLabel" color="accent" isCentred>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '45%', paddingHorizontal: spacing.sm },
});
