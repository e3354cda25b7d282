import type { SkFont } from '@shopify/react-native-skia';
import type { SharedValue } from 'react-native-reanimated';

import type { CameraAttitude } from '@/lib/attitude/types';
import type { ArGeometry } from '@/lib/hooks/ar/useArGeometry';
import type { ArRain } from '@/lib/hooks/ar/useArRain';

/** What the sky canvas and the plan view both draw from. */
export interface RainCanvasProps {
  rain: ArRain;
  attitude: SharedValue<CameraAttitude | null>;
  geometry: ArGeometry;
  /** Null while it loads. */
  font: SkFont | null;
}
