import { isWet } from '@/lib/nowcast/ensemble';
import { forecastCessation, forecastOnset } from '@/lib/nowcast/eventForecast';
import type { MotionField } from '@/lib/nowcast/motionField';
import {
  forecastPoint,
  isNothingApproaching,
  MIN_LIKELY_CESSATION_PROBABILITY,
  MIN_LIKELY_ONSET_PROBABILITY,
  MIN_POSSIBLE_PROBABILITY,
  type PointForecast,
} from '@/lib/nowcast/pointForecast';
import { STEP_MIN } from '@/lib/nowcast/trajectory';
import { type CellPosition, unprojectCell } from '@/lib/rain/gridProjection';
import type { RainGrid } from '@/lib/rain/rainGrid';
import { createRainSampler, type RainSampler, readCell } from '@/lib/rain/rainSampler';

export const LEADS_MIN = [15, 30, 60];
const TRAJECTORY_LEADS_MIN = [30, 60];

/** Forecasts do not depend on where the radar is. */
const RADAR_POSITION = { lat: 0, lon: 0 };

export type Category = 'likely' | 'possible' | 'unknown' | 'unlikely';
type Times = [earliestMin: number, medianMin: number, latestMin: number];

/** Onset at a dry point, or cessation at a wet one. The first three fields follow `LEADS_MIN`. */
export interface ForecastRecord {
  probabilities: number[];
  categories: Category[];
  timesMin: (Times | null)[];
  /** Whether the trajectory ends on rain, at each of `TRAJECTORY_LEADS_MIN`. */
  isRain: boolean[];
}

/** The baseline: the point stays as it is. */
export function createPersistenceRecord(isPointWet: boolean): ForecastRecord {
  return {
    probabilities: LEADS_MIN.map(() => 0),
    categories: LEADS_MIN.map(() => 'unlikely'),
    timesMin: LEADS_MIN.map(() => null),
    isRain: TRAJECTORY_LEADS_MIN.map(() => isPointWet),
  };
}

function createCellCentreSampler(
  grid: RainGrid,
  rangeKm: number,
  { column, row }: CellPosition,
): RainSampler {
  const geometry = { radar: RADAR_POSITION, rangeKm };
  return createRainSampler(grid, geometry, unprojectCell(geometry, { column: column + 0.5, row: row + 0.5 }));
}

function forecastLead(
  forecast: PointForecast,
  isPointWet: boolean,
  leadMin: number,
): { probability: number; category: Category; times: Times | null } {
  const { probability, window } = (isPointWet ? forecastCessation : forecastOnset)(forecast.members, leadMin);
  const minLikelyProbability = isPointWet ? MIN_LIKELY_CESSATION_PROBABILITY : MIN_LIKELY_ONSET_PROBABILITY;
  if (window && probability >= minLikelyProbability) {
    return {
      probability,
      category: 'likely',
      times: [window.earliestMin, window.medianMin, window.latestMin],
    };
  }
  if (probability >= MIN_POSSIBLE_PROBABILITY) return { probability, category: 'possible', times: null };
  return {
    probability,
    category: isNothingApproaching(forecast, leadMin) ? 'unlikely' : 'unknown',
    times: null,
  };
}

/** Runs the app's point forecast at the centre of `cell`. Without `motionField` the app has no forecast. */
export function createForecastRecord(
  { grid, rangeKm, motionField }: { grid: RainGrid; rangeKm: number; motionField: MotionField | null },
  cell: CellPosition,
): ForecastRecord {
  const isPointWet = isWet(readCell(grid, cell));
  if (!motionField)
    return { ...createPersistenceRecord(isPointWet), categories: LEADS_MIN.map(() => 'unknown') };

  const forecast = forecastPoint(createCellCentreSampler(grid, rangeKm, cell), motionField);
  const leads = LEADS_MIN.map((leadMin) => forecastLead(forecast, isPointWet, leadMin));
  return {
    probabilities: leads.map((lead) => lead.probability),
    categories: leads.map((lead) => lead.category),
    timesMin: leads.map((lead) => lead.times),
    isRain: TRAJECTORY_LEADS_MIN.map((leadMin) =>
      isWet(readCell(grid, forecast.trajectory[leadMin / STEP_MIN])),
    ),
  };
}
