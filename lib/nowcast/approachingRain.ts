import { getAngleDifferenceDeg } from '@/lib/geo/angles';
import { findMinimum } from '@/lib/geo/extrema';
import type { CellPosition } from '@/lib/rain/gridProjection';
import { MIN_HEAVY_LEVEL } from '@/lib/rain/intensity';
import { locateRainCell, type RainCell } from '@/lib/rain/nearestRain';
import { MIN_RAIN_LEVEL } from '@/lib/rain/rainGrid';
import { getVantageCell, locateCell } from '@/lib/rain/rainSampler';

import { getMemberPosition, isWet } from './ensemble';
import { findOnsetStep, forecastOnset, getQuantile } from './eventForecast';
import { sampleVelocity } from './motionField';
import type { PointForecast } from './pointForecast';
import type { ArrivalPrediction } from './prediction';
import { STEP_MIN } from './trajectory';

/** 6 km/h. The direction of slower motion is noise. */
const MIN_SPEED_KM_PER_MIN = 0.1;

const MAX_APPROACH_ANGLE_DEG = 60;
const MIN_HEAVY_WARNING_PROBABILITY = 0.2;

export interface ApproachingRain {
  kind: 'approaching';
  rainCell: RainCell;
  /** The median of the arriving members' peak levels. */
  level: number;
  mayBeHeavy: boolean;
}

interface Arrival {
  position: CellPosition;
  peakLevel: number;
}

/** Returns the bearing that the rain in `cell` moves towards, or null if it is nearly stationary. */
export function getTravelBearingDeg(
  { sampler, motionField }: PointForecast,
  cell: CellPosition,
): number | null {
  const { u, v } = sampleVelocity(motionField, cell);
  const { column, row } = getVantageCell(sampler);
  const { distanceKm, bearingDeg } = locateCell(sampler, { column: column + u, row: row + v });
  return distanceKm >= MIN_SPEED_KM_PER_MIN ? bearingDeg : null;
}

function findArrivals({ members, trajectory }: PointForecast, leadMin: number, minLevel: number): Arrival[] {
  return members.flatMap((member, memberIndex) => {
    const cellValues = member.slice(0, leadMin / STEP_MIN + 1);
    const onsetStep = findOnsetStep(cellValues, minLevel);
    if (onsetStep === -1) return [];
    return {
      position: getMemberPosition(trajectory[onsetStep], memberIndex),
      peakLevel: Math.max(...cellValues.filter((cellValue) => isWet(cellValue))),
    };
  });
}

/** Returns the cell of the position that is nearest to their median. The median itself may be a dry cell. */
function findCentralCell(positions: CellPosition[]): CellPosition {
  const medianColumn = getQuantile(
    positions.map(({ column }) => column),
    0.5,
  );
  const medianRow = getQuantile(
    positions.map(({ row }) => row),
    0.5,
  );
  const { column, row } = findMinimum(positions, (position) =>
    Math.hypot(position.column - medianColumn, position.row - medianRow),
  );
  return { column: Math.floor(column), row: Math.floor(row) };
}

/** Returns the rain that the prediction refers to, or null if it is not moving towards the vantage point. */
export function findApproachingRain(
  forecast: PointForecast,
  { kind, leadMin }: ArrivalPrediction,
): ApproachingRain | null {
  const arrivals = findArrivals(
    forecast,
    leadMin,
    kind === 'heavyRainPossible' ? MIN_HEAVY_LEVEL : MIN_RAIN_LEVEL,
  );
  const rainCell = locateRainCell(
    forecast.sampler,
    findCentralCell(arrivals.map(({ position }) => position)),
  );
  const travelBearingDeg = getTravelBearingDeg(forecast, rainCell.cell);
  if (travelBearingDeg === null) return null;
  const approachAngleDeg = Math.abs(getAngleDifferenceDeg(travelBearingDeg + 180, rainCell.bearingDeg));
  if (approachAngleDeg > MAX_APPROACH_ANGLE_DEG) return null;

  const peakLevels = arrivals.map(({ peakLevel }) => peakLevel);
  const level = getQuantile(peakLevels, 0.5);
  const heavyProbability = forecastOnset(forecast.members, leadMin, MIN_HEAVY_LEVEL).probability;
  const mayBeHeavy = level < MIN_HEAVY_LEVEL && heavyProbability >= MIN_HEAVY_WARNING_PROBABILITY;
  return { kind: 'approaching', rainCell, level, mayBeHeavy };
}
