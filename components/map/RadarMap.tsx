import { useRouter } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/playSelectionHaptic';
import { colors } from '@/constants/theme';
import type { MapComponents } from '@/lib/dependencies';
import { fromMapCoordinate, type MapCoordinate, toMapCoordinate } from '@/lib/geo/mapRegion';
import { useVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { useMapCamera } from '@/lib/hooks/map/useMapCamera';
import type { MapLayer } from '@/lib/hooks/map/useMapLayers';
import { RADARS } from '@/lib/radar/catalogue';
import { getRadarDisplayState } from '@/lib/radar/overlays';
import { placePin } from '@/lib/stores/locationActions';
import { focusMapOnPoint, releaseMapCamera } from '@/lib/stores/mapCameraStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { MapControls } from './MapControls';
import { RadarMarker } from './RadarMarker';
import { RadarOverlay } from './RadarOverlay';

interface RadarMapProps {
  map: MapComponents;
  layers: MapLayer[];
  isVisible: boolean;
}

export function RadarMap({ map, layers, isVisible }: RadarMapProps): ReactNode {
  const router = useRouter();
  const vantage = useVantagePoint();
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const cameraProps = useMapCamera(isVisible);
  // The order is fixed because Android resets a reordered circle to its first color and radius.
  const sortedLayers = [...layers].sort((first, second) => first.radarId.localeCompare(second.radarId));
  // Markers cover every capital, and would intercept the tap that places the first pin.
  const markedRadars = vantage ? RADARS : [];

  const openRadarSheet = useCallback(
    (radarId: string) => {
      playSelectionHaptic();
      router.navigate(`/radar/${radarId}`);
    },
    [router],
  );

  function placeVantage(event: { nativeEvent: { coordinate: MapCoordinate } }): void {
    const point = fromMapCoordinate(event.nativeEvent.coordinate);
    playSelectionHaptic();
    placePin(point);
    // The first pin is placed on the map of all Australia, so it may need correcting.
    if (vantage) releaseMapCamera();
    else focusMapOnPoint(point);
  }

  return (
    <>
      <View style={styles.fill} onTouchStart={releaseMapCamera}>
        <map.MapView
          {...cameraProps}
          testID="map"
          style={styles.fill}
          userInterfaceStyle="dark"
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          poiClickEnabled={false}
          onPress={(event) => !vantage && placeVantage(event)}
          onLongPress={placeVantage}
        >
          {sortedLayers.map((layer) => (
            <RadarOverlay key={layer.radarId} map={map} layer={layer} isShown={isVisible && layer.visible} />
          ))}
          {markedRadars.map((radar) => (
            <RadarMarker
              key={radar.id}
              map={map}
              radar={radar}
              state={getRadarDisplayState(layers, radar.id)}
              onPress={openRadarSheet}
            />
          ))}
          {vantage && (
            <map.Marker
              identifier="vantage"
              title="Your vantage point"
              coordinate={toMapCoordinate(vantage)}
              pinColor={colors.mapBlue}
              // On iOS the default shape is the balloon of an overlaid radar, which has the same color.
              useLegacyPinView
              zIndex={1}
              draggable={!isSample}
              onDragEnd={placeVantage}
            />
          )}
        </map.MapView>
      </View>
      {isVisible && <MapControls layers={layers} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
