import { minutesInHour } from 'date-fns/constants';

import { getWetFraction, isBeyondImage } from './ensemble';
import { forecastOnset } from './eventForecast';
import { MIN_POSSIBLE_PROBABILITY, type PointForecast } from './pointForecast';
import { STEP_MIN } from './trajectory';

const BAR_COUNT = minutesInHour / STEP_MIN;

export interface RainChance {
  /** From 0 to 1. It is a lower bound if `isUnknown`. */
  probability: number;
  /** Some of this step's air comes from outside the image. */
  isUnknown: boolean;
}

/** Returns the lead, from the frame's timestamp, of the last step that is within an hour of now. */
export function getHourLeadMin(ageMin: number): number {
  return minutesInHour + STEP_MIN * Math.floor(ageMin / STEP_MIN);
}

/** Returns the chance of rain in each step of the hour from now. It is null if rain is improbable and no step is unknown. */
export function getRainChances({ members }: PointForecast, ageMin: number): RainChance[] | null {
  const hourLeadMin = getHourLeadMin(ageMin);
  const isRainPossible = forecastOnset(members, hourLeadMin).probability >= MIN_POSSIBLE_PROBABILITY;
  if (!isRainPossible && !isBeyondImage(members, hourLeadMin)) return null;

  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const leadMin = hourLeadMin - STEP_MIN * (BAR_COUNT - 1 - index);
    return { probability: getWetFraction(members, leadMin), isUnknown: isBeyondImage(members, leadMin) };
  });
}
