import { Circle, Group, Path, type SkFont } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { CanvasLabel } from '@/components/ar/CanvasLabel';
import { colors } from '@/constants/theme';
import { toRadians } from '@/lib/geo/angles';
import { ORIGIN, type Size } from '@/lib/geo/rect';
import { getFocalLength } from '@/lib/rain/skyProjection';
import { formatWholeKm } from '@/lib/text/format';

// Each mark is drawn around the origin, which is the vantage point.

/** Points up. */
const ARROW_PATH = 'M 0 13 V -13 M -6 -6 L 0 -13 L 6 -6';
const ARROW_OFFSET_RATIO = 0.62;
const NORTH_MARK_INSET = 12;

/** The label of a smaller ring would cover the vantage point. */
const MIN_LABELLED_RING_RADIUS = 16;

/** The bearings that the camera sees when it is level. */
export function CameraWedge({ radius, viewport }: { radius: number; viewport: Size }): ReactNode {
  const halfAngleRad = Math.atan2(viewport.width / 2, getFocalLength(viewport));
  const x = radius * Math.sin(halfAngleRad);
  const y = -radius * Math.cos(halfAngleRad);
  const path = `M 0 0 L ${-x} ${y} A ${radius} ${radius} 0 0 1 ${x} ${y} Z`;
  return (
    <>
      <Path path={path} color={colors.text} opacity={0.12} />
      <Path path={path} color={colors.text} opacity={0.6} style="stroke" strokeWidth={1} />
    </>
  );
}

interface DistanceRingProps {
  distanceKm: number;
  radius: number;
  /** Null draws no label. */
  font: SkFont | null;
}

export function DistanceRing({ distanceKm, radius, font }: DistanceRingProps): ReactNode {
  return (
    <>
      <Circle c={ORIGIN} r={radius} style="stroke" strokeWidth={1} color={colors.text} opacity={0.3} />
      {font && radius >= MIN_LABELLED_RING_RADIUS && (
        <Group transform={[{ translateY: radius }]}>
          <CanvasLabel text={formatWholeKm(distanceKm)} font={font} variant="scale" />
        </Group>
      )}
    </>
  );
}

/** There are two parallel arrows, because a single one could be mistaken for the track of one storm. */
export function TravelArrows({ radius, bearingDeg }: { radius: number; bearingDeg: number }): ReactNode {
  return [-1, 1].map((side) => (
    <Group
      key={side}
      transform={[{ rotate: toRadians(bearingDeg) }, { translateX: side * ARROW_OFFSET_RATIO * radius }]}
      style="stroke"
      strokeCap="round"
      strokeJoin="round"
    >
      <Path path={ARROW_PATH} strokeWidth={5} color={colors.scrim} />
      <Path path={ARROW_PATH} strokeWidth={2} color={colors.text} />
    </Group>
  ));
}

interface NorthMarkProps {
  radius: number;
  /** Clockwise from the top. */
  rotationRad: DerivedValue<number>;
  font: SkFont;
  scale: number;
}

/** An upright "N" that moves around the rim. */
export function NorthMark({ radius, rotationRad, font, scale }: NorthMarkProps): ReactNode {
  const distance = radius - NORTH_MARK_INSET * scale;
  const transform = useDerivedValue(() => [
    { translateX: distance * Math.sin(rotationRad.get()) },
    { translateY: -distance * Math.cos(rotationRad.get()) },
    { scale },
  ]);

  return (
    <Group transform={transform}>
      <CanvasLabel text="N" font={font} variant="scale" />
    </Group>
  );
}
