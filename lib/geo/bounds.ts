import { unprojectGnomonic } from './gnomonic';
import type { LatLon } from './sphere';

export interface Bounds {
  boundsNE: LatLon;
  boundsSW: LatLon;
}

export const AUSTRALIA_BOUNDS: Bounds = { boundsNE: { lat: -9, lon: 155 }, boundsSW: { lat: -45, lon: 112 } };

export function isWithinBounds({ lat, lon }: LatLon, { boundsNE, boundsSW }: Bounds): boolean {
  return lat <= boundsNE.lat && lat >= boundsSW.lat && lon <= boundsNE.lon && lon >= boundsSW.lon;
}

export function getBoundsCentre({ boundsNE, boundsSW }: Bounds): LatLon {
  return { lat: (boundsNE.lat + boundsSW.lat) / 2, lon: (boundsNE.lon + boundsSW.lon) / 2 };
}

/** Returns the bounds that enclose a square of ± `halfSideKm` on the plane tangent at `centre`. */
export function getSquareBounds(centre: LatLon, halfSideKm: number): Bounds {
  // The extreme latitudes and longitudes lie at the corners and at the midpoints of the edges.
  const offsetsKm = [-halfSideKm, 0, halfSideKm];
  const points = offsetsKm.flatMap((eastKm) =>
    offsetsKm.map((northKm) => unprojectGnomonic(centre, eastKm, northKm)),
  );
  const lats = points.map((point) => point.lat);
  const lons = points.map((point) => point.lon);
  return {
    boundsNE: { lat: Math.max(...lats), lon: Math.max(...lons) },
    boundsSW: { lat: Math.min(...lats), lon: Math.min(...lons) },
  };
}
