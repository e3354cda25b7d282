import type { MapComponents, MapHandle } from '@/lib/dependencies';
import { toRadians } from '@/lib/geo/angles';
import { projectMercator, unprojectMercator } from '@/lib/geo/mercator';
import type { Point, Size } from '@/lib/geo/rect';
import {
  AUSTRALIA_REGION,
  fromMapCoordinate,
  type MapCoordinate,
  type MapRegion,
  toMapCoordinate,
} from '@/lib/map/mapRegion';
import { type MercatorView, toViewPoint } from '@/lib/map/mercatorView';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Canvas, Path } from '@shopify/react-native-skia';
import { createContext, type ReactNode, type Ref, useContext, useImperativeHandle, useState } from 'react';
import { type GestureResponderEvent, Image, Platform, Pressable, StyleSheet, View } from 'react-native';
import type {
  LongPressEvent,
  MapMarkerProps,
  MapOverlayProps,
  MapPolygonProps,
  MapPressEvent,
  MapViewProps,
  MarkerPressEvent,
} from 'react-native-maps';

import type { FakeOptions } from './fakeOptions';

const MARKER_SIZE = 44;

/** Like the native maps, it shows the whole of `region` and fills the rest of `size`. */
function fitRegion(region: MapRegion, size: Size): MercatorView {
  const scale = Math.min(
    size.width / toRadians(region.longitudeDelta),
    (size.height * Math.cos(toRadians(region.latitude))) / toRadians(region.latitudeDelta),
  );
  const { x, y } = projectMercator(fromMapCoordinate(region));
  const [width, height] = [size.width / scale, size.height / scale];
  return { extent: { x: x - width / 2, y: y - height / 2, width, height }, scale };
}

const UNIT_SIZE = { width: 1, height: 1 };

const ProjectionContext = createContext(fitRegion(AUSTRALIA_REGION, UNIT_SIZE));

function projectCoordinate(view: MercatorView, coordinate: MapCoordinate): Point {
  return toViewPoint(view, projectMercator(fromMapCoordinate(coordinate)));
}

function usePoint(coordinate: MapCoordinate): Point {
  return projectCoordinate(useContext(ProjectionContext), coordinate);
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

function Polygon({ coordinates, fillColor, strokeColor, strokeWidth = 1 }: MapPolygonProps): ReactNode {
  const view = useContext(ProjectionContext);
  const points = coordinates.map((coordinate) => projectCoordinate(view, coordinate));
  const path = `M${points.map(({ x, y }) => `${x},${y}`).join('L')}Z`;
  return (
    <View style={[StyleSheet.absoluteFill, styles.shape]}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Path path={path} color={String(fillColor)} />
        <Path path={path} color={String(strokeColor)} style="stroke" strokeWidth={strokeWidth} />
      </Canvas>
    </View>
  );
}

/** Markers, polygons and overlay images on a plain background. It does not pan, zoom or drag. */
export function createFakeMap({ mapRegion }: FakeOptions): MapComponents {
  function MapView({
    ref,
    initialRegion,
    onPress,
    onLongPress,
    onMapReady,
    onRegionChangeStart,
    onRegionChangeComplete,
    children,
  }: MapViewProps & { ref?: Ref<MapHandle> }): ReactNode {
    const [region, setRegion] = useState(mapRegion ?? initialRegion ?? AUSTRALIA_REGION);
    const [size, setSize] = useState<Size | null>(null);
    const view = fitRegion(region, size ?? UNIT_SIZE);

    useImperativeHandle(ref, () => ({
      animateToRegion(requestedRegion) {
        const nextRegion = mapRegion ?? requestedRegion;
        onRegionChangeStart?.(region, { isGesture: false });
        setRegion(nextRegion);
        onRegionChangeComplete?.(nextRegion, { isGesture: false });
      },
      pointForCoordinate: async (coordinate) => projectCoordinate(view, coordinate),
    }));

    function toMapEvent({
      nativeEvent: { pageX, pageY },
    }: GestureResponderEvent): LongPressEvent & MapPressEvent {
      const { extent, scale } = view;
      const coordinate = toMapCoordinate(
        unprojectMercator({ x: extent.x + pageX / scale, y: extent.y + pageY / scale }),
      );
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
        <ProjectionContext value={view}>{size && children}</ProjectionContext>
      </View>
    );
  }

  return { MapView, Marker, Overlay, Polygon };
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: '#26323F' },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  shape: { position: 'absolute', pointerEvents: 'none' },
});
