import { toRadians } from '@/lib/geo/angles';
import { clamp } from '@/lib/geo/clamp';
import { getFocalLength } from '@/lib/rain/skyProjection';
import type { CameraViewProps } from 'expo-camera';
import { LinearGradient } from 'expo-linear-gradient';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { FakeOptions } from './fakeOptions';
import type { FakePoseStore } from './fakePoseStore';

/** Each gradient runs from top to bottom. */
const GRADIENTS_BY_SKY = {
  clear: { sky: ['#3F7FD0', '#7FB0E6', '#D5E6F5'], ground: ['#7C8B72', '#4B6140', '#2B3A26'] },
  overcast: { sky: ['#8E949F', '#C8CCD6', '#F4F5F7'], ground: ['#66715F', '#414F3A', '#283324'] },
  night: { sky: ['#04060C', '#0A0F1C', '#1C2030'], ground: ['#0B0D0B', '#070907', '#040504'] },
} as const;

/** A sky over flat ground, with the horizon where the fake pitch puts it. */
export function createFakeCameraView(
  { camera, sky }: FakeOptions,
  poseStore: FakePoseStore,
): ComponentType<CameraViewProps> {
  const gradients = GRADIENTS_BY_SKY[sky];

  return function FakeCameraView({ style, onMountError }: CameraViewProps): ReactNode {
    const [viewport, setViewport] = useState({ width: 0, height: 0 });
    const pitchDeg = useStore(poseStore, (pose) => pose.pitchDeg);
    const horizonY = viewport.height / 2 + getFocalLength(viewport) * Math.tan(toRadians(pitchDeg));
    const skyHeight = clamp(horizonY, 0, viewport.height);

    useEffect(() => {
      if (camera === 'failing') onMountError?.({ message: 'The camera option is "failing"' });
    }, [onMountError]);

    return (
      <View style={[style, styles.camera]} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
        <LinearGradient colors={gradients.sky} style={{ height: skyHeight }} />
        <LinearGradient colors={gradients.ground} style={styles.ground} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  camera: { overflow: 'hidden' },
  ground: { flex: 1 },
});
