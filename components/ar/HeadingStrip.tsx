import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';
import type { CameraAttitude } from '@/lib/attitude/types';
import { getCompassPoint } from '@/lib/geo/angles';
import type { ThrottledAttitudeStore } from '@/lib/hooks/ar/useCameraAttitude';
import type { RainSampler } from '@/lib/rain/rainSampler';

import { POINTS_PER_DEGREE } from './headingAxis';
import { HeadingScale } from './HeadingScale';
import { RainBand } from './RainBand';
import { TargetMark } from './TargetMark';

interface HeadingStripProps {
  attitude: SharedValue<CameraAttitude | null>;
  throttledAttitudeStore: ThrottledAttitudeStore;
  sampler: RainSampler | undefined;
  /** Where the turn arrow leads. */
  targetBearingDeg: number | undefined;
  hasCompass: boolean;
}

/** The fixed mark that the scale slides under. It carries the heading for screen readers. */
function HeadingPointer({
  throttledAttitudeStore,
}: {
  throttledAttitudeStore: ThrottledAttitudeStore;
}): ReactNode {
  const label = useStore(throttledAttitudeStore, ({ attitude }) =>
    attitude ? `Facing ${getCompassPoint(attitude.headingDeg)}` : 'Direction unknown',
  );
  return (
    <View accessible role="img" accessibilityLabel={label} style={styles.pointerArea}>
      <View style={styles.pointer} />
    </View>
  );
}

export const HeadingStrip = memo(function HeadingStrip({
  attitude,
  throttledAttitudeStore,
  sampler,
  targetBearingDeg,
  hasCompass,
}: HeadingStripProps): ReactNode {
  const slideStyle = useAnimatedStyle(() => {
    const headingDeg = attitude.get()?.headingDeg;
    return {
      opacity: headingDeg === undefined ? 0 : 1,
      transform: [{ translateX: -(headingDeg ?? 0) * POINTS_PER_DEGREE }],
    };
  });

  return (
    <>
      <View style={styles.strip}>
        <Animated.View testID="heading-scale" aria-hidden style={[styles.scale, slideStyle]}>
          <HeadingScale />
          {sampler && <RainBand sampler={sampler} />}
          {targetBearingDeg !== undefined && <TargetMark bearingDeg={targetBearingDeg} />}
        </Animated.View>
        <HeadingPointer throttledAttitudeStore={throttledAttitudeStore} />
      </View>
      {!hasCompass && (
        <View style={styles.compassWarning}>
          <AppText variant="caption" color="warning">
            Compass not available
          </AppText>
          <AppText variant="caption">Drag to turn</AppText>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  strip: { height: 40, overflow: 'hidden' },
  scale: { position: 'absolute', top: 0, bottom: 0, left: '50%', width: 360 * POINTS_PER_DEGREE },
  compassWarning: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, marginTop: 2 },
  pointerArea: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  pointer: {
    width: 5,
    height: 18,
    borderWidth: 1,
    borderRadius: 3,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
});
