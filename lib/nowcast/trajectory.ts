import type { CellPosition } from '@/lib/rain/gridProjection';

import { type MotionField, sampleVelocity } from './motionField';

export const STEP_MIN = 5;

/** Reaches an hour past now from the oldest frame that is not stale. */
const STEP_COUNT = 15;

const SPREAD_KM_PER_STEP = 0.75;
const SPREAD_PER_DISTANCE = 0.1;

export interface TrajectoryPoint extends CellPosition {
  /** The standard deviation of the position along each axis. */
  spreadCells: number;
}

/** Element `i` is where, in the newest frame, the air is that reaches element 0 after `i` steps. */
export type Trajectory = TrajectoryPoint[];

export function traceTrajectory(field: MotionField, origin: CellPosition, cellSizeKm: number): Trajectory {
  const trajectory = [{ ...origin, spreadCells: 0 }];
  for (let step = 0; step < STEP_COUNT; step++) {
    const point = trajectory[step];
    const { u, v } = sampleVelocity(field, point);
    const stepLengthCells = Math.hypot(u, v) * STEP_MIN;
    trajectory.push({
      column: point.column - u * STEP_MIN,
      row: point.row - v * STEP_MIN,
      spreadCells:
        point.spreadCells + SPREAD_KM_PER_STEP / cellSizeKm + SPREAD_PER_DISTANCE * stepLengthCells,
    });
  }
  return trajectory;
}

/** `leadMin` is from 0 to the lead of the last step. */
export function interpolateTrajectory(trajectory: Trajectory, leadMin: number): CellPosition {
  const step = leadMin / STEP_MIN;
  const from = trajectory[Math.floor(step)];
  const to = trajectory[Math.ceil(step)];
  return {
    column: from.column + (to.column - from.column) * (step % 1),
    row: from.row + (to.row - from.row) * (step % 1),
  };
}
