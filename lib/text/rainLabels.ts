import { getCompassPoint } from '@/lib/geo/angles';
import { getIntensityName } from '@/lib/rain/palette';
import { findCoverageEndKm, findPaintedRain, findRainDistanceKm } from '@/lib/rain/rainDistance';
import type { RainSampler } from '@/lib/rain/rainSampler';
import type { NearestRain } from '@/lib/rain/nearestRain';

import { formatDecimalKm, formatWholeKm } from './format';

/** From inside the coverage circle, no part of the grid is further than this many ranges away. */
const MAX_GRID_DISTANCE_IN_RANGES = 1 + Math.SQRT2;

export interface CentreText {
  label: string;
  detail: string | null;
}

export interface CentreTextInput {
  sampler: RainSampler;
  isCovered: boolean;
  direction: { headingDeg: number; pitchDeg: number };
  virtualHeightM: number;
}

/** Says what qualifies "No rain in view": the end of coverage, or rain past the distance searched. */
function describeDryHeading(sampler: RainSampler, headingDeg: number): string | null {
  const coverageEndKm = findCoverageEndKm(sampler, headingDeg);
  if (coverageEndKm !== null) {
    return `Radar coverage ends ${coverageEndKm < 1 ? 'here' : `${formatWholeKm(Math.floor(coverageEndKm))} this way`}`;
  }
  const distantRainKm = findRainDistanceKm(
    sampler,
    headingDeg,
    sampler.rangeKm * MAX_GRID_DISTANCE_IN_RANGES,
  );
  return distantRainKm === null ? null : `Distant rain ${formatWholeKm(distantRainKm)} this way`;
}

export function describeCentre({
  sampler,
  isCovered,
  direction,
  virtualHeightM,
}: CentreTextInput): CentreText {
  const paintedRain = findPaintedRain(sampler, direction, virtualHeightM);
  const detail =
    paintedRain &&
    `${getIntensityName(paintedRain.level)} rain · ${formatDecimalKm(paintedRain.lineOfSightKm)} line of sight`;
  if (!isCovered) return { label: 'Out of radar range', detail };

  // The crosshair can be on rain that lies between two steps of the search, or past its end.
  const distanceKm = findRainDistanceKm(sampler, direction.headingDeg) ?? paintedRain?.groundDistanceKm;
  if (distanceKm !== undefined) return { label: `Rain ${formatDecimalKm(distanceKm)}`, detail };
  return { label: 'No rain in view', detail: describeDryHeading(sampler, direction.headingDeg) };
}

export function describeNearestRain({ distanceKm, bearingDeg }: NearestRain, isCovered: boolean): string {
  if (distanceKm === 0) return 'Rain overhead';
  // Outside coverage, "nearest" would claim that the area in between is dry.
  const subject = isCovered ? 'Nearest rain' : 'Rain on this radar';
  return `${subject} ${formatDecimalKm(distanceKm)} ${getCompassPoint(bearingDeg)}`;
}
