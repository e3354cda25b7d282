import { millisecondsInHour } from 'date-fns/constants';

import type { RadarFrame } from '@/lib/source/radarSource';

import { getFrameTimeMs } from './frameAge';

export const LOOP_FRAME_COUNT = 6;
const MAX_LOOP_DURATION_MS = millisecondsInHour;

/** Returns the newest `frameCount` of `frames` that are within an hour of the newest, oldest first. */
export function selectLoopFrames<Frame extends RadarFrame>(
  frames: readonly Frame[],
  frameCount: number,
): Frame[] {
  const newestMs = Math.max(...frames.map(getFrameTimeMs));
  return frames
    .filter((frame) => newestMs - getFrameTimeMs(frame) <= MAX_LOOP_DURATION_MS)
    .sort((first, second) => getFrameTimeMs(second) - getFrameTimeMs(first))
    .slice(0, frameCount)
    .reverse();
}
