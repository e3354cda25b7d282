import { mat3 } from 'gl-matrix';

import { createMatrix3 } from '@/lib/geo/matrix';
import type { RainSampler } from '@/lib/rain/rainSampler';

import type { PointForecast } from './pointForecast';
import { interpolateTrajectory } from './trajectory';

/** The steps of the estimate's timeline, in minutes from now. */
export const ESTIMATE_LEADS_MIN = [5, 10, 15, 20, 25, 30];

/** Returns the forecast's grid as it will lie `leadMin` after its timestamp, if it follows the trajectory. */
export function shiftSampler({ sampler, trajectory }: PointForecast, leadMin: number): RainSampler {
  const [origin] = trajectory;
  const { column, row } = interpolateTrajectory(trajectory, leadMin);
  const groundToCell = createMatrix3();
  mat3.fromTranslation(groundToCell, [column - origin.column, row - origin.row]);
  mat3.multiply(groundToCell, groundToCell, sampler.groundToCell);
  return { ...sampler, groundToCell };
}
