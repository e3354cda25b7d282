import type { RadarFeed } from '@/lib/feed/radarFeed';
import type { LocationConditions } from '@/lib/location/locationConditions';
import { isOutsideRadarNetwork } from '@/lib/radar/coverage';

import { describeOutage, FAST_CLOCK_NOTICE, getOfflineNotice } from './feedNotices';
import { getPositionNotice } from './locationNotices';
import type { Notice } from './notice';

function getFeedFailureNotice(failingFeeds: RadarFeed[]): Notice {
  if (failingFeeds.every((feed) => feed.status === 'offline')) {
    const frames = failingFeeds.flatMap((feed) => feed.latestFrame ?? []);
    return getOfflineNotice(
      frames.reduce((oldest, frame) => (frame.timestamp < oldest.timestamp ? frame : oldest)),
      failingFeeds[0].failure,
    );
  }
  if (failingFeeds.every((feed) => feed.isDeviceClockFast && feed.health === 'reporting')) {
    return { ...FAST_CLOCK_NOTICE, isDismissible: false };
  }
  if (failingFeeds.length > 1)
    return { topic: 'radar', message: `${failingFeeds.length} radars have no current image` };
  const [feed] = failingFeeds;
  const message =
    feed.health === 'notReporting' ? describeOutage(feed) : `${feed.product.radar.name} has no current image`;
  return { topic: 'radar', message };
}

function describeMissingVantage({ isAwaitingFix, areServicesOff }: LocationConditions): string {
  return isAwaitingFix && !areServicesOff
    ? 'Finding your location. Tap the map to place it by hand.'
    : 'Tap the map to place your vantage point';
}

/** Returns the most serious notice for a map that displays the live `feeds`. */
export function getMapNotice(
  location: LocationConditions,
  feeds: RadarFeed[],
  dismissedMessages: string[],
): Notice | null {
  if (!location.position) return { topic: 'location', message: describeMissingVantage(location) };

  const failingFeeds = feeds.filter((feed) => feed.status !== 'current' && feed.status !== 'loading');
  if (isOutsideRadarNetwork(location.position)) return { topic: 'location', message: 'No radar coverage' };
  if (failingFeeds.length === 0) return getPositionNotice(location, dismissedMessages);
  return { ...getFeedFailureNotice(failingFeeds), action: { label: 'Details', destination: 'overlays' } };
}
