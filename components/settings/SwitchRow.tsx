import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Row, type RowProps } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, since a switch alone is under 44 pt high. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={rowProps.label}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!value)}
      hasHaptic
    >
      <Row {...rowProps}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.track, true: colors.accent }}
            thumbColor={colors.text}
          />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
