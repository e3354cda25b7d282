import type { RadarProduct } from '@/lib/radar/selectRadar';
import type { RainGrid } from '@/lib/rain/rainGrid';
import type { RadarFrame } from '@/lib/source/radarSource';
import { type FailureCause, isConnectionFailure } from '@/lib/source/requestError';

import type { FeedInput } from './feedInput';
import { isStale } from './frameAge';
import { LOOP_FRAME_COUNT, selectLoopFrames } from './frameLoop';
import { getRadarHealth, type RadarHealth } from './radarHealth';
import { planFrameRequests, selectAvailableFrames } from './requestPlan';

/** A grid together with its own product, so that it cannot be drawn with another's geometry. */
export interface DecodedFrame extends RadarFrame {
  product: RadarProduct;
  grid: RainGrid;
}

/** `offline` is a connection failure. `notUpdating` is any other failure, while the feed has an earlier frame. */
export type FeedStatus = 'loading' | 'current' | 'stale' | 'offline' | 'notUpdating' | 'noData';

/** What the app can show of one product now. */
export interface RadarFeed {
  product: RadarProduct;
  /** Oldest first. A frame keeps its identity while it is in the feed; the array does not. */
  frames: DecodedFrame[];
  /** The listed and cached frames that a full loop would load, newest first. */
  availableFrames: RadarFrame[];
  /** The latest observation that has decoded, whatever its age. */
  latestFrame: DecodedFrame | null;
  /** `latestFrame` if it needs no "as of": it is not stale, and no newer frame is known to exist. */
  currentFrame: DecodedFrame | null;
  /** `latestFrame` is too old to describe the present. */
  isStale: boolean;
  /** The time to measure ages from, in whole minutes. It corrects a slow device clock. */
  nowMs: number;
  isDeviceClockFast: boolean;
  status: FeedStatus;
  /** Why the listing, or else the newest frame, failed. */
  failure: FailureCause | null;
  health: RadarHealth;
  /** The requested frames that have neither loaded nor exhausted their retries. */
  pendingFrameCount: number;
  isRefreshing: boolean;
  /** There is no frame, and a request or its retry is under way. */
  isAwaitingFirstFrame: boolean;
}

function getStatus({
  latestFrame,
  isStale,
  failure,
  health,
  isRefreshing,
}: Omit<RadarFeed, 'status'>): FeedStatus {
  if (latestFrame && !isStale && !failure) return 'current';
  if (isConnectionFailure(failure)) return 'offline';
  if (isRefreshing && !failure && health !== 'notReporting') return 'loading';
  if (!latestFrame) return 'noData';
  return failure ? 'notUpdating' : 'stale';
}

export function buildRadarFeed(input: FeedInput): RadarFeed {
  const { product, frameCount, listing, getFrameState, clock } = input;
  const frameStates = planFrameRequests(input).map(({ frame }) => getFrameState(frame));
  const newestState = frameStates.at(0);
  const frames = selectLoopFrames(
    frameStates.flatMap((state) => state.result ?? []),
    frameCount,
  );
  const latestFrame = frames.at(-1) ?? null;
  const isLatestStale = latestFrame !== null && isStale(latestFrame, clock.nowMs);
  const pendingFrameCount = frameStates.filter((state) => state.isLoading).length;
  const isRefreshing = (frameCount > 0 && listing.isLoading) || pendingFrameCount > 0;

  const feed = {
    product,
    frames,
    availableFrames: selectAvailableFrames(input, LOOP_FRAME_COUNT),
    latestFrame,
    currentFrame: isLatestStale ? null : (newestState?.result ?? null),
    isStale: isLatestStale,
    nowMs: clock.nowMs,
    isDeviceClockFast: clock.isDeviceClockFast,
    failure: listing.failure ?? newestState?.failure ?? null,
    health: getRadarHealth(input, latestFrame),
    pendingFrameCount,
    isRefreshing,
    isAwaitingFirstFrame: isRefreshing && !latestFrame,
  };
  return { ...feed, status: getStatus(feed) };
}
