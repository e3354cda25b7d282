import { toRadians } from './angles';

/** Latitude and longitude in degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_KM = 6371.0088;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(from: LatLon, to: LatLon): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns a copy of `points`, nearest to `origin` first. */
export function sortByDistance<Item extends LatLon>(points: readonly Item[], origin: LatLon): Item[] {
  return [...points].sort((first, second) => getDistanceKm(origin, first) - getDistanceKm(origin, second));
}
