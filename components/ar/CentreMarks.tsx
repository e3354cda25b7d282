import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { FontScaleLimitProvider } from '@/components/ui/FontScaleLimitProvider';
import { spacing } from '@/constants/theme';
import type { ArGeometry } from '@/lib/hooks/ar/useArGeometry';

import { Crosshair } from './Crosshair';

/** The crosshair, and `children` at the centre label's position. */
export function CentreMarks({
  geometry,
  children,
}: {
  geometry: ArGeometry;
  children: ReactNode;
}): ReactNode {
  const { viewport, centreLabelRect, onCentreLabelLayout } = geometry;
  // The label is positioned by its bottom edge, so that a new line grows away from the horizon before it is measured.
  const positionStyle = useAnimatedStyle(() => {
    const { y, height } = centreLabelRect.get();
    return { transform: [{ translateY: y + height - viewport.height }] };
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Crosshair />
      <Animated.View style={[styles.labelRow, positionStyle]}>
        <View onLayout={onCentreLabelLayout}>
          <FontScaleLimitProvider>{children}</FontScaleLimitProvider>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  labelRow: { position: 'absolute', bottom: 0, left: spacing.sm, right: spacing.sm, alignItems: 'center' },
});
