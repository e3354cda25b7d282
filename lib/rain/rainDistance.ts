import { toRadians } from '@/lib/geo/angles';

import { type CellPosition, isCellCovered } from './gridProjection';
import { isRain } from './rainGrid';
import { createGroundRay, type RainSampler, readCell } from './rainSampler';
import { getProjectedDistanceKm, MIN_ELEVATION_DEG } from './skyProjection';

export const DISTANCE_STEP_KM = 0.5;
const COVERAGE_WARNING_DISTANCE_KM = 50;

/** The rain that the overlay paints in one direction. */
export interface CrosshairRain {
  level: number;
  groundDistanceKm: number;
  lineOfSightKm: number;
}

function findFirstStepKm(
  sampler: RainSampler,
  bearingDeg: number,
  maxDistanceKm: number,
  isMatch: (position: CellPosition) => boolean,
): number | null {
  const getPosition = createGroundRay(sampler, bearingDeg);
  for (let distanceKm = 0; distanceKm <= maxDistanceKm; distanceKm += DISTANCE_STEP_KM) {
    if (isMatch(getPosition(distanceKm))) return distanceKm;
  }
  return null;
}

/** Returns the ground distance to the first step with level >= 1 along `bearingDeg`, or null. */
export function findRainDistanceKm(
  sampler: RainSampler,
  bearingDeg: number,
  maxDistanceKm: number = sampler.rangeKm,
): number | null {
  return findFirstStepKm(sampler, bearingDeg, maxDistanceKm, (position) =>
    isRain(readCell(sampler.grid, position)),
  );
}

/** Returns the distance along `bearingDeg` to the coverage circle or the copyright strip, if within 50 km. */
export function findCoverageEndKm(sampler: RainSampler, bearingDeg: number): number | null {
  return findFirstStepKm(
    sampler,
    bearingDeg,
    COVERAGE_WARNING_DISTANCE_KM,
    (position) => !isCellCovered(position),
  );
}

export function sampleRainAtCrosshair(
  sampler: RainSampler,
  { headingDeg, pitchDeg }: { headingDeg: number; pitchDeg: number },
  virtualHeightM: number,
): CrosshairRain | null {
  if (pitchDeg <= MIN_ELEVATION_DEG) return null;
  const groundDistanceKm = getProjectedDistanceKm(virtualHeightM, pitchDeg);
  const level = readCell(sampler.grid, createGroundRay(sampler, headingDeg)(groundDistanceKm));
  if (!isRain(level)) return null;
  return { level, groundDistanceKm, lineOfSightKm: virtualHeightM / 1000 / Math.sin(toRadians(pitchDeg)) };
}
