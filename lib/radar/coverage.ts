import { AUSTRALIA_BOUNDS, isWithinBounds } from '@/lib/geo/bounds';
import { getDistanceKm, type LatLon } from '@/lib/geo/sphere';

import { RADARS } from './catalogue';
import {
  LARGE_RANGE_KM,
  type RadarPreferences,
  type RadarProduct,
  selectProduct,
  selectRadar,
} from './selectRadar';

/** A change of preferences that brings a point into coverage. */
export interface CoverageRemedy {
  label: string;
  changes: Partial<RadarPreferences>;
}

const WIDEST_COVERAGE: RadarPreferences = { radarOverrideId: null, rangePreference: LARGE_RANGE_KM };

/** In order of preference: a nearer radar gives a finer image than a larger range does. */
const COVERAGE_REMEDIES: readonly CoverageRemedy[] = [
  { label: 'Use nearest radar', changes: { radarOverrideId: null } },
  { label: `Use ${LARGE_RANGE_KM} km`, changes: { rangePreference: LARGE_RANGE_KM } },
  { label: `Use nearest radar at ${LARGE_RANGE_KM} km`, changes: WIDEST_COVERAGE },
];

export function isCovered(point: LatLon, product: RadarProduct): boolean {
  return getDistanceKm(point, product.radar) <= product.rangeKm;
}

function isCoveredWith(point: LatLon, preferences: RadarPreferences): boolean {
  const radar = selectRadar(RADARS, point, preferences);
  return radar !== null && isCovered(point, selectProduct(radar, preferences.rangePreference));
}

/** Returns the smallest change to `preferences` that covers `point`, or null if no change does. */
export function findCoverageRemedy(point: LatLon, preferences: RadarPreferences): CoverageRemedy | null {
  const applicableRemedies = COVERAGE_REMEDIES.filter(
    ({ changes }) =>
      changes.radarOverrideId !== preferences.radarOverrideId &&
      changes.rangePreference !== preferences.rangePreference,
  );
  return (
    applicableRemedies.find(({ changes }) => isCoveredWith(point, { ...preferences, ...changes })) ?? null
  );
}

/** True outside Australia's bounding box, unless a radar reaches there, as Norfolk Island's does. */
export function isOutsideRadarNetwork(point: LatLon): boolean {
  return !isWithinBounds(point, AUSTRALIA_BOUNDS) && !isCoveredWith(point, WIDEST_COVERAGE);
}
