import { type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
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
  /** The bearing of the turn arrow's target. */
  targetBearingDeg: number | undefined;
  hasCompass: boolean;
  onPress: () => void;
}

type HeadingButtonProps = PropsWithChildren<Pick<HeadingStripProps, 'throttledAttitudeStore' | 'onPress'>>;

/** Its accessibility label is the heading. A change of heading does not render `children`. */
function HeadingButton({ throttledAttitudeStore, onPress, children }: HeadingButtonProps): ReactNode {
  const label = useStore(throttledAttitudeStore, ({ attitude }) =>
    attitude ? `Facing ${getCompassPoint(attitude.headingDeg)}` : 'Direction unknown',
  );
  return (
    <Touchable accessibilityLabel={label} accessibilityHint="Lines up the compass" onPress={onPress}>
      {children}
    </Touchable>
  );
}

export function HeadingStrip({
  attitude,
  throttledAttitudeStore,
  sampler,
  targetBearingDeg,
  hasCompass,
  onPress,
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
      <HeadingButton throttledAttitudeStore={throttledAttitudeStore} onPress={onPress}>
        <View style={styles.strip}>
          <Animated.View testID="heading-scale" aria-hidden style={[styles.scale, slideStyle]}>
            <HeadingScale />
            {sampler && <RainBand sampler={sampler} />}
            {targetBearingDeg !== undefined && <TargetMark bearingDeg={targetBearingDeg} />}
          </Animated.View>
          <View style={styles.pointer} />
        </View>
      </HeadingButton>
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
}

const styles = StyleSheet.create({
  strip: { height: 40, overflow: 'hidden', alignItems: 'center', justifyContent: 'flex-end' },
  scale: { position: 'absolute', top: 0, bottom: 0, left: '50%', width: 360 * POINTS_PER_DEGREE },
  compassWarning: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, marginTop: 2 },
  pointer: {
    width: 5,
    height: 18,
    borderWidth: 1,
    borderRadius: 3,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
});
