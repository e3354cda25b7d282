import { Camera } from 'expo-camera';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { Permissions } from '@/lib/dependencies';
import type { LocationAccess } from '@/lib/location/locationState';

async function toLocationAccess(response: Location.LocationPermissionResponse): Promise<LocationAccess> {
  return {
    isGranted: response.granted,
    canAskAgain: response.canAskAgain,
    isApproximate: response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced',
    areServicesEnabled: await Location.hasServicesEnabledAsync(),
  };
}

export const permissions: Permissions = {
  getCameraAccess: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestCameraAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  getLocationAccess: async () => toLocationAccess(await Location.getForegroundPermissionsAsync()),
  requestLocationAccess: async () => toLocationAccess(await Location.requestForegroundPermissionsAsync()),
  openAppSettings: () => Linking.openSettings(),
  // iOS lets an app open only its own settings page.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
