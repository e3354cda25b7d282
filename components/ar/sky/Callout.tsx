import { Circle, Group, Line, type SkFont } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { CanvasLabel } from '@/components/ar/CanvasLabel';
import { colors } from '@/constants/theme';
import { getRectCentre, ORIGIN } from '@/lib/geo/rect';
import type { SkyLabelLayout } from '@/lib/sky/skyLabelLayout';

interface CalloutProps {
  /** A key of `layout.callouts`. */
  id: string;
  text: string;
  font: SkFont;
  layout: DerivedValue<SkyLabelLayout>;
}

/** A label with a leader line to its cell. The line is light with a dark edge, which shows on any sky. */
export function Callout({ id, text, font, layout }: CalloutProps): ReactNode {
  const opacity = useDerivedValue(() => (layout.get().callouts[id] ? 1 : 0));
  const anchor = useDerivedValue(() => layout.get().callouts[id]?.anchor ?? ORIGIN);
  const leaderEnd = useDerivedValue(() => layout.get().callouts[id]?.leaderEnd ?? ORIGIN);
  const transform = useDerivedValue(() => {
    const placement = layout.get().callouts[id];
    const { x, y } = placement ? getRectCentre(placement.rect) : ORIGIN;
    return [{ translateX: x }, { translateY: y }];
  });

  return (
    <Group opacity={opacity}>
      <Line p1={anchor} p2={leaderEnd} strokeWidth={1.75} color={colors.panel} />
      <Circle c={anchor} r={2.5} color={colors.panel} />
      <Line p1={anchor} p2={leaderEnd} strokeWidth={0.5} color={colors.text} />
      <Circle c={anchor} r={1.25} color={colors.text} />
      <Group transform={transform}>
        <CanvasLabel text={text} font={font} variant="callout" />
      </Group>
    </Group>
  );
}
