import { getDistanceKm, type LatLon } from '@/lib/geo/sphere';
import type { Radar } from '@/lib/radar/catalogue';

import { formatWholeKm } from './format';

/** `nearestRadarKm` is the result of `findOutOfRangeDistanceKm`. */
export function describeMissingCoverage(nearestRadarKm: number | null): string {
  return nearestRadarKm === null
    ? 'No radar image reaches this spot'
    : `Nearest radar is ${formatWholeKm(nearestRadarKm)} away`;
}

export function describeRadarDistance(radar: Radar, vantage: LatLon | null): string {
  return vantage ? `${formatWholeKm(getDistanceKm(vantage, radar))} away` : 'Distance unknown';
}
