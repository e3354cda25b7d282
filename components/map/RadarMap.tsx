import { useRouter } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapPressEvent } from 'react-native-maps';

import { playSelectionHaptic } from '@/components/ui/playSelectionHaptic';
import { colors } from '@/constants/theme';
import type { MapComponents } from '@/lib/dependencies';
import { fromMapCoordinate, type MapCoordinate, toMapCoordinate } from '@/lib/geo/mapRegion';
import { useVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { useMapCamera } from '@/lib/hooks/map/useMapCamera';
import type { MapLayer } from '@/lib/hooks/map/useMapLayers';
import { RADARS } from '@/lib/radar/catalogue';
import { getRadarDisplayState } from '@/lib/radar/overlays';
import { setManualVantage } from '@/lib/stores/vantageStore';

import { MapControls } from './MapControls';
import { RadarLayer } from './RadarLayer';
import { RadarMarker } from './RadarMarker';

interface RadarMapProps {
  map: MapComponents;
  layers: MapLayer[];
}

export function RadarMap({ map, layers }: RadarMapProps): ReactNode {
  const router = useRouter();
  const vantage = useVantagePoint();
  const { mapViewProps, followVantage, stopFollowing } = useMapCamera();
  // The order is fixed because Android resets a reordered circle to its first color and radius.
  const visibleLayers = layers
    .filter((layer) => layer.visible)
    .sort((first, second) => first.radarId.localeCompare(second.radarId));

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
          {...mapViewProps}
          testID="map"
          style={styles.fill}

          userInterfaceStyle="dark"
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          poiClickEnabled={false}
          onPress={handlePress}
          onLongPress={placeVantage}
        >
          {visibleLayers.map((layer) => (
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
              title="Your vantage point"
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
