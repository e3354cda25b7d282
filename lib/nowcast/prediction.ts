import { MIN_HEAVY_LEVEL } from '@/lib/rain/intensity';

import { getWetFraction, isBeyondImage, isWet } from './ensemble';
import { type EventWindow, forecastCessation, forecastOnset } from './eventForecast';
import {
  isNothingApproaching,
  MIN_LIKELY_CESSATION_PROBABILITY,
  MIN_LIKELY_ONSET_PROBABILITY,
  MIN_POSSIBLE_PROBABILITY,
  type PointForecast,
} from './pointForecast';
import { getHourLeadMin } from './rainChances';
import { STEP_MIN } from './trajectory';

const LEAD_MIN = 30;
const MAX_CONTINUING_CESSATION_PROBABILITY = 0.2;

/** A gap between two showers is not an easing. */
const MAX_EASED_WET_FRACTION = 0.5;

/** An event's window, in minutes from now, rounded outwards to whole steps. */
export type Timing =
  { kind: 'ahead'; fromMin: number; toMin: number } | { kind: 'begun'; toMin: number } | { kind: 'ended' };

/** Rain that arrives within `leadMin` of the frame's timestamp. */
export type ArrivalPrediction = { leadMin: number } & (
  | { kind: 'rainLikely' | 'rainPossible' | 'heavyRainPossible'; timing: Timing }
  | { kind: 'rainPossibleWithinHour' }
);

export type Prediction =
  ArrivalPrediction | { kind: 'easing'; timing: Timing } | { kind: 'continuing' | 'nothingApproaching' };

function getTiming(
  { earliestMin, latestMin }: Pick<EventWindow, 'earliestMin' | 'latestMin'>,
  ageMin: number,
): Timing {
  const fromMin = STEP_MIN * Math.floor((earliestMin - ageMin) / STEP_MIN);
  const toMin = STEP_MIN * Math.ceil((latestMin - ageMin) / STEP_MIN);
  if (toMin <= 0) return { kind: 'ended' };
  return fromMin <= 0 ? { kind: 'begun', toMin } : { kind: 'ahead', fromMin, toMin };
}

function predictAtDryPoint(forecast: PointForecast, ageMin: number): Prediction | null {
  const { probability, window } = forecastOnset(forecast.members, LEAD_MIN);
  if (window && probability >= MIN_LIKELY_ONSET_PROBABILITY) {
    return { kind: 'rainLikely', leadMin: LEAD_MIN, timing: getTiming(window, ageMin) };
  }
  if (probability >= MIN_POSSIBLE_PROBABILITY) {
    const timing = getTiming({ earliestMin: 0, latestMin: LEAD_MIN }, ageMin);
    return { kind: 'rainPossible', leadMin: LEAD_MIN, timing };
  }
  const hourLeadMin = getHourLeadMin(ageMin);
  if (forecastOnset(forecast.members, hourLeadMin).probability >= MIN_POSSIBLE_PROBABILITY) {
    return { kind: 'rainPossibleWithinHour', leadMin: hourLeadMin };
  }
  return isNothingApproaching(forecast, LEAD_MIN) ? { kind: 'nothingApproaching' } : null;
}

function predictAtWetPoint({ level, members }: PointForecast, ageMin: number): Prediction | null {
  const heavyOnset = forecastOnset(members, LEAD_MIN, MIN_HEAVY_LEVEL);
  if (
    level < MIN_HEAVY_LEVEL &&
    heavyOnset.window &&
    heavyOnset.probability >= MIN_LIKELY_ONSET_PROBABILITY
  ) {
    return { kind: 'heavyRainPossible', leadMin: LEAD_MIN, timing: getTiming(heavyOnset.window, ageMin) };
  }
  const { probability, window } = forecastCessation(members, LEAD_MIN);
  if (
    window &&
    probability >= MIN_LIKELY_CESSATION_PROBABILITY &&
    getWetFraction(members, LEAD_MIN) < MAX_EASED_WET_FRACTION
  ) {
    return { kind: 'easing', timing: getTiming(window, ageMin) };
  }
  const isContinuing =
    probability < MAX_CONTINUING_CESSATION_PROBABILITY && !isBeyondImage(members, LEAD_MIN);
  return isContinuing ? { kind: 'continuing' } : null;
}

/** Returns null when the ensemble supports no statement. `ageMin` is the age of the forecast's frame. */
export function getPrediction(forecast: PointForecast, ageMin: number): Prediction | null {
  return isWet(forecast.level) ? predictAtWetPoint(forecast, ageMin) : predictAtDryPoint(forecast, ageMin);
}
