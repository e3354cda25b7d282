import { millisecondsInHour } from 'date-fns/constants';
import { getPosition } from 'suncalc';

import type { FeedClock } from '@/lib/feed/feedClock';
import { getPositionAgeMs, type Position } from '@/lib/geo/position';

/** An hour's drive moves the sun by about 1°. */
const MAX_FIX_AGE_MS = millisecondsInHour;

/** Nearer the zenith, 1° of aiming error is over 4° of bearing. */
const MAX_ELEVATION_DEG = 75;

export interface SunDirection {
  bearingDeg: number;
  elevationDeg: number;
}

/** Returns the sun's direction from `deviceFix`, or null if it is not a valid compass reference at `nowMs`. */
export function findSunDirection(
  deviceFix: Position | null,
  { nowMs, isDeviceClockFast }: Pick<FeedClock, 'nowMs' | 'isDeviceClockFast'>,
): SunDirection | null {
  // `nowMs` corrects only a slow clock. The sun moves 1° in 4 minutes, and an alignment adds that error to the heading.
  if (isDeviceClockFast) return null;
  if (!deviceFix || getPositionAgeMs(deviceFix, nowMs) > MAX_FIX_AGE_MS) return null;
  const { azimuth, altitude } = getPosition(new Date(nowMs), deviceFix.lat, deviceFix.lon);
  return altitude > 0 && altitude <= MAX_ELEVATION_DEG
    ? { bearingDeg: azimuth, elevationDeg: altitude }
    : null;
}
