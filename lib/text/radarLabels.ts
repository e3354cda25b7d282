import { getDistanceKm, type LatLon } from '@/lib/geo/sphere';
import type { Radar } from '@/lib/radar/catalogue';
import type { RadarDisplayState } from '@/lib/radar/overlays';

import { formatWholeKm } from './format';

export const RADAR_STATE_LABELS: Record<RadarDisplayState, string> = {
  idle: 'Not on the map',
  overlaid: 'Shown on the map',
  active: 'Active radar',
};

/** `nearestRadarKm` is the result of `findOutOfRangeDistanceKm`. */
export function describeMissingCoverage(nearestRadarKm: number | null): string {
  return nearestRadarKm === null
    ? 'No radar image reaches this spot'
    : `Nearest radar is ${formatWholeKm(nearestRadarKm)} away`;
}

export function describeRadarDistance(radar: Radar, vantage: LatLon | null): string {
  return vantage ? `${formatWholeKm(getDistanceKm(vantage, radar))} away` : 'Distance unknown';
}
