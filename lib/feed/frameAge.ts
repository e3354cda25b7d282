import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { RadarFrame } from '@/lib/source/radarSource';

export const STALE_AGE_MS = 20 * millisecondsInMinute;

const EXPIRED_AGE_MS = 3 * millisecondsInHour;
const FUTURE_TOLERANCE_MS = 5 * millisecondsInMinute;

export function getFrameTimeMs(frame: RadarFrame): number {
  return Date.parse(frame.timestamp);
}

/** 0 for a sample frame, whose timestamp is fixed. */
function getAgeMs(frame: RadarFrame, nowMs: number): number {
  return frame.isSample ? 0 : nowMs - getFrameTimeMs(frame);
}

/** 0 for a frame that is dated after `nowMs`. */
export function getAgeMin(frame: RadarFrame, nowMs: number): number {
  return Math.max(0, getAgeMs(frame, nowMs)) / millisecondsInMinute;
}

export function isStale(frame: RadarFrame, nowMs: number): boolean {
  return getAgeMs(frame, nowMs) >= STALE_AGE_MS;
}

export function isExpired(frame: RadarFrame, nowMs: number): boolean {
  return getAgeMs(frame, nowMs) >= EXPIRED_AGE_MS;
}

export function isFutureDated(frame: RadarFrame, nowMs: number): boolean {
  return getAgeMs(frame, nowMs) < -FUTURE_TOLERANCE_MS;
}
