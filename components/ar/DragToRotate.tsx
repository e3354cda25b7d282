import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/components/ui/getAdjustableProps';
import { toDegrees } from '@/lib/geo/angles';
import { getFocalLength, type Viewport } from '@/lib/rain/skyProjection';

const SCREEN_READER_STEP_DEG = 15;

interface DragToRotateProps {
  viewport: Viewport;
  onRotate: (deltaDeg: number) => void;
}

/** Turns the view on a device without a compass. The sky follows the finger. */
export function DragToRotate({ viewport, onRotate }: DragToRotateProps): ReactNode {
  const gesture = usePanGesture({
    testID: 'drag-to-rotate',
    // onRotate is not a worklet.
    runOnJS: true,
    onUpdate: (event) => onRotate(-toDegrees(event.changeX / getFocalLength(viewport))),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps('Turn the view', (direction) => onRotate(direction * SCREEN_READER_STEP_DEG))}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
