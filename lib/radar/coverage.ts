import { AUSTRALIA_BOUNDS, isWithinBounds } from '@/lib/geo/bounds';
import type { LatLon } from '@/lib/geo/sphere';
import { getGroundToCellMatrix, isCellCovered, projectToCell } from '@/lib/rain/gridProjection';

import { RADARS } from './catalogue';
import {
  LARGE_RANGE_KM,
  type RadarPreferences,
  type RadarProduct,
  selectProduct,
  selectRadar,
} from './selectRadar';

/** A change of preferences that brings a point into coverage. */
export interface CoverageSuggestion {
  label: string;
  changes: Partial<RadarPreferences>;
}

const WIDEST_COVERAGE: RadarPreferences = { radarOverrideId: null, rangePreference: LARGE_RANGE_KM };

const USE_NEAREST_RADAR: CoverageSuggestion = {
  label: 'Use nearest radar',
  changes: { radarOverrideId: null },
};
const USE_LARGE_RANGE: CoverageSuggestion = {
  label: `Use ${LARGE_RANGE_KM} km`,
  changes: { rangePreference: LARGE_RANGE_KM },
};
const USE_WIDEST_COVERAGE: CoverageSuggestion = {
  label: `Use nearest radar at ${LARGE_RANGE_KM} km`,
  changes: WIDEST_COVERAGE,
};

export function isCovered(point: LatLon, product: RadarProduct): boolean {
  return isCellCovered(projectToCell(getGroundToCellMatrix(point, product), 0, 0));
}

function isCoveredWith(point: LatLon, preferences: RadarPreferences): boolean {
  const radar = selectRadar(RADARS, point, preferences);
  return radar !== null && isCovered(point, selectProduct(radar, preferences.rangePreference));
}

/** Returns the smallest change to `preferences` that covers `point`, or null if no change does. */
export function findCoverageSuggestion(
  point: LatLon,
  preferences: RadarPreferences,
): CoverageSuggestion | null {
  const hasOverride = preferences.radarOverrideId !== null;
  const isStandardRange = preferences.rangePreference !== LARGE_RANGE_KM;
  // In order of preference: a nearer radar gives a finer image than a larger range does.
  const suggestions = [
    hasOverride ? USE_NEAREST_RADAR : null,
    isStandardRange ? USE_LARGE_RANGE : null,
    hasOverride && isStandardRange ? USE_WIDEST_COVERAGE : null,
  ];
  return (
    suggestions.find(
      (suggestion) => suggestion && isCoveredWith(point, { ...preferences, ...suggestion.changes }),
    ) ?? null
  );
}

/** True outside Australia's bounding box, unless a radar reaches there, as Norfolk Island's does. */
export function isOutsideRadarNetwork(point: LatLon): boolean {
  return !isWithinBounds(point, AUSTRALIA_BOUNDS) && !isCoveredWith(point, WIDEST_COVERAGE);
}
