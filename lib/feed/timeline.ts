import type { RadarFrame } from '@/lib/source/radarSource';

import { getFrameTimeMs } from './frameAge';

/**
 * A time on the timeline, or null to follow its newest step. It is a time and not an index, because a refresh
 * shifts the indexes and radars scan at different minutes.
 */
export type TimeCursor = number | null;

/** Returns a timeline with one step for each of `frames`, which are ordered oldest first. */
export function getStepTimesMs(frames: RadarFrame[]): number[] {
  return frames.map(getFrameTimeMs);
}

/** Returns the index of the newest step at or before `cursorMs`, or 0 if the cursor is before every step. */
export function findStepIndex(stepTimesMs: number[], cursorMs: TimeCursor): number {
  const stepIndex = stepTimesMs.findLastIndex((timeMs) => cursorMs === null || timeMs <= cursorMs);
  return Math.max(0, stepIndex);
}

export function getCursorAtStep(stepTimesMs: number[], stepIndex: number): TimeCursor {
  return stepIndex < stepTimesMs.length - 1 ? stepTimesMs[stepIndex] : null;
}

/** Returns the cursor one step later. The oldest step follows the newest. */
export function advanceCursor(stepTimesMs: number[], cursorMs: TimeCursor): TimeCursor {
  return getCursorAtStep(stepTimesMs, (findStepIndex(stepTimesMs, cursorMs) + 1) % stepTimesMs.length);
}

/** Returns the newest of `frames` at or before `timeMs`. `frames` is ordered oldest first. */
export function findFrameAt<Frame extends RadarFrame>(frames: Frame[], timeMs: number | null): Frame | null {
  return frames.findLast((frame) => timeMs !== null && getFrameTimeMs(frame) <= timeMs) ?? null;
}
