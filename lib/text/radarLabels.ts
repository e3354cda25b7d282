import { getDistanceKm, type LatLon } from '@/lib/geo/sphere';
import type { Radar } from '@/lib/radar/catalogue';
import type { RadarDisplayState } from '@/lib/radar/overlays';

import { formatWholeKm } from './format';

export const RADAR_STATE_LABELS: Record<RadarDisplayState, string> = {
  idle: 'Not on the map',
  overlaid: 'Shown on the map',
  active: 'Active radar',
};

export function describeRadarDistance(radar: Radar, vantage: LatLon | null): string {
  return vantage ? `${formatWholeKm(getDistanceKm(vantage, radar))} away` : 'Distance unknown';
}
