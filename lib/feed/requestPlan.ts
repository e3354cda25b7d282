import type { RadarFrame } from '@/lib/source/radarSource';

import type { FeedInput } from './feedInput';
import { getFrameTimeMs, isExpired, isFutureDated } from './frameAge';
import { selectLoopFrames } from './frameLoop';

/** After its newest frame fails, a feed of one frame also requests the frame before. */
const MIN_FALLBACK_FRAME_COUNT = 2;

interface FrameRequest {
  frame: RadarFrame;
  /** While false, the frame is not loaded, but it is kept if it has already loaded. */
  isEnabled: boolean;
}

/**
 * Returns the newest `frameCount` listed frames and the newest `frameCount` cached frames, newest first.
 * The cached frames stay on screen until the listed ones have loaded.
 */
export function selectAvailableFrames(
  { listing, cachedFrames, clock }: FeedInput,
  frameCount: number,
): RadarFrame[] {
  function isUsable(frame: RadarFrame): boolean {
    return !isFutureDated(frame, clock.nowMs) && !isExpired(frame, clock.serverNowMs);
  }

  const frames = [listing.result?.frames ?? [], cachedFrames].flatMap((frameList) =>
    selectLoopFrames(frameList.filter(isUsable), frameCount),
  );
  const frameByTimestamp = new Map(frames.map((frame) => [frame.timestamp, frame]));
  return [...frameByTimestamp.values()].sort(
    (first, second) => getFrameTimeMs(second) - getFrameTimeMs(first),
  );
}

/**
 * Returns the frames that a feed needs, newest first. The older frames are disabled until the newest has loaded
 * or failed, so that none delays it on the network or in the decoder.
 */
export function planFrameRequests(input: FeedInput): FrameRequest[] {
  if (input.frameCount === 0) return [];

  const newestFrames = selectAvailableFrames(input, 1);
  const newestStates = newestFrames.map(input.getFrameState);
  const hasNewestLoaded = Boolean(newestStates.at(0)?.result);
  const hasNewestFailed = newestStates.some((state) => state.failure !== null);
  const frameCount = hasNewestFailed
    ? Math.max(input.frameCount, MIN_FALLBACK_FRAME_COUNT)
    : input.frameCount;

  return selectAvailableFrames(input, frameCount).map((frame) => ({
    frame,
    isEnabled:
      hasNewestLoaded ||
      hasNewestFailed ||
      newestFrames.some(({ timestamp }) => timestamp === frame.timestamp),
  }));
}
