import { toRadians } from '@/lib/geo/angles';
import { getFocalLength } from '@/lib/rain/skyProjection';
import type { CameraViewProps } from 'expo-camera';
import { LinearGradient } from 'expo-linear-gradient';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FakeOptions } from './fakeOptions';

const SKY_COLORS = ['#6F96BF', '#A9C1D9', '#F1F4F6'] as const;
const GROUND_COLORS = ['#7C8B72', '#4B6140', '#2B3A26'] as const;

/** A bright sky over flat ground, with the horizon where the fake pitch puts it. */
export function createFakeCameraView({ pose, camera }: FakeOptions): ComponentType<CameraViewProps> {
  return function FakeCameraView({ style, onMountError }: CameraViewProps): ReactNode {
    const [viewport, setViewport] = useState({ width: 0, height: 0 });
    const horizonY = viewport.height / 2 + getFocalLength(viewport) * Math.tan(toRadians(pose.pitchDeg));

    useEffect(() => {
      if (camera === 'failing') onMountError?.({ message: 'The camera option is "failing"' });
    }, [onMountError]);

    return (
      <View style={[style, styles.camera]} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
        <LinearGradient colors={SKY_COLORS} style={{ height: horizonY }} />
        <LinearGradient colors={GROUND_COLORS} style={styles.ground} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  camera: { overflow: 'hidden' },
  ground: { flex: 1 },
});
