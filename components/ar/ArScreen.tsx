import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SKY_GRADIENT } from '@/constants/theme';
import { LOOP_FRAME_COUNT } from '@/lib/feed/frameLoop';
import type { Size } from '@/lib/geo/rect';
import { useIsScreenActive } from '@/lib/hooks/app/useIsScreenActive';
import { useCanvasFont } from '@/lib/hooks/ar/useCanvasFont';
import { useActiveProduct } from '@/lib/hooks/useActiveProduct';
import { useRadarFailover } from '@/lib/hooks/useRadarFailover';
import { useRadarFeeds } from '@/lib/hooks/useRadarFeeds';

import { ArView } from './ArView';

export function ArScreen(): ReactNode {
  const isActive = useIsScreenActive();
  const product = useActiveProduct();
  const requests = product ? [{ product, frameCount: LOOP_FRAME_COUNT }] : [];
  const feeds = useRadarFeeds(requests, { isEnabled: isActive });
  const activeFeed = useRadarFailover(feeds.at(0) ?? null, isActive);
  const [viewport, setViewport] = useState<Size | null>(null);
  const font = useCanvasFont();

  // Unmounting ArView stops the camera, the sensors and playback. The frames and font stay loaded for the return.
  return (
    <View
      testID="ar-screen"
      style={styles.screen}
      onLayout={(event) => setViewport(event.nativeEvent.layout)}
    >
      <LinearGradient colors={SKY_GRADIENT} style={StyleSheet.absoluteFill} />
      {isActive && viewport && <ArView feed={activeFeed} viewport={viewport} font={font} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
