import type { MapComponents, MapHandle } from '@/lib/dependencies';
import { toDegrees, toRadians } from '@/lib/geo/angles';
import { AUSTRALIA_REGION, type MapCoordinate } from '@/lib/geo/mapRegion';
import { getMercatorY } from '@/lib/geo/mercator';
import { EARTH_RADIUS_KM } from '@/lib/geo/sphere';
import Ionicons from '@expo/vector-icons/Ionicons';
import { createContext, type ReactNode, type Ref, useContext, useImperativeHandle, useState } from 'react';
import {
  type GestureResponderEvent,
  Image,
  PixelRatio,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import type {
  LongPressEvent,
  MapCircleProps,
  MapMarkerProps,
  MapOverlayProps,
  MapPressEvent,
  MapViewProps,
  MarkerPressEvent,
} from 'react-native-maps';

import type { FakeOptions } from './fakeOptions';

const MARKER_SIZE = 44;

/** `scale` is in layout units for each radian of longitude. */
const ProjectionContext = createContext({ centre: AUSTRALIA_REGION, scale: 1, width: 0, height: 0 });

function usePoint({ latitude, longitude }: MapCoordinate): { x: number; y: number } {
  const { centre, scale, width, height } = useContext(ProjectionContext);
  return {
    x: width / 2 + scale * toRadians(longitude - centre.longitude),
    y: height / 2 - scale * (getMercatorY(latitude) - getMercatorY(centre.latitude)),
  };
}

function Marker({
  coordinate,
  image,
  pinColor,
  useLegacyPinView,
  title,
  onPress,
}: MapMarkerProps): ReactNode {
  const { x, y } = usePoint(coordinate);
  const isIos = Platform.OS === 'ios';
  // The native iOS marker never loads `image`, and is invisible.
  if (isIos && image) return null;

  return (
    <Pressable
      accessibilityLabel={title}
      onPress={() => onPress?.({ nativeEvent: { coordinate } } as MarkerPressEvent)}
      style={{
        position: 'absolute',
        left: x - MARKER_SIZE / 2,
        top: y - (image ? MARKER_SIZE / 2 : MARKER_SIZE),
      }}
    >
      {image ? (
        <Image source={image} style={styles.marker} />
      ) : (
        <Ionicons
          name={isIos && useLegacyPinView ? 'pin' : 'location'}
          size={MARKER_SIZE}
          color={pinColor}
          aria-hidden
        />
      )}
    </Pressable>
  );
}

function Overlay({ image, bounds: [[north, east], [south, west]] }: MapOverlayProps): ReactNode {
  const { x: left, y: top } = usePoint({ latitude: north, longitude: west });
  const { x: right, y: bottom } = usePoint({ latitude: south, longitude: east });
  return (
    <View style={[styles.shape, { left, top }]}>
      <Image source={image} resizeMode="stretch" style={{ width: right - left, height: bottom - top }} />
    </View>
  );
}

function Circle({ center, radius, strokeColor, strokeWidth = 1 }: MapCircleProps): ReactNode {
  const { x, y } = usePoint(center);
  const { scale } = useContext(ProjectionContext);
  const size = (2 * scale * radius) / (1000 * EARTH_RADIUS_KM * Math.cos(toRadians(center.latitude)));
  // The native Android circle takes `strokeWidth` in physical pixels.
  const borderWidth = Platform.OS === 'android' ? strokeWidth / PixelRatio.get() : strokeWidth;
  const frame = { left: x - size / 2, top: y - size / 2, width: size, height: size };
  return (
    <View style={[styles.shape, frame, { borderRadius: size / 2, borderWidth, borderColor: strokeColor }]} />
  );
}

/** Markers, circles and overlay images on a plain background. It does not pan, zoom or drag. */
export function createFakeMap({ mapRegion }: FakeOptions): MapComponents {
  function MapView({
    ref,
    initialRegion,
    onPress,
    onLongPress,
    onMapReady,
    children,
  }: MapViewProps & { ref?: Ref<MapHandle> }): ReactNode {
    const [centre, setCentre] = useState(mapRegion ?? initialRegion ?? AUSTRALIA_REGION);
    const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
    useImperativeHandle(ref, () => ({ animateToRegion: (region) => setCentre(mapRegion ?? region) }));
    const scale = Math.min(
      width / toRadians(centre.longitudeDelta),
      (height * Math.cos(toRadians(centre.latitude))) / toRadians(centre.latitudeDelta),
    );

    function toMapEvent({
      nativeEvent: { pageX, pageY },
    }: GestureResponderEvent): LongPressEvent & MapPressEvent {
      const mercatorY = getMercatorY(centre.latitude) - (pageY - height / 2) / scale;
      const coordinate = {
        latitude: toDegrees(Math.atan(Math.sinh(mercatorY))),
        longitude: centre.longitude + toDegrees((pageX - width / 2) / scale),
      };
      return { nativeEvent: { coordinate } } as LongPressEvent & MapPressEvent;
    }

    return (
      <View
        style={styles.map}
        onLayout={(event) => {
          setSize(event.nativeEvent.layout);
          onMapReady?.();
        }}
      >
        <Pressable
          style={StyleSheet.absoluteFill}
          onPress={(event) => onPress?.(toMapEvent(event))}
          onLongPress={(event) => onLongPress?.(toMapEvent(event))}
        />
        <ProjectionContext value={{ centre, scale, width, height }}>{children}</ProjectionContext>
      </View>
    );
  }

  return { MapView, Marker, Overlay, Circle };
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: '#26323F' },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  shape: { position: 'absolute', pointerEvents: 'none' },
});
