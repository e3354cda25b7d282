import { isCellCovered } from '@/lib/rain/gridProjection';
import type { RainCell } from '@/lib/rain/nearestRain';
import { NO_DATA } from '@/lib/rain/rainGrid';
import { getVantageCell, type RainSampler, readCell } from '@/lib/rain/rainSampler';
import { findSurroundingRain } from '@/lib/rain/surroundingRain';

import { findApproachingRain, getTravelBearingDeg } from './approachingRain';
import type { MotionField } from './motionField';
import { forecastPoint, type PointForecast } from './pointForecast';
import { getPrediction, type Prediction } from './prediction';
import { getRainChances, type RainChance } from './rainChances';
import { listRainReports, type RainReport } from './rainReports';

/** Why the frame is not valid for the vantage point now. */
type Blocker = { kind: 'staleFrame' | 'uncoveredPoint' };

export type Statement = Prediction | RainReport | Blocker | { kind: 'tooFewFrames' };

export interface OutlookInput {
  /** Of the latest frame. */
  sampler: RainSampler;
  ageMin: number;
  /** `superseded` is a fresh frame when a newer one is listed but has not loaded. */
  frameStatus: 'current' | 'superseded' | 'stale';
  /** `pending` while frames load or the field is computed. */
  motion: MotionField | 'pending' | 'tooFewFrames';
}

/** The statements about the present and the next hour at the vantage point. */
export interface Outlook {
  /** The headline, then its details. */
  statements: Statement[];
  forecast: PointForecast | null;
  /** The cell of the first statement that has one: the rain to turn towards. */
  target: RainCell | null;
  /** The bearing that the rain at `target`, or else overhead, moves towards. */
  travelBearingDeg: number | null;
  chances: RainChance[] | null;
  /** The frame is fresh, covers the vantage point, and has no rain anywhere. */
  isRadarDry: boolean;
}

function findBlocker({ sampler, frameStatus }: OutlookInput, isCovered: boolean): Blocker | null {
  if (frameStatus === 'stale') return { kind: 'staleFrame' };
  const hasData = readCell(sampler.grid, getVantageCell(sampler)) !== NO_DATA;
  return isCovered && hasData ? null : { kind: 'uncoveredPoint' };
}

/** A newer frame may hold a new shower, so `nothingApproaching` requires a current frame. */
function getSupportedPrediction(
  forecast: PointForecast,
  { ageMin, frameStatus }: OutlookInput,
): Prediction | null {
  const prediction = getPrediction(forecast, ageMin);
  return prediction?.kind === 'nothingApproaching' && frameStatus !== 'current' ? null : prediction;
}

export function getOutlook(input: OutlookInput): Outlook {
  const { sampler, ageMin, motion } = input;
  const vantage = getVantageCell(sampler);
  const isCovered = isCellCovered(vantage);
  const blocker = findBlocker(input, isCovered);
  const forecast = blocker || typeof motion === 'string' ? null : forecastPoint(sampler, motion);
  const prediction = forecast && getSupportedPrediction(forecast, input);
  const approaching =
    forecast && prediction && 'leadMin' in prediction ? findApproachingRain(forecast, prediction) : null;

  const surroundings = findSurroundingRain(sampler);
  const isRadarDry = !blocker && !surroundings.nearest && surroundings.overheadLevel === null;
  const reports = listRainReports(surroundings, approaching, isCovered);
  if (isRadarDry) reports.push({ kind: surroundings.hasEchoes ? 'onlyFaintEchoes' : 'noEchoes' });

  const overhead = reports.find(({ kind }) => kind === 'overhead');
  const headline = blocker ?? prediction ?? overhead ?? reports[0];
  const statements: Statement[] = [headline, ...reports.filter((report) => report !== headline)];
  if (!blocker && !isRadarDry && motion === 'tooFewFrames') statements.push({ kind: 'tooFewFrames' });

  const target = reports.find((report) => 'rainCell' in report)?.rainCell ?? null;
  const namedCell = target?.cell ?? (overhead && vantage);
  return {
    statements,
    forecast,
    target,
    travelBearingDeg: forecast && namedCell ? getTravelBearingDeg(forecast, namedCell) : null,
    chances: forecast && !isRadarDry ? getRainChances(forecast, ageMin) : null,
    isRadarDry,
  };
}
