import { getRadar } from '@/lib/radar/catalogue';

import towns from '../data/nearest-radar.json';

export const MELBOURNE_RADAR = getRadar('IDR02');

/** 250 m east and 250 m north of the radar, so that no step of the distance search is on a cell edge. */
export const DEFAULT_POSITION = getDestination(MELBOURNE_RADAR, 45, 0.25 * Math.SQRT2);

export function getTown(name) {
  const { lat, lon } = towns.find((town) => town.name.startsWith(name));
  return { lat, lon };
}

/** The spherical destination formula, written apart from the app's matrices so that it can check them. */
export function getDestination(origin, bearingDeg, distanceKm) {
  const [lat, lon, bearing] = [origin.lat, origin.lon, bearingDeg].map(
    (angleDeg) => (angleDeg * Math.PI) / 180,
  );
  const arc = distanceKm / 6371.0088;
  const endLat = Math.asin(Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(bearing));
  const endLon =
    lon +
    Math.atan2(
      Math.sin(bearing) * Math.sin(arc) * Math.cos(lat),
      Math.cos(arc) - Math.sin(lat) * Math.sin(endLat),
    );
  return { lat: (endLat * 180) / Math.PI, lon: (endLon * 180) / Math.PI };
}
