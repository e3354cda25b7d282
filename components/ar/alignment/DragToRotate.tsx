import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/components/ui/getAdjustableProps';
import { toDegrees } from '@/lib/geo/angles';
import type { Size } from '@/lib/geo/rect';
import { getFocalLength } from '@/lib/rain/skyProjection';
import { rotateHeading } from '@/lib/stores/headingOffsetStore';

const SCREEN_READER_STEP_DEG = 15;

/** Changes the heading offset so that the sky follows the finger. */
export function DragToRotate({ viewport }: { viewport: Size }): ReactNode {
  const gesture = usePanGesture({
    testID: 'drag-to-rotate',
    // rotateHeading is not a worklet.
    runOnJS: true,
    onUpdate: (event) => rotateHeading(-toDegrees(event.changeX / getFocalLength(viewport))),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps('Turn the view', (direction) =>
          rotateHeading(direction * SCREEN_READER_STEP_DEG),
        )}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
