import { memo, type ReactNode } from 'react';
import type { ImageRequireSource } from 'react-native';

import type { MapComponents } from '@/lib/dependencies';
import { toMapCoordinate } from '@/lib/geo/mapRegion';
import type { Radar } from '@/lib/radar/catalogue';
import type { RadarDisplayState } from '@/lib/radar/overlays';

// Images, because Android draws a grey pinColor as red and does not redraw a marker's child views.
const IMAGE_BY_STATE: Record<RadarDisplayState, ImageRequireSource> = {
  idle: require('@/assets/markers/radar-idle.png'),
  overlaid: require('@/assets/markers/radar-overlaid.png'),
  active: require('@/assets/markers/radar-active.png'),
};

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

interface RadarMarkerProps {
  map: MapComponents;
  radar: Radar;
  state: RadarDisplayState;
  onPress: (radarId: string) => void;
}

export const RadarMarker = memo(function RadarMarker({
  map,
  radar,
  state,
  onPress,
}: RadarMarkerProps): ReactNode {
  return (
    <map.Marker
      identifier={radar.id}
      // Native markers ignore accessibilityLabel; screen readers read the title.
      title={`${radar.name} radar`}
      coordinate={toMapCoordinate(radar)}
      image={IMAGE_BY_STATE[state]}
      anchor={CENTRE_ANCHOR}
      onPress={() => onPress(radar.id)}
    />
  );
});
