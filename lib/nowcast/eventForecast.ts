import { MIN_RAIN_LEVEL, NO_DATA } from '@/lib/rain/rainGrid';

import { isWet, type Member } from './ensemble';
import { STEP_MIN } from './trajectory';

/** In minutes after the frame's timestamp. */
export interface EventWindow {
  earliestMin: number;
  medianMin: number;
  latestMin: number;
}

interface EventForecast {
  /** The fraction of all members that have the event within the lead. */
  probability: number;
  /** Null when `probability` is 0. */
  window: EventWindow | null;
}

/** Returns the nearest-rank quantile of `values`, which is not empty. */
export function getQuantile(values: number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(fraction * sortedValues.length)];
}

/** Returns the first step with `minLevel` or more, or -1. */
export function findOnsetStep(member: Member, minLevel: number): number {
  return member.findIndex((cellValue) => isWet(cellValue, minLevel));
}

/** Returns the first of two consecutive dry steps, or -1. Steps under the caption are skipped. */
function findCessationStep(member: Member): number {
  let firstDryStep = -1;
  for (let step = 1; step < member.length; step++) {
    if (member[step] === NO_DATA) continue;
    if (isWet(member[step])) firstDryStep = -1;
    else if (firstDryStep === -1) firstDryStep = step;
    else return firstDryStep;
  }
  return -1;
}

function summariseEvent(eventSteps: number[], leadMin: number): EventForecast {
  const timesMin = eventSteps
    .map((step) => step * STEP_MIN)
    .filter((timeMin) => timeMin >= 0 && timeMin <= leadMin);
  if (timesMin.length === 0) return { probability: 0, window: null };

  const medianMin = getQuantile(timesMin, 0.5);
  return {
    probability: timesMin.length / eventSteps.length,
    window: {
      earliestMin: Math.min(getQuantile(timesMin, 0.1), medianMin - STEP_MIN),
      medianMin,
      latestMin: Math.max(getQuantile(timesMin, 0.9), medianMin + STEP_MIN),
    },
  };
}

/** Forecasts the arrival of `minLevel` or more, at a point that is below it. */
export function forecastOnset(
  members: Member[],
  leadMin: number,
  minLevel: number = MIN_RAIN_LEVEL,
): EventForecast {
  return summariseEvent(
    members.map((member) => findOnsetStep(member, minLevel)),
    leadMin,
  );
}

/** Forecasts the end of the rain at a wet point. */
export function forecastCessation(members: Member[], leadMin: number): EventForecast {
  return summariseEvent(members.map(findCessationStep), leadMin);
}
