import type { RadarFrame } from '@/lib/source/radarSource';

import { type FeedClock, isListingRecent, type ReceivedListing } from './feedClock';
import type { RequestState } from './feedInput';
import { isExpired } from './frameAge';

/**
 * Returns the cached frames to delete. The device clock may be hours fast, so there are none until a listing has
 * supplied the server's time, or every listing has failed.
 */
export function selectExpiredFrames(
  cachedFrames: RadarFrame[],
  listings: RequestState<ReceivedListing>[],
  clock: FeedClock,
): RadarFrame[] {
  const hasAnySucceeded = listings.some(({ result }) => result && isListingRecent(result, clock));
  const haveAllFailed = listings.length > 0 && listings.every(({ failure }) => failure !== null);
  if (!hasAnySucceeded && !haveAllFailed) return [];
  return cachedFrames.filter((frame) => isExpired(frame, clock.serverNowMs));
}
