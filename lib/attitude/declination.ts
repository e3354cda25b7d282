import { magvar } from 'magvar';

import type { LatLon } from '@/lib/geo/sphere';

const ALTITUDE_KM = 0;

/**
 * Returns the angle to add to a magnetic heading to get a true heading, by the World Magnetic Model 2025.
 * For a `date` from 2030 on, magvar extrapolates the model and logs one warning.
 */
export function getDeclinationDeg(point: LatLon, date: Date): number {
  return magvar(point.lat, point.lon, ALTITUDE_KM, date);
}
