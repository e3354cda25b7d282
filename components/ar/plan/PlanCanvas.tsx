import { Canvas, Circle, FilterMode, Group, Shader } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { RainCanvasProps } from '@/components/ar/rainCanvasProps';
import { RainTexture } from '@/components/ar/RainTexture';
import { colors } from '@/constants/theme';
import { toRadians } from '@/lib/geo/angles';
import { ORIGIN } from '@/lib/geo/rect';
import { getPlanUniforms, PLAN_SHADER } from '@/lib/graphics/shaders/planShader';
import { selectPlanScale } from '@/lib/sky/planView';

import { CameraWedge, DistanceRing, NorthMark, TravelArrows } from './PlanMarks';

interface PlanCanvasProps extends RainCanvasProps {
  diameter: number;
  /** Adds every ring with its label, and the direction of travel. */
  isDetailed: boolean;
}

/** The radar image around the vantage point, heading up. While the attitude is unknown, north is up. */
export function PlanCanvas({
  rain,
  attitude,
  geometry,
  font,
  diameter,
  isDetailed,
}: PlanCanvasProps): ReactNode {
  const { sampler } = rain.scene;
  const travelBearingDeg = rain.nowcast?.travelBearingDeg ?? null;
  const scale = selectPlanScale(rain.nowcast?.target?.distanceKm);
  const radius = diameter / 2;
  const kmPerPoint = scale.radiusKm / radius;
  const ringsKm = isDetailed ? scale.ringsKm : scale.ringsKm.slice(1, 2);
  const northRotationRad = useDerivedValue(() => -toRadians(attitude.get()?.headingDeg ?? 0));
  const northUpTransform = useDerivedValue(() => [{ rotate: northRotationRad.get() }]);
  const wedgeOpacity = useDerivedValue(() => (attitude.get() ? 1 : 0));

  return (
    <Canvas
      testID="plan-canvas"
      colorSpace="srgb"
      pointerEvents="none"
      style={{ width: diameter, height: diameter }}
    >
      <Group transform={[{ translateX: radius }, { translateY: radius }]}>
        <Circle c={ORIGIN} r={radius} color={colors.card} />
        <Group transform={northUpTransform}>
          <Circle c={ORIGIN} r={radius}>
            <Shader source={PLAN_SHADER} uniforms={getPlanUniforms(sampler.groundToCell, kmPerPoint)}>
              <RainTexture grid={sampler.grid} loopFrames={rain.loopFrames} filter={FilterMode.Linear} />
            </Shader>
          </Circle>
          {isDetailed && travelBearingDeg !== null && (
            <TravelArrows radius={radius} bearingDeg={travelBearingDeg} />
          )}
        </Group>
        <Group opacity={wedgeOpacity}>
          <CameraWedge radius={radius} viewport={geometry.viewport} />
        </Group>
        {ringsKm.map((distanceKm) => (
          <DistanceRing
            key={distanceKm}
            distanceKm={distanceKm}
            radius={distanceKm / kmPerPoint}
            font={isDetailed ? font : null}
          />
        ))}
        <Circle c={ORIGIN} r={radius - 0.5} style="stroke" strokeWidth={1} color={colors.track} />
        {font && (
          <NorthMark
            radius={radius}
            rotationRad={northRotationRad}
            font={font}
            scale={isDetailed ? 1 : 0.7}
          />
        )}
        <Circle c={ORIGIN} r={isDetailed ? 6 : 3.5} color={colors.text} />
        <Circle c={ORIGIN} r={isDetailed ? 4 : 2} color={colors.mapBlue} />
      </Group>
    </Canvas>
  );
}
