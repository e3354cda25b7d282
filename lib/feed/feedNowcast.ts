import type { LatLon } from '@/lib/geo/sphere';
import type { MotionField } from '@/lib/nowcast/motionField';
import { selectTrackedFrames } from '@/lib/nowcast/motionTracking';
import { getOutlook, type Outlook, type OutlookInput } from '@/lib/nowcast/outlook';
import { createRainSampler } from '@/lib/rain/rainSampler';
import { getFrameKey } from '@/lib/source/frameKey';

import type { DecodedFrame, RadarFeed } from './radarFeed';

export interface TrackedMotion {
  field: MotionField;
  /** The key of the newest frame that `field` was computed from. */
  frameKey: string;
}

/** The outlook from a feed's latest frame. */
export interface Nowcast extends Outlook {
  frame: DecodedFrame;
  ageMin: number;
  /** The frame's timestamp, unless the frame is current. */
  asOfTimestamp: string | null;
}

/**
 * The previous frame's motion is used while the new frame's is computed, so that the forecast does not
 * disappear for a moment on each refresh.
 */
export function selectMotion(
  { frames, pendingFrameCount }: Pick<RadarFeed, 'frames' | 'pendingFrameCount'>,
  motion: TrackedMotion | undefined,
): OutlookInput['motion'] {
  const trackedFrames = selectTrackedFrames(frames);
  if (!trackedFrames) return pendingFrameCount > 0 ? 'pending' : 'tooFewFrames';
  return motion && trackedFrames.map(getFrameKey).includes(motion.frameKey) ? motion.field : 'pending';
}

export function getLatestFrameStatus({
  isStale,
  currentFrame,
}: Pick<RadarFeed, 'isStale' | 'currentFrame'>): OutlookInput['frameStatus'] {
  if (isStale) return 'stale';
  return currentFrame ? 'current' : 'superseded';
}

export function createNowcast(
  frame: DecodedFrame,
  vantage: LatLon,
  input: Omit<OutlookInput, 'sampler'>,
): Nowcast {
  return {
    ...getOutlook({ ...input, sampler: createRainSampler(frame.grid, frame.product, vantage) }),
    frame,
    ageMin: input.ageMin,
    asOfTimestamp: input.frameStatus === 'current' ? null : frame.timestamp,
  };
}
