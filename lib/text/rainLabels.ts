import { getCompassPoint } from '@/lib/geo/angles';
import type { CentreReading, DryReading } from '@/lib/rain/centreReading';
import type { NearestRain } from '@/lib/rain/nearestRain';
import { getIntensityName } from '@/lib/rain/palette';

import { formatDecimalKm, formatWholeKm } from './format';

export interface CentreText {
  label: string;
  detail: string | null;
}

/** Says what qualifies "No rain in view": the end of coverage, or rain past the distance searched. */
function describeDryHeading({ coverageEndKm, distantRainKm }: DryReading): string | null {
  if (coverageEndKm !== null) {
    return `Radar coverage ends ${coverageEndKm < 1 ? 'here' : `${formatWholeKm(Math.floor(coverageEndKm))} this way`}`;
  }
  return distantRainKm === null ? null : `Distant rain ${formatWholeKm(distantRainKm)} this way`;
}

export function describeCentre(reading: CentreReading): CentreText {
  if (reading.kind === 'outOfDate') return { label: 'Radar out of date', detail: null };
  if (reading.kind === 'dry') return { label: 'No rain in view', detail: describeDryHeading(reading) };

  const { crosshairRain } = reading;
  return {
    label: reading.kind === 'rain' ? `Rain ${formatDecimalKm(reading.distanceKm)}` : 'Out of radar range',
    detail:
      crosshairRain &&
      `${getIntensityName(crosshairRain.level)} rain · ${formatDecimalKm(crosshairRain.lineOfSightKm)} line of sight`,
  };
}

export function describeNearestRain({ distanceKm, bearingDeg }: NearestRain, isCovered: boolean): string {
  if (distanceKm === 0) return 'Rain overhead';
  // Outside coverage, "nearest" would claim that the area in between is dry.
  const subject = isCovered ? 'Nearest rain' : 'Rain on this radar';
  return `${subject} ${formatDecimalKm(distanceKm)} ${getCompassPoint(bearingDeg)}`;
}
