import * as Location from 'expo-location';

import type { PositionListener } from '@/lib/dependencies';
import type { DeviceLocationSource } from '@/lib/geo/position';

const DISTANCE_INTERVAL_M = 100;

const ACCURACY_BY_SOURCE: Record<DeviceLocationSource, Location.Accuracy> = {
  gps: Location.Accuracy.High,
  network: Location.Accuracy.Balanced,
};

export function watchPosition(source: DeviceLocationSource, listener: PositionListener): () => void {
  let isStopped = false;

  function handleLocation(location: Location.LocationObject | null): void {
    if (isStopped || !location) return;
    const { latitude, longitude, accuracy } = location.coords;
    const updatedAt = new Date(location.timestamp).toISOString();
    listener.onPosition({ lat: latitude, lon: longitude, accuracyM: accuracy, updatedAt });
  }

  function handleError(): void {
    if (!isStopped) listener.onError();
  }

  // Only the watch reports errors: it can succeed without a last known position.
  Location.getLastKnownPositionAsync().then(handleLocation, () => undefined);
  const subscriptionPromise = Location.watchPositionAsync(
    {
      accuracy: ACCURACY_BY_SOURCE[source],
      distanceInterval: DISTANCE_INTERVAL_M,
      mayShowUserSettingsDialog: false,
    },
    handleLocation,
    handleError,
  ).catch(handleError);

  return () => {
    isStopped = true;
    void subscriptionPromise.then((subscription) => subscription?.remove());
  };
}
