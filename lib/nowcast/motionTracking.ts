import { millisecondsInMinute } from 'date-fns/constants';

import type { RainGrid } from '@/lib/rain/rainGrid';

import { buildImagePyramid, type LevelImage } from './imagePyramid';
import { refineMotionField } from './lucasKanade';
import { createUniformField, type MotionField } from './motionField';

export const TRACKED_FRAME_COUNT = 3;

const MAX_INTERVAL_MIN = 15;
const PASS_COUNT_PER_SIZE = 2;

export interface TimedGrid {
  timestamp: string;
  grid: RainGrid;
}

export function getIntervalMin(older: TimedGrid, newer: TimedGrid): number {
  return (Date.parse(newer.timestamp) - Date.parse(older.timestamp)) / millisecondsInMinute;
}

/**
 * Returns the newest two or three of `frames`, which are oldest first, with no interval over
 * `MAX_INTERVAL_MIN`. Returns null if there is no such pair that ends at the newest frame.
 */
export function selectTrackedFrames<Frame extends TimedGrid>(frames: readonly Frame[]): Frame[] | null {
  const newestFrames = frames.slice(-TRACKED_FRAME_COUNT);
  const startIndex = newestFrames.findLastIndex(
    (frame, index) => index === 0 || getIntervalMin(newestFrames[index - 1], frame) > MAX_INTERVAL_MIN,
  );
  const trackedFrames = newestFrames.slice(startIndex);
  return trackedFrames.length >= 2 ? trackedFrames : null;
}

/**
 * Estimates the motion across the frames that `selectTrackedFrames` chose, by pyramidal Lucas–Kanade.
 * It awaits `yieldThread` before each pyramid and each pass.
 */
export async function computeMotionField(
  trackedFrames: readonly TimedGrid[],
  yieldThread?: () => Promise<void>,
): Promise<MotionField> {
  const pyramids: LevelImage[][] = [];
  for (const { grid } of trackedFrames) {
    await yieldThread?.();
    pyramids.push(buildImagePyramid(grid));
  }

  let field = createUniformField({ u: 0, v: 0 });
  for (const sizeIndex of pyramids[0].keys()) {
    const pairs = trackedFrames.slice(1).map((newerFrame, olderIndex) => ({
      older: pyramids[olderIndex][sizeIndex],
      newer: pyramids[olderIndex + 1][sizeIndex],
      intervalMin: getIntervalMin(trackedFrames[olderIndex], newerFrame),
    }));
    for (let passIndex = 0; passIndex < PASS_COUNT_PER_SIZE; passIndex++) {
      await yieldThread?.();
      field = refineMotionField(field, pairs);
    }
  }
  return field;
}
