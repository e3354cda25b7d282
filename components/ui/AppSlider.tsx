import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, sizes } from '@/constants/theme';
import { clamp } from '@/lib/geo/clamp';

import { getAdjustableProps } from './getAdjustableProps';

interface AppSliderProps {
  accessibilityLabel: string;
  /** What a screen reader says for the current value. */
  valueText: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  disabled?: boolean;
  onSlidingStart?: () => void;
  onValueChange: (value: number) => void;
  style: StyleProp<ViewStyle>;
}

export function AppSlider({
  accessibilityLabel,
  valueText,
  style,
  ...sliderProps
}: AppSliderProps): ReactNode {
  const { value, minimumValue, maximumValue, step, disabled, onValueChange } = sliderProps;

  function adjustValue(direction: number): void {
    if (!disabled) onValueChange(clamp(value + direction * step, minimumValue, maximumValue));
  }

  // VoiceOver cannot adjust the library's own view, so the wrapper is the accessibility element.
  return (
    <View
      {...getAdjustableProps(accessibilityLabel, adjustValue)}
      aria-valuetext={valueText}
      aria-disabled={disabled}
      style={style}
    >
      <Slider
        // On an update, iOS applies `value` first and clamps it to the previous `maximumValue`.
        key={maximumValue}
        importantForAccessibility="no"
        minimumTrackTintColor={disabled ? colors.track : colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={disabled ? colors.track : colors.accent}
        tapToSeek
        style={styles.slider}
        {...sliderProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
