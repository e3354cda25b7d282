import { getGridWithoutFaintEchoes, getRainPatches } from '@/lib/rain/echoPatches';
import { GRID_CENTRE, SHALLOW_RAIN_RANGE_KM } from '@/lib/rain/gridProjection';
import { findNearestRain } from '@/lib/rain/nearestRain';
import { DRY } from '@/lib/rain/rainGrid';
import {
  getCellSizeKm,
  getVantageCell,
  locateCell,
  type RainSampler,
  readCell,
} from '@/lib/rain/rainSampler';

import { isBeyondImage, type Member, sampleMembers } from './ensemble';
import { forecastOnset } from './eventForecast';
import type { MotionField } from './motionField';
import { traceTrajectory, type Trajectory } from './trajectory';

export const MIN_POSSIBLE_PROBABILITY = 0.1;
export const MIN_LIKELY_ONSET_PROBABILITY = 0.5;
export const MIN_LIKELY_CESSATION_PROBABILITY = 0.8;

/** Showers form beside existing rain, which no trajectory predicts. */
const MIN_CLEAR_DISTANCE_KM = 20;

/** The ensemble for one frame and vantage point. */
export interface PointForecast {
  sampler: RainSampler;
  motionField: MotionField;
  /** The level at the vantage point. Here and in `members`, a faint echo reads as dry. */
  level: number;
  trajectory: Trajectory;
  members: Member[];
}

export function forecastPoint(sampler: RainSampler, motionField: MotionField): PointForecast {
  const grid = getGridWithoutFaintEchoes(sampler.grid);
  const vantage = getVantageCell(sampler);
  const cellSizeKm = getCellSizeKm(sampler);
  const trajectory = traceTrajectory(motionField, vantage, cellSizeKm);
  return {
    sampler,
    motionField,
    level: readCell(grid, vantage),
    trajectory,
    members: sampleMembers(grid, trajectory, cellSizeKm),
  };
}

/** True only if the upwind area is observed and dry for `leadMin`. A low probability is not sufficient. */
export function isNothingApproaching({ sampler, members }: PointForecast, leadMin: number): boolean {
  return (
    readCell(sampler.grid, getVantageCell(sampler)) === DRY &&
    forecastOnset(members, leadMin).probability === 0 &&
    !isBeyondImage(members, leadMin) &&
    locateCell(sampler, { column: GRID_CENTRE, row: GRID_CENTRE }).distanceKm <= SHALLOW_RAIN_RANGE_KM &&
    (findNearestRain(sampler, getRainPatches(sampler.grid))?.distanceKm ?? Infinity) > MIN_CLEAR_DISTANCE_KM
  );
}
