import * as Location from 'expo-location';

import type { PositionListener } from '@/lib/dependencies';
import type { DeviceLocationSource, Position } from '@/lib/geo/position';

const DISTANCE_INTERVAL_M = 100;

const ACCURACY_BY_SOURCE: Record<DeviceLocationSource, Location.Accuracy> = {
  gps: Location.Accuracy.High,
  network: Location.Accuracy.Balanced,
};

function toPosition({ coords, timestamp }: Location.LocationObject): Position {
  const updatedAt = new Date(timestamp).toISOString();
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, updatedAt };
}

export function watchPosition(source: DeviceLocationSource, listener: PositionListener): () => void {
  let isStopped = false;

  function handleLocation(location: Location.LocationObject): void {
    if (!isStopped) listener.onPosition(toPosition(location));
  }

  function handleLastKnownLocation(location: Location.LocationObject | null): void {
    if (!isStopped && location) listener.onLastKnownPosition(toPosition(location));
  }

  function handleError(): void {
    if (!isStopped) listener.onError();
  }

  // Only the watch reports errors: it can succeed without a last known position.
  Location.getLastKnownPositionAsync().then(handleLastKnownLocation, () => undefined);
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
