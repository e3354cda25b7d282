import { CameraView } from 'expo-camera';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker, Overlay, Polygon } from 'react-native-maps';

import { APP_VERSION } from '@/constants/app';
import type { AppDependencies } from '@/lib/dependencies';
import { createBomRadarSource, DEFAULT_RADAR_BASE_URL } from '@/lib/source/bomRadarSource';

import { watchAttitude } from './attitude/watchAttitude';
import { createFileStore } from './createFileStore';
import { permissions } from './permissions';
import { watchPosition } from './watchPosition';

/** Google Maps crashes a standalone Android build that has no API key. Expo Go includes a key. */
function canMountMap(): boolean {
  return (
    Platform.OS !== 'android' ||
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient ||
    Constants.expoConfig?.extra?.hasGoogleMapsKey === true
  );
}

export function createNativeDependencies(): AppDependencies {
  return {
    radarSource: createBomRadarSource({
      baseUrl: process.env.EXPO_PUBLIC_RADAR_BASE_URL || DEFAULT_RADAR_BASE_URL,
      userAgent: `Rainward/${APP_VERSION}`,
    }),
    frameStore: createFileStore('frames'),
    mapImageStore: createFileStore('map-images'),
    watchPosition,
    watchAttitude,
    permissions,
    CameraView,
    map: canMountMap() ? { MapView, Marker, Overlay, Polygon } : null,
  };
}
