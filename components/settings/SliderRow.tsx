import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppSlider } from '@/components/ui/AppSlider';
import { AppText } from '@/components/ui/AppText';
import { Row, type RowProps } from '@/components/ui/Row';
import { spacing } from '@/constants/theme';

interface SliderRowProps extends RowProps {
  limits: { min: number; max: number; step: number };
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

export function SliderRow({ limits, value, valueText, onChange, ...rowProps }: SliderRowProps): ReactNode {
  return (
    <>
      <Row {...rowProps}>
        <AppText variant="label">{valueText}</AppText>
      </Row>
      <AppSlider
        accessibilityLabel={rowProps.label}
        valueText={valueText}
        minimumValue={limits.min}
        maximumValue={limits.max}
        step={limits.step}
        value={value}
        onValueChange={(sliderValue) => onChange(Math.round(sliderValue))}
        style={styles.slider}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slider: { marginHorizontal: spacing.lg, marginTop: -spacing.sm },
});
