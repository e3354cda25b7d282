import { isWet } from '@/lib/nowcast/ensemble';
import { computeMotionField, getIntervalMin, selectTrackedFrames } from '@/lib/nowcast/motionTracking';
import { type CellPosition, GRID_CENTRE } from '@/lib/rain/gridProjection';
import { GRID_SIZE } from '@/lib/rain/rainGrid';
import { readCell } from '@/lib/rain/rainSampler';

import { createForecastRecord, type ForecastRecord, LEADS_MIN } from './forecastRecords';
import type { Sequence, SequenceFrame } from './sequences';

const ISSUE_FRAME_STRIDE = 3;
const MAX_VERIFYING_INTERVAL_MIN = 10;
const LATTICE_SPACING_CELLS = 8;
const LATTICE_RADIUS_CELLS = 112;

const LATTICE_INDEXES = Array.from(
  { length: GRID_SIZE / LATTICE_SPACING_CELLS },
  (_, index) => (index + 0.5) * LATTICE_SPACING_CELLS,
);
const LATTICE_CELLS = LATTICE_INDEXES.flatMap((row) =>
  LATTICE_INDEXES.map((column) => ({ column, row })),
).filter(
  ({ column, row }) =>
    Math.hypot(column + 0.5 - GRID_CENTRE, row + 0.5 - GRID_CENTRE) <= LATTICE_RADIUS_CELLS,
);

/** What the radar showed at one point, from the issue frame onwards. */
interface Outcome {
  isPointWet: boolean;
  /** The lead of the onset or cessation; infinite if there was none. */
  eventMin: number;
  /** The last lead at which an event could have been seen. */
  horizonMin: number;
}

/** One forecast, for one issue frame and point, with its outcome. */
export interface Case extends Outcome {
  key: CellPosition & { sequence: string; frame: string };
  forecast: ForecastRecord;
}

/** Returns the frames from `issueIndex` to the first gap. */
function selectVerifyingFrames(frames: SequenceFrame[], issueIndex: number): SequenceFrame[] {
  const gapIndex = frames.findIndex(
    (frame, index) =>
      index > issueIndex && getIntervalMin(frames[index - 1], frame) > MAX_VERIFYING_INTERVAL_MIN,
  );
  return frames.slice(issueIndex, gapIndex === -1 ? frames.length : gapIndex);
}

/** Onset is the first wet frame. Cessation is the first of two consecutive dry frames. */
export function findOutcome(wetFlags: boolean[], leadsMin: number[]): Outcome {
  const isPointWet = wetFlags[0];
  const eventFlags = isPointWet
    ? wetFlags.slice(1).map((isNextWet, index) => !wetFlags[index] && !isNextWet)
    : wetFlags;
  return {
    isPointWet,
    eventMin: leadsMin[eventFlags.indexOf(true)] ?? Infinity,
    horizonMin: leadsMin[eventFlags.length - 1],
  };
}

export async function buildCases({ name, rangeKm }: Sequence, frames: SequenceFrame[]): Promise<Case[]> {
  const cases: Case[] = [];
  for (let issueIndex = ISSUE_FRAME_STRIDE; issueIndex < frames.length; issueIndex += ISSUE_FRAME_STRIDE) {
    const issueFrame = frames[issueIndex];
    const verifyingFrames = selectVerifyingFrames(frames, issueIndex);
    const leadsMin = verifyingFrames.map((frame) => getIntervalMin(issueFrame, frame));
    if (Math.max(...leadsMin) < LEADS_MIN[0]) continue;

    const trackedFrames = selectTrackedFrames(frames.slice(0, issueIndex + 1));
    const motionField = trackedFrames && (await computeMotionField(trackedFrames));
    for (const cell of LATTICE_CELLS) {
      const wetFlags = verifyingFrames.map(({ grid }) => isWet(readCell(grid, cell)));
      cases.push({
        key: { sequence: name, frame: issueFrame.fileName, ...cell },
        forecast: createForecastRecord({ grid: issueFrame.grid, rangeKm, motionField }, cell),
        ...findOutcome(wetFlags, leadsMin),
      });
    }
  }
  return cases;
}
