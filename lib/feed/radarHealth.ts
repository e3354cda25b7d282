import type { RadarFrame } from '@/lib/source/radarSource';
import { isConnectionFailure } from '@/lib/source/requestError';

import { getListingTimeMs, isListingRecent } from './feedClock';
import type { FeedInput } from './feedInput';
import { isFutureDated, isStale } from './frameAge';

/**
 * The state of the radar itself, derived from its requests and the server's clock.
 * - `reporting`: it lists a fresh frame, and a fresh frame has decoded.
 * - `notReporting`: it lists no fresh frame.
 * - `notFound`: its listing is a 404.
 * - `unreachable`: no listing has arrived since launch, because the connection fails.
 * - `unknown`: anything else, such as a pending or refused request.
 */
export type RadarHealth = 'reporting' | 'notReporting' | 'notFound' | 'unreachable' | 'unknown';

export function isOutage(health: RadarHealth): boolean {
  return health === 'notReporting' || health === 'notFound';
}

/** `latestFrame` is the newest frame that has decoded. */
export function getRadarHealth({ listing, clock }: FeedInput, latestFrame: RadarFrame | null): RadarHealth {
  const { result, failure, isFailureFinal } = listing;
  if (failure === 'notFound' && isFailureFinal) return 'notFound';
  if (!result) return isConnectionFailure(failure) ? 'unreachable' : 'unknown';
  if (failure || !isListingRecent(result, clock)) return 'unknown';

  const isFresh = (frame: RadarFrame): boolean =>
    !isStale(frame, getListingTimeMs(result)) && !isFutureDated(frame, clock.nowMs);
  if (!result.frames.some(isFresh)) return 'notReporting';
  return latestFrame && isFresh(latestFrame) ? 'reporting' : 'unknown';
}
