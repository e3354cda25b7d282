import type { RadarProduct } from '@/lib/radar/selectRadar';
import type { RadarFrame } from '@/lib/source/radarSource';
import type { FailureCause } from '@/lib/source/requestError';

import type { FeedClock, ReceivedListing } from './feedClock';
import type { DecodedFrame } from './radarFeed';

export interface FeedRequest {
  product: RadarProduct;
  /** How many of the newest frames to load. With 0, the feed makes no request at all. */
  frameCount: number;
  /** No label or forecast reads these frames, so their echo patches are not found in advance. */
  isMapOnly?: boolean;
}

export interface RequestState<Result> {
  /** From the last successful attempt, or null before it. */
  result: Result | null;
  /** Why the latest completed attempt failed, even if another is under way. */
  failure: FailureCause | null;
  /** The retries after `failure` failed for the same cause. */
  isFailureFinal: boolean;
  isLoading: boolean;
}

/** Everything that is known about one product. */
export interface FeedInput extends FeedRequest {
  listing: RequestState<ReceivedListing>;
  /** The product's frames on disk. */
  cachedFrames: RadarFrame[];
  getFrameState: (frame: RadarFrame) => RequestState<DecodedFrame>;
  clock: FeedClock;
}
