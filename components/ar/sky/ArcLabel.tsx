import { Group, type SkFont } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { CanvasLabel } from '@/components/ar/CanvasLabel';
import { getRectCentre, ORIGIN } from '@/lib/geo/rect';
import type { SkyLabelLayout } from '@/lib/sky/skyLabelLayout';

interface ArcLabelProps {
  /** Into `layout.arcRects`. */
  index: number;
  text: string;
  font: SkFont;
  layout: DerivedValue<SkyLabelLayout>;
}

/** Names a distance arc, and stays level with the horizon. */
export function ArcLabel({ index, text, font, layout }: ArcLabelProps): ReactNode {
  const opacity = useDerivedValue(() => (layout.get().arcRects[index] ? 1 : 0));
  const transform = useDerivedValue(() => {
    const { arcRects, horizonRotationRad } = layout.get();
    const rect = arcRects[index];
    const { x, y } = rect ? getRectCentre(rect) : ORIGIN;
    return [{ translateX: x }, { translateY: y }, { rotate: horizonRotationRad }];
  });

  return (
    <Group opacity={opacity} transform={transform}>
      <CanvasLabel text={text} font={font} variant="scale" />
    </Group>
  );
}
