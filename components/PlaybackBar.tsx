import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppSlider } from '@/components/ui/AppSlider';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import type { Playback } from '@/lib/hooks/usePlayback';
import { useRefreshFeeds } from '@/lib/hooks/useRefreshFeeds';
import { formatClockTime } from '@/lib/text/format';

interface PlaybackBarProps {
  playback: Playback;
  isRefreshing: boolean | undefined;
  /** What a screen reader says for the slider, if its steps are not image times. */
  sliderText?: { label: string; value: string };
  /** Shown after the slider. */
  children?: ReactNode;
}

export function PlaybackBar({ playback, isRefreshing, sliderText, children }: PlaybackBarProps): ReactNode {
  const refreshFeeds = useRefreshFeeds();
  const { timeMs, stepIndex, stepCount, canPlay, isPlaying, togglePlayback, seekStep } = playback;
  const { label, value } = sliderText ?? {
    label: 'Radar image time',
    value: timeMs === null ? '' : formatClockTime(timeMs),
  };

  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
        disabled={!canPlay}
        onPress={togglePlayback}
      />
      <AppSlider
        accessibilityLabel={label}
        valueText={value}
        minimumValue={0}
        maximumValue={Math.max(1, stepCount - 1)}
        step={1}
        value={canPlay ? stepIndex : 1}
        disabled={!canPlay}
        onSlidingStart={() => seekStep(stepIndex)}
        onValueChange={seekStep}
        style={styles.slider}
      />
      {children}
      <IconButton icon="refresh" accessibilityLabel="Refresh" isBusy={isRefreshing} onPress={refreshFeeds} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  slider: { flex: 1 },
});
