import { findMaximum } from '@/lib/geo/extrema';

/** The rain rate grows by about this factor from one level to the next. */
const RATE_RATIO_PER_LEVEL = 1.5;

/** Priority halves at this distance, so that light rain overhead has a lower priority than a storm nearby. */
const HALF_PRIORITY_DISTANCE_KM = 20;

export interface RainAtDistance {
  level: number;
  distanceKm: number;
}

/** Heavier and nearer rain has a higher priority. */
export function getRainPriority({ level, distanceKm }: RainAtDistance): number {
  return RATE_RATIO_PER_LEVEL ** level / (distanceKm + HALF_PRIORITY_DISTANCE_KM);
}

/** `candidates` must not be empty. */
export function selectHighestPriority<Rain extends RainAtDistance>(candidates: readonly Rain[]): Rain {
  return findMaximum(candidates, getRainPriority);
}
