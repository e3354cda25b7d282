import { Canvas, Circle, FilterMode, Image, MipmapMode } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { projectMercator } from '@/lib/geo/mercator';
import type { Point } from '@/lib/geo/rect';
import { useVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { useMosaicImage } from '@/lib/hooks/map/useMosaicImage';
import { type MercatorView, toViewPoint, toViewRect } from '@/lib/map/mercatorView';
import type { Mosaic } from '@/lib/map/mosaic';

/** The native maps smooth their ground overlays too. */
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

interface PlaybackCanvasProps {
  /** Null while the map is being measured. The canvas is then empty, and has time to create its surface. */
  screenView: MercatorView | null;
  steps: Mosaic[];
  stepIndex: number;
}

/** The canvas lies above the native markers, so heavy rain would hide the pin. */
function VantageDot({ centre }: { centre: Point }): ReactNode {
  return (
    <>
      <Circle c={centre} r={7} color={colors.text} />
      <Circle c={centre} r={5} color={colors.mapBlue} />
    </>
  );
}

export function PlaybackCanvas({ screenView, steps, stepIndex }: PlaybackCanvasProps): ReactNode {
  // Outside the canvas, so that the first step exists before the commit that empties the ground overlays.
  const image = useMosaicImage(steps, stepIndex);
  const vantage = useVantagePoint();

  return (
    <View style={[StyleSheet.absoluteFill, styles.nonInteractive]}>
      <Canvas testID="playback-canvas" colorSpace="srgb" style={StyleSheet.absoluteFill}>
        {image && screenView && (
          <Image
            image={image}
            rect={toViewRect(screenView, steps[stepIndex].view.extent)}
            fit="fill"
            sampling={SAMPLING}
          />
        )}
        {screenView && vantage && <VantageDot centre={toViewPoint(screenView, projectMercator(vantage))} />}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  nonInteractive: { pointerEvents: 'none' },
});
