import { type CompassPoint, getCompassPoint } from '@/lib/geo/angles';
import type { ApproachingRain } from '@/lib/nowcast/approachingRain';
import type { Outlook, Statement } from '@/lib/nowcast/outlook';
import type { Timing } from '@/lib/nowcast/prediction';
import type { RainChance } from '@/lib/nowcast/rainChances';
import type { RainReport } from '@/lib/nowcast/rainReports';
import { STEP_MIN } from '@/lib/nowcast/trajectory';
import { getIntensityName } from '@/lib/rain/intensity';
import type { RainCell } from '@/lib/rain/nearestRain';
import { MIN_RAIN_LEVEL } from '@/lib/rain/rainGrid';

import { DETAIL_SEPARATOR, formatAsOf, formatDecimalKm, formatWholeKm, joinDetails } from './format';

const COMPASS_POINT_NAMES: Record<CompassPoint, string> = {
  N: 'north',
  NE: 'north-east',
  E: 'east',
  SE: 'south-east',
  S: 'south',
  SW: 'south-west',
  W: 'west',
  NW: 'north-west',
};

function formatTiming(timing: Timing): string {
  if (timing.kind === 'ended') return 'about now';
  return timing.kind === 'begun' ? `within ${timing.toMin} min` : `in ${timing.fromMin}–${timing.toMin} min`;
}

/** Rounds down, so that the nearest rain is never further away than the centre label's. */
function formatLocation({ distanceKm, bearingDeg }: RainCell): string {
  const distance = distanceKm < 1 ? formatDecimalKm(distanceKm) : formatWholeKm(Math.floor(distanceKm));
  return `${distance} ${getCompassPoint(bearingDeg)}`;
}

function describeApproach({ level, mayBeHeavy, rainCell }: ApproachingRain): string {
  const approach = `${getIntensityName(level)}, from the ${getCompassPoint(rainCell.bearingDeg)}`;
  return joinDetails(approach, mayBeHeavy && 'may be heavy');
}

function describeReport(report: RainReport): string {
  switch (report.kind) {
    case 'approaching':
      return describeApproach(report);
    case 'nearest':
    case 'onRadar':
      return joinDetails(
        `${report.kind === 'nearest' ? 'Nearest rain' : 'Rain on this radar'} ${formatLocation(report.rainCell)}`,
        getIntensityName(report.level).toLowerCase(),
      );
    case 'heavyNearby':
      return `${getIntensityName(report.level)} rain ${formatLocation(report.rainCell)}`;
    case 'overhead':
      return `${report.level < MIN_RAIN_LEVEL ? 'Very light' : getIntensityName(report.level)} rain here`;
    case 'faintOverhead':
      return 'Faint echo overhead';
    case 'onlyFaintEchoes':
      return 'Only faint echoes on this radar';
    case 'noEchoes':
      return 'No rain on this radar';
  }
}

/** `asOfTimestamp` is the frame's timestamp if the frame is not current. Predictions count from now. */
export function describeStatement(statement: Statement, asOfTimestamp: string | null): string {
  switch (statement.kind) {
    case 'rainLikely':
      return `Rain likely ${formatTiming(statement.timing)}`;
    case 'rainPossible':
      return `Rain possible ${formatTiming(statement.timing)}`;
    case 'rainPossibleWithinHour':
      return 'Rain possible within the hour';
    case 'nothingApproaching':
      return 'Nothing approaching on radar';
    case 'heavyRainPossible':
      return `Heavy rain may arrive ${formatTiming(statement.timing)}`;
    case 'easing':
      return statement.timing.kind === 'ended'
        ? 'May be easing'
        : `Likely to ease ${formatTiming(statement.timing)}`;
    case 'continuing':
      return 'Rain likely to continue';
    case 'staleFrame':
      return 'Image too old for a forecast';
    case 'uncoveredPoint':
      return 'No forecast for this location';
    case 'tooFewFrames':
      return 'Too few images for a forecast';
    default:
      return joinDetails(describeReport(statement), asOfTimestamp && formatAsOf(asOfTimestamp));
  }
}

function describeChances(chances: RainChance[]): string {
  const unknownIndex = chances.findIndex(({ isUnknown }) => isUnknown);
  if (unknownIndex === 0) return 'chance of rain unknown';

  const peakPct = 10 * Math.ceil(10 * Math.max(0.1, ...chances.map(({ probability }) => probability)));
  const period = unknownIndex === -1 ? ' in the next hour' : `, unknown after ${unknownIndex * STEP_MIN} min`;
  return `chance of rain up to ${peakPct}%${period}`;
}

/** Returns the whole outlook as one sentence for a screen reader, with its abbreviations written out. */
export function describeOutlookAloud({ statements, chances }: Outlook, asOfTimestamp: string | null): string {
  const clauses = [
    ...statements.map((statement) => describeStatement(statement, asOfTimestamp)),
    ...(chances ? [describeChances(chances)] : []),
  ];
  const sentence = clauses
    .join('; ')
    .replace(/\b[NESW]{1,2}\b/g, (point) => COMPASS_POINT_NAMES[point as CompassPoint])
    .replace(/\bmin\b/g, 'minutes')
    .replaceAll('–', ' to ')
    .replaceAll(DETAIL_SEPARATOR, ', ');
  return `${sentence[0]}${sentence.slice(1).toLowerCase()}.`;
}
