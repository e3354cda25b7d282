import { Group, RoundedRect, type SkFont, Text } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import { colors } from '@/constants/theme';
import { createCentredRect, ORIGIN, type Size } from '@/lib/geo/rect';

/** Of Inter, as a fraction of the font size. */
const CAP_HEIGHT_RATIO = 0.73;

const VARIANTS = {
  callout: { textScale: 1, horizontalPadding: 10, verticalPadding: 6, backgroundColor: colors.panel },
  /** Names a line of a scale. */
  scale: { textScale: 0.9, horizontalPadding: 5, verticalPadding: 2, backgroundColor: colors.scrim },
};

type CanvasLabelVariant = keyof typeof VARIANTS;

interface CanvasLabelProps {
  text: string;
  font: SkFont;
  variant: CanvasLabelVariant;
}

export function measureCanvasLabel({ text, font, variant }: CanvasLabelProps): Size {
  const { textScale, horizontalPadding, verticalPadding } = VARIANTS[variant];
  return {
    width: font.measureText(text).width * textScale + 2 * horizontalPadding,
    height: font.getSize() * textScale + 2 * verticalPadding,
  };
}

/** Text on a dark pill, centred on the origin of a Skia canvas. */
export function CanvasLabel(props: CanvasLabelProps): ReactNode {
  const { text, font, variant } = props;
  const { textScale, backgroundColor } = VARIANTS[variant];
  const rect = createCentredRect(ORIGIN, measureCanvasLabel(props));
  const textBounds = font.measureText(text);

  return (
    <>
      <RoundedRect {...rect} r={rect.height / 2} color={backgroundColor} />
      <Group transform={[{ scale: textScale }]}>
        <Text
          text={text}
          font={font}
          x={-textBounds.x - textBounds.width / 2}
          y={(font.getSize() * CAP_HEIGHT_RATIO) / 2}
          color={colors.text}
        />
      </Group>
    </>
  );
}
