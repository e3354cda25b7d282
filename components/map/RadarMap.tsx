import { useRouter } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/playSelectionHaptic';
import { colors } from '@/constants/theme';
import type { MapComponents } from '@/lib/dependencies';
import { useVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { useMapLayers } from '@/lib/hooks/map/useMapLayers';
import { useMapPlayback } from '@/lib/hooks/map/useMapPlayback';
import { useMapView } from '@/lib/hooks/map/useMapView';
import { fromMapCoordinate, type MapCoordinate, toMapCoordinate } from '@/lib/map/mapRegion';
import { getRadarDisplayState, isOnMap } from '@/lib/map/overlays';
import { RADARS } from '@/lib/radar/catalogue';
import { placePin } from '@/lib/stores/locationActions';
import { focusMapOnPoint, releaseMapCamera } from '@/lib/stores/mapCameraStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { MapControls } from './MapControls';
import { PlaybackCanvas } from './PlaybackCanvas';
import { RadarLayers } from './RadarLayers';
import { RadarMarker } from './RadarMarker';

/** MapKit's own offset, which puts the tip of its pin on the coordinate. react-native-maps would set it to 0. */
const LEGACY_PIN_OFFSET = { x: 8, y: -15 };

interface RadarMapProps {
  map: MapComponents;
  isVisible: boolean;
}

export function RadarMap({ map, isVisible }: RadarMapProps): ReactNode {
  const router = useRouter();
  const vantage = useVantagePoint();
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const { containerProps, mapProps, screenView, hasPlaybackStarted } = useMapView(isVisible);
  const { layers, groundImages } = useMapLayers(isVisible ? 'load' : 'idle', screenView);
  const mapPlayback = useMapPlayback(isVisible ? layers.filter(isOnMap) : [], groundImages, screenView);
  const { playback, steps, canvasSources } = mapPlayback;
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
      <View style={styles.fill} {...containerProps}>
        <map.MapView
          {...mapProps}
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
          <RadarLayers map={map} layers={layers} groundImages={groundImages} canvasSources={canvasSources} />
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
              // iOS reads `draggable` only when it creates the pin.
              key={isSample ? 'fixed' : 'draggable'}
              identifier="vantage"
              title="Your vantage point"
              coordinate={toMapCoordinate(vantage)}
              pinColor={colors.mapBlue}
              // On iOS the default shape is the balloon of an overlaid radar, which has the same color.
              useLegacyPinView
              centerOffset={LEGACY_PIN_OFFSET}
              zIndex={1}
              draggable={!isSample}
              onDragEnd={placeVantage}
            />
          )}
        </map.MapView>
        {hasPlaybackStarted && (
          <PlaybackCanvas screenView={screenView} steps={steps} stepIndex={playback.stepIndex} />
        )}
      </View>
      {isVisible && <MapControls layers={layers} mapPlayback={mapPlayback} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
