import { findMinimum } from '@/lib/geo/extrema';
import { getDistanceKm, type LatLon } from '@/lib/geo/sphere';

import type { Radar } from './catalogue';

export const STANDARD_RANGE_KM = 128;
export const LARGE_RANGE_KM = 256;

/** Without this margin, position noise on the boundary between two radars would alternate them. */
const RESELECTION_DISTANCE_KM = 5;

export interface RadarPreferences {
  radarOverrideId: string | null;
  rangePreference: typeof STANDARD_RANGE_KM | typeof LARGE_RANGE_KM;
}

/** One radar at one range. */
export interface RadarProduct {
  productId: string;
  radar: Radar;
  rangeKm: number;
}

/** Returns the product of `radar` whose range is closest to `preferredRangeKm`. */
export function selectProduct(radar: Radar, preferredRangeKm: number): RadarProduct {
  const rangeKm = findMinimum(radar.ranges, (candidateKm) => Math.abs(candidateKm - preferredRangeKm));
  return { productId: radar.productIds[rangeKm], radar, rangeKm };
}

export function findNearestRadar(radars: readonly Radar[], point: LatLon): Radar {
  return findMinimum(radars, (radar) => getDistanceKm(point, radar));
}

/** Returns the override, else the nearest radar that offers the preferred range, else the nearest radar. */
export function selectRadar(
  radars: readonly Radar[],
  point: LatLon | null,
  { radarOverrideId, rangePreference }: RadarPreferences,
): Radar | null {
  const override = radars.find((radar) => radar.id === radarOverrideId);
  if (override) return override;
  if (!point) return null;
  const radarsWithRange = radars.filter((radar) => radar.ranges.includes(rangePreference));
  return findNearestRadar(radarsWithRange.length > 0 ? radarsWithRange : radars, point);
}

/** Returns the point to select the radar from: `previousPoint`, until `vantage` is over 5 km from it. */
export function getSelectionPoint(previousPoint: LatLon | null, vantage: LatLon | null): LatLon | null {
  const isNearby =
    previousPoint && vantage && getDistanceKm(previousPoint, vantage) <= RESELECTION_DISTANCE_KM;
  return isNearby ? previousPoint : vantage;
}
