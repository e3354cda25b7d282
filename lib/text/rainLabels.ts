import { getCompassPoint } from '@/lib/geo/angles';
import type { CentreReading, DryReading, RainReading } from '@/lib/rain/centreReading';
import type { NearestRain } from '@/lib/rain/nearestRain';
import { getIntensityName } from '@/lib/rain/palette';
import type { CrosshairRain } from '@/lib/rain/rainDistance';
import type { RainAtDistance } from '@/lib/rain/rainPriority';

import { formatDecimalKm, formatWholeKm, joinDetails } from './format';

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

function describeCrosshairRain({ level, isFaint, lineOfSightKm }: CrosshairRain): string {
  const name = isFaint ? 'faint echo' : getIntensityName(level).toLowerCase();
  return `At crosshair: ${name}, ${formatDecimalKm(lineOfSightKm)}`;
}

function describeWetHeading({ nearestRain, heavierRain, crosshairRain }: RainReading): string | null {
  if (crosshairRain) return describeCrosshairRain(crosshairRain);
  if (!heavierRain) return nearestRain.isFaint ? 'Only a faint echo' : null;
  return joinDetails(
    nearestRain.isFaint && 'Faint echo',
    `${getIntensityName(heavierRain.level)} ${formatWholeKm(heavierRain.distanceKm)} this way`,
  );
}

export function describeCentre(reading: CentreReading): CentreText {
  switch (reading.kind) {
    case 'outOfDate':
      return { label: 'Radar out of date', detail: null };
    case 'outOfRange':
      return {
        label: 'Out of radar range',
        detail: reading.crosshairRain && describeCrosshairRain(reading.crosshairRain),
      };
    case 'dry':
      return { label: 'No rain in view', detail: describeDryHeading(reading) };
    case 'rain':
      return {
        label: `Rain ${formatDecimalKm(reading.nearestRain.distanceKm)}`,
        detail: describeWetHeading(reading),
      };
  }
}

/** Returns "Heavy · 62 km". */
export function describeCallout({ level, distanceKm }: RainAtDistance): string {
  return joinDetails(getIntensityName(level), formatWholeKm(distanceKm));
}

/** Explains the plan view's arrows and hatching. It is empty when there are neither. */
export function describePlanLegend(travelBearingDeg: number | null, hasUncoveredArea: boolean): string {
  return joinDetails(
    travelBearingDeg !== null && `Rain moving ${getCompassPoint(travelBearingDeg)}`,
    hasUncoveredArea && 'Striped area unknown',
  );
}

export function describeNearestRain({ distanceKm, bearingDeg }: NearestRain, isCovered: boolean): string {
  if (distanceKm === 0) return 'Rain overhead';
  // Outside coverage, "nearest" would claim that the area in between is dry.
  const subject = isCovered ? 'Nearest rain' : 'Rain on this radar';
  return `${subject} ${formatDecimalKm(distanceKm)} ${getCompassPoint(bearingDeg)}`;
}
