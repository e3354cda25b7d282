import { getCompassPoint } from '@/lib/geo/angles';
import type { CentreReading, DryReading, RainReading } from '@/lib/rain/centreReading';
import { getIntensityName } from '@/lib/rain/intensity';
import type { CrosshairRain } from '@/lib/rain/rainDistance';
import type { RainAtDistance } from '@/lib/rain/rainPriority';

import { formatDecimalKm, formatWholeKm, joinDetails } from './format';

interface CentreText {
  label: string;
  detail: string | null;
}

function describeCoverageEnd(coverageEndKm: number, isEstimate: boolean): string {
  const distance = formatWholeKm(Math.floor(coverageEndKm));
  // An estimate moves the edge of the image with the rain, so that edge is not where the radar's coverage ends.
  if (isEstimate) return coverageEndKm < 1 ? 'Weather from beyond the radar' : `Unknown beyond ${distance}`;
  return `Radar coverage ends ${coverageEndKm < 1 ? 'here' : `${distance} this way`}`;
}

/** Says what qualifies a dry heading: the end of coverage, or rain past the distance searched. */
function describeDryHeading({ coverageEndKm, distantRainKm, isEstimate }: DryReading): string | null {
  if (coverageEndKm !== null) return describeCoverageEnd(coverageEndKm, isEstimate);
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
      return {
        label: reading.isEstimate ? 'Nothing tracked this way' : 'No rain in view',
        detail: describeDryHeading(reading),
      };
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

/** Says how to leave the expanded plan view. While `isStalled`, the sky has no rain and the plan does not turn. */
export function describePlanHint({
  isLowered,
  isStalled,
}: {
  isLowered: boolean;
  isStalled: boolean;
}): string {
  if (isStalled) return joinDetails('North is at the top', !isLowered && 'Tap to close');
  return `${isLowered ? 'Raise your phone' : 'Tap'} to see the rain on the sky`;
}
