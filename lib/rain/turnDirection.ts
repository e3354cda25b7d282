import { getAngleDifferenceDeg } from '@/lib/geo/angles';

import { listWetSteps } from './rainDistance';
import { getCellSizeKm, type GroundLocation, type RainSampler } from './rainSampler';

const MAX_AHEAD_ANGLE_DEG = 10;

/** Rain on the heading counts as the target if their distances differ by at most two cells and this fraction. */
const DISTANCE_TOLERANCE_RATIO = 0.1;

type TurnDirection = 'left' | 'right' | 'ahead';

/** Returns `ahead` only when the centre label's search along `headingDeg` finds the rain at `target`. */
export function getTurnDirection(
  sampler: RainSampler,
  target: GroundLocation,
  headingDeg: number,
): TurnDirection {
  const turnDeg = getAngleDifferenceDeg(headingDeg, target.bearingDeg);
  const toleranceKm = 2 * getCellSizeKm(sampler) + DISTANCE_TOLERANCE_RATIO * target.distanceKm;
  const isAhead =
    Math.abs(turnDeg) <= MAX_AHEAD_ANGLE_DEG &&
    listWetSteps(sampler, headingDeg).some(
      ({ distanceKm }) => Math.abs(distanceKm - target.distanceKm) <= toleranceKm,
    );
  if (isAhead) return 'ahead';
  return turnDeg < 0 ? 'left' : 'right';
}
