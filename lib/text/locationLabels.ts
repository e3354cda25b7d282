import type { LocationSource } from '@/lib/geo/position';
import type { LocationConditions } from '@/lib/location/locationConditions';

import { formatAccuracy, formatAge, joinDetails } from './format';

export const LOCATION_SOURCE_LABELS: Record<LocationSource, string> = {
  gps: 'GPS',
  network: 'Network',
  manual: 'Manual',
};

/** Says how good and how old the vantage point is. */
export function describePosition(
  { locationSource, position, areServicesOff }: LocationConditions,
  nowMs: number,
): string {
  if (locationSource === 'manual') {
    return position
      ? `Placed ${formatAge(position.updatedAt, nowMs)}`
      : 'Place your vantage point on the map';
  }
  if (!position) return areServicesOff ? 'Location is turned off' : 'No position yet';
  return joinDetails(
    areServicesOff && 'Location is turned off',
    position.accuracyM !== null && `Accurate to ${formatAccuracy(position.accuracyM)}`,
    `Updated ${formatAge(position.updatedAt, nowMs)}`,
  );
}
