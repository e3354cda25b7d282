import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export const LOOP_FRAME_COUNT = 6;

const STALE_AGE_MS = 20 * millisecondsInMinute;
const EXPIRED_AGE_MS = 3 * millisecondsInHour;
const MAX_LOOP_DURATION_MS = millisecondsInHour;

interface Timestamped {
  timestamp: string;
}

function getAgeMs(frame: Timestamped, nowMs: number): number {
  return nowMs - Date.parse(frame.timestamp);
}

export function isStale(frame: Timestamped, nowMs: number): boolean {
  return getAgeMs(frame, nowMs) >= STALE_AGE_MS;
}

export function isExpired(frame: Timestamped, nowMs: number): boolean {
  return getAgeMs(frame, nowMs) >= EXPIRED_AGE_MS;
}

/** Returns the newest `frameCount` of `frames` that are within an hour of the newest, oldest first. */
export function selectLoopFrames<Frame extends Timestamped>(
  frames: readonly Frame[],
  frameCount: number,
): Frame[] {
  const newestMs = Math.max(...frames.map((frame) => Date.parse(frame.timestamp)));
  return frames
    .filter((frame) => getAgeMs(frame, newestMs) <= MAX_LOOP_DURATION_MS)
    .sort((first, second) => Date.parse(first.timestamp) - Date.parse(second.timestamp))
    .slice(-frameCount);
}
