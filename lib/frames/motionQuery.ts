import {
  keepPreviousData,
  type QueryFunctionContext,
  skipToken,
  type UseQueryOptions,
} from '@tanstack/react-query';

import type { TrackedMotion } from '@/lib/feed/feedNowcast';
import type { DecodedFrame } from '@/lib/feed/radarFeed';
import { computeMotionField, selectTrackedFrames } from '@/lib/nowcast/motionTracking';
import { getFrameKey } from '@/lib/source/frameKey';

import { QUERY_NAMES } from './queryClient';
import { waitForNextTask } from './waitForNextTask';

async function trackMotion(
  trackedFrames: DecodedFrame[],
  { client, signal }: QueryFunctionContext,
): Promise<TrackedMotion> {
  const frameKey = getFrameKey(trackedFrames[trackedFrames.length - 1]);
  const field = await computeMotionField(trackedFrames, async () => {
    await waitForNextTask(client);
    if (signal.aborted) throw new Error(`Motion tracking was aborted for frameKey=${frameKey}`);
  });
  return { field, frameKey };
}

/** Runs once for each set of tracked frames, whichever screens observe it. */
export function getMotionQuery(frames: DecodedFrame[]): UseQueryOptions<TrackedMotion> {
  const trackedFrames = selectTrackedFrames(frames);
  return {
    queryKey: [QUERY_NAMES.motionField, trackedFrames?.map(getFrameKey)],
    queryFn: trackedFrames ? (context) => trackMotion(trackedFrames, context) : skipToken,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  };
}
