import { memo, type ReactNode } from 'react';
import { type ImageRequireSource, Platform } from 'react-native';
import type { MapMarkerProps } from 'react-native-maps';

import { colors } from '@/constants/theme';
import type { MapComponents } from '@/lib/dependencies';
import { toMapCoordinate } from '@/lib/map/mapRegion';
import type { RadarDisplayState } from '@/lib/map/overlays';
import type { Radar } from '@/lib/radar/catalogue';

const PIN_COLOR_BY_STATE: Record<RadarDisplayState, string> = {
  idle: colors.muted,
  overlaid: colors.mapBlue,
  active: colors.success,
};

const IMAGE_BY_STATE: Record<RadarDisplayState, ImageRequireSource> = {
  idle: require('@/assets/markers/radar-idle.png'),
  overlaid: require('@/assets/markers/radar-overlaid.png'),
  active: require('@/assets/markers/radar-active.png'),
};

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

/** iOS never loads a marker's `image`. Android keeps only the hue of `pinColor`, so it draws grey as red. */
function getAppearanceProps(state: RadarDisplayState): Partial<MapMarkerProps> {
  return Platform.OS === 'ios'
    ? { pinColor: PIN_COLOR_BY_STATE[state] }
    : { image: IMAGE_BY_STATE[state], anchor: CENTRE_ANCHOR };
}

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
      {...getAppearanceProps(state)}
      onPress={() => onPress(radar.id)}
    />
  );
});
