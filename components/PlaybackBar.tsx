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
}

export function PlaybackBar({ playback, isRefreshing }: PlaybackBarProps): ReactNode {
  const refreshFeeds = useRefreshFeeds();
  const { timeMs, stepIndex, stepCount, canPlay, isPlaying, togglePlayback, seekStep } = playback;

  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
        disabled={!canPlay}
        onPress={togglePlayback}
      />
      <AppSlider
        accessibilityLabel="Radar image time"
        valueText={timeMs === null ? '' : formatClockTime(timeMs)}
        minimumValue={0}
        maximumValue={Math.max(1, stepCount - 1)}
        step={1}
        value={canPlay ? stepIndex : 1}
        disabled={!canPlay}
        onSlidingStart={() => seekStep(stepIndex)}
        onValueChange={seekStep}
        style={styles.slider}
      />
      <IconButton icon="refresh" accessibilityLabel="Refresh" isBusy={isRefreshing} onPress={refreshFeeds} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  slider: { flex: 1 },
});
