import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '@/constants/theme';

interface AppSliderProps extends Omit<SliderProps, 'ref'> {
  accessibilityLabel: string;
  /** What a screen reader says for the current value. */
  valueText: string;
}

export function AppSlider({ valueText, style, ...sliderProps }: AppSliderProps): ReactNode {
  return (
    <Slider
      accessible
      role="slider"
      accessibilityValue={{ text: valueText }}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      thumbTintColor={sliderProps.disabled ? colors.track : colors.accent}
      tapToSeek
      style={[styles.slider, style]}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
