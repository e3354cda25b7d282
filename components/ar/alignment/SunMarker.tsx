import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii } from '@/constants/theme';
import type { SunDirection } from '@/lib/attitude/sunDirection';
import type { CameraAttitude } from '@/lib/attitude/types';
import type { Size } from '@/lib/geo/rect';
import { projectToScreen } from '@/lib/sky/screenProjection';

const RING_SIZE = 64;

interface SunMarkerProps {
  sun: SunDirection;
  attitude: SharedValue<CameraAttitude | null>;
  viewport: Size;
}

/** A ring where the sun is by the current heading. Its dark outline shows against the glare. */
export function SunMarker({ sun, attitude, viewport }: SunMarkerProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const screenToEnu = attitude.get()?.screenToEnu;
    const point = screenToEnu && projectToScreen({ screenToEnu, viewport }, sun.bearingDeg, sun.elevationDeg);
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    };
  });

  return (
    <Animated.View testID="sun-marker" style={[styles.outline, positionStyle]}>
      <View style={styles.ring} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    top: -RING_SIZE / 2,
    left: -RING_SIZE / 2,
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.background,
    pointerEvents: 'none',
  },
  ring: { flex: 1, borderWidth: 3, borderRadius: radii.pill, borderColor: colors.accent },
});
