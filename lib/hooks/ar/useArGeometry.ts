import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraAttitude } from '@/lib/attitude/types';
import { EMPTY_RECT, ORIGIN, type Rect, type Size } from '@/lib/geo/rect';
import { type Arrangement, getArrangement } from '@/lib/sky/arrangement';
import { placeCentreLabel } from '@/lib/sky/centreLabelPlacement';

import { useDerivedReducer } from './useDerivedReducer';

/** What `ArLayout` measures, so that the labels on the sky canvas can avoid the views above it. */
export interface ArGeometry {
  viewport: Size;
  arrangement: Arrangement;
  /** Between the top and the bottom controls. */
  clearArea: Rect;
  centreLabelRect: DerivedValue<Rect>;
  /** For a direct child of `FloatingControls`. */
  onClearAreaLayout: (event: LayoutChangeEvent) => void;
  onCentreLabelLayout: (event: LayoutChangeEvent) => void;
}

export function useArGeometry(attitude: SharedValue<CameraAttitude | null>, viewport: Size): ArGeometry {
  const { left, top } = useSafeAreaInsets();
  const [{ x, y, width, height }, setClearAreaLayout] = useState<Rect>({ ...viewport, ...ORIGIN });
  const clearArea = useMemo(
    () => ({ x: left + x, y: top + y, width, height }),
    [height, left, top, width, x, y],
  );

  // A shared value, because the label's text, and so its size, changes with the attitude.
  const centreLabelSize = useSharedValue<Size>({ width: 0, height: 0 });
  const centreLabelInput = useDerivedValue(() => ({
    viewport,
    clearArea,
    size: centreLabelSize.get(),
    pitchDeg: attitude.get()?.pitchDeg ?? 0,
  }));

  return {
    viewport,
    arrangement: getArrangement(viewport),
    clearArea,
    centreLabelRect: useDerivedReducer(placeCentreLabel, centreLabelInput, EMPTY_RECT),
    onClearAreaLayout: ({ nativeEvent: { layout } }) => setClearAreaLayout(layout),
    onCentreLabelLayout: ({ nativeEvent: { layout } }) =>
      centreLabelSize.set({ width: layout.width, height: layout.height }),
  };
}
