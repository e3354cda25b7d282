import { useRouter } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapPressEvent } from 'react-native-maps';

import { playSelectionHaptic } from '@/components/Touchable';
import { colors } from '@/constants/theme';
import type { MapComponents } from '@/lib/dependencies';
import { fromMapCoordinate, type MapCoordinate, toMapCoordinate } from '@/lib/geo/mapRegion';
import { useMapCamera } from '@/lib/hooks/useMapCamera';
import { useMapLayers } from '@/lib/hooks/useMapLayers';
import { useVantagePoint } from '@/lib/hooks/useVantagePoint';
import { RADARS } from '@/lib/radar/catalogue';
import { getRadarDisplayState } from '@/lib/radar/overlays';
import { setManualVantage } from '@/lib/stores/vantageStore';

import { MapControls } from './MapControls';
import { RadarLayer } from './RadarLayer';
import { RadarMarker } from './RadarMarker';

interface RadarMapProps {
  map: MapComponents;
  isVisible: boolean;
}

export function RadarMap({ map, isVisible }: RadarMapProps): ReactNode {
  const router = useRouter();
  const vantage = useVantagePoint();
  const layers = useMapLayers(isVisible);
  const { mapRef, initialRegion, followVantage, stopFollowing } = useMapCamera(isVisible);

  const openRadarSheet = useCallback(
    (radarId: string) => {
      playSelectionHaptic();
      router.navigate(`/radar/${radarId}`);
    },
    [router],
  );

  function placeVantage(event: { nativeEvent: { coordinate: MapCoordinate } }): void {
    stopFollowing();
    playSelectionHaptic();
    setManualVantage(fromMapCoordinate(event.nativeEvent.coordinate));
  }

  function handlePress(event: MapPressEvent): void {
    if (!vantage && event.nativeEvent.action !== 'marker-press') placeVantage(event);
  }

  return (
    <>
      <View style={styles.fill} onTouchStart={stopFollowing}>
        <map.MapView
          ref={mapRef}
          testID="map"
          style={styles.fill}
          initialRegion={initialRegion}
          userInterfaceStyle="dark"
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          poiClickEnabled={false}
          onPress={handlePress}
          onLongPress={placeVantage}
        >
          {layers
            .filter((layer) => layer.visible)
            .map((layer) => (
              <RadarLayer key={layer.radarId} map={map} layer={layer} />
            ))}
          {RADARS.map((radar) => (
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
              accessibilityLabel="Your vantage point"
              coordinate={toMapCoordinate(vantage)}
              pinColor={colors.mapBlue}
              zIndex={1}
              draggable
              onDragEnd={placeVantage}
            />
          )}
        </map.MapView>
      </View>
      <MapControls layers={layers} onFollowVantage={followVantage} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
