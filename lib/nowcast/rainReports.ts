import { getAngleDifferenceDeg } from '@/lib/geo/angles';
import { getIntensityName } from '@/lib/rain/intensity';
import type { LocatedRain, SurroundingRain } from '@/lib/rain/surroundingRain';

import type { ApproachingRain } from './approachingRain';

const MAX_SAME_RAIN_ANGLE_DEG = 45;

/** A statement about the rain in the latest frame. */
export type RainReport =
  | ApproachingRain
  | ({ kind: 'nearest' | 'onRadar' | 'heavyNearby' } & LocatedRain)
  | { kind: 'overhead'; level: number }
  | { kind: 'faintOverhead' | 'onlyFaintEchoes' | 'noEchoes' };

/** True if `rain` has at least the intensity of `other`, in about the same direction. */
function impliesRain(rain: LocatedRain, other: LocatedRain): boolean {
  const angleDeg = Math.abs(getAngleDifferenceDeg(rain.rainCell.bearingDeg, other.rainCell.bearingDeg));
  const isAsHeavy =
    rain.level > other.level || getIntensityName(rain.level) === getIntensityName(other.level);
  return isAsHeavy && angleDeg <= MAX_SAME_RAIN_ANGLE_DEG;
}

/** Returns the reports in order of priority. */
export function listRainReports(
  { nearest, heavyNearby, overheadLevel, isFaintOverhead }: SurroundingRain,
  approaching: ApproachingRain | null,
  isCovered: boolean,
): RainReport[] {
  const reports: RainReport[] = [];
  if (approaching) reports.push(approaching);
  // Outside coverage, "nearest" would claim that the area in between is dry.
  else if (nearest) reports.push({ kind: isCovered ? 'nearest' : 'onRadar', ...nearest });

  const mainRain = approaching ?? nearest;
  if (heavyNearby && !(mainRain && impliesRain(mainRain, heavyNearby)))
    reports.push({ kind: 'heavyNearby', ...heavyNearby });
  if (overheadLevel !== null) reports.push({ kind: 'overhead', level: overheadLevel });
  if (isFaintOverhead) reports.push({ kind: 'faintOverhead' });
  return reports;
}
