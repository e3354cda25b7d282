import { AUSTRALIA_BOUNDS, isWithinBounds } from '@/lib/geo/bounds';
import { getDistanceKm, type LatLon, sortByDistance } from '@/lib/geo/sphere';
import { getGroundToCellMatrix, isCellCovered, projectToCell } from '@/lib/rain/gridProjection';

import { RADARS } from './catalogue';
import {
  findNearestRadar,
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
  changes: { radarOverrideId: null, rangePreference: LARGE_RANGE_KM },
};

export function isCovered(point: LatLon, product: RadarProduct): boolean {
  return isCellCovered(projectToCell(getGroundToCellMatrix(point, product), 0, 0));
}

function isCoveredWith(point: LatLon, preferences: RadarPreferences): boolean {
  const radar = selectRadar(RADARS, point, preferences);
  return radar !== null && isCovered(point, selectProduct(radar, preferences.rangePreference));
}

/** Returns the radars that cover `point` at `rangeKm`, then the others that do at 256 km, each nearest first. */
export function listCoveringProducts(point: LatLon, rangeKm: number): RadarProduct[] {
  const nearbyRadars = sortByDistance(
    RADARS.filter((radar) => getDistanceKm(point, radar) <= LARGE_RANGE_KM),
    point,
  );
  const products = [rangeKm, LARGE_RANGE_KM]
    .flatMap((productRangeKm) => nearbyRadars.map((radar) => selectProduct(radar, productRangeKm)))
    .filter((product) => isCovered(point, product));
  return products.filter((product) => product === products.find(({ radar }) => radar === product.radar));
}

/** Returns the change to `rangePreference` and the override that makes `product` active. */
export function suggestProduct(
  { radar, rangeKm }: RadarProduct,
  rangePreference: number,
): CoverageSuggestion {
  if (rangeKm <= rangePreference)
    return { label: `Use ${radar.name}`, changes: { radarOverrideId: radar.id } };
  return {
    label: `Use ${radar.name} at ${LARGE_RANGE_KM} km`,
    changes: { radarOverrideId: radar.id, rangePreference: LARGE_RANGE_KM },
  };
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
  const suggestion = suggestions.find(
    (candidate) => candidate && isCoveredWith(point, { ...preferences, ...candidate.changes }),
  );
  if (suggestion) return suggestion;

  // A point under the nearest radar's copyright strip can still be covered by a more distant radar.
  const product = listCoveringProducts(point, preferences.rangePreference).at(0);
  return product ? suggestProduct(product, preferences.rangePreference) : null;
}

/** Returns the distance to the nearest radar, or null if it is within `LARGE_RANGE_KM`. */
export function findOutOfRangeDistanceKm(point: LatLon): number | null {
  const distanceKm = Math.round(getDistanceKm(point, findNearestRadar(RADARS, point)));
  return distanceKm > LARGE_RANGE_KM ? distanceKm : null;
}

/** True outside Australia's bounding box, unless a radar reaches there, as Norfolk Island's does. */
export function isOutsideRadarNetwork(point: LatLon): boolean {
  return !isWithinBounds(point, AUSTRALIA_BOUNDS) && listCoveringProducts(point, LARGE_RANGE_KM).length === 0;
}
